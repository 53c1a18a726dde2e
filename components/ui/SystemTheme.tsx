import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { darkPalette, lightPalette } from '@/constants/colors';
import { PaletteContext } from '@/hooks/usePalette';

export function SystemTheme({ children }: { children: ReactNode }) {
  return (
    <PaletteContext value={useColorScheme() === 'dark' ? darkPalette : lightPalette}>
      {children}
    </PaletteContext>
  );
}
