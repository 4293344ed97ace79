import type { Point, Size } from '../geometry/types';

/** One byte per pixel in row-major order, or the single value of a uniform tile. */
export type MaskTile = Uint8Array | number;

/** An immutable mask at source size; 255 is subject. Derived masks share unchanged tiles. */
export interface Mask {
  readonly width: number;
  readonly height: number;
  readonly tiles: readonly MaskTile[];
}

export interface MaskStatistics {
  /** Fraction of the pixels with a value of 128 or more. */
  subjectFraction: number;
  /** True when the mask is unusually uncertain, so the cutout probably needs retouching. */
  isLowConfidence: boolean;
}

/** Convex hull of the visible cutout in source pixels, or null when it is empty. */
export type SubjectBounds = readonly Point[] | null;

/** Tiles by their index in `Mask.tiles`. */
export type TileRecord = Readonly<Record<number, MaskTile>>;

/** The tiles of a mask that one task reads, so that the others never cross to the pixel worker. */
export interface PartialMask extends Size {
  readonly tiles: TileRecord;
}

/** One byte per pixel in row-major order. */
export interface Bitmap extends Size {
  readonly values: Uint8Array;
}
