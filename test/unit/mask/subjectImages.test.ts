import type { SkImage } from '@shopify/react-native-skia';
import { describe, expect, it } from 'vitest';

import { createRectFromSize } from '@/core/geometry/rect';
import type { Mask } from '@/core/mask/types';
import { AlphaType, ColorType } from '@/render/skia';
import { paintStrokes } from '@/services/mask/maskOperations';
import {
  createSubjectImages,
  decodeImage,
  disposeSubjectImages,
  downscaleImage,
  updateSubjectImages,
} from '@/services/mask/subjectImages';
import {
  createGrayPng,
  createPng,
  createSkiaImage,
  getAlphaChannel,
  getMaxDifference,
  getPixel,
  readSkiaImage,
} from '@/test/support/images';

import {
  createDisk,
  createStroke,
  createTestMask,
  mixColors,
  pixelWorker,
  readMaskValues,
  skia,
} from './support';

const SIZE = { width: 603, height: 451 };
const SOURCE_RECT = createRectFromSize(SIZE);
const GREEN = [20, 200, 40];

const getAlpha = createDisk({ x: 300, y: 225 }, 150, 16);
const getForeground = (x: number, y: number) => [
  150 + x / 8,
  60 + 10 * Math.sin(x / 3),
  40 + y / 6,
];
const getSourceColor = (x: number, y: number) =>
  mixColors(GREEN, getForeground(x, y), getAlpha(x, y));

const SOURCE = createSkiaImage(skia, SIZE, getSourceColor);
const MASK = createTestMask(SIZE, (x, y) => 255 * getAlpha(x, y));

function createImages({
  source = SOURCE,
  mask = MASK as Mask | null,
  sourceRect = SOURCE_RECT,
  scale = 1,
} = {}) {
  return createSubjectImages(pixelWorker, { source, mask, sourceRect, scale });
}

function readPremultiplied(
  image: SkImage,
  { x = 0, y = 0, width = image.width(), height = image.height() } = {},
) {
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  return image.readPixels(x, y, { width, height, ...format }) as Uint8Array;
}

function listPoints(isIncluded: (alpha: number) => boolean) {
  return Array.from({ length: SIZE.width * SIZE.height }, (_, index) => ({
    x: index % SIZE.width,
    y: Math.floor(index / SIZE.width),
  })).filter(({ x, y }) => isIncluded(getAlpha(x, y)));
}

describe('createSubjectImages', () => {
  it('keeps opaque pixels exactly as in the source', async () => {
    const cutout = readSkiaImage((await createImages()).cutout);

    const changedPoints = listPoints((alpha) => alpha === 1).filter(
      (point) => getMaxDifference(getPixel(cutout, point), getSourceColor(point.x, point.y)) > 0,
    );
    expect(changedPoints).toHaveLength(0);
  });

  it('uses the exact mask as the alpha of an opaque source', async () => {
    const cutout = readSkiaImage((await createImages()).cutout);

    expect(getMaxDifference(getAlphaChannel(cutout), readMaskValues(MASK))).toBe(0);
  });

  it('multiplies the mask by the alpha of a translucent source', async () => {
    const source = createSkiaImage(skia, SIZE, [200, 50, 50, 100]);

    const cutout = readSkiaImage((await createImages({ source })).cutout);

    const expectedAlpha = readMaskValues(MASK).map((value) => Math.round((value * 100) / 255));
    expect(getMaxDifference(getAlphaChannel(cutout), expectedAlpha)).toBe(0);
  });

  it('never exceeds the alpha of the source after Restore', async () => {
    const source = createSkiaImage(skia, SIZE, (x) => [200, 50, 50, x % 256]);
    const stroke = createStroke({ mode: 'restore', size: 200, softness: 50 });
    const mask = await paintStrokes(pixelWorker, MASK, [stroke]);

    const alpha = getAlphaChannel(readSkiaImage((await createImages({ source, mask })).cutout));

    const sourceAlpha = getAlphaChannel(readSkiaImage(source));
    expect(alpha.filter((value, index) => value > sourceAlpha[index])).toHaveLength(0);
  });

  it('reveals the original pixels of a soft edge after Restore', async () => {
    const stroke = createStroke({ mode: 'restore', points: [[450, 225]] });
    const mask = await paintStrokes(pixelWorker, MASK, [stroke]);

    const cutout = readSkiaImage((await createImages({ mask })).cutout);

    expect(getPixel(cutout, { x: 450, y: 225 })).toEqual(getSourceColor(450, 225));
  });

  it.each([
    ['white', [255, 255, 255]],
    ['black', [0, 0, 0]],
  ])('has under half the edge color error of plain masking on %s', async (_, backdrop) => {
    const cutout = readSkiaImage((await createImages()).cutout);

    let error = 0;
    let plainError = 0;
    for (const { x, y } of listPoints((alpha) => alpha > 0 && alpha < 1)) {
      const expected = mixColors(backdrop, getForeground(x, y), getAlpha(x, y));
      const pixel = getPixel(cutout, { x, y });
      error += getMaxDifference(mixColors(backdrop, pixel, pixel[3] / 255), expected);
      plainError += getMaxDifference(
        mixColors(backdrop, getSourceColor(x, y), getAlpha(x, y)),
        expected,
      );
    }
    expect(error).toBeLessThan(plainError / 2);
  });

  it.each([0.6, 0.3])('matches the downscaled full-size cutout at scale %f', async (scale) => {
    const { cutout } = await createImages({ scale });

    const expected = await downscaleImage(
      pixelWorker,
      (await createImages()).cutout,
      cutout.width(),
    );
    expect(getMaxDifference(readPremultiplied(cutout), readPremultiplied(expected))).toBeLessThan(
      16,
    );
  });

  it('gives a part of the source the same pixels as the whole', async () => {
    const sourceRect = { x: 390, y: 170, width: 101, height: 90 };

    const { cutout } = await createImages({ sourceRect });

    const expected = readPremultiplied((await createImages()).cutout, sourceRect);
    expect(getMaxDifference(readPremultiplied(cutout), expected)).toBeLessThanOrEqual(1);
  });

  it('averages a finely striped mask when downscaling', async () => {
    const mask = createTestMask(SIZE, (x) => (x % 2) * 255);

    const alpha = getAlphaChannel(
      readSkiaImage((await createImages({ mask, scale: 0.23 })).cutout),
    );

    expect(alpha.filter((value) => Math.abs(value - 127) > 2)).toHaveLength(0);
  });

  it('shows the whole source when there is no mask', async () => {
    const { cutout } = await createImages({ mask: null });

    expect(getMaxDifference(readPremultiplied(cutout), readPremultiplied(SOURCE))).toBe(0);
  });

  it('leaves the source usable after its images are disposed of', async () => {
    disposeSubjectImages(await createImages({ mask: null }));

    expect(getPixel(readSkiaImage(SOURCE), { x: 0, y: 0 })).toEqual([...GREEN, 255]);
  });
});

describe('updateSubjectImages', () => {
  const request = { source: SOURCE, previousMask: MASK };

  it.each([1, 0.6, 0.23])('matches a complete render at scale %f', async (scale) => {
    const stroke = createStroke({ softness: 60, points: [[420, 225]] });
    const mask = await paintStrokes(pixelWorker, MASK, [stroke]);
    const previousImages = await createImages({ scale });

    const { cutout } = await updateSubjectImages(pixelWorker, { ...request, previousImages, mask });

    const expected = readPremultiplied((await createImages({ mask, scale })).cutout);
    expect(getMaxDifference(readPremultiplied(cutout), expected)).toBeLessThanOrEqual(1);
  });

  it('returns images that outlive the previous ones when the mask is unchanged', async () => {
    const previousImages = await createImages();

    const images = await updateSubjectImages(pixelWorker, {
      ...request,
      previousImages,
      mask: MASK,
    });
    disposeSubjectImages(previousImages);

    expect(getPixel(readSkiaImage(images.cutout), { x: 300, y: 225 })).toEqual(
      getSourceColor(300, 225),
    );
  });
});

describe('decodeImage', () => {
  it('keeps the alpha of a PNG', async () => {
    const image = await decodeImage(pixelWorker, await createPng(SIZE, [255, 0, 0, 100]));

    expect(getPixel(readSkiaImage(image), { x: 5, y: 5 })).toEqual([255, 0, 0, 100]);
  });

  it('decodes a gray PNG', async () => {
    const image = await decodeImage(pixelWorker, await createGrayPng(SIZE, 90));

    expect(getPixel(readSkiaImage(image), { x: 5, y: 5 })).toEqual([90, 90, 90, 255]);
  });

  it('rejects bytes that are not an image', async () => {
    await expect(decodeImage(pixelWorker, new Uint8Array(20))).rejects.toThrow('not a supported');
  });
});

describe('downscaleImage', () => {
  it('averages fine stripes', async () => {
    const stripes = createSkiaImage(skia, SIZE, (x) => [(x % 2) * 255, 0, 0, 255]);

    const { data } = readSkiaImage(await downscaleImage(pixelWorker, stripes, 160));

    expect(
      data.filter((value, index) => index % 4 === 0 && Math.abs(value - 127) > 2),
    ).toHaveLength(0);
  });

  it('never upscales', async () => {
    expect((await downscaleImage(pixelWorker, SOURCE, 4096)).width()).toBe(SIZE.width);
  });
});
