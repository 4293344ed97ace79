import type { Page } from '@playwright/test';

import { denormalizePoint } from '@/core/geometry/point';
import { getSamplePhotoPath } from '@/dev/node/paths';
import {
  decodeRgbaImage,
  getAlphaChannel,
  getMaxDifference,
  getPixel,
  type RgbaImage,
} from '@/test/support/images';

import { captureDownload, captureScreenshot } from '../support/photos';
import { crashAndReopenApp, getCounters, openApp } from '../support/preview';
import { listStoredFiles, readStoredBytes } from '../support/storage';
import { expect, test, type EditorPage } from './editorPage';
import { createPlainPhoto, PHOTO_COLOR, PHOTO_TITLE } from './photos';

const CHECKERBOARD_COLORS = ['220,220,220,255', '255,255,255,255'];

/** Points are fractions of the photo. */
const SAMPLES = [
  { name: 'person', subjectPoint: { x: 0.44, y: 0.24 }, backgroundPoint: { x: 0.05, y: 0.05 } },
  { name: 'cup', subjectPoint: { x: 0.48, y: 0.4 }, backgroundPoint: { x: 0.9, y: 0.1 } },
] as const;

async function expectCheckerboardAfterSegmentation(
  page: Page,
  editor: EditorPage,
  sample: (typeof SAMPLES)[number],
) {
  await editor.startWithPhoto(getSamplePhotoPath(sample.name));

  await editor.removeBackground();

  expect((await editor.waitForSavedDraft(1)).state).toBe('cutout');
  const { x, y } = await editor.getOutputPoint(sample.backgroundPoint);
  const screenshot = await captureScreenshot(page);
  const adjacentSquares = [x, x + 12].map((squareX) =>
    getPixel(screenshot, { x: squareX, y }).join(),
  );
  expect(adjacentSquares.sort()).toEqual(CHECKERBOARD_COLORS);
}

function countOpaquePixelsThatDiffer(image: RgbaImage, source: RgbaImage) {
  return getAlphaChannel(image).filter(
    (alpha, index) =>
      alpha === 255 && Math.abs(image.data[index * 4 + 1] - source.data[index * 4 + 1]) > 8,
  ).length;
}

test('1. Empty start', async ({ page, editor }) => {
  await openApp(page);

  await expect(page.getByText('No drafts yet')).toBeVisible();
  await expect(editor.getButton('New edit')).toBeVisible();
});

for (const sample of SAMPLES) {
  test(`2. Automatic removal: ${sample.name}`, async ({ page, editor }) => {
    await expectCheckerboardAfterSegmentation(page, editor, sample);
  });

  test(`3. Works with no network: ${sample.name}`, async ({
    page,
    editor,
    context,
    baseURL,
    externalRequests,
  }) => {
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => route.abort('internetdisconnected'),
    );

    await expectCheckerboardAfterSegmentation(page, editor, sample);

    expect(externalRequests).toEqual([]);
  });

  test(`8. Transparent export: ${sample.name}`, async ({ page, editor }) => {
    await editor.startWithPhoto(getSamplePhotoPath(sample.name));
    await editor.removeBackground();
    const { id, sourcePath } = await editor.readStoredDraft();
    const source = await decodeRgbaImage(
      await readStoredBytes(page, `data/drafts/${id}/${sourcePath}`),
    );

    await editor.tapButton('Export');
    await expect(page.getByRole('radio', { name: 'JPEG' })).toBeDisabled();
    const image = await captureDownload(page, () => editor.tapButton('Save'));

    const alphas = [sample.backgroundPoint, sample.subjectPoint].map(
      (point) => getPixel(image, denormalizePoint(point, image))[3],
    );
    expect(alphas).toEqual([0, 255]);
    expect(countOpaquePixelsThatDiffer(image, source), 'watermark pixels').toBe(0);
  });
}

test('4. Brush and undo', async ({ editor }) => {
  await editor.startWithCutout(await createPlainPhoto());
  const expectedMask = getAlphaChannel(await editor.exportImage());
  await editor.selectTool('Brush');
  for (const y of [0.3, 0.5, 0.7]) await editor.dragOnOutput({ x: 0.2, y }, { x: 0.8, y });
  expect(getMaxDifference(getAlphaChannel(await editor.exportImage()), expectedMask)).toBe(255);

  for (let undoCount = 0; undoCount < 3; undoCount++) await editor.tapButton('Undo');

  expect(getMaxDifference(getAlphaChannel(await editor.exportImage()), expectedMask)).toBe(0);
});

test('5. Restore brush', async ({ editor }) => {
  const center = { x: 200, y: 150 };
  await editor.startWithCutout(await createPlainPhoto());
  await editor.selectTool('Brush');
  await editor.dragOnOutput({ x: 0.3, y: 0.5 }, { x: 0.7, y: 0.5 });
  expect(getPixel(await editor.exportImage(), center)).toEqual([0, 0, 0, 0]);

  await editor.tapOption('Restore');
  await editor.dragOnOutput({ x: 0.5, y: 0.3 }, { x: 0.5, y: 0.7 });

  expect(getPixel(await editor.exportImage(), center)).toEqual(PHOTO_COLOR);
});

test('6. Gradient background', async ({ page, editor }) => {
  await editor.startWithCutout(await createPlainPhoto());
  await editor.selectTool('Background');

  await editor.tapOption('Gradient');
  await editor.dragSlider('Angle', 90);

  expect((await editor.waitForSavedDraft(3)).doc.background.gradientAngle).toBe(90);
  const screenshot = await captureScreenshot(page);
  const readColor = async (x: number, y: number) =>
    getPixel(screenshot, await editor.getOutputPoint({ x, y }));
  const topLeft = await readColor(0.02, 0.02);
  expect(
    getMaxDifference(topLeft, await readColor(0.98, 0.02)),
    'horizontal change',
  ).toBeLessThanOrEqual(2);
  expect(getMaxDifference(topLeft, await readColor(0.02, 0.98)), 'vertical change').toBeGreaterThan(
    70,
  );
  expect(await readColor(0.5, 0.5), 'subject').toEqual(PHOTO_COLOR);
});

test('7. Crop ratio', async ({ editor }) => {
  await editor.startWithPhoto(getSamplePhotoPath('person'));
  await editor.selectTool('Crop');

  await editor.tapOption('4:5');
  await editor.tapButton('Apply');

  const { width, height } = await editor.exportImage();
  expect(width / height).toBe(0.8);
});

test('9. Autosave after kill', async ({ page, editor }) => {
  await editor.startWithPhoto(await createPlainPhoto());
  await editor.addCaption('Handmade');
  await editor.selectTool('Rotate');
  await editor.tapButton('Rotate right');
  await editor.waitForSavedDraft(2);

  await crashAndReopenApp(page);
  await editor.reopenDraft(PHOTO_TITLE);

  await expect(editor.getButton('Text: Handmade')).toBeAttached();
  expect((await editor.exportImage()).width, 'rotated width').toBe(300);
  await editor.tapButton('Undo');
  expect((await editor.exportImage()).width, 'width after undo').toBe(400);
});

test('10. Delete draft', async ({ page, touch, editor }) => {
  await editor.startWithPhoto(await createPlainPhoto());
  const deletedId = (await editor.readStoredDraft()).id;
  await editor.tapButton('Back');
  await editor.openPhoto(getSamplePhotoPath('cup'));
  await editor.tapButton('Back');
  await expect(page.getByText('2 drafts')).toBeVisible();

  await touch.longPress(page.getByRole('button', { name: PHOTO_TITLE }));
  await editor.tapButton('Delete');
  await expect(editor.getButton('Rename')).toBeHidden();
  await editor.tapButton('Delete');

  await expect(page.getByText('1 draft', { exact: true })).toBeVisible();
  await expect
    .poll(async () =>
      (await listStoredFiles(page, 'data')).filter((path) => path.includes(deletedId)),
    )
    .toEqual([]);
});

test('11. Gallery access denied', async ({ page, editor }) => {
  await openApp(page, { pickerPermission: 'blocked' });

  await editor.tapButton('New edit');

  await expect(page.getByText('Cutleaf needs access to your photos')).toBeVisible();
  await editor.tapButton('Open settings');
  await expect.poll(async () => (await getCounters(page)).systemSettingsOpenCount).toBe(1);
});

test('12. Text layer gestures', async ({ page, touch, editor }) => {
  await editor.startWithPhoto(await createPlainPhoto());
  await editor.addCaption('Sale');

  await touch.pinch(editor.canvas, { scale: 2 });

  expect((await editor.waitForSavedDraft(2)).doc.layers[0].scale).toBeCloseTo(2, 1);
  const expectedImage = await editor.exportImage();
  await openApp(page);
  await editor.reopenDraft(PHOTO_TITLE);
  expect(getMaxDifference((await editor.exportImage()).data, expectedImage.data)).toBe(0);
});
