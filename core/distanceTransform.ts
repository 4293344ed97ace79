'worklet';

import type { Size } from './geometry/types';

/** The contour lies where alpha crosses this value. */
const CONTOUR_ALPHA = 127.5;

/** Offsets of the neighbors that a forward sweep has already visited, the one in its row first. */
const NEIGHBOR_OFFSETS_X = [-1, -1, 0, 1];
const NEIGHBOR_OFFSETS_Y = [0, -1, -1, -1];

/**
 * Returns a byte per pixel that falls linearly from 255 inside the shape in `alphaBytes` to 0 at
 * `range` pixels from its contour. Two sweeps propagate the nearest contour point, which is
 * located to a fraction of a pixel so that the result stays smooth when upscaled.
 */
export function computeDistanceField(
  alphaBytes: Uint8Array,
  { width, height }: Size,
  range: number,
): Uint8Array {
  const field = new Uint8Array(width * height);
  const distances = new Float32Array(width * height).fill(range);
  const nearestX = new Float32Array(width * height);
  const nearestY = new Float32Array(width * height);

  function relaxPixel(x: number, y: number, direction: 1 | -1, neighborCount: 1 | 4): void {
    const index = y * width + x;
    const alpha = alphaBytes[index];
    if (alpha > CONTOUR_ALPHA) {
      field[index] = 255;
      return;
    }
    for (let neighbor = 0; neighbor < neighborCount; neighbor++) {
      const offsetX = NEIGHBOR_OFFSETS_X[neighbor] * direction;
      const offsetY = NEIGHBOR_OFFSETS_Y[neighbor] * direction;
      const neighborIndex = index + offsetY * width + offsetX;
      const neighborAlpha = alphaBytes[neighborIndex];
      const crossesContour = neighborAlpha > CONTOUR_ALPHA;
      if (!crossesContour && field[neighborIndex] === 0) continue;

      const crossing = (CONTOUR_ALPHA - alpha) / (neighborAlpha - alpha);
      const contourX = crossesContour ? x + offsetX * crossing : nearestX[neighborIndex];
      const contourY = crossesContour ? y + offsetY * crossing : nearestY[neighborIndex];
      const distance = Math.sqrt((contourX - x) ** 2 + (contourY - y) ** 2);
      if (distance >= distances[index]) continue;

      distances[index] = distance;
      nearestX[index] = contourX;
      nearestY[index] = contourY;
      field[index] = Math.round(255 * (1 - distance / range));
    }
  }

  // Border pixels are skipped and stay 0, so every visited pixel has eight neighbors.
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) relaxPixel(x, y, 1, 4);
    for (let x = width - 2; x > 0; x--) relaxPixel(x, y, -1, 1);
  }
  for (let y = height - 2; y > 0; y--) {
    for (let x = width - 2; x > 0; x--) relaxPixel(x, y, -1, 4);
    for (let x = 1; x < width - 1; x++) relaxPixel(x, y, 1, 1);
  }
  return field;
}
