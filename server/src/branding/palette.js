import { darken, getContrast, mix, readableColor } from 'polished';

const WHITE = '#FFFFFF';
const READABLE_CONTRAST = 4.5;

const NEUTRALS = {
  text: '#0B1B32',
  muted: '#5A6270',
  hairline: '#DDE0E5',
  page: '#F3F4F6',
  paper: WHITE,
};

function darkenUntilReadable(color) {
  let darker = color;
  while (getContrast(darker, WHITE) < READABLE_CONTRAST)
    darker = darken(0.02, darker);

  return darker;
}

/** The colours of what a customer gets. A pale brand colour fills shapes, but never writes. */
export const paletteFor = brand => ({
  ...NEUTRALS,
  brand,
  onBrand: readableColor(brand, NEUTRALS.text, WHITE),
  brandText: darkenUntilReadable(brand),
  brandTint: mix(0.07, darkenUntilReadable(brand), WHITE),
});
