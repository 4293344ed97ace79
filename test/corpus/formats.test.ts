import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { decodeRgbaImage, getAlphaChannel, getPixel } from '@/test/support/images';

import {
  EXIF_SAMPLES,
  getMeanDifference,
  importBytes,
  importSample,
  listMetadataKinds,
  listSampleNames,
  readSample,
} from './formatSamples';

const OPAQUE_JPEG = { format: 'jpeg', isOpaque: true };
const OPAQUE_PNG = { format: 'png', isOpaque: true };
const TRANSPARENT_PNG = { format: 'png', isOpaque: false };
const PNG_WITH_ALPHA_CHANNEL = { format: 'png', hasAlpha: true };

const EXPECTED_SOURCES = [
  ...EXIF_SAMPLES.map((name) => [name, 1800, 1200, OPAQUE_JPEG]),
  ['png-palette-trns.png', 32, 32, TRANSPARENT_PNG],
  ['png-palette-partial-alpha.png', 32, 32, TRANSPARENT_PNG],
  ['png-rgb-colourkey.png', 32, 32, TRANSPARENT_PNG],
  ['png-rgb16.png', 32, 32, OPAQUE_PNG],
  ['png-rgba16.png', 32, 32, TRANSPARENT_PNG],
  ['png-grey-alpha.png', 32, 32, TRANSPARENT_PNG],
  ['png-interlaced-rgba.png', 32, 32, TRANSPARENT_PNG],
  ['png-1x1.png', 1, 1, OPAQUE_PNG],
  ['jpeg-srgb.jpg', 1200, 1200, OPAQUE_JPEG],
  ['jpeg-display-p3.jpg', 1200, 1200, OPAQUE_JPEG],
  ['jpeg-adobergb.jpg', 1200, 1200, OPAQUE_JPEG],
  ['jpeg-cmyk.jpg', 1200, 1200, OPAQUE_JPEG],
  ['jpeg-progressive.jpg', 1200, 1200, OPAQUE_JPEG],
  ['jpeg-grey.jpg', 400, 267, OPAQUE_JPEG],
  ['jpeg-gps.jpg', 4096, 1756, OPAQUE_JPEG],
  ['jpeg-ultrahdr.jpg', 403, 302, OPAQUE_JPEG],
  ['jpeg-apple-gainmap.jpg', 384, 512, OPAQUE_JPEG],
  ['jpeg-33mp.jpg', 4096, 2304, OPAQUE_JPEG],
  ['webp-lossy.webp', 100, 100, OPAQUE_PNG],
  ['webp-lossless.webp', 300, 300, OPAQUE_PNG],
  ['webp-alpha.webp', 100, 100, TRANSPARENT_PNG],
  ['webp-animated.webp', 200, 200, PNG_WITH_ALPHA_CHANNEL],
  ['webp-display-p3.webp', 1200, 1200, OPAQUE_PNG],
  ['gif-alpha.gif', 256, 256, TRANSPARENT_PNG],
  ['gif-animated.gif', 80, 80, PNG_WITH_ALPHA_CHANNEL],
  ['bmp-24bit.bmp', 127, 64, OPAQUE_PNG],
  ['heic-iphone-rotated.heic', 3024, 4032, OPAQUE_JPEG],
  ['heic-iphone-gps.heic', 2566, 3313, OPAQUE_JPEG],
  ['heic-android-16mp.heif', 4096, 3072, OPAQUE_JPEG],
  ['avif-photo.avif', 403, 302, OPAQUE_PNG],
  ['avif-alpha-rotated.avif', 256, 512, TRANSPARENT_PNG],
  ['avif-hdr-10bit.avif', 400, 300, OPAQUE_PNG],
];

describe('importing the format samples', () => {
  it('has an expectation for every sample', () => {
    expect(EXPECTED_SOURCES.map(([name]) => name).sort()).toEqual(listSampleNames().sort());
  });

  it.each(EXPECTED_SOURCES)(
    'stores %s as 8-bit sRGB at %i x %i',
    async (name, width, height, encoding) => {
      const source = sharp(await importSample(name));

      expect({ ...(await source.metadata()), ...(await source.stats()) }).toMatchObject({
        width,
        height,
        depth: 'uchar',
        space: 'srgb',
        ...encoding,
      });
    },
  );

  it.each(listSampleNames())('stores %s without metadata', async (name) => {
    expect(await listMetadataKinds(await importSample(name))).toEqual([]);
  });

  it.each(listSampleNames())('rejects the first quarter of %s', async (name) => {
    const bytes = readSample(name);

    await expect(importBytes(bytes.subarray(0, bytes.length / 4), name)).rejects.toMatchObject({
      reason: 'unreadable',
    });
  });

  it('keeps the four alpha levels of a palette', async () => {
    const source = await decodeRgbaImage(await importSample('png-palette-partial-alpha.png'));

    expect([...getAlphaChannel(source).sort()]).toEqual(
      [0, 85, 170, 255].flatMap((alpha) => Array(256).fill(alpha)),
    );
  });

  it('keeps the color of a single pixel', async () => {
    const source = await decodeRgbaImage(await importSample('png-1x1.png'));

    expect(getPixel(source, { x: 0, y: 0 })).toEqual([0, 0, 255, 255]);
  });

  it('keeps the transparent bottom half of a GIF', async () => {
    const source = await decodeRgbaImage(await importSample('gif-alpha.gif'));

    expect(getPixel(source, { x: 128, y: 64 })[3]).toBe(255);
    expect(getPixel(source, { x: 128, y: 192 })[3]).toBe(0);
  });

  it.each(['gif-animated.gif', 'webp-animated.webp'])(
    'stores the first frame of %s',
    async (name) => {
      const firstFrame = await sharp(readSample(name), { page: 0 }).png().toBuffer();

      expect(await getMeanDifference(sharp(await importSample(name)), sharp(firstFrame))).toBe(0);
    },
  );

  it('stores the first row of a bottom-up BMP at the bottom', async () => {
    const bmp = readSample('bmp-24bit.bmp');
    const [blue, green, red] = bmp.subarray(bmp.readUInt32LE(10));

    const source = await decodeRgbaImage(await importSample('bmp-24bit.bmp'));

    expect(getPixel(source, { x: 0, y: source.height - 1 })).toEqual([red, green, blue, 255]);
  });

  it('tone-maps an HDR photo to more contrast than its PQ signal has', async () => {
    const getContrast = async (bytes) =>
      (await sharp(await sharp(bytes).png().toBuffer()).stats()).channels[1].stdev;
    const signalContrast = await getContrast(readSample('avif-hdr-10bit.avif'));

    expect(await getContrast(await importSample('avif-hdr-10bit.avif'))).toBeGreaterThan(
      1.5 * signalContrast,
    );
  });
});
