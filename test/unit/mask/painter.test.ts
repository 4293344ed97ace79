import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { createOpaqueMask, findChangedTiles, getMaskValue } from '@/core/mask/tiles';
import type { Stroke } from '@/core/stroke';
import { drawStrokeCoverage } from '@/render/mask/drawStroke';
import { renderPixelBytes } from '@/render/pixels';
import { BlendMode } from '@/render/skia';
import { paintStrokes } from '@/services/mask/maskOperations';
import { getMaxDifference } from '@/test/support/images';

import { createStroke, createTestMask, pixelWorker, readMaskValues, skia } from './support';

const SIZE = { width: 403, height: 381 };
const OPAQUE_MASK = createOpaqueMask(SIZE);
const EMPTY_MASK = createTestMask(SIZE, () => 0);
const PATTERN_MASK = createTestMask(SIZE, (x, y) => (x < 128 ? 77 : (x * 7 + y * 13) % 256));

const brushArbitrary = fc.record({
  size: fc.oneof(fc.integer({ min: 5, max: 30 }), fc.integer({ min: 5, max: 200 })),
  softness: fc.oneof(fc.constant(100), fc.integer({ min: 0, max: 100 })),
});
const coordinateArbitrary = fc.integer({ min: -500, max: 4500 }).map((tenths) => tenths / 10);
const strokeArbitrary = fc
  .tuple(
    brushArbitrary,
    fc.constantFrom('erase', 'restore'),
    fc.array(fc.tuple(coordinateArbitrary, coordinateArbitrary), { minLength: 1, maxLength: 5 }),
  )
  .map(([brush, mode, points]) => createStroke({ ...brush, mode, points }));

function paintEraseStroke(overrides: Partial<Stroke>) {
  return paintStrokes(pixelWorker, OPAQUE_MASK, [createStroke(overrides)]);
}

describe('paintStrokes', () => {
  it('paints a single point as a dot of the brush diameter', async () => {
    const values = readMaskValues(await paintEraseStroke({ size: 40 }));

    const erasedArea = values.reduce((area, value) => area + 1 - value / 255, 0);
    expect(erasedArea / (Math.PI * 20 ** 2)).toBeCloseTo(1, 1);
  });

  it('paints repeated equal points as a dot', async () => {
    const mask = await paintEraseStroke({ points: new Array(3).fill([100, 100]) });

    expect(getMaskValue(mask, { x: 110, y: 100 })).toBe(0);
  });

  it.each([
    ['erase', OPAQUE_MASK, 0],
    ['restore', EMPTY_MASK, 255],
  ] as const)('reaches the exact extreme at the center of any %s dot', (mode, mask, expected) =>
    fc.assert(
      fc.asyncProperty(brushArbitrary, async (brush) => {
        const stroke = createStroke({ ...brush, mode, points: [[255.5, 200.5]] });
        const paintedMask = await paintStrokes(pixelWorker, mask, [stroke]);
        expect(getMaskValue(paintedMask, { x: 255, y: 200 })).toBe(expected);
      }),
      { seed: 1, numRuns: 100 },
    ),
  );

  it('changes no pixel outside the brush diameter', () =>
    fc.assert(
      fc.asyncProperty(brushArbitrary, async (brush) => {
        const values = readMaskValues(
          await paintEraseStroke({ ...brush, points: [[200.5, 200.5]] }),
        );
        const changedOutside = values.filter((value, index) => {
          const [x, y] = [index % SIZE.width, Math.floor(index / SIZE.width)];
          return value !== 255 && Math.hypot(x - 200, y - 200) > brush.size / 2 + 1;
        });
        expect(changedOutside).toHaveLength(0);
      }),
      { seed: 2, numRuns: 50 },
    ));

  it('fades a soft stroke from its core to its edge', async () => {
    const mask = await paintEraseStroke({ size: 200, softness: 100, points: [[200, 200]] });

    const [inner, middle, outer] = [240, 257, 275].map((x) => getMaskValue(mask, { x, y: 200 }));
    expect(inner).toBeGreaterThan(0);
    expect(middle).toBeGreaterThan(inner);
    expect(outer).toBeGreaterThan(middle);
    expect(outer).toBeLessThan(255);
  });

  it('does not build up where a soft stroke retraces itself', async () => {
    const start: [number, number] = [50, 200];
    const end: [number, number] = [350, 200];
    const brush = { size: 100, softness: 100 };
    const edgePoint = { x: 200, y: 228 };

    const singlePass = await paintEraseStroke({ ...brush, points: [start, end] });
    const threePasses = await paintEraseStroke({
      ...brush,
      points: [start, end, end, start, start, end],
    });

    const difference = getMaskValue(singlePass, edgePoint) - getMaskValue(threePasses, edgePoint);
    expect(Math.abs(difference)).toBeLessThanOrEqual(2);
  });

  it('leaves no seam where a soft stroke crosses a block border', async () => {
    const points: Stroke['points'] = [
      [-200, 200],
      [600, 200],
    ];
    const values = readMaskValues(await paintEraseStroke({ size: 200, softness: 100, points }));

    const row = values.subarray(260 * SIZE.width, 261 * SIZE.width);
    expect(Math.max(...row) - Math.min(...row)).toBeLessThanOrEqual(1);
  });

  it('rounds a corner with a curve between the midpoints', async () => {
    const mask = await paintEraseStroke({
      size: 10,
      points: [
        [100, 100],
        [300, 100],
        [300, 300],
      ],
    });

    expect(getMaskValue(mask, { x: 275, y: 125 })).toBe(0);
    expect(getMaskValue(mask, { x: 300, y: 100 })).toBe(255);
  });

  it('gives the same bytes for strokes painted together and one at a time', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(strokeArbitrary, { minLength: 2, maxLength: 5 }),
        async (strokes) => {
          let expectedMask = PATTERN_MASK;
          for (const stroke of strokes) {
            expectedMask = await paintStrokes(pixelWorker, expectedMask, [stroke]);
          }
          const mask = await paintStrokes(pixelWorker, PATTERN_MASK, strokes);
          expect(getMaxDifference(readMaskValues(mask), readMaskValues(expectedMask))).toBe(0);
        },
      ),
      { seed: 3, numRuns: 25 },
    ));

  it('matches the live overlay for a stroke that leaves and reenters a block', async () => {
    const points = Array.from({ length: 120 }, (_, index): [number, number] => [
      220 + 150 * Math.sin(index / 8),
      20 + 3 * index,
    ]);
    const stroke = createStroke({ mode: 'restore', softness: 100, points });

    const mask = await paintStrokes(pixelWorker, EMPTY_MASK, [stroke]);

    const overlay = renderPixelBytes(skia, SIZE, 'alpha', (canvas) =>
      drawStrokeCoverage(skia, canvas, stroke, BlendMode.SrcOver),
    );
    expect(getMaxDifference(readMaskValues(mask), overlay)).toBeLessThan(10);
  });

  it('shares the untouched tiles with the previous mask', async () => {
    const stroke = createStroke({ size: 10, points: [[160, 32]] });

    const mask = await paintStrokes(pixelWorker, PATTERN_MASK, [stroke]);

    expect(findChangedTiles(PATTERN_MASK, mask)).toEqual([2]);
  });

  it('sends only the touched tiles to the pixel worker', async () => {
    const runTask = vi.fn(pixelWorker.runTask);

    await paintStrokes({ runTask }, PATTERN_MASK, [
      createStroke({ size: 10, points: [[160, 32]] }),
    ]);

    expect(Object.keys(runTask.mock.calls[0][1].tiles)).toEqual(['2']);
  });

  it('returns the same mask for a stroke outside it', async () => {
    expect(await paintEraseStroke({ points: [[-300, -300]] })).toBe(OPAQUE_MASK);
  });
});
