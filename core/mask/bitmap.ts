'worklet';

import { createRectFromSize, getLongEdge, intersectRects } from '../geometry/rect';
import type { Rect, Size } from '../geometry/types';
import { getTileIndices, getTileRect } from './tiles';
import type { Bitmap, MaskTile, PartialMask } from './types';

/** The largest copy of a photo that JavaScript scans pixel by pixel, since Hermes has no JIT. */
const MAX_SCAN_LONG_EDGE = 1024;

export interface TileRun {
  rect: Rect;
  tile: MaskTile;
}

export function createEmptyBitmap({ width, height }: Size): Bitmap {
  return { width, height, values: new Uint8Array(width * height) };
}

/**
 * Merges horizontally adjacent uniform tiles of one value. Any other tile is a run of its own.
 * A tile that `mask` does not hold counts as 0.
 */
export function getTileRuns(mask: PartialMask, tileIndices: readonly number[]): TileRun[] {
  const runs: TileRun[] = [];
  for (const tileIndex of tileIndices) {
    const tile = mask.tiles[tileIndex] ?? 0;
    const rect = getTileRect(mask, tileIndex);
    const run = runs.at(-1);
    if (
      typeof tile === 'number' &&
      run?.tile === tile &&
      run.rect.y === rect.y &&
      run.rect.x + run.rect.width === rect.x
    ) {
      run.rect.width += rect.width;
    } else {
      runs.push({ rect, tile });
    }
  }
  return runs;
}

/** Copies whole rows at a time. `rect` is in whole pixels inside the mask. */
export function readMaskRect(mask: PartialMask, rect: Rect): Bitmap {
  const values = new Uint8Array(rect.width * rect.height);
  for (const { rect: runRect, tile } of getTileRuns(mask, getTileIndices(mask, rect))) {
    const overlap = intersectRects(runRect, rect);
    if (overlap === null || tile === 0) continue;
    for (let y = overlap.y; y < overlap.y + overlap.height; y++) {
      const offset = (y - rect.y) * rect.width + overlap.x - rect.x;
      if (typeof tile === 'number') {
        values.fill(tile, offset, offset + overlap.width);
      } else {
        const tileOffset = (y - runRect.y) * runRect.width + overlap.x - runRect.x;
        values.set(tile.subarray(tileOffset, tileOffset + overlap.width), offset);
      }
    }
  }
  return { width: rect.width, height: rect.height, values };
}

/** Copies whole rows at a time. `rect` is in whole pixels inside `bitmap`. */
export function readBitmapRect(bitmap: Bitmap, rect: Rect): Uint8Array {
  const values = new Uint8Array(rect.width * rect.height);
  for (let row = 0; row < rect.height; row++) {
    const offset = (rect.y + row) * bitmap.width + rect.x;
    values.set(bitmap.values.subarray(offset, offset + rect.width), row * rect.width);
  }
  return values;
}

/** Returns the samples inside `rect`, where sample (x, y) is the pixel (x·step, y·step). */
function getSampleRect(rect: Rect, step: number): Rect {
  const x = Math.ceil(rect.x / step);
  const y = Math.ceil(rect.y / step);
  return {
    x,
    y,
    width: Math.ceil((rect.x + rect.width) / step) - x,
    height: Math.ceil((rect.y + rect.height) / step) - y,
  };
}

/** Returns the rect that an image of the samples covers when each is centered on its pixel. */
export function getSampledArea(rect: Rect, step: number): Rect {
  const { x, y, width, height } = getSampleRect(rect, step);
  const offset = (1 - step) / 2;
  return { x: x * step + offset, y: y * step + offset, width: width * step, height: height * step };
}

/** Returns the mask's value at each sample of `getSampleRect(rect, step)`. */
export function sampleMaskRect(mask: PartialMask, rect: Rect, step: number): Bitmap {
  const sampleRect = getSampleRect(rect, step);
  const values = new Uint8Array(sampleRect.width * sampleRect.height);
  for (const { rect: runRect, tile } of getTileRuns(mask, getTileIndices(mask, rect))) {
    const overlap = intersectRects(runRect, rect);
    if (overlap === null || tile === 0) continue;
    const { x, y, width, height } = getSampleRect(overlap, step);
    for (let row = y; row < y + height; row++) {
      const offset = (row - sampleRect.y) * sampleRect.width + x - sampleRect.x;
      if (typeof tile === 'number') {
        values.fill(tile, offset, offset + width);
      } else {
        const tileOffset = (row * step - runRect.y) * runRect.width + x * step - runRect.x;
        for (let column = 0; column < width; column++) {
          values[offset + column] = tile[tileOffset + column * step];
        }
      }
    }
  }
  return { width: sampleRect.width, height: sampleRect.height, values };
}

/** Returns the smallest sampling step that keeps a copy of `size` small enough to scan. */
export function getScanStep(size: Size): number {
  return Math.ceil(getLongEdge(size) / MAX_SCAN_LONG_EDGE);
}

/** Samples the whole mask at `getScanStep(mask)`. */
export function sampleMask(mask: PartialMask): Bitmap {
  return sampleMaskRect(mask, createRectFromSize(mask), getScanStep(mask));
}

/** Returns the value that every pixel in `rect` has, or null when they differ. */
export function findUniformValue({ width, values }: Bitmap, rect: Rect): number | null {
  const firstValue = values[rect.y * width + rect.x];
  for (let y = rect.y; y < rect.y + rect.height; y++) {
    const endOffset = y * width + rect.x + rect.width;
    for (let offset = y * width + rect.x; offset < endOffset; offset++) {
      if (values[offset] !== firstValue) return null;
    }
  }
  return firstValue;
}
