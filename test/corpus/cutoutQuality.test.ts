import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { computeBand, scoreMask, SCORING_LONG_EDGE } from '@/bench/cutout/metrics';
import { EVALUATION_PHOTO_DIRECTORY } from '@/bench/cutout/paths';
import {
  listLargePhotos,
  listPhotos,
  type Photo,
  readCutoutAlpha,
  readMaskFile,
} from '@/bench/cutout/photoSet';
import { measureEdgeErrors } from '@/bench/edges';
import { getMean, getMedian } from '@/bench/timing';
import { limitLongEdge } from '@/core/geometry/rect';
import { cutOutPhoto, NoSubjectError } from '@/dev/cutout/cutOutPhoto';
import { createNodeAppServices } from '@/dev/node/appServices';

/** `npm run bench` scores every photo; these tests take every eighth. */
const isSampled = (_: Photo, index: number) => index % 8 === 0;

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'cutleaf-test-'));
const services = await createNodeAppServices({ rootDirectory, threadCount: 1 });
const session = await services.modelRuntime.loadModel();
const photos = (await listPhotos(EVALUATION_PHOTO_DIRECTORY)).filter(isSampled);

afterAll(() => rmSync(rootDirectory, { recursive: true }));

async function mapSequentially(items, mapItem) {
  const results = [];
  for (const item of items) results.push(await mapItem(item));
  return results;
}

describe('cutouts of real photos', () => {
  const getCutoutPath = (photo: Photo) => path.join(rootDirectory, `${photo.name}.png`);

  beforeAll(async () => {
    for (const photo of photos) {
      await cutOutPhoto(services, photo.imagePath, getCutoutPath(photo)).catch((error) => {
        if (!(error instanceof NoSubjectError)) throw error;
      });
    }
  });

  it('lose at most 0.005 of the IoU of the bare model', async () => {
    const losses = await mapSequentially(photos, async (photo: Photo) => {
      const size = limitLongEdge(photo.size, SCORING_LONG_EDGE);
      const rgba = await sharp(photo.imagePath)
        .resize({ ...size, fit: 'fill' })
        .ensureAlpha()
        .raw()
        .toBuffer();
      const modelAlpha = { ...size, values: await session.runInference(rgba, size) };
      const cutoutAlpha = await readCutoutAlpha(getCutoutPath(photo), size);
      const expected = await readMaskFile(photo.maskPath, size);
      return scoreMask(modelAlpha, expected).iou - scoreMask(cutoutAlpha, expected).iou;
    });

    expect(getMean(losses)).toBeLessThanOrEqual(0.005);
  });

  it('have alpha 255 in at least 99% of the kept interior of opaque subjects', async () => {
    let interiorCount = 0;
    let opaqueCount = 0;
    for (const photo of photos) {
      const alpha = await readCutoutAlpha(getCutoutPath(photo), photo.size);
      const expected = await readMaskFile(photo.maskPath, photo.size);
      const band = computeBand(alpha);
      alpha.values.forEach((value, index) => {
        if (value < 128 || band[index] === 1 || expected.values[index] < 255) return;
        interiorCount++;
        if (value === 255) opaqueCount++;
      });
    }

    expect(opaqueCount / interiorCount).toBeGreaterThanOrEqual(0.99);
  });
});

describe('the Segmenter', () => {
  it('has a lower edge error at full size than bilinear upscaling', async () => {
    const largePhotos = (await listLargePhotos(EVALUATION_PHOTO_DIRECTORY)).filter(isSampled);

    const errors = await mapSequentially(largePhotos, (photo) => measureEdgeErrors(session, photo));

    expect(getMean(errors.map(({ guided, bilinear }) => guided - bilinear))).toBeLessThan(0);
  });

  it(
    'keeps resident memory stable over 30 consecutive segmentations',
    { timeout: 600_000 },
    async () => {
      const { files, segmenter } = services;
      const [photo] = await listLargePhotos(EVALUATION_PHOTO_DIRECTORY);
      await files.writeFile('data/source.jpg', readFileSync(photo.imagePath));

      const residentSizes = await mapSequentially(Array.from({ length: 30 }), async () => {
        await files.deletePath(
          await segmenter.segment('data/source.jpg', new AbortController().signal),
        );
        return process.memoryUsage.rss();
      });

      const growth = getMedian(residentSizes.slice(20)) / getMedian(residentSizes.slice(5, 15));
      expect(growth).toBeLessThan(1.1);
    },
  );
});
