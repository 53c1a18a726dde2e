import { Children } from 'react';
import { Platform, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import type { Palette, Status } from '@/constants/colors';
import { typefaceFor, typeScale, type FontWeight, type TextVariant } from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';

export type Tone = 'text' | 'quiet' | 'inverse' | 'onAccent' | Status;

const isStatus = (palette: Palette, tone: Tone): tone is Status => tone in palette.status;

export const toneColor = (palette: Palette, tone: Tone) =>
  isStatus(palette, tone) ? palette.status[tone].ink : palette[tone];

export function fontStyle(content: string, variant: TextVariant, weight?: FontWeight): TextStyle {
  const { fontSize, weight: usualWeight } = typeScale[variant];
  const typeface = typefaceFor(content);
  const family = typeface[weight ?? usualWeight];
  return {
    fontSize,
    // A browser shows the second until it has downloaded the first.
    fontFamily: Platform.select<string>({ ...family, web: `${family.default}, sans-serif` }),
    lineHeight: Math.round(fontSize * typeface.lineHeight),
    top: Math.round(fontSize * typeface.drop),
  };
}

interface Props extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  tone?: Tone;
  align?: TextStyle['textAlign'];
  /** Figures of equal width, for times and fares. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  tone = 'text',
  align,
  tabular,
  style,
  maxFontSizeMultiplier = typeScale[variant].maxScale,
  ...rest
}: Props) {
  const look: TextStyle = {
    ...fontStyle(Children.toArray(rest.children).join(''), variant, weight),
    color: toneColor(usePalette(), tone),
    textAlign: align,
    fontVariant: tabular ? ['tabular-nums'] : undefined,
    // In a row, text wraps instead of pushing its neighbours out.
    flexShrink: 1,
    minWidth: 0,
  };
  // The web drops `maxFontSizeMultiplier`, so it is kept where a large-text check can read it.
  const scaling = { maxFontSizeMultiplier, dataSet: { maxTextScale: maxFontSizeMultiplier } };
  return <NativeText {...rest} {...scaling} style={[look, style]} />;
}
