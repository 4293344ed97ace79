'worklet';

import type { Point } from '../geometry/types';

/** Returns twice the signed area of the triangle. */
function getCrossProduct(first: Point, second: Point, third: Point): number {
  return (second.x - first.x) * (third.y - first.y) - (second.y - first.y) * (third.x - first.x);
}

/** Returns one side of the hull of `sortedPoints`, without its last vertex. */
function computeHullChain(sortedPoints: Point[]): Point[] {
  const chain: Point[] = [];
  for (const point of sortedPoints) {
    while (
      chain.length >= 2 &&
      getCrossProduct(chain[chain.length - 2], chain[chain.length - 1], point) <= 0
    ) {
      chain.pop();
    }
    chain.push(point);
  }
  return chain.slice(0, -1);
}

/** Andrew's monotone chain algorithm. */
export function computeConvexHull(points: readonly Point[]): Point[] {
  const sortedPoints = points
    .slice()
    .sort((first, second) => first.y - second.y || first.x - second.x);
  return [...computeHullChain(sortedPoints), ...computeHullChain(sortedPoints.reverse())];
}

/** Removes the vertices that add the least area until `maxVertexCount` remain. */
export function simplifyHull(hull: readonly Point[], maxVertexCount: number): Point[] {
  const vertices = hull.slice();
  while (vertices.length > maxVertexCount) {
    const count = vertices.length;
    const areas = vertices.map((vertex, index) =>
      getCrossProduct(vertices[(index + count - 1) % count], vertex, vertices[(index + 1) % count]),
    );
    vertices.splice(areas.indexOf(Math.min(...areas)), 1);
  }
  return vertices;
}
