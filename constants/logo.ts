/** A leaf in a 100×100 view box: one half solid, the other half a dashed cutting line. */
export const LOGO_PATHS = {
  solidHalf: 'M22 78C2 46 30 10 90 10Z',
  dashedHalf: 'M90 10C90 70 54 98 22 78',
  stem: 'M10 90L90 10',
} as const;

export const LOGO_STROKE_WIDTH = 5;
export const LOGO_DASH_ARRAY = '7.4 10.2';
