import type { ColorMatrix } from './colorMatrix';

// Row types of the bundled tables. The scene receives the tables as a parameter.

export interface FilterPreset {
  id: string;
  label: string;
  /** At intensity 100. */
  colorMatrix: ColorMatrix;
}

/** SVG path data in a 100×100 view box. Strokes have round caps and joins. */
export interface StickerShape {
  path: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

export interface Sticker {
  id: string;
  label: string;
  /** True for letters, digits and symbols such as a checkmark, which a flip must not mirror. */
  hasLettering: boolean;
  /** Back to front. */
  shapes: readonly StickerShape[];
}

export interface SceneCatalog {
  filters: readonly FilterPreset[];
  stickers: readonly Sticker[];
}
