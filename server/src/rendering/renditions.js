/** The smaller JPEG copies made of a picture or of a PDF's first page. */
export const RENDITIONS = {
  preview: { longEdge: 1600, quality: 80 },
  print: { longEdge: 840, quality: 68, mozjpeg: true },
  thumbnail: { longEdge: 400, quality: 68, mozjpeg: true },
};

export const renditionKey = (storageKey, name) => `${storageKey}.${name}`;
