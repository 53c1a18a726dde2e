import { useMemo } from 'react';
import type { Palette } from '@/constants/colors';
import { usePalette } from './usePalette';

export function useStyles<Styles>(makeStyles: (palette: Palette) => Styles): Styles {
  const palette = usePalette();
  return useMemo(() => makeStyles(palette), [makeStyles, palette]);
}
