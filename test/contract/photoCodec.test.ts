import sharp from 'sharp';

import type { NormalizePhotoRequest, Services } from '@/services/interfaces';
import {
  convertToSharp,
  createPng,
  createRgbaImage,
  decodeRgbaImage,
  encodeToBytes,
  getMaxDifference,
  getPixel,
  type Rgba,
} from '@/test/support/images';

import { liveSharedObjects } from './support/imageModules';
import { IMPLEMENTATIONS, setUpDevice } from './support/implementations';

const SIZE = { width: 64, height: 32 };
const REQUEST: NormalizePhotoRequest = {
  inputPath: 'cache/input #1.txt',
  outputPath: 'data/draft/source',
  maxLongEdge: 100,
  format: 'png',
  quality: 0.95,
};

function createGradient() {
  return convertToSharp(createRgbaImage(SIZE, (x, y): Rgba => [x * 4, y * 8, 0, 255]));
}

async function normalizePhoto(
  { files, codec }: Services,
  input: Uint8Array,
  overrides: Partial<NormalizePhotoRequest> = {},
) {
  await files.writeFile(REQUEST.inputPath, input);
  const size = await codec.normalizePhoto({ ...REQUEST, ...overrides });
  return { size, bytes: await files.readBytes(REQUEST.outputPath) };
}

describe.each(IMPLEMENTATIONS)('$name PhotoCodec', ({ setUp }) => {
  let services: Services;
  let png: Uint8Array;

  beforeEach(async () => {
    ({ services } = await setUp());
    png = await encodeToBytes(createGradient().png());
  });

  it('downscales to maxLongEdge', async () => {
    const { size } = await normalizePhoto(services, png, { maxLongEdge: 16 });

    expect(size).toEqual({ width: 16, height: 8 });
  });

  it('never upscales', async () => {
    expect((await normalizePhoto(services, png)).size).toEqual(SIZE);
  });

  it.each(['png', 'jpeg'] as const)('writes the format %s', async (format) => {
    const { bytes } = await normalizePhoto(services, png, { format });

    expect((await sharp(bytes).metadata()).format).toBe(format);
  });

  it('keeps alpha in a PNG', async () => {
    const { bytes } = await normalizePhoto(services, await createPng(SIZE, [255, 0, 0, 85]));

    expect(getPixel(await decodeRgbaImage(bytes), { x: 0, y: 0 })).toEqual([255, 0, 0, 85]);
  });

  describe.each(['jpeg', 'avif'] as const)('with a %s input', (inputFormat) => {
    it.each([2, 3, 4, 5, 6, 7, 8])('applies orientation %i', async (orientation) => {
      const input = await encodeToBytes(
        createGradient().withMetadata({ orientation }).toFormat(inputFormat),
      );
      const expectedImage = await decodeRgbaImage(await sharp(input).autoOrient().png().toBuffer());

      const image = await decodeRgbaImage((await normalizePhoto(services, input)).bytes);

      expect(getMaxDifference(image.data, expectedImage.data)).toBe(0);
    });
  });

  it('rejects a file that is not an image', async () => {
    await services.files.writeFile(REQUEST.inputPath, 'plain text');

    await expect(services.codec.normalizePhoto(REQUEST)).rejects.toBeDefined();
  });

  it('encodes a smaller JPEG at a lower quality', async () => {
    const { files, codec } = services;
    const inputPath = 'cache/input.jpg';
    await files.writeFile(inputPath, await encodeToBytes(createGradient().jpeg({ quality: 100 })));

    await codec.encodeJpeg({ inputPath, outputPath: 'cache/high.jpg', quality: 0.95 });
    await codec.encodeJpeg({ inputPath, outputPath: 'cache/low.jpg', quality: 0.3 });

    const highQualityByteCount = await files.getFileSize('cache/high.jpg');
    expect(await files.getFileSize('cache/low.jpg')).toBeLessThan(highQualityByteCount!);
  });
});

describe('device PhotoCodec', () => {
  it('releases every native image', async () => {
    const { services } = await setUpDevice();

    await normalizePhoto(services, await encodeToBytes(createGradient().png()));

    expect(liveSharedObjects.size).toBe(0);
  });

  it('clears a manipulator result that a crash left behind', async () => {
    const { files, codec } = (await setUpDevice()).services;
    await files.writeFile('cache/ImageManipulator/orphan.jpg', 'pixels');

    await codec.clearImageCaches();

    expect(await files.listDirectory('cache/ImageManipulator')).toEqual([]);
  });
});
