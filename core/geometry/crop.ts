'worklet';

import type { CropRatio } from '../editDoc';
import {
  containsPoint,
  createCenteredRect,
  getContainScale,
  getCoverScale,
  getRectCenter,
  inflateRect,
  moveRectInside,
} from './rect';
import { clamp } from './scalar';
import type { Point, Rect, Size } from './types';

/** In source pixels. */
export const MIN_CROP_LENGTH = 32;

/** Width and height of each fixed ratio in lowest terms, as displayed when it is selected. */
export const CROP_RATIO_SIZES: Record<Exclude<CropRatio, 'free'>, Size> = {
  '1:1': { width: 1, height: 1 },
  '4:5': { width: 4, height: 5 },
  '9:16': { width: 9, height: 16 },
  '16:9': { width: 16, height: 9 },
  '3:4': { width: 3, height: 4 },
};

/** Per axis: -1 drags the left or top edge, 1 the right or bottom edge. 0 and 0 move the frame. */
export interface CropHandle {
  x: -1 | 0 | 1;
  y: -1 | 0 | 1;
}

export interface CropConstraints {
  /** The frame stays inside this size, at the origin. */
  bounds: Size;
  minLength: number;
  keepsRatio: boolean;
}

/**
 * Rounds `size` up to a whole multiple of `ratio`, or down where `maxSize` requires it, so that
 * the ratio is exact in pixels. `size` keeps its orientation.
 */
export function snapSizeToRatio(size: Size, ratio: CropRatio, maxSize: Size): Size {
  if (ratio === 'free') return size;
  const { width, height } = CROP_RATIO_SIZES[ratio];
  const isTransposed = size.width > size.height !== width > height;
  const unit = isTransposed ? { width: height, height: width } : { width, height };
  const multiple = Math.min(
    Math.ceil(getCoverScale(unit, size)),
    Math.floor(getContainScale(unit, maxSize)),
  );
  return multiple === 0 ? size : { width: unit.width * multiple, height: unit.height * multiple };
}

/** Returns the largest frame of `aspectRatio` inside `bounds`, as near as possible to `frame`. */
export function createRatioFrame(frame: Rect, aspectRatio: Size, bounds: Size): Rect {
  const scale = getContainScale(aspectRatio, bounds);
  const size = { width: aspectRatio.width * scale, height: aspectRatio.height * scale };
  return moveRectInside(createCenteredRect(getRectCenter(frame), size), bounds);
}

function findNearestEdge(
  position: number,
  start: number,
  length: number,
  tolerance: number,
): -1 | 0 | 1 {
  // The middle third always moves the frame, however small it is.
  const innerTolerance = Math.min(tolerance, length / 3);
  if (position <= start + innerTolerance) return -1;
  return position >= start + length - innerTolerance ? 1 : 0;
}

/** Returns null when `point` is more than `tolerance` outside `frame`. */
export function findCropHandle(frame: Rect, point: Point, tolerance: number): CropHandle | null {
  if (!containsPoint(inflateRect(frame, tolerance), point)) return null;
  return {
    x: findNearestEdge(point.x, frame.x, frame.width, tolerance),
    y: findNearestEdge(point.y, frame.y, frame.height, tolerance),
  };
}

/** Returns the longest side that can grow from `anchor` in `direction`; 0 grows both ways. */
function getMaxLength(anchor: number, direction: -1 | 0 | 1, boundsLength: number): number {
  if (direction === 0) return 2 * Math.min(anchor, boundsLength - anchor);
  return direction === 1 ? boundsLength - anchor : anchor;
}

/** Returns `frame` after `handle` is dragged by `offset`. The opposite edge or corner stays fixed. */
export function dragCropFrame(
  frame: Rect,
  handle: CropHandle,
  offset: Point,
  { bounds, minLength, keepsRatio }: CropConstraints,
): Rect {
  if (handle.x === 0 && handle.y === 0) {
    return moveRectInside({ ...frame, x: frame.x + offset.x, y: frame.y + offset.y }, bounds);
  }
  const anchorFraction = { x: (1 - handle.x) / 2, y: (1 - handle.y) / 2 };
  const anchorX = frame.x + frame.width * anchorFraction.x;
  const anchorY = frame.y + frame.height * anchorFraction.y;
  const maxWidth = getMaxLength(anchorX, handle.x, bounds.width);
  const maxHeight = getMaxLength(anchorY, handle.y, bounds.height);

  let width = clamp(frame.width + offset.x * handle.x, minLength, maxWidth);
  let height = clamp(frame.height + offset.y * handle.y, minLength, maxHeight);
  if (keepsRatio) {
    // Projects `offset` onto the line from the anchor to the handle.
    const diagonal = { x: frame.width * handle.x, y: frame.height * handle.y };
    const projection =
      (offset.x * diagonal.x + offset.y * diagonal.y) / (diagonal.x ** 2 + diagonal.y ** 2);
    const minScale = minLength / Math.min(frame.width, frame.height);
    const maxScale = getContainScale(frame, { width: maxWidth, height: maxHeight });
    const scale = clamp(1 + projection, minScale, maxScale);
    width = frame.width * scale;
    height = frame.height * scale;
  }
  return {
    x: anchorX - width * anchorFraction.x,
    y: anchorY - height * anchorFraction.y,
    width,
    height,
  };
}
