// Runs on a worker thread.
import { closeSync, openSync, readFileSync, readSync } from 'node:fs';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { PDF } from '@zonebook/domain/fileTypes';
import { MAX_BYTES, MAX_PIXELS } from '@zonebook/domain/limits';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { RENDITIONS } from './renditions.js';

// Phones cannot all show a TIFF, so its preview must be sharp enough to read a plan.
const TIFF_PREVIEW_EDGE = 4096;
// A PDF is read as it is, so its preview need only be recognised.
const PDF_PREVIEW_EDGE = 900;
const LOGO_BOX = { width: 1000, height: 300 };

// A buffer for each PDF would pile up faster than it is collected.
const pdfBuffer = Buffer.alloc(MAX_BYTES.attachment);
let pdfium;

// Each file is read once, so the cache would only hold memory.
sharp.cache(false);

const fromPixels = ({ data, width, height }) =>
  sharp(data, { raw: { width, height, channels: 4 } });

const within = (width, height = width) => ({
  width,
  height,
  fit: 'inside',
  withoutEnlargement: true,
});

async function openFirstPage(bytes, longEdge) {
  pdfium ??= await PDFiumLibrary.init();
  const document = await pdfium.loadDocument(bytes);

  try {
    const page = document.getPage(0);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const scale = longEdge / Math.max(originalWidth, originalHeight);

    return fromPixels(await page.render({ scale, render: 'bitmap' }));
  } finally {
    document.destroy();
  }
}

async function openHeic(buffer) {
  const images = await decodeHeic.all({ buffer });

  try {
    const [image] = images;
    if (image.width * image.height > MAX_PIXELS.previewSource) {
      throw new Error('The image is past the pixel limit.');
    }
    return fromPixels(await image.decode());
  } finally {
    images.dispose();
  }
}

function readPdf(path) {
  const file = openSync(path);

  try {
    return pdfBuffer.subarray(0, readSync(file, pdfBuffer));
  } finally {
    closeSync(file);
  }
}

async function openUpright({ path, mime }) {
  if (mime === PDF) return openFirstPage(readPdf(path), PDF_PREVIEW_EDGE);
  if (mime.startsWith('image/hei')) return openHeic(readFileSync(path));

  return sharp(path, {
    limitInputPixels: MAX_PIXELS.previewSource,
    failOn: 'error',
  }).autoOrient();
}

const toJpeg = (image, { longEdge, ...encoding }) =>
  image
    .resize(within(longEdge))
    .flatten({ background: 'white' })
    .jpeg(encoding)
    .toBuffer();

/** Gives each of RENDITIONS. sharp writes sRGB and leaves out EXIF, GPS included. */
export async function makeRenditions(file) {
  const sharper = file.mime === 'image/tiff' && { longEdge: TIFF_PREVIEW_EDGE };
  const preview = await toJpeg(await openUpright(file), {
    ...RENDITIONS.preview,
    ...sharper,
  });

  return {
    preview,
    print: await toJpeg(sharp(preview), RENDITIONS.print),
    thumbnail: await toJpeg(sharp(preview), RENDITIONS.thumbnail),
  };
}

export async function makeLogo(file) {
  const source = await openUpright(file);

  return source
    .resize(within(LOGO_BOX.width, LOGO_BOX.height))
    .toColourspace('srgb')
    .png()
    .toBuffer();
}

export async function pictureFirstPage(pdfBytes) {
  const page = await openFirstPage(pdfBytes, RENDITIONS.preview.longEdge);

  return page.png().toBuffer();
}
