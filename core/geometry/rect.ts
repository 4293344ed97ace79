'worklet';

import { clamp } from './scalar';
import type { Point, Rect, Size } from './types';

export function createRectFromSize(size: Size): Rect {
  return { x: 0, y: 0, width: size.width, height: size.height };
}

export function createCenteredRect(center: Point, { width, height }: Size): Rect {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function getRectCenter(rect: Rect): Point {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

/** Returns the corners clockwise, starting at the top left. */
export function getRectCorners({ x, y, width, height }: Rect): Point[] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function getBoundingRect(points: readonly Point[]): Rect {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const point of points) {
    left = Math.min(left, point.x);
    top = Math.min(top, point.y);
    right = Math.max(right, point.x);
    bottom = Math.max(bottom, point.y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Moves each edge outward by `margin`, or inward when `margin` is negative. */
export function inflateRect(rect: Rect, margin: number): Rect {
  return {
    x: rect.x - margin,
    y: rect.y - margin,
    width: rect.width + 2 * margin,
    height: rect.height + 2 * margin,
  };
}

/** Returns null when the rects share no area. */
export function intersectRects(first: Rect, second: Rect): Rect | null {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

export function getUnionRect(rects: readonly Rect[]): Rect {
  return getBoundingRect(rects.flatMap((rect) => getRectCorners(rect)));
}

/** Returns the smallest rect of whole pixels that contains `rect`. */
export function roundRectOutward(rect: Rect): Rect {
  const x = Math.floor(rect.x);
  const y = Math.floor(rect.y);
  return {
    x,
    y,
    width: Math.ceil(rect.x + rect.width) - x,
    height: Math.ceil(rect.y + rect.height) - y,
  };
}

/** Moves `rect` by the shortest distance that puts it inside a `container` at the origin. */
export function moveRectInside(rect: Rect, container: Size): Rect {
  return {
    ...rect,
    x: clamp(rect.x, 0, container.width - rect.width),
    y: clamp(rect.y, 0, container.height - rect.height),
  };
}

export function containsPoint(rect: Rect, point: Point): boolean {
  return (
    point.x >= rect.x &&
    point.x <= rect.x + rect.width &&
    point.y >= rect.y &&
    point.y <= rect.y + rect.height
  );
}

export function getLongEdge(size: Size): number {
  return Math.max(size.width, size.height);
}

export function getShortEdge(size: Size): number {
  return Math.min(size.width, size.height);
}

/** Scales `size` to whole pixels, keeping each side at 1 or more. */
export function scaleSize(size: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Downscales `size` to a long edge of at most `maxLongEdge`. Never upscales. */
export function limitLongEdge(size: Size, maxLongEdge: number): Size {
  return scaleSize(size, Math.min(1, maxLongEdge / getLongEdge(size)));
}

/** Returns the largest scale at which `content` fits inside `container`. */
export function getContainScale(content: Size, container: Size): number {
  return Math.min(container.width / content.width, container.height / content.height);
}

/** Returns the largest rect with the proportions of `content` that is centered in `container`. */
export function getContainedRect(content: Size, container: Size): Rect {
  const size = scaleSize(content, getContainScale(content, container));
  return createCenteredRect(getRectCenter(createRectFromSize(container)), size);
}

/** Returns the smallest scale at which `content` covers `container`. */
export function getCoverScale(content: Size, container: Size): number {
  return Math.max(container.width / content.width, container.height / content.height);
}
