// Test files are drawn here, so none is kept in the repository.
import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { SIGNATURE_PREFIX } from '@zonebook/domain/reports';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

export const MB = 1024 * 1024;

export const picture = ({ width = 800, height = 600, color = 'teal' } = {}) =>
  sharp({ create: { width, height, channels: 3, background: color } });

export const jpeg = options => picture(options).jpeg().toBuffer();

/** A one-page PDF. With `sizeBytes`, it is padded to exactly that size. */
export async function pdf({
  text = 'Ground floor',
  sizeBytes,
  ...options
} = {}) {
  const doc = new PDFDocument({ ...options, compress: false }).text(text);
  if (sizeBytes) doc.ref({}).end(randomBytes(sizeBytes - 2000));
  doc.end();

  const bytes = await buffer(doc);
  return sizeBytes
    ? Buffer.concat([bytes, Buffer.alloc(sizeBytes - bytes.length, '\n')])
    : bytes;
}

/** A signature pad's data URL, with an SVG path drawn on it. */
export async function signature(
  path = 'M60 200 C120 20 150 280 220 120 S330 220 520 130',
) {
  const pad = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="300">
    <path d="${path}" fill="none" stroke="#0B1B32" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  const png = await sharp(Buffer.from(pad)).png().toBuffer();

  return SIGNATURE_PREFIX + png.toString('base64');
}

let pdfium;

/** A PDF's `text`, `pageCount` and `photoCount`, and whether its first page `shows` a colour. */
export async function readPdf(bytes) {
  pdfium ??= await PDFiumLibrary.init();
  const document = await pdfium.loadDocument(bytes);
  const texts = [...document.pages()].map(page => page.getText());
  const { data } = await document
    .getPage(0)
    .render({ scale: 1, render: 'bitmap' });
  const pixels = Buffer.from(data);
  document.destroy();

  return {
    text: texts.join(' ').replace(/\s+/g, ' '),
    pageCount: texts.length,
    photoCount: bytes.toString('latin1').split('/DCTDecode').length - 1,
    shows: hexColor =>
      pixels.includes(Buffer.from(`${hexColor.slice(1)}ff`.repeat(8), 'hex')),
  };
}
