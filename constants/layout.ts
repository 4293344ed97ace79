export const MIN_TOUCH_TARGET = 44;
export const TABLET_MIN_WIDTH = 768;
/** Multiplies font sizes and card padding on tablets. */
export const TABLET_SCALE = 1.5;
/** Keeps single-column content readable on tablets. */
export const MAX_CONTENT_WIDTH = 720;
