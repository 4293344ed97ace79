'worklet';

import { getMatrixScale, invertMatrix, transformPoint } from '../geometry/matrix';
import { createRectFromSize, getBoundingRect, inflateRect, intersectRects } from '../geometry/rect';
import { clamp } from '../geometry/scalar';
import type { Point, Size } from '../geometry/types';
import { getSourceToScreenMatrix, type CanvasView } from '../geometry/viewport';
import type { Stroke } from '../stroke';

// Lengths are in dp.
export const LOUPE_RADIUS = 56;
export const LOUPE_MAGNIFICATION = 2;
const LOUPE_DISTANCE = 104;
const LOUPE_EDGE_MARGIN = 6;
/** Closer points are dropped, so that a resting pointer does not lengthen the stroke. */
const MIN_POINT_SPACING = 1;

export function convertScreenPointToSource(screenPoint: Point, view: CanvasView): Point {
  return transformPoint(invertMatrix(getSourceToScreenMatrix(view)), screenPoint);
}

export function appendStrokePoint(stroke: Stroke, screenPoint: Point, view: CanvasView): Stroke {
  const { x, y } = convertScreenPointToSource(screenPoint, view);
  const lastPoint = stroke.points.at(-1);
  const distance =
    lastPoint === undefined ? Infinity : Math.hypot(x - lastPoint[0], y - lastPoint[1]);
  if (distance * getMatrixScale(getSourceToScreenMatrix(view)) < MIN_POINT_SPACING) return stroke;
  return { ...stroke, points: [...stroke.points, [x, y]] };
}

export function overlapsSource(stroke: Stroke, sourceSize: Size): boolean {
  const pathBounds = getBoundingRect(stroke.points.map(([x, y]) => ({ x, y })));
  return (
    intersectRects(inflateRect(pathBounds, stroke.size / 2), createRectFromSize(sourceSize)) !==
    null
  );
}

/** The loupe is above `pointer`. Near the top edge it moves sideways, toward the canvas center. */
export function getLoupeCenter(pointer: Point, canvasSize: Size): Point {
  const margin = LOUPE_RADIUS + LOUPE_EDGE_MARGIN;
  const y = clamp(pointer.y - LOUPE_DISTANCE, margin, canvasSize.height - margin);
  const offsetX = Math.sqrt(Math.max(0, LOUPE_DISTANCE ** 2 - (pointer.y - y) ** 2));
  const x = pointer.x > canvasSize.width / 2 ? pointer.x - offsetX : pointer.x + offsetX;
  return { x: clamp(x, margin, canvasSize.width - margin), y };
}
