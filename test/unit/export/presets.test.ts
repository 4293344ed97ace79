import { createHash } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { DEFAULT_DOC } from '@/core/editDoc';
import { createExportPlan } from '@/core/export/plan';
import { getRectCorners } from '@/core/geometry/rect';
import { EXPORT_PRESETS } from '@/features/export/config/presets';
import { createSkiaImage, findPixelBounds, getPixel } from '@/test/support/images';

import { CORNER, createBackground, exportPixels, services, SOURCE_SIZE } from '../scene/support';

const BLUE_BACKGROUND = { background: createBackground({ kind: 'color', color: '#0000FF' }) };

function createPresetTarget(presetId: string) {
  return { kind: 'preset', preset: EXPORT_PRESETS.find(({ id }) => id === presetId)! } as const;
}

function planExport(presetId: string, subjectHeight: number) {
  const hull = getRectCorners({ x: 1000, y: 100, width: subjectHeight / 2, height: subjectHeight });
  return createExportPlan(
    { doc: DEFAULT_DOC, sourceSize: { width: 3000, height: 4000 }, hull, layerSizes: {} },
    createPresetTarget(presetId),
  );
}

it.each([
  ['amazon', 2000, 2000, 'jpeg'],
  ['ebay', 1600, 1600, 'jpeg'],
  ['etsy', 2000, 2000, 'jpeg'],
  ['shopify', 2048, 2048, 'png'],
  ['instagram-post', 1080, 1350, 'jpeg'],
  ['instagram-story', 1080, 1920, 'jpeg'],
  ['youtube-thumbnail', 1920, 1080, 'jpeg'],
  ['sticker', 512, 512, 'png'],
])('plans %s at %i × %i as %s for a large cutout', (presetId, width, height, format) => {
  expect(planExport(presetId, 3600)).toMatchObject({ size: { width, height }, format });
});

it('plans a smaller file of the same proportions for a small subject', () => {
  expect(planExport('instagram-post', 425).size).toEqual({ width: 400, height: 500 });
});

describe('the Amazon preset', () => {
  it('replaces the background with pure white', async () => {
    expect(
      getPixel(await exportPixels(BLUE_BACKGROUND, {}, createPresetTarget('amazon')), CORNER),
    ).toEqual([255, 255, 255, 255]);
  });

  it('fills 85% of the side', async () => {
    const image = await exportPixels({}, {}, createPresetTarget('amazon'));

    expect(findPixelBounds(image, (pixel) => pixel[2] < 160).width / image.width).toBeCloseTo(
      0.85,
      2,
    );
  });
});

it('keeps the background of the draft in the Etsy preset', async () => {
  const [red, , blue] = getPixel(
    await exportPixels(BLUE_BACKGROUND, {}, createPresetTarget('etsy')),
    CORNER,
  );

  expect(blue - red).toBeGreaterThan(250);
});

it('draws a white outline on transparency in the sticker preset', async () => {
  const image = await exportPixels(BLUE_BACKGROUND, {}, createPresetTarget('sticker'));

  const besideSubject = { x: image.width / 2 + 51, y: image.height / 2 };
  expect(getPixel(image, CORNER)).toEqual([0, 0, 0, 0]);
  expect(getPixel(image, besideSubject)).toEqual([255, 255, 255, 255]);
});

it('lowers the JPEG quality until the file is under the size limit', async () => {
  const source = createSkiaImage(services.skia, SOURCE_SIZE, (x, y) => {
    const [red, green, blue] = createHash('md5').update(`${x},${y}`).digest();
    return [red, green, blue, 255];
  });
  const { preset } = createPresetTarget('etsy');
  const maxFileSizeBytes =
    (await exportPixels({}, { source }, { kind: 'preset', preset })).bytes.length / 2;

  const { bytes } = await exportPixels(
    {},
    { source },
    { kind: 'preset', preset: { ...preset, maxFileSizeBytes } },
  );

  expect(bytes.length).toBeLessThan(maxFileSizeBytes);
});
