'worklet';

import { getMidpoint } from '../geometry/point';
import { getBoundingRect, inflateRect } from '../geometry/rect';
import type { Point, Size } from '../geometry/types';
import type { Stroke } from '../stroke';
import { getTileIndices, TILE_SIZE } from './tiles';

const ANTIALIASING_MARGIN = 2;

export interface QuadraticCurve {
  start: Point;
  control: Point;
  end: Point;
}

/** Smooths the stroke: each point controls a curve between the midpoints to its two neighbors. */
export function getStrokeCurves(stroke: Stroke): QuadraticCurve[] {
  const points = stroke.points.map(([x, y]) => ({ x, y }));
  return points.map((control, index) => ({
    start: getMidpoint(points[Math.max(index - 1, 0)], control),
    control,
    end: getMidpoint(control, points[Math.min(index + 1, points.length - 1)]),
  }));
}

function splitCurve({ start, control, end }: QuadraticCurve): QuadraticCurve[] {
  const firstControl = getMidpoint(start, control);
  const secondControl = getMidpoint(control, end);
  const middle = getMidpoint(firstControl, secondControl);
  return [
    { start, control: firstControl, end: middle },
    { start: middle, control: secondControl, end },
  ];
}

/** Returns every tile that `stroke` can change in a mask of `size`. */
export function findStrokeTiles(size: Size, stroke: Stroke): number[] {
  const tileIndices = new Set<number>();
  const curves = getStrokeCurves(stroke);
  for (let curve = curves.pop(); curve !== undefined; curve = curves.pop()) {
    const hull = getBoundingRect([curve.start, curve.control, curve.end]);
    const hullTiles = getTileIndices(
      size,
      inflateRect(hull, stroke.size / 2 + ANTIALIASING_MARGIN),
    );
    if (hullTiles.length > 0 && Math.min(hull.width, hull.height) > TILE_SIZE) {
      curves.push(...splitCurve(curve));
    } else {
      for (const tileIndex of hullTiles) tileIndices.add(tileIndex);
    }
  }
  return Array.from(tileIndices);
}
