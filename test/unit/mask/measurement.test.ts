import { describe, expect, it } from 'vitest';

import { getBoundingRect } from '@/core/geometry/rect';
import { hasSubject } from '@/core/mask/statistics';
import type { Mask } from '@/core/mask/types';
import { measureMask, paintStrokes } from '@/services/mask/maskOperations';
import { findSubjectBounds } from '@/services/mask/subjectBounds';
import { createSkiaImage, getMaxDifference } from '@/test/support/images';

import { createDisk, createStroke, createTestMask, pixelWorker, skia } from './support';

const SIZE = { width: 500, height: 400 };
const CENTER = { x: 250, y: 200 };

function createDiskMask(radius: number, edgeWidth = 1) {
  const getAlpha = createDisk(CENTER, radius, edgeWidth);
  return createTestMask(SIZE, (x, y) => 255 * getAlpha(x, y));
}

describe('measureMask', () => {
  it('counts values of 128 or more as subject', async () => {
    const mask = createTestMask(SIZE, (x) => (x < 100 ? 128 : 127));

    expect((await measureMask(pixelWorker, mask)).subjectFraction).toBe(0.2);
  });

  it('measures a mask over 1024 px from samples', async () => {
    const mask = createTestMask({ width: 3001, height: 100 }, (x) => (x > 2100 ? 255 : 0));

    expect((await measureMask(pixelWorker, mask)).subjectFraction).toBeCloseTo(0.3, 2);
  });

  it.each([
    [2, false],
    [60, true],
  ])('with an edge %i px wide reports isLowConfidence %s', async (edgeWidth, expected) => {
    const statistics = await measureMask(pixelWorker, createDiskMask(120, edgeWidth));

    expect(statistics.isLowConfidence).toBe(expected);
  });
});

describe('hasSubject', () => {
  it.each([
    [0.0099, false],
    [0.01, true],
  ])('for subjectFraction %f is %s', (subjectFraction, expected) => {
    expect(hasSubject({ subjectFraction, isLowConfidence: false })).toBe(expected);
  });
});

describe('findSubjectBounds', () => {
  const opaqueSource = createSkiaImage(skia, SIZE, [90, 90, 90, 255]);
  const subjectRect = { x: 70, y: 131, width: 9, height: 200 };
  const getRectValue = (x: number, y: number) =>
    x >= 70 && x < 79 && y >= 131 && y < 331 ? 255 : 0;

  const findHull = (mask: Mask | null, source = opaqueSource) =>
    findSubjectBounds(pixelWorker, { source, mask });

  it('encloses exactly the visible pixels', async () => {
    const hull = await findHull(createTestMask(SIZE, getRectValue));

    expect(getBoundingRect(hull!)).toEqual(subjectRect);
  });

  it('follows the alpha of the source when there is no mask', async () => {
    const source = createSkiaImage(skia, SIZE, (x, y) => [90, 90, 90, getRectValue(x, y)]);

    expect(getBoundingRect((await findHull(null, source))!)).toEqual(subjectRect);
  });

  it('ignores near-invisible haze', async () => {
    const hull = await findHull(createTestMask(SIZE, (x, y) => Math.max(getRectValue(x, y), 24)));

    expect(getBoundingRect(hull!)).toEqual(subjectRect);
  });

  it('includes a soft edge', async () => {
    const { width, height } = getBoundingRect((await findHull(createDiskMask(100, 20)))!);

    expect(getMaxDifference([width, height], [215, 215])).toBeLessThanOrEqual(1);
  });

  it('has at most 96 vertices for a round subject', async () => {
    expect(await findHull(createDiskMask(195))).toHaveLength(96);
  });

  it('grows with a Restore stroke after an earlier measurement', async () => {
    const mask = createTestMask(SIZE, getRectValue);
    await findHull(mask);
    const stroke = createStroke({ mode: 'restore', size: 40, points: [[300, 200]] });

    const hull = await findHull(await paintStrokes(pixelWorker, mask, [stroke]));

    expect(getBoundingRect(hull!)).toEqual({ ...subjectRect, width: 250 });
  });

  it('is null for an empty mask', async () => {
    expect(await findHull(createTestMask(SIZE, () => 0))).toBeNull();
  });
});
