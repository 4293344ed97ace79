'worklet';

import type { Point, Size } from '../geometry/types';
import { createEmptyBitmap } from './bitmap';
import type { Bitmap } from './types';

/** The largest RGB distance, in 8-bit levels, between a sample of the region and its local color. */
export const COLOR_TOLERANCE = 30;
/** How far the local color moves toward each accepted sample: it follows shading, but no edge. */
const ADAPTATION_RATE = 1 / 32;

const REGION_COVERAGE = 255;
const BORDER_COVERAGE = 254;

export interface FloodFillSelection {
  /** 255 in the region, 254 on the samples that border it, and 0 elsewhere. */
  coverage: Bitmap;
  /** RGBA: the region's color around each covered sample, and transparent elsewhere. */
  localColors: Uint8Array;
  /** Along the border, the bounding object's distance from the local color; 0 elsewhere. */
  contrast: Bitmap;
}

function getColorDistance(
  rgba: Uint8Array,
  offset: number,
  localColors: Float32Array,
  localOffset: number,
): number {
  const red = rgba[offset * 4] - localColors[localOffset * 4];
  const green = rgba[offset * 4 + 1] - localColors[localOffset * 4 + 1];
  const blue = rgba[offset * 4 + 2] - localColors[localOffset * 4 + 2];
  return Math.sqrt(red * red + green * green + blue * blue);
}

/** A breadth-first search in which each sample inherits the local color of the one that reached it. */
function growRegion(
  samples: Bitmap,
  rgba: Uint8Array,
  seedOffset: number,
): { coverage: Bitmap; localColors: Float32Array } {
  const { width, values: maskValues } = samples;
  const sampleCount = maskValues.length;
  const values = new Uint8Array(sampleCount);
  const localColors = new Float32Array(sampleCount * 4);
  const queue = new Int32Array(sampleCount);
  let queueLength = 0;

  function visitSample(offset: number, parentOffset: number): void {
    for (let channel = 0; channel < 3; channel++) {
      const level = localColors[parentOffset * 4 + channel];
      localColors[offset * 4 + channel] =
        level + (rgba[offset * 4 + channel] - level) * ADAPTATION_RATE;
    }
    localColors[offset * 4 + 3] = 255;
    const isInRegion =
      maskValues[offset] !== 0 &&
      getColorDistance(rgba, offset, localColors, parentOffset) <= COLOR_TOLERANCE;
    values[offset] = isInRegion ? REGION_COVERAGE : BORDER_COVERAGE;
    if (isInRegion) queue[queueLength++] = offset;
  }

  localColors.set(rgba.subarray(seedOffset * 4, seedOffset * 4 + 3), seedOffset * 4);
  visitSample(seedOffset, seedOffset);
  for (let queueIndex = 0; queueIndex < queueLength; queueIndex++) {
    const offset = queue[queueIndex];
    const x = offset % width;
    if (x > 0 && values[offset - 1] === 0) visitSample(offset - 1, offset);
    if (x < width - 1 && values[offset + 1] === 0) visitSample(offset + 1, offset);
    if (offset >= width && values[offset - width] === 0) visitSample(offset - width, offset);
    if (offset < sampleCount - width && values[offset + width] === 0) {
      visitSample(offset + width, offset);
    }
  }
  return { coverage: { ...samples, values }, localColors };
}

/** Returns the offsets of the 3 x 3 samples around `offset`. */
function getNeighborhood({ width, height }: Size, offset: number): number[] {
  const centerX = offset % width;
  const centerY = Math.floor(offset / width);
  const offsets: number[] = [];
  for (let y = Math.max(centerY - 1, 0); y <= centerY + 1 && y < height; y++) {
    for (let x = Math.max(centerX - 1, 0); x <= centerX + 1 && x < width; x++) {
      offsets.push(y * width + x);
    }
  }
  return offsets;
}

function computeBorderContrast(
  coverage: Bitmap,
  rgba: Uint8Array,
  localColors: Float32Array,
): Bitmap {
  const contrast = createEmptyBitmap(coverage);
  let borderOffset = coverage.values.indexOf(BORDER_COVERAGE);
  while (borderOffset !== -1) {
    const neighborhood = getNeighborhood(coverage, borderOffset);
    let maxDistance = 0;
    for (const offset of neighborhood) {
      maxDistance = Math.max(
        maxDistance,
        getColorDistance(rgba, offset, localColors, borderOffset),
      );
    }
    for (const offset of neighborhood) {
      if (contrast.values[offset] < maxDistance)
        contrast.values[offset] = Math.min(maxDistance, 255);
    }
    borderOffset = coverage.values.indexOf(BORDER_COVERAGE, borderOffset + 1);
  }
  return contrast;
}

/** Selects the visible samples of similar color that connect to `seed`. `rgba` matches `samples`. */
export function selectFloodFillRegion(
  samples: Bitmap,
  rgba: Uint8Array,
  seed: Point,
): FloodFillSelection {
  const { coverage, localColors } = growRegion(samples, rgba, seed.y * samples.width + seed.x);
  return {
    coverage,
    localColors: new Uint8Array(localColors),
    contrast: computeBorderContrast(coverage, rgba, localColors),
  };
}
