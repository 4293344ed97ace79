'worklet';

import { getLongEdge } from '../geometry/rect';
import { clamp } from '../geometry/scalar';
import type { Point } from '../geometry/types';
import { createEmptyBitmap } from './bitmap';
import { fillRegion, findComponents, getRegionArea, type Region } from './components';
import { SUBJECT_THRESHOLD } from './statistics';
import type { Bitmap } from './types';

/** A component with at least this fraction of the largest one's area is a subject too. */
const MIN_SUBJECT_AREA_RATIO = 0.5;
/** How far a tap may miss a stray component, as a fraction of the long edge. */
const TAP_RADIUS_RATIO = 0.015;
/** Covers the component's pixels between samples, and its soft edge. In samples. */
const CLEAR_RADIUS = 3;

function getDistanceToRegion(point: Point, region: Region): number {
  return region.reduce((distance, span) => {
    const nearestX = clamp(point.x, span.x, span.x + span.width - 1);
    return Math.min(distance, Math.hypot(nearestX - point.x, span.y - point.y));
  }, Infinity);
}

function findNearestRegion(regions: Region[], point: Point, maxDistance: number): Region | null {
  let nearestRegion: Region | null = null;
  let nearestDistance = maxDistance;
  for (const region of regions) {
    const distance = getDistanceToRegion(point, region);
    if (distance <= nearestDistance) {
      nearestRegion = region;
      nearestDistance = distance;
    }
  }
  return nearestRegion;
}

function selectAtThreshold(samples: Bitmap, point: Point, threshold: number): Bitmap | null {
  const components = findComponents(samples, threshold);
  const selected = findNearestRegion(components, point, getLongEdge(samples) * TAP_RADIUS_RATIO);
  if (selected === null) return null;
  const area = getRegionArea(selected);
  const isStray = components.some((other) => area < getRegionArea(other) * MIN_SUBJECT_AREA_RATIO);
  if (!isStray) return null;

  const coverage = createEmptyBitmap(samples);
  fillRegion(coverage, selected, CLEAR_RADIUS, 255);
  for (const component of components) {
    if (component !== selected) fillRegion(coverage, component, 1, 0);
  }
  return coverage;
}

/** Returns the coverage of the stray connected component at `point`, or null if there is none. */
export function selectStrayComponent(samples: Bitmap, point: Point): Bitmap | null {
  // The second threshold separates a component that only haze connects to the subject.
  return (
    selectAtThreshold(samples, point, 1) ?? selectAtThreshold(samples, point, SUBJECT_THRESHOLD)
  );
}
