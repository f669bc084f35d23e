import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
};

export const FONTS = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const type = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const TYPE = {
  title: { ...type(FONTS.bold, 26, 32), letterSpacing: -0.4 },
  lead: type(FONTS.bold, 20, 28),
  section: type(FONTS.bold, 17, 22),
  button: type(FONTS.semiBold, 16, 22),
  body: type(FONTS.regular, 15, 21),
  strong: type(FONTS.semiBold, 15, 21),
  small: type(FONTS.regular, 13, 18),
  smallStrong: type(FONTS.semiBold, 13, 18),
  caption: type(FONTS.regular, 12, 16),
  label: type(FONTS.semiBold, 12, 16),
  capitals: {
    ...type(FONTS.semiBold, 12, 16),
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
};

/** How far text may grow where the layout cannot: headers, tabs, rows of buttons and the grid. */
export const TIGHT_TEXT_SCALE = 1.25;
