'worklet';

import { inflateRect } from '../geometry/rect';
import type { Rect } from '../geometry/types';
import { getPixelRect } from './pixelRect';
import type { Bitmap } from './types';

/** A set of pixels as horizontal spans, each a rect of height 1. */
export type Region = Rect[];

/** Returns 1 for each pixel of `bitmap` with a value of at least `threshold`, and 0 elsewhere. */
function thresholdBitmap({ width, height, values }: Bitmap, threshold: number): Bitmap {
  const flags = new Uint8Array(values.length);
  for (let offset = values.length - 1; offset >= 0; offset--) {
    if (values[offset] >= threshold) flags[offset] = 1;
  }
  return { width, height, values: flags };
}

/** Clears the 8-connected component of nonzero `flags` at `seedOffset`, and returns it. */
function extractComponent(flags: Bitmap, seedOffset: number): Region {
  const { width, height, values } = flags;
  const region: Region = [];
  const seedOffsets = [seedOffset];

  function pushSeeds(y: number, left: number, right: number): void {
    if (y < 0 || y >= height) return;
    const endOffset = y * width + Math.min(right + 1, width);
    let previousValue = 0;
    for (let offset = y * width + Math.max(left - 1, 0); offset < endOffset; offset++) {
      const value = values[offset];
      if (value > previousValue) seedOffsets.push(offset);
      previousValue = value;
    }
  }

  for (let offset = seedOffsets.pop(); offset !== undefined; offset = seedOffsets.pop()) {
    if (values[offset] === 0) continue;
    const y = Math.floor(offset / width);
    const row = values.subarray(y * width, (y + 1) * width);
    const left = row.lastIndexOf(0, offset % width) + 1;
    const nextGap = row.indexOf(0, offset % width);
    const right = nextGap === -1 ? width : nextGap;
    row.fill(0, left, right);
    region.push({ x: left, y, width: right - left, height: 1 });
    pushSeeds(y - 1, left, right);
    pushSeeds(y + 1, left, right);
  }
  return region;
}

/** Returns the connected components of the pixels with a value of at least `threshold`. */
export function findComponents(bitmap: Bitmap, threshold: number): Region[] {
  const flags = thresholdBitmap(bitmap, threshold);
  const components: Region[] = [];
  let seedOffset = flags.values.indexOf(1);
  while (seedOffset !== -1) {
    components.push(extractComponent(flags, seedOffset));
    seedOffset = flags.values.indexOf(1, seedOffset);
  }
  return components;
}

export function getRegionArea(region: Region): number {
  return region.reduce((area, span) => area + span.width, 0);
}

/** Sets the pixels of `region`, dilated by `radius`, to `value`. */
export function fillRegion(bitmap: Bitmap, region: Region, radius: number, value: number): void {
  for (const span of region) {
    const rect = getPixelRect(inflateRect(span, radius), bitmap);
    for (let y = rect.y; y < rect.y + rect.height; y++) {
      const offset = y * bitmap.width + rect.x;
      bitmap.values.fill(value, offset, offset + rect.width);
    }
  }
}
