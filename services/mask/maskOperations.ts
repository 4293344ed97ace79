import type { SkImage } from '@shopify/react-native-skia';

import { containsPoint, createRectFromSize } from '@/core/geometry/rect';
import type { Point } from '@/core/geometry/types';
import { findStrokeTiles } from '@/core/mask/strokeGeometry';
import { replaceTiles, selectTiles } from '@/core/mask/tiles';
import type { Mask, MaskStatistics } from '@/core/mask/types';
import type { Stroke } from '@/core/stroke';
import { decodeMaskPng, encodeMaskPng } from '@/render/mask/maskCodec';
import { runStatisticsTask } from '@/render/mask/measurement';
import { paintTiles } from '@/render/mask/painter';
import { removeRegionTiles } from '@/render/mask/regionRemoval';

import type { PixelWorker } from '../interfaces';

/** Gives the same bytes however `strokes` is split over calls. Shares the untouched tiles. */
export async function paintStrokes(
  pixelWorker: PixelWorker,
  mask: Mask,
  strokes: readonly Stroke[],
): Promise<Mask> {
  const touchedTiles = strokes.flatMap((stroke) => findStrokeTiles(mask, stroke));
  if (touchedTiles.length === 0) return mask;
  const touchedMask = selectTiles(mask, touchedTiles);
  return replaceTiles(mask, await pixelWorker.runTask(paintTiles, touchedMask, strokes));
}

/** Rejects when `pngBytes` is truncated or is not a PNG. */
export function decodeMask(pixelWorker: PixelWorker, pngBytes: Uint8Array): Promise<Mask> {
  return pixelWorker.runTask(decodeMaskPng, pngBytes);
}

/** Returns an 8-bit gray PNG (color type 0). */
export function encodeMask(pixelWorker: PixelWorker, mask: Mask): Promise<Uint8Array> {
  return pixelWorker.runTask(encodeMaskPng, mask);
}

export function measureMask(pixelWorker: PixelWorker, mask: Mask): Promise<MaskStatistics> {
  return pixelWorker.runTask(runStatisticsTask, mask);
}

/**
 * Clears the stray connected component at `sourcePoint` or, on a main subject, the flood-fill region
 * of similar color. Resolves to null when there is nothing to clear.
 */
export async function removeMaskRegion(
  pixelWorker: PixelWorker,
  mask: Mask,
  source: SkImage,
  sourcePoint: Point,
): Promise<Mask | null> {
  if (!containsPoint(createRectFromSize(mask), sourcePoint)) return null;
  const changedTiles = await pixelWorker.runTask(removeRegionTiles, mask, source, sourcePoint);
  return Object.keys(changedTiles).length > 0 ? replaceTiles(mask, changedTiles) : null;
}
