// pdfkit takes minutes over thousands of characters with no place to end a line.
const UNBROKEN_RUN = /(?:(?![\p{L}\p{N},.] [\p{L}\p{N}]).){120}/gu;
const ZERO_WIDTH_SPACE = '\u200b';
const EMOJI_PART = /\p{Extended_Pictographic}|\p{Emoji_Component}/gu;

/** Users' text, as `font` can set it. Ticks and crosses keep their meaning, and other emoji go. */
export const printable = (text, font) =>
  text
    .normalize()
    .replace(/[✅✔☑]/gu, '✓')
    .replace(/[❌✖❎]/gu, '✗')
    .replace(EMOJI_PART, part =>
      font.hasGlyphForCodePoint(part.codePointAt(0)) ? part : '',
    )
    .replace(/[ \t]{5,}|\t/g, '    ')
    .replace(UNBROKEN_RUN, `$&${ZERO_WIDTH_SPACE}`);
