/** The names under which `useInterfaceFonts` loads each weight. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeightName = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontSize: 30, lineHeight: 36, weight: 'bold' },
  title: { fontSize: 24, lineHeight: 30, weight: 'bold' },
  heading: { fontSize: 20, lineHeight: 26, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  subtitle: { fontSize: 15, lineHeight: 21, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, weight: 'medium' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'semibold' },
  small: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  tiny: { fontSize: 11, lineHeight: 14, weight: 'medium' },
} as const satisfies Record<
  string,
  { fontSize: number; lineHeight: number; weight: FontWeightName }
>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The `maxFontSizeMultiplier` of labels in bars and controls whose size is fixed. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
