'worklet';

import { clamp } from '../geometry/scalar';
import type { Rect, Size } from '../geometry/types';

const CELL_SIZE = 16;

/** Returns the whole pixels of an image of `size` that `rect` overlaps. The result may be empty. */
export function getPixelRect(rect: Rect, size: Size): Rect {
  const x = clamp(Math.floor(rect.x), 0, size.width);
  const y = clamp(Math.floor(rect.y), 0, size.height);
  return {
    x,
    y,
    width: clamp(Math.ceil(rect.x + rect.width), x, size.width) - x,
    height: clamp(Math.ceil(rect.y + rect.height), y, size.height) - y,
  };
}

/** Converts `rect` to the pixel coordinates of an image of `imageSize` that covers `coveredRect`. */
export function convertRectToImage(rect: Rect, coveredRect: Rect, imageSize: Size): Rect {
  const scaleX = imageSize.width / coveredRect.width;
  const scaleY = imageSize.height / coveredRect.height;
  return {
    x: (rect.x - coveredRect.x) * scaleX,
    y: (rect.y - coveredRect.y) * scaleY,
    width: rect.width * scaleX,
    height: rect.height * scaleY,
  };
}

/** Splits `rect` into the small squares that a shader either runs on or skips. */
export function splitIntoCells(rect: Rect): Rect[] {
  const right = rect.x + rect.width;
  const bottom = rect.y + rect.height;
  const cells: Rect[] = [];
  for (let y = rect.y; y < bottom; y += CELL_SIZE) {
    for (let x = rect.x; x < right; x += CELL_SIZE) {
      const width = Math.min(CELL_SIZE, right - x);
      cells.push({ x, y, width, height: Math.min(CELL_SIZE, bottom - y) });
    }
  }
  return cells;
}
