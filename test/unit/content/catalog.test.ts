import { readdirSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { containsPoint, getRectCorners, inflateRect } from '@/core/geometry/rect';
import { CAPTION_FONT_DIRECTORY } from '@/dev/node/paths';
import { loadNodeSkia } from '@/dev/node/skia';
import { FONTS } from '@/features/editor/config/fonts';
import { SCENE_CATALOG } from '@/features/editor/config/sceneCatalog';
import { getMaxDifference } from '@/test/support/images';

const { filters, stickers } = SCENE_CATALOG;

/** Skin, foliage, sky, a shadow and a highlight. */
const SAMPLE_COLORS = [
  [0.85, 0.65, 0.55],
  [0.25, 0.5, 0.2],
  [0.4, 0.6, 0.9],
  [0.15, 0.15, 0.15],
  [0.8, 0.8, 0.8],
];
const MIN_VISIBLE_DIFFERENCE = 16 / 255;

function filterSampleColors(colorMatrix: readonly number[]): number[] {
  return SAMPLE_COLORS.flatMap((color) =>
    [0, 5, 10].map((rowOffset) =>
      color.reduce(
        (sum, value, column) => sum + value * colorMatrix[rowOffset + column],
        colorMatrix[rowOffset + 4],
      ),
    ),
  );
}

function listBaseNames(directory: string, extension: string): string[] {
  return readdirSync(directory)
    .filter((name) => name.endsWith(extension))
    .map((name) => path.parse(name).name)
    .sort();
}

describe('bundled tables', () => {
  it.each([
    { name: 'fonts', rows: FONTS, minCount: 8 },
    { name: 'filters', rows: filters, minCount: 12 },
    { name: 'stickers', rows: stickers, minCount: 36 },
  ])('has at least $minCount $name, each with its own id', ({ rows, minCount }) => {
    expect(rows.length).toBeGreaterThanOrEqual(minCount);
    expect(new Set(rows.map(({ id }) => id)).size).toBe(rows.length);
  });
});

describe('caption fonts', () => {
  const fontIds = FONTS.map(({ id }) => id).sort();

  it('has one font file per row', () => {
    expect(listBaseNames(CAPTION_FONT_DIRECTORY, '.ttf')).toEqual(fontIds);
  });

  it('has one license file per row', () => {
    expect(listBaseNames(path.join(CAPTION_FONT_DIRECTORY, 'licenses'), '.txt')).toEqual(fontIds);
  });
});

describe('filters', () => {
  it.each(filters)(
    '$id differs visibly from the original and from every other filter',
    (filter) => {
      const otherResults = filters
        .filter((other) => other !== filter)
        .map(({ colorMatrix }) => filterSampleColors(colorMatrix));

      const differences = [SAMPLE_COLORS.flat(), ...otherResults].map((result) =>
        getMaxDifference(filterSampleColors(filter.colorMatrix), result),
      );

      expect(Math.min(...differences)).toBeGreaterThan(MIN_VISIBLE_DIFFERENCE);
    },
  );
});

describe('stickers', () => {
  it('keeps every shape, stroke included, inside the 100×100 view box', async () => {
    const skia = await loadNodeSkia();
    const viewBox = inflateRect({ x: 0, y: 0, width: 100, height: 100 }, 0.01);

    const overflowingStickers = stickers.filter(({ shapes }) =>
      shapes.some(({ path: pathData, strokeWidth = 0 }) => {
        const bounds = skia.Path.MakeFromSVGString(pathData)!.computeTightBounds();
        const corners = getRectCorners(inflateRect(bounds, strokeWidth / 2));
        return !corners.every((corner) => containsPoint(viewBox, corner));
      }),
    );

    expect(overflowingStickers.map(({ id }) => id)).toEqual([]);
  });
});
