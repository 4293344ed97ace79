import { expect, it } from 'vitest';

import { DEFAULT_DOC, type Adjust } from '@/core/editDoc';
import { FILTERS } from '@/features/editor/config/filters';
import {
  createRgbaImage,
  createSkiaImage,
  getAlphaChannel,
  getMaxDifference,
  getPixel,
  type Rgba,
} from '@/test/support/images';

import {
  CENTER,
  CORNER,
  createBackground,
  createCaptionDoc,
  exportPixels,
  services,
  SOURCE_SIZE,
  SUBJECT_COLOR,
} from './support';

const STRONG_EDITS = {
  adjust: { brightness: 60, contrast: 60, saturation: -60, warmth: 60, sharpness: 60 },
  filter: { presetId: FILTERS[0].id, intensity: 100 },
};

function createAdjustedDoc(changes: Partial<Adjust>) {
  return { adjust: { ...DEFAULT_DOC.adjust, ...changes } };
}

it('changes no pixel when every adjustment is 0', async () => {
  const getColor = (x: number, y: number): Rgba => [
    (x * 7) % 256,
    (y * 13) % 256,
    (x * y) % 256,
    255,
  ];

  const image = await exportPixels(
    {},
    { source: createSkiaImage(services.skia, SOURCE_SIZE, getColor), mask: null },
  );

  expect(getMaxDifference(image.data, createRgbaImage(SOURCE_SIZE, getColor).data)).toBe(0);
});

it('does not adjust or filter the background', async () => {
  const image = await exportPixels({
    ...STRONG_EDITS,
    background: createBackground({ kind: 'color', color: '#4080C0' }),
  });

  expect(getPixel(image, CORNER)).toEqual([64, 128, 192, 255]);
});

it('does not adjust or filter a layer', async () => {
  const image = await exportPixels({
    ...createCaptionDoc({ text: '.   .', plateColor: '#4080C0' }),
    ...STRONG_EDITS,
  });

  expect(getPixel(image, CENTER)).toEqual([64, 128, 192, 255]);
});

it('does not adjust or filter alpha', async () => {
  const expectedAlpha = getAlphaChannel(await exportPixels({}));

  expect(getMaxDifference(getAlphaChannel(await exportPixels(STRONG_EDITS)), expectedAlpha)).toBe(
    0,
  );
});

it.each<[keyof Adjust, (pixel: Rgba) => number]>([
  ['brightness', ([red, green, blue]) => red + green + blue],
  ['contrast', ([red, , blue]) => red - blue],
  ['saturation', ([red, green]) => red - green],
  ['warmth', ([red, , blue]) => red - blue],
])('lowers and raises the %s of the subject', async (adjustment, measurePixel) => {
  const measureChange = async (value: number) =>
    measurePixel(getPixel(await exportPixels(createAdjustedDoc({ [adjustment]: value })), CENTER)) -
    measurePixel(SUBJECT_COLOR);

  expect(await measureChange(-100)).toBeLessThan(-30);
  expect(await measureChange(100)).toBeGreaterThan(30);
});

it.each([
  ['raises', 100, 1],
  ['lowers', -100, -1],
])('%s the contrast across an edge at sharpness %i', async (_, sharpness, expectedSign) => {
  const size = { width: 1200, height: 8 };
  const source = createSkiaImage(services.skia, size, (x) =>
    x < 600 ? [100, 100, 100, 255] : [150, 150, 150, 255],
  );

  const image = await exportPixels(createAdjustedDoc({ sharpness }), { source, mask: null });

  const contrast = getPixel(image, { x: 600, y: 4 })[0] - getPixel(image, { x: 599, y: 4 })[0];
  expect((contrast - 50) * expectedSign).toBeGreaterThan(30);
});

it('applies half of a filter at intensity 50', async () => {
  const exportColor = async (intensity: number) =>
    getPixel(await exportPixels({ filter: { presetId: FILTERS.at(-1)!.id, intensity } }), CENTER);
  const expectedColor = (await exportColor(100)).map(
    (value, channel) => (value + SUBJECT_COLOR[channel]) / 2,
  );

  expect(getMaxDifference(await exportColor(50), expectedColor)).toBeLessThanOrEqual(1);
});
