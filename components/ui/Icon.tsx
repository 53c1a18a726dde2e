import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { toneColor, type Tone } from './Text';

interface Props {
  glyph: LucideIcon;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ glyph: Glyph, size = 20, tone = 'text' }: Props) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={toneColor(usePalette(), tone)} />
    </View>
  );
}
