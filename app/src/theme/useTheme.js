import { createContext, useContext } from 'react';
import { light } from './palettes';

export const ThemeContext = createContext(light);

/** Gives `{ colors, tones, isDark }`. */
export const useTheme = () => useContext(ThemeContext);
