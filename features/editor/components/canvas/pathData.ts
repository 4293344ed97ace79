'worklet';

import type { Point } from '@/core/geometry/types';

/** SVG path data that draws nothing. */
export const EMPTY_PATH_DATA = 'M0 0';

export function createPolylineData(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function createPolygonData(points: readonly Point[]): string {
  return `${createPolylineData(points)}Z`;
}

export function createCircleData(center: Point, radius: number): string {
  const arc = `a${radius.toFixed(1)} ${radius.toFixed(1)} 0 1 0`;
  const diameter = (2 * Number(radius.toFixed(1))).toFixed(1);
  const start = createPolylineData([{ x: center.x - radius, y: center.y }]);
  return `${start}${arc} ${diameter} 0${arc} -${diameter} 0Z`;
}
