import { describe, expect, it } from 'vitest';

import type { Point } from '@/core/geometry/types';
import { createOpaqueMask, getMaskValue } from '@/core/mask/tiles';
import type { Mask } from '@/core/mask/types';
import { removeMaskRegion } from '@/services/mask/maskOperations';
import { createSkiaImage, getMaxDifference } from '@/test/support/images';

import {
  createDisk,
  createTestMask,
  mixColors,
  pixelWorker,
  readMaskValues,
  skia,
} from './support';

describe('removeMaskRegion on a stray component', () => {
  const size = { width: 400, height: 300 };
  const source = createSkiaImage(skia, size, (x) => [x % 8 < 4 ? 20 : 220, 90, 90, 255]);
  const strayCenter = { x: 330, y: 60 };
  const getSubjectAlpha = createDisk({ x: 150, y: 150 }, 100);
  const getStrayAlpha = createDisk(strayCenter, 20, 10);
  const subjectValues = readMaskValues(createTestMask(size, (x, y) => 255 * getSubjectAlpha(x, y)));
  const getValue = (x: number, y: number) => 255 * (getSubjectAlpha(x, y) + getStrayAlpha(x, y));
  const mask = createTestMask(size, getValue);

  const tapMask = (tappedMask: Mask, point: Point) =>
    removeMaskRegion(pixelWorker, tappedMask, source, point);

  it('clears the component with its soft edge, and nothing else', async () => {
    const result = await tapMask(mask, strayCenter);

    expect(getMaxDifference(readMaskValues(result!), subjectValues)).toBe(0);
  });

  it('clears a component that the tap narrowly misses', async () => {
    const result = await tapMask(mask, { x: 358, y: 60 });

    expect(getMaskValue(result!, strayCenter)).toBe(0);
  });

  it('clears a component that only haze connects to the subject', async () => {
    const result = await tapMask(
      createTestMask(size, (x, y) => Math.max(getValue(x, y), 20)),
      strayCenter,
    );

    expect(getMaskValue(result!, { x: 340, y: 60 })).toBe(0);
  });

  it('keeps the other colors of a second subject of similar size', async () => {
    const twoSubjects = createTestMask(size, (x) => (x < 200 || x > 240 ? 255 : 0));

    const result = await tapMask(twoSubjects, strayCenter);

    expect(getMaskValue(result!, { x: 380, y: 60 })).toBe(255);
  });

  it.each([
    ['the removed background', { x: 330, y: 250 }],
    ['a point outside the source', { x: -5, y: 150 }],
  ])('resolves to null for %s', async (_, point) => {
    expect(await tapMask(mask, point)).toBeNull();
  });
});

describe.each([400, 3000])('removeMaskRegion on a ring of ink in a source %i px wide', (width) => {
  const size = { width, height: 300 };
  const center = { x: 200, y: 150 };
  const getHoleCoverage = createDisk(center, 90);
  const getOuterCoverage = createDisk(center, 102);
  const source = createSkiaImage(skia, size, (x, y) => {
    const shadedPaper = [240, 235, 220].map((level) => level - y / 4);
    return mixColors(shadedPaper, [20, 30, 90], getOuterCoverage(x, y) - getHoleCoverage(x, y));
  });

  const tapHole = async () =>
    (await removeMaskRegion(pixelWorker, createOpaqueMask(size), source, center))!;

  it('clears the enclosed paper to exactly 0 despite its shading', async () => {
    const values = readMaskValues(await tapHole());

    const remainingValues = values.filter(
      (value, index) =>
        value > 0 && getHoleCoverage(index % width, Math.floor(index / width)) === 1,
    );
    expect(remainingValues).toHaveLength(0);
  });

  it('keeps paper that is not connected to the tap', async () => {
    expect(getMaskValue(await tapHole(), { x: 304, y: 150 })).toBe(255);
  });

  it('follows the edge of the ink to a quarter of a full-size pixel', async () => {
    const expectedMask = createTestMask(size, (x, y) => 255 * (1 - getHoleCoverage(x, y)));

    expect(
      getMaxDifference(readMaskValues(await tapHole()), readMaskValues(expectedMask)),
    ).toBeLessThan(64);
  });
});

describe('removeMaskRegion on paper with a hairline', () => {
  it('keeps a line that is thinner than one sample of the flood fill', async () => {
    const size = { width: 4096, height: 128 };
    const source = createSkiaImage(skia, size, (x, y) =>
      x > 100 && x < 300 && (y === 70 || y === 71) ? [20, 20, 20, 255] : [240, 240, 240, 255],
    );

    const mask = await removeMaskRegion(pixelWorker, createOpaqueMask(size), source, {
      x: 20,
      y: 20,
    });

    expect([69, 70, 71, 72].map((y) => getMaskValue(mask!, { x: 200, y }))).toEqual([
      0, 255, 255, 0,
    ]);
  });
});
