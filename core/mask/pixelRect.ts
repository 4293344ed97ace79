'worklet';

import { clamp } from '../geometry/scalar';
import type { Rect, Size } from '../geometry/types';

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
