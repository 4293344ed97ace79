'worklet';

import { getMidpoint } from '../geometry/point';
import { getBoundingRect, getShortEdge, inflateRect } from '../geometry/rect';
import type { Point, Size } from '../geometry/types';
import type { Stroke } from '../stroke';
import { getTileIndices, groupTilesByBlock, TILE_SIZE } from './tiles';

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

/** Returns every tile that a brush of `brushSize` along `curve` can change, possibly repeated. */
function findCurveTiles(size: Size, curve: QuadraticCurve, brushSize: number): number[] {
  const tileIndices: number[] = [];
  const parts = [curve];
  for (let part = parts.pop(); part !== undefined; part = parts.pop()) {
    const hull = getBoundingRect([part.start, part.control, part.end]);
    const hullTiles = getTileIndices(size, inflateRect(hull, brushSize / 2 + ANTIALIASING_MARGIN));
    if (hullTiles.length > 0 && getShortEdge(hull) > TILE_SIZE) {
      parts.push(...splitCurve(part));
    } else {
      tileIndices.push(...hullTiles);
    }
  }
  return tileIndices;
}

/** Returns every tile that `stroke` can change in a mask of `size`, possibly repeated. */
export function findStrokeTiles(size: Size, stroke: Stroke): number[] {
  return getStrokeCurves(stroke).flatMap((curve) => findCurveTiles(size, curve, stroke.size));
}

/** Returns the curves of `stroke` that can change each block, in order, by block index. */
export function groupCurvesByBlock(size: Size, stroke: Stroke): Record<number, QuadraticCurve[]> {
  const curvesByBlock: Record<number, QuadraticCurve[]> = {};
  for (const curve of getStrokeCurves(stroke)) {
    for (const block of groupTilesByBlock(size, findCurveTiles(size, curve, stroke.size))) {
      curvesByBlock[block.index] ??= [];
      curvesByBlock[block.index].push(curve);
    }
  }
  return curvesByBlock;
}
