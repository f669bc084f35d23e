import { createRequire } from 'node:module';
import { openSync as openFont } from 'fontkit';
import PDFDocument from 'pdfkit';
import { printable } from './printable.js';

export const PAGE = { width: 595.28, height: 841.89 };
export const MARGIN = 48;
export const WIDTH = PAGE.width - 2 * MARGIN;

const { resolve } = createRequire(import.meta.url);
function inter(weight) {
  const font = openFont(
    resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`),
  );

  // A glyph first met as part of an accented letter would lose its own character in later PDFs.
  for (const codePoint of font.characterSet) font.glyphForCodePoint(codePoint);

  // Inter's contextual forms are slow to look up, and would print a typed "4x0.22" as "4×0.22".
  const layout = font.layout.bind(font);
  return Object.assign(font, { layout: text => layout(text, { calt: false }) });
}

// Parsed once a thread, since parsing takes longer than drawing a report.
const FONTS = { regular: inter('400Regular'), strong: inter('600SemiBold') };

const STYLES = {
  title: { font: 'strong', size: 21 },
  name: { font: 'strong', size: 15 },
  heading: { font: 'strong', size: 12 },
  prose: { font: 'regular', size: 10, lineGap: 3 },
  body: { font: 'regular', size: 10 },
  strong: { font: 'strong', size: 10 },
  small: { font: 'regular', size: 8.5, lineGap: 1 },
  label: { font: 'strong', size: 7.5, characterSpacing: 0.5 },
};

/** An A4 document, and the few ways in which a report writes on it. */
export function createSheet({ palette, info }) {
  const doc = new PDFDocument({
    info,
    font: null,
    autoFirstPage: false,
    bufferPages: true,
    displayTitle: true,
    lang: 'en',
  });
  for (const [name, font] of Object.entries(FONTS))
    doc.registerFont(name, font);

  function choose(style) {
    const { font, size, ...spacing } = STYLES[style];
    doc.font(font).fontSize(size);

    return spacing;
  }

  return {
    doc,
    palette,

    heightOf: (text, style, width = WIDTH) =>
      text
        ? doc.heightOfString(printable(text, FONTS.regular), {
            ...choose(style),
            width,
          })
        : 0,

    /** Writes at `y`, or under the last text, and leaves `doc.y` under it. */
    write(
      text,
      style,
      {
        x = MARGIN,
        y = doc.y,
        width = WIDTH,
        color = palette.text,
        ...options
      } = {},
    ) {
      doc.fillColor(color).text(printable(text, FONTS.regular), x, y, {
        ...choose(style),
        width,
        ...options,
      });
    },

    rule(y, color = palette.hairline) {
      doc
        .moveTo(MARGIN, y)
        .lineTo(MARGIN + WIDTH, y)
        .lineWidth(0.6)
        .stroke(color);
    },

    /** Starts a new page unless `height` still fits on this one. Gives where to draw. */
    makeRoom(height) {
      if (doc.y + height > doc.page.maxY()) doc.continueOnNewPage();
      return doc.y;
    },
  };
}
