'worklet';

import { inflateRect } from '../geometry/rect';
import type { Point } from '../geometry/types';
import { getPixelRect } from './pixelRect';
import { createEmptyBitmap, extractComponent, fillRegion, type Region } from './region';
import type { Bitmap } from './types';

/** The largest color distance from the seed inside a flood-fill region, in 8-bit levels. */
export const COLOR_TOLERANCE = 28;
/** The part of a squared brightness difference that is ignored, so that shading splits no region. */
export const BRIGHTNESS_DISCOUNT = 0.75;

/** In samples: how far outside the region its color can still be mixed into a pixel. */
const BLEND_RADIUS = 1;
/** In samples: how far outside the region the bounding object shows its own color. */
const BORDER_RADIUS = 2;

export interface FloodFillSelection {
  /** RGB in 8-bit levels. */
  seedColor: number[];
  /** 255 in the region and the blended samples around it, and 0 elsewhere. */
  coverage: Bitmap;
  /** Along the region's edge, the color distance of the object that bounds it; 0 elsewhere. */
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

/** Raises each value within `BORDER_RADIUS` of `centerOffset` to at least `minimum`. */
function raiseNeighborhood(bitmap: Bitmap, centerOffset: number, minimum: number): void {
  const { width, values } = bitmap;
  const center = {
    x: centerOffset % width,
    y: Math.floor(centerOffset / width),
    width: 1,
    height: 1,
  };
  const rect = getPixelRect(inflateRect(center, BORDER_RADIUS), bitmap);
  for (let y = rect.y; y < rect.y + rect.height; y++) {
    const endOffset = y * width + rect.x + rect.width;
    for (let offset = y * width + rect.x; offset < endOffset; offset++) {
      if (values[offset] < minimum) values[offset] = minimum;
    }
  }
}

function computeEdgeContrast(region: Region, distances: Bitmap): Bitmap {
  const border = createEmptyBitmap(distances);
  fillRegion(border, region, BORDER_RADIUS, 1);
  fillRegion(border, region, 0, 0);
  const contrast = createEmptyBitmap(distances);
  let offset = border.values.indexOf(1);
  while (offset !== -1) {
    raiseNeighborhood(contrast, offset, distances.values[offset]);
    offset = border.values.indexOf(1, offset + 1);
  }
  return contrast;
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
  fillRegion(coverage, region, BLEND_RADIUS, 255);
  return { seedColor, coverage, contrast: computeEdgeContrast(region, distances) };
}
