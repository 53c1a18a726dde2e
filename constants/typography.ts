export type FontWeight = 'regular' | 'semibold' | 'bold';

/** With the system's large text, sizes that are already large grow less, as on Android 14. */
export const typeScale = {
  display: { fontSize: 28, weight: 'bold', maxScale: 1.3 },
  title: { fontSize: 22, weight: 'bold', maxScale: 1.45 },
  heading: { fontSize: 18, weight: 'semibold', maxScale: 1.65 },
  body: { fontSize: 16, weight: 'regular', maxScale: 1.75 },
  label: { fontSize: 14, weight: 'semibold', maxScale: 1.85 },
  caption: { fontSize: 12, weight: 'regular', maxScale: 2 },
} as const satisfies Record<string, { fontSize: number; weight: FontWeight; maxScale: number }>;

export type TextVariant = keyof typeof typeScale;

/** Android knows an embedded font by its file name, iOS by its PostScript name. */
const typefaces = {
  latin: {
    lineHeight: 1.3,
    drop: 0,
    regular: { default: 'Inter_400Regular', ios: 'Inter-Regular' },
    semibold: { default: 'Inter_600SemiBold', ios: 'Inter-SemiBold' },
    bold: { default: 'Inter_700Bold', ios: 'Inter-Bold' },
  },
  devanagari: {
    // Vowel signs above and below the line need more room.
    lineHeight: 1.5,
    // The face sits high on its line, which shows beside an icon.
    drop: 0.08,
    regular: { default: 'NotoSansDevanagari_400Regular', ios: 'NotoSansDevanagari-Regular' },
    semibold: { default: 'NotoSansDevanagari_600SemiBold', ios: 'NotoSansDevanagari-SemiBold' },
    bold: { default: 'NotoSansDevanagari_600SemiBold', ios: 'NotoSansDevanagari-SemiBold' },
  },
} as const;

/** Inter has no Devanagari, while the Devanagari face has Latin letters too. */
export const typefaceFor = (text: string) =>
  /[\u0900-\u097f]/.test(text) ? typefaces.devanagari : typefaces.latin;
