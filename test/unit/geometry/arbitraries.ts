import fc from 'fast-check';
import { expect } from 'vitest';

import { DEFAULT_DOC, type EditDoc, type Orientation } from '@/core/editDoc';
import type { Point } from '@/core/geometry/types';

export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };

export function createNumberArbitrary(min: number, max: number) {
  return fc.integer({ min: 0, max: 1000 }).map((step) => min + ((max - min) * step) / 1000);
}

export function createPointArbitrary(min: number, max: number) {
  return fc.record({ x: createNumberArbitrary(min, max), y: createNumberArbitrary(min, max) });
}

export const sizeArbitrary = fc.record({
  width: fc.integer({ min: 400, max: 4096 }),
  height: fc.integer({ min: 400, max: 4096 }),
});

export const orientationArbitrary: fc.Arbitrary<Orientation> = fc.record({
  rotation: fc.constantFrom(0, 90, 180, 270),
  flipH: fc.boolean(),
  flipV: fc.boolean(),
});

export const fixedRatioArbitrary = fc.constantFrom('1:1', '4:5', '9:16', '16:9', '3:4');

export const cropArbitrary = fc.record({
  ratio: fc.constant('free' as const),
  x: createNumberArbitrary(0, 0.4),
  y: createNumberArbitrary(0, 0.4),
  w: createNumberArbitrary(0.3, 0.6),
  h: createNumberArbitrary(0.3, 0.6),
});

const transformArbitrary = fc.record({
  x: createNumberArbitrary(0.2, 0.8),
  y: createNumberArbitrary(0.2, 0.8),
  scale: createNumberArbitrary(0.3, 3),
  rotation: createNumberArbitrary(0, 359),
});

/** Any crop, orientation and subject transform. */
export const docArbitrary: fc.Arbitrary<EditDoc> = fc
  .tuple(orientationArbitrary, fc.option(cropArbitrary), transformArbitrary)
  .map(([orientation, crop, subjectTransform]) => ({
    ...DEFAULT_DOC,
    ...orientation,
    crop,
    subjectTransform,
  }));

export function expectPointNear(actual: Point, expected: Point, tolerance = 1e-6) {
  expect(Math.hypot(actual.x - expected.x, actual.y - expected.y)).toBeLessThanOrEqual(tolerance);
}
