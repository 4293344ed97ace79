import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { SCENE_CATALOG } from '@/features/editor/config/sceneCatalog';
import { createAppServices } from '@/services/appServices';
import { exportImage } from '@/services/export/exportImage';
import { createModelSegmenter } from '@/services/segmentation/modelSegmenter';
import { createTestServices } from '@/test/fakes/services';
import {
  decodeRgbaImage,
  getAlphaChannel,
  getMaxDifference,
  getPixel,
} from '@/test/support/images';

import {
  EXIF_SAMPLES,
  getMeanDifference,
  importBytes,
  importSample,
  listMetadataKinds,
  readSample,
} from './formatSamples';

async function createServices() {
  const services = await createTestServices();
  return createAppServices(services, createModelSegmenter(services), SCENE_CATALOG);
}

async function createDraft({ files, draftLibrary }, bytes) {
  await files.writeFile('cache/picked', bytes);
  return draftLibrary.createDraft({ path: 'cache/picked', fileName: null });
}

/** Opens the sample as a draft, applies `edit` to its session and resolves to the export's bytes. */
async function exportSample(name, format, edit) {
  const services = await createServices();
  const { draftId } = await createDraft(services, readSample(name));
  const session = await services.draftLibrary.openDraft(draftId);
  await edit?.(session);
  const exportedImage = await session.readContent((content) =>
    exportImage(services, content, { kind: 'custom', format, maxLongEdge: null }),
  );
  await session.close();
  return services.files.readBytes(exportedImage.path);
}

/** The landscape has no subject, so a model that keeps bright pixels replaces the real one. */
async function segmentBrightPixels(sourceBytes) {
  const runInference = async (rgba) =>
    rgba.filter((_, index) => index % 4 === 0).map((red) => (red < 128 ? 0 : 255));
  const services = await createTestServices({
    modelRuntime: { loadModel: async () => ({ runInference }) },
  });
  await services.files.writeFile('data/source', sourceBytes);
  const maskPath = await createModelSegmenter(services).segment(
    'data/source',
    new AbortController().signal,
  );
  return services.files.readBytes(maskPath);
}

describe('location metadata', () => {
  it('is present in the GPS sample but not in its stored source', async () => {
    expect(await listMetadataKinds(readSample('jpeg-gps.jpg'))).toContain('exif');
    expect(await listMetadataKinds(await importSample('jpeg-gps.jpg'))).toEqual([]);
  });

  it.each(['png', 'jpeg'])('is absent from a %s export', async (format) => {
    const bytes = await exportSample('jpeg-gps.jpg', format, (session) =>
      session.updateDoc((doc) => ({
        ...doc,
        background: { ...doc.background, kind: 'color', color: '#FFFFFF' },
      })),
    );

    expect((await sharp(bytes).metadata()).format).toBe(format);
    expect(await listMetadataKinds(bytes)).toEqual([]);
  });
});

describe('EXIF orientation', () => {
  const [referenceName, ...transformedNames] = EXIF_SAMPLES;

  it.each(transformedNames)('gives %s the same source as orientation 1', async (name) => {
    const sources = [await importSample(name), await importSample(referenceName)];

    expect(await getMeanDifference(...sources.map((bytes) => sharp(bytes)))).toBeLessThan(2);
  });

  it.each(EXIF_SAMPLES)('gives %s a mask that is aligned with orientation 1', async (name) => {
    const redChannel = await sharp(readSample(referenceName))
      .extractChannel('red')
      .png()
      .toBuffer();
    const expectedMask = await sharp(redChannel).threshold(128).toBuffer();

    const mask = await segmentBrightPixels(await importSample(name));

    expect(await getMeanDifference(sharp(mask), sharp(expectedMask))).toBeLessThan(5);
  });
});

describe('color profiles', () => {
  it.each([
    ['jpeg-srgb.jpg', [248, 175, 93]],
    ['jpeg-display-p3.jpg', [248, 175, 93]],
    ['jpeg-adobergb.jpg', [248, 175, 93]],
    ['jpeg-cmyk.jpg', [248, 174, 92]],
    ['webp-display-p3.webp', [247, 176, 93]],
  ])('convert the center of %s to sRGB %j', async (name, expectedColor) => {
    const center = sharp(await importSample(name), { ignoreIcc: true }).extract({
      left: 500,
      top: 500,
      width: 200,
      height: 200,
    });

    const { channels } = await sharp(await center.png().toBuffer()).stats();

    expect(
      getMaxDifference(
        channels.map(({ mean }) => mean),
        expectedColor,
      ),
    ).toBeLessThanOrEqual(3);
  });
});

describe('a transparent input', () => {
  it.each(['png-palette-partial-alpha.png', 'png-rgba16.png', 'webp-alpha.webp'])(
    '%s has exactly its own alpha after Remove BG and a full Restore',
    async (name) => {
      const source = await decodeRgbaImage(await importSample(name));

      const bytes = await exportSample(name, 'png', async (session) => {
        await session.removeBackground();
        session.applyStroke({
          mode: 'restore',
          size: 200,
          softness: 0,
          points: [[source.width / 2, source.height / 2]],
        });
      });

      expect(getAlphaChannel(await decodeRgbaImage(bytes))).toEqual(getAlphaChannel(source));
    },
  );
});

describe('a misnamed or damaged file', () => {
  it.each([
    ['heic-iphone-gps.heic', 'photo.jpeg'],
    ['webp-alpha.webp', 'photo.jpg'],
    ['jpeg-grey.jpg', 'photo'],
  ])('%s imports unchanged under the name %s', async (name, wrongName) => {
    const source = await importBytes(readSample(name), wrongName);

    expect(getMaxDifference(source, await importSample(name))).toBe(0);
  });

  it('leaves no draft and no file when it cannot be opened', async () => {
    const services = await createServices();
    const truncatedHeic = readSample('heic-iphone-gps.heic').subarray(0, 400_000);

    await expect(createDraft(services, truncatedHeic)).rejects.toMatchObject({
      reason: 'unreadable',
    });
    expect(services.files.listFilePaths()).toEqual([]);
  });
});

describe('a 33 MP photo', () => {
  it('exports at 4096 x 2304 with its erase stroke', async () => {
    const bytes = await exportSample('jpeg-33mp.jpg', 'png', (session) =>
      session.applyStroke({
        mode: 'erase',
        size: 200,
        softness: 0,
        points: [
          [100, 2200],
          [4000, 2200],
        ],
      }),
    );

    const image = await decodeRgbaImage(bytes);
    expect([image.width, image.height]).toEqual([4096, 2304]);
    expect(getPixel(image, { x: 3900, y: 100 })[3]).toBe(255);
    expect(getPixel(image, { x: 3900, y: 2200 })[3]).toBe(0);
  });
});
