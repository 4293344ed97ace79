'worklet';

import { inflateRect } from '../geometry/rect';
import type { Point } from '../geometry/types';
import { getPixelRect } from './pixelRect';
import { createEmptyBitmap, extractComponent, fillRegion } from './region';
import type { Bitmap } from './types';

/** The largest color distance from the seed inside a flood-fill region, in 8-bit levels. */
export const COLOR_TOLERANCE = 28;
/** The part of a squared brightness difference that is ignored, so that shading splits no region. */
export const BRIGHTNESS_DISCOUNT = 0.75;

const BORDER_COVERAGE = 254;
const BORDER_RADIUS = 2;

export interface FloodFillSelection {
  /** RGB in 8-bit levels. */
  seedColor: number[];
  /** 255 in the region, 254 in the border around it where colors mix, and 0 elsewhere. */
  coverage: Bitmap;
  /** In the border, the color distance of the object that bounds the region; 0 elsewhere. */
  contrast: Bitmap;
}

/** Returns each visible sample's color distance from `seedColor`, and 0 for the others. */
function computeColorDistances(samples: Bitmap, rgba: Uint8Array, seedColor: number[]): Bitmap {
  const [seedRed, seedGreen, seedBlue] = seedColor;
  const maskValues = samples.values;
  const values = new Uint8Array(maskValues.length);
  for (let offset = values.length - 1; offset >= 0; offset--) {
    if (maskValues[offset] === 0) continue;
    const red = rgba[offset * 4] - seedRed;
    const green = rgba[offset * 4 + 1] - seedGreen;
    const blue = rgba[offset * 4 + 2] - seedBlue;
    const sum = red + green + blue;
    const distance = Math.sqrt(
      red * red + green * green + blue * blue - (BRIGHTNESS_DISCOUNT * sum * sum) / 3,
    );
    values[offset] = distance < 255 ? distance : 255;
  }
  return { ...samples, values };
}

function findSimilarSamples(samples: Bitmap, distances: Uint8Array): Bitmap {
  const maskValues = samples.values;
  const values = new Uint8Array(maskValues.length);
  for (let offset = values.length - 1; offset >= 0; offset--) {
    if (maskValues[offset] !== 0 && distances[offset] <= COLOR_TOLERANCE) values[offset] = 1;
  }
  return { ...samples, values };
}

function findNeighborhoodMaximum(bitmap: Bitmap, offset: number): number {
  const { width, values } = bitmap;
  const pixel = { x: offset % width, y: Math.floor(offset / width), width: 1, height: 1 };
  const rect = getPixelRect(inflateRect(pixel, 1), bitmap);
  let maximum = 0;
  for (let y = rect.y; y < rect.y + rect.height; y++) {
    for (let x = rect.x; x < rect.x + rect.width; x++) {
      maximum = Math.max(maximum, values[y * width + x]);
    }
  }
  return maximum;
}

/** Selects the visible samples of similar color that connect to `seed`. `rgba` matches `samples`. */
export function selectFloodFillRegion(
  samples: Bitmap,
  rgba: Uint8Array,
  seed: Point,
): FloodFillSelection {
  const seedOffset = seed.y * samples.width + seed.x;
  const seedColor = Array.from(rgba.subarray(seedOffset * 4, seedOffset * 4 + 3));
  const distances = computeColorDistances(samples, rgba, seedColor);
  const region = extractComponent(findSimilarSamples(samples, distances.values), seedOffset);

  const coverage = createEmptyBitmap(samples);
  fillRegion(coverage, region, BORDER_RADIUS, BORDER_COVERAGE);
  fillRegion(coverage, region, 0, 255);

  const contrast = createEmptyBitmap(samples);
  let offset = coverage.values.indexOf(BORDER_COVERAGE);
  while (offset !== -1) {
    contrast.values[offset] = findNeighborhoodMaximum(distances, offset);
    offset = coverage.values.indexOf(BORDER_COVERAGE, offset + 1);
  }
  return { seedColor, coverage, contrast };
}
