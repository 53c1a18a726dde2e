export type FontWeight = 'regular' | 'semibold' | 'bold';

export const typeScale = {
  display: { fontSize: 28, weight: 'bold' },
  title: { fontSize: 22, weight: 'bold' },
  heading: { fontSize: 18, weight: 'semibold' },
  body: { fontSize: 16, weight: 'regular' },
  label: { fontSize: 14, weight: 'semibold' },
  caption: { fontSize: 12, weight: 'regular' },
} as const satisfies Record<string, { fontSize: number; weight: FontWeight }>;

export type TextVariant = keyof typeof typeScale;

/** Android knows an embedded font by its file name, iOS by its PostScript name. */
export const typefaces = {
  latin: {
    lineHeight: 1.3,
    regular: { default: 'Inter_400Regular', ios: 'Inter-Regular' },
    semibold: { default: 'Inter_600SemiBold', ios: 'Inter-SemiBold' },
    bold: { default: 'Inter_700Bold', ios: 'Inter-Bold' },
  },
  devanagari: {
    // Vowel signs above and below the line need more room.
    lineHeight: 1.5,
    regular: { default: 'NotoSansDevanagari_400Regular', ios: 'NotoSansDevanagari-Regular' },
    semibold: { default: 'NotoSansDevanagari_600SemiBold', ios: 'NotoSansDevanagari-SemiBold' },
    bold: { default: 'NotoSansDevanagari_600SemiBold', ios: 'NotoSansDevanagari-SemiBold' },
  },
} as const;

/** Inter has no Devanagari, while the Devanagari face has Latin letters too. */
export const typefaceFor = (text: string) =>
  /[\u0900-\u097f]/.test(text) ? typefaces.devanagari : typefaces.latin;
