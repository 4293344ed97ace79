import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { getLongEdge, getRectCenter } from '@/core/geometry/rect';
import { getSamplePhotoPath } from '@/dev/node/paths';
import { findPixelBounds, getPixel, type RgbaImage } from '@/test/support/images';

import { PHONE_CONTEXT_OPTIONS } from './support/browser';
import { expect, test } from './support/fixtures';
import { captureDownloads, pickPhotos, type DownloadedImage } from './support/photos';
import { openApp } from './support/preview';

/** Higher than the ringing that JPEG adds around an edge. */
const MIN_SUBJECT_DIFFERENCE = 24;

/** The bottle is 800 px tall in a photo that is 480 px wide, so no square crop holds it. */
const BOTTLE_ASPECT_RATIO = 220 / 800;
const BOTTLE_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="480" height="960">
    <linearGradient id="glass">
      <stop stop-color="#143d22"/><stop offset=".3" stop-color="#4d9463"/><stop offset="1" stop-color="#0e2b18"/>
    </linearGradient>
    <rect width="480" height="960" fill="#cfc6b8"/>
    <rect y="760" width="480" height="200" fill="#bfb3a0"/>
    <path fill="url(#glass)" d="M175 70h70v180c0 70 75 80 75 170v425q0 25-25 25H125q-25 0-25-25V420c0-90 75-100 75-170z"/>
    <rect x="175" y="70" width="70" height="90" fill="#7a1d24"/>
    <rect x="100" y="520" width="220" height="190" fill="#a8481f"/>
  </svg>`;

function findSubjectRect(image: RgbaImage) {
  return findPixelBounds(image, (pixel) => 255 - Math.min(...pixel) > MIN_SUBJECT_DIFFERENCE);
}

async function exportBatchForAmazon(page: Page) {
  const bottleBytes = await sharp(Buffer.from(BOTTLE_SVG)).jpeg({ quality: 95 }).toBuffer();
  const photos = [
    { fileName: 'bottle.jpg', bytes: bottleBytes },
    getSamplePhotoPath('cup'),
    getSamplePhotoPath('person'),
  ];
  await pickPhotos(page.getByRole('button', { name: 'Batch' }), photos);
  await page.getByRole('button', { name: 'Export all' }).tap({ timeout: 120_000 });
  await page.getByRole('radio', { name: 'Shops' }).tap();
  await page.getByRole('radio', { name: 'Amazon' }).tap();
  return captureDownloads(page, photos.length, () =>
    page.getByRole('button', { name: 'Save all' }).tap(),
  );
}

test.describe('a batch exported with the Amazon preset and the real model', () => {
  // The tests share one batch run, so they stay in one worker.
  test.describe.configure({ mode: 'default' });

  let images: DownloadedImage[];
  let tapCount = 0;

  test.beforeAll(async ({ browser }, { project }) => {
    const page = await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, baseURL: project.use.baseURL });
    await page.exposeFunction('countTap', () => (tapCount += 1));
    await openApp(page);
    await page.evaluate("window.addEventListener('touchstart', () => countTap(), true)");
    images = await exportBatchForAmazon(page);
    await page.close();
  });

  test('saves one JPEG per photo', () => {
    expect(images.map(({ fileName }) => fileName)).toEqual(['bottle.jpg', 'cup.jpg', 'person.jpg']);
  });

  test('takes at most 10 taps from Home', () => {
    expect(tapCount).toBeGreaterThan(0);
    expect(tapCount).toBeLessThanOrEqual(10);
  });

  test('gives square files', () => {
    for (const { fileName, width, height } of images) expect(width, fileName).toBe(height);
  });

  test('has corners of exactly 255, 255, 255', () => {
    for (const image of images) {
      const cornerPixels = [0, image.width - 1].flatMap((x) =>
        [0, image.height - 1].map((y) => getPixel(image, { x, y })),
      );
      expect(cornerPixels, image.fileName).toEqual(Array(4).fill([255, 255, 255, 255]));
    }
  });

  test('keeps a subject whole that is taller than its photo is wide', () => {
    const { width, height } = findSubjectRect(images[0]);

    expect(Math.abs(width / height - BOTTLE_ASPECT_RATIO)).toBeLessThan(0.01);
  });

  test('centers each subject', () => {
    for (const image of images) {
      const center = getRectCenter(findSubjectRect(image));
      expect(center.x / image.width, image.fileName).toBeCloseTo(0.5, 2);
      expect(center.y / image.height, image.fileName).toBeCloseTo(0.5, 2);
    }
  });

  test('fills 85% ± 1 of the side with each subject', () => {
    for (const image of images) {
      const fillPercent = (100 * getLongEdge(findSubjectRect(image))) / image.width;
      expect(Math.abs(fillPercent - 85), image.fileName).toBeLessThanOrEqual(1);
    }
  });
});
