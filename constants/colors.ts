export const COLORS = {
  /** Fills, active icons and selection. Too light for small text: use `primaryDark`. */
  primary: '#758C71',
  /** Accent text, and fills under white text. */
  primaryDark: '#5E705A',
  primaryLight: '#A2B59F',
  primaryTint: 'rgba(117, 140, 113, 0.08)',
  decorationWarm: '#E8A87C',
  decorationCool: '#C38D9E',

  background: '#F7F7F7',
  surface: '#FFFFFF',
  surfaceMuted: '#EAEAEA',
  surfaceInverse: '#1C1C1C',
  border: '#EAEAEA',
  track: '#DCDCDC',
  illustration: '#C8C8C8',

  textPrimary: '#3C403D',
  /** Has a contrast of at least 4.5 on `surface`, `background` and `surfaceMuted`. */
  textSecondary: '#696969',
  textInverse: '#FFFFFF',
  iconIdle: '#8A8D8B',
  iconSubtle: '#A9A9A9',

  success: '#28A745',
  /** As text, only on `surface`. */
  danger: '#DC3545',
  dangerTint: 'rgba(220, 53, 69, 0.08)',
  warning: '#FFC107',

  sheetScrim: 'rgba(0, 0, 0, 0.4)',
  dialogScrim: 'rgba(0, 0, 0, 0.5)',
  darkScrim: 'rgba(0, 0, 0, 0.75)',
  loadingScrim: 'rgba(255, 255, 255, 0.92)',
} as const;

export type ColorName = keyof typeof COLORS;
