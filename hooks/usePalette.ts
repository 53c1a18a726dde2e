import { createContext, useContext } from 'react';
import { lightPalette } from '@/constants/colors';

/** The root provides the system's theme, and a hero surface its own colours. */
export const PaletteContext = createContext(lightPalette);

export const usePalette = () => useContext(PaletteContext);
