import type { Palette } from '@/constants/colors';
import { usePalette } from './usePalette';

type MakeStyles<Styles> = (palette: Palette) => Styles;

const made = new WeakMap<MakeStyles<unknown>, WeakMap<Palette, unknown>>();

/** Made once for each palette, however many rows of a list ask. */
function stylesFor<Styles>(makeStyles: MakeStyles<Styles>, palette: Palette) {
  const byPalette = made.get(makeStyles) ?? new WeakMap();
  made.set(makeStyles, byPalette);
  if (!byPalette.has(palette)) byPalette.set(palette, makeStyles(palette));
  return byPalette.get(palette) as Styles;
}

export const useStyles = <Styles>(makeStyles: MakeStyles<Styles>) =>
  stylesFor(makeStyles, usePalette());
