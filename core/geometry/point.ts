'worklet';

import { convertRadiansToDegrees } from './scalar';
import type { Point, Size } from './types';

export function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(minuend: Point, subtrahend: Point): Point {
  return { x: minuend.x - subtrahend.x, y: minuend.y - subtrahend.y };
}

export function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** Returns the clockwise angle, in degrees, between the x axis and the line `start` to `end`. */
export function getAngle(start: Point, end: Point): number {
  return convertRadiansToDegrees(Math.atan2(end.y - start.y, end.x - start.x));
}

export function roundPoint(point: Point): Point {
  return { x: Math.round(point.x), y: Math.round(point.y) };
}

/** Converts pixels to fractions of `size`. */
export function normalizePoint(point: Point, size: Size): Point {
  return { x: point.x / size.width, y: point.y / size.height };
}

/** Converts fractions of `size` to pixels. */
export function denormalizePoint(point: Point, size: Size): Point {
  return { x: point.x * size.width, y: point.y * size.height };
}
