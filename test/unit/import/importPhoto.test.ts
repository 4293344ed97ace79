import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { PhotoImportError } from '@/services/import/errors';
import { importPhoto } from '@/services/import/importPhoto';
import { createTestServices } from '@/test/fakes/services';
import {
  convertToSharp,
  createPng,
  createRgbaImage,
  decodeRgbaImage,
  getMaxDifference,
  getPixel,
} from '@/test/support/images';

import {
  concatenateBytes,
  createHeifBox,
  createPatternImage,
  createPhotoFile,
  encodeUint32s,
  PHOTO_SIZE,
} from './photoFiles';

const INPUT_PATH = 'cache/input.jpeg';
const PNG_SIZE_OFFSET = 16;

async function prepareImport(bytes) {
  const services = await createTestServices();
  await services.files.writeFile(INPUT_PATH, bytes);
  return { ...services, runImport: () => importPhoto(services, INPUT_PATH, 'data/source') };
}

async function importFirstPixel(bytes) {
  const { files, runImport } = await prepareImport(bytes);
  const { path } = await runImport();
  return getPixel(await decodeRgbaImage(await files.readBytes(path)), { x: 0, y: 0 });
}

describe('importPhoto', () => {
  it('stores a JPEG as a JPEG at quality 0.95', async () => {
    const { codec, runImport } = await prepareImport(await createPhotoFile('jpeg'));
    const normalizePhoto = vi.spyOn(codec, 'normalizePhoto');

    await runImport();

    expect(normalizePhoto.mock.lastCall[0]).toMatchObject({
      outputPath: 'data/source.jpg',
      format: 'jpeg',
      quality: 0.95,
    });
  });

  it.each(['png', 'webp', 'gif', 'bmp', 'avif', 'tiff'])(
    'stores a %s file named .jpeg as a PNG',
    async (type) => {
      const { runImport } = await prepareImport(await createPhotoFile(type));

      expect(await runImport()).toEqual({
        path: 'data/source.png',
        size: PHOTO_SIZE,
        wasDownscaled: false,
      });
    },
  );

  it("opens a JPEG that has Samsung's trailer in place of the end marker", async () => {
    const jpeg = await createPhotoFile('jpeg');
    const trailer = concatenateBytes(Buffer.alloc(64), [0xff, 0x19], 'SEFT');
    const { runImport } = await prepareImport(concatenateBytes(jpeg.subarray(0, -2), trailer));

    expect((await runImport()).size).toEqual(PHOTO_SIZE);
  });

  it('keeps the input file', async () => {
    const { files, runImport } = await prepareImport(await createPhotoFile('jpeg'));

    await runImport();

    expect(files.listFilePaths()).toEqual([INPUT_PATH, 'data/source.jpg']);
  });

  it('applies EXIF orientation', async () => {
    const { runImport } = await prepareImport(
      await createPatternImage().withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );

    expect((await runImport()).size).toEqual({
      width: PHOTO_SIZE.height,
      height: PHOTO_SIZE.width,
    });
  });

  it('keeps partial alpha', async () => {
    expect(await importFirstPixel(await createPng(PHOTO_SIZE, [200, 100, 50, 85]))).toEqual([
      200, 100, 50, 85,
    ]);
  });

  it('converts Display P3 to sRGB', async () => {
    const expectedPixel = [248, 175, 93, 255];
    const image = convertToSharp(createRgbaImage(PHOTO_SIZE, expectedPixel));

    const pixel = await importFirstPixel(await image.withIccProfile('p3').png().toBuffer());

    expect(getMaxDifference(pixel, expectedPixel)).toBeLessThanOrEqual(2);
  });

  it.each([
    { width: 4096, wasDownscaled: false },
    { width: 4097, wasDownscaled: true },
    { width: 12_000, wasDownscaled: true },
  ])('stores a $width x 1 photo at 4096 x 1', async ({ width, wasDownscaled }) => {
    const { runImport } = await prepareImport(
      await createPng({ width, height: 1 }, [0, 0, 0, 255]),
    );

    expect(await runImport()).toMatchObject({ size: { width: 4096, height: 1 }, wasDownscaled });
  });
});

describe('importPhoto on a file that it cannot use', () => {
  it.each([
    ['an empty file', ''],
    ['text', 'BMW parts list, with more words than an image header has bytes'],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
    ['a video', concatenateBytes(createHeifBox('ftyp', 'mp42'), createHeifBox('mdat', 'frames'))],
  ])('rejects %s as unreadable', async (_name, bytes) => {
    const { runImport } = await prepareImport(bytes);

    await expect(runImport()).rejects.toMatchObject({ reason: 'unreadable' });
  });

  it('rejects a truncated file without decoding it', async () => {
    const { codec, runImport } = await prepareImport(
      (await createPhotoFile('png')).subarray(0, -100),
    );
    const normalizePhoto = vi.spyOn(codec, 'normalizePhoto');

    await expect(runImport()).rejects.toMatchObject({ reason: 'unreadable' });
    expect(normalizePhoto).not.toHaveBeenCalled();
  });

  it('rejects a header that declares more than 250 MP', async () => {
    const bytes = await createPhotoFile('png');
    bytes.set(encodeUint32s(25_000, 10_001), PNG_SIZE_OFFSET);
    const { runImport } = await prepareImport(bytes);

    await expect(runImport()).rejects.toMatchObject({ reason: 'tooManyPixels' });
  });

  it('rejects a file over 200 MB without reading it', async () => {
    const { files, runImport } = await prepareImport(await createPhotoFile('png'));
    vi.spyOn(files, 'getFileSize').mockResolvedValue(200_000_001);
    const readByteRange = vi.spyOn(files, 'readByteRange');

    await expect(runImport()).rejects.toMatchObject({ reason: 'fileTooLarge' });
    expect(readByteRange).not.toHaveBeenCalled();
  });

  it('does not report a full disk as an unreadable photo', async () => {
    const { files, codec, runImport } = await prepareImport(await createPhotoFile('png'));
    files.freeSpaceBytes = 0;
    vi.spyOn(codec, 'normalizePhoto').mockRejectedValue(new Error('No space left on device'));

    await expect(runImport()).rejects.not.toBeInstanceOf(PhotoImportError);
  });

  it('deletes a partial output when the codec fails', async () => {
    const { files, codec, runImport } = await prepareImport(await createPhotoFile('png'));
    vi.spyOn(codec, 'normalizePhoto').mockImplementation(async ({ outputPath }) => {
      await files.writeFile(outputPath, 'partial');
      throw new Error('Simulated encoder failure');
    });

    await expect(runImport()).rejects.toBeInstanceOf(PhotoImportError);
    expect(files.listFilePaths()).toEqual([INPUT_PATH]);
  });

  it.each(['jpeg', 'png', 'webp', 'gif', 'avif'])(
    'either stores a corrupted %s file or rejects without output',
    async (type) => {
      const intactBytes = await createPhotoFile(type);
      const property = fc.asyncProperty(fc.nat(intactBytes.length - 1), async (offset) => {
        const { files, runImport } = await prepareImport(intactBytes.with(offset, 0));

        const outputPaths = await runImport().then(
          ({ path }) => [path],
          (error) => {
            expect(error).toBeInstanceOf(PhotoImportError);
            return [];
          },
        );

        expect(files.listFilePaths('data')).toEqual(outputPaths);
      });

      await fc.assert(property, { seed: 1, numRuns: 30 });
    },
  );
});
