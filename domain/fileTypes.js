const OOXML = 'application/vnd.openxmlformats-officedocument';
const OPEN_DOCUMENT = 'application/vnd.oasis.opendocument';

export const PDF = 'application/pdf';
const SVG = 'image/svg+xml';

const MIME_BY_EXTENSION = new Map(
  Object.entries({
    pdf: PDF,
    doc: 'application/msword',
    docx: `${OOXML}.wordprocessingml.document`,
    xls: 'application/vnd.ms-excel',
    xlsx: `${OOXML}.spreadsheetml.sheet`,
    ppt: 'application/vnd.ms-powerpoint',
    pptx: `${OOXML}.presentationml.presentation`,
    odt: `${OPEN_DOCUMENT}.text`,
    ods: `${OPEN_DOCUMENT}.spreadsheet`,
    odp: `${OPEN_DOCUMENT}.presentation`,
    odg: `${OPEN_DOCUMENT}.graphics`,
    rtf: 'application/rtf',
    csv: 'text/csv',
    txt: 'text/plain',
    jpg: 'image/jpeg',
    jpeg: 'image/jpeg',
    png: 'image/png',
    webp: 'image/webp',
    gif: 'image/gif',
    bmp: 'image/bmp',
    tiff: 'image/tiff',
    tif: 'image/tiff',
    heic: 'image/heic',
    heif: 'image/heif',
    avif: 'image/avif',
    svg: SVG,
  }),
);

const extensionFor = mime =>
  [...MIME_BY_EXTENSION].find(([, known]) => known === mime)?.[0];

export const extensionOf = fileName =>
  fileName.match(/\.(\w+)$/)?.[1].toLowerCase() ?? '';

export const mimeByName = fileName =>
  MIME_BY_EXTENSION.get(extensionOf(fileName));

/** An SVG can hold scripts, so it is only ever a download. */
export const isPicture = mime =>
  Boolean(mime?.startsWith('image/')) && mime !== SVG;

export const isAllowedType = mime =>
  isPicture(mime) || Boolean(extensionFor(mime));

/** "PDF", "DOCX", "JPG". */
export const typeLabel = mime => extensionFor(mime)?.toUpperCase() ?? 'Image';
