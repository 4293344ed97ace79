import type { Page } from '@playwright/test';

import { subtractPoints } from '@/core/geometry/point';
import { createRectFromSize, intersectRects, roundRectOutward } from '@/core/geometry/rect';
import type { Rect } from '@/core/geometry/types';
import { getSamplePhotoPath } from '@/dev/node/paths';
import { FILTERS } from '@/features/editor/config/filters';
import { STICKER_GROUPS } from '@/features/editor/config/stickers';
import { convertToSharp, decodeRgbaImage, getPixel, type RgbaImage } from '@/test/support/images';

import { pickPhotos } from '../support/photos';
import { expect, test, type EditorPage } from './editorPage';

const [STICKER] = STICKER_GROUPS[0].stickers;
const LAYER_LABELS = ['Text: Fresh', `Sticker: ${STICKER.label}`];

/** Hides the parts of the interface that cover the picture. */
const SCREENSHOT_STYLE = `
  [aria-label="Compare with original"], [role="alert"] { visibility: hidden; }
  [data-testid="canvas-container"] { border-radius: 0; }`;

// At this size, each output in these tests has whole-pixel bounds, and every photo is downscaled.
test.use({ viewport: { width: 336, height: 682 } });

function getMeanDifference(first: RgbaImage, second: RgbaImage, rect: Rect) {
  const {
    x: left,
    y: top,
    width,
    height,
  } = intersectRects(roundRectOutward(rect), createRectFromSize(first))!;
  let sum = 0;
  for (let y = top; y < top + height; y++) {
    for (let x = left; x < left + width; x++) {
      const [firstPixel, secondPixel] = [getPixel(first, { x, y }), getPixel(second, { x, y })];
      for (const channel of [0, 1, 2]) sum += Math.abs(firstPixel[channel] - secondPixel[channel]);
    }
  }
  return sum / (width * height * 3);
}

/** Returns the mean difference between the canvas and the export, overall and in each of `pageRects`. */
async function compareCanvasWithExport(page: Page, editor: EditorPage, pageRects: Rect[] = []) {
  const exportedImage = await editor.exportImage();
  await expect(page.getByText('Saved', { exact: true })).toBeHidden();
  const clip = await editor.getOutputBounds();
  const screenshot = await decodeRgbaImage(
    await page.screenshot({ clip, style: SCREENSHOT_STYLE }),
  );
  const downscaledExport = await decodeRgbaImage(
    await convertToSharp(exportedImage)
      .resize(screenshot.width, screenshot.height, { fit: 'fill', kernel: 'mitchell' })
      .png()
      .toBuffer(),
  );
  const [overall, ...inRects] = [clip, ...pageRects].map((rect) =>
    getMeanDifference(screenshot, downscaledExport, { ...rect, ...subtractPoints(rect, clip) }),
  );
  test.info().annotations.push({
    type: 'mean differences',
    description: [overall, ...inRects].map((value) => value.toFixed(2)).join(', '),
  });
  return { overall, inRects };
}

async function applyEveryTool(page: Page, editor: EditorPage) {
  await editor.startWithCutout(getSamplePhotoPath('cup'));
  await editor.selectTool('Brush');
  await editor.dragOnOutput({ x: 0.3, y: 0.7 }, { x: 0.6, y: 0.8 });
  await editor.selectTool('Background');
  await pickPhotos(page.getByRole('radio', { name: 'Image' }), [getSamplePhotoPath('cat')]);
  await editor.selectTool('Crop');
  await editor.tapOption('4:5');
  await editor.tapButton('Apply');
  await editor.selectTool('Adjust');
  await editor.dragSlider('Brightness', 30);
  await editor.tapOption('Sharpness');
  await editor.dragSlider('Sharpness', 40);
  await editor.selectTool('Filters');
  await editor.tapOption(FILTERS[1].label);
  await editor.waitForSavedDraft(7);
  await editor.addCaption('Fresh');
  await editor.dragOnOutput({ x: 0.5, y: 0.5 }, { x: 0.35, y: 0.2 });
  await editor.selectTool('Stickers');
  await editor.tapButton(STICKER.label);
  await editor.dragOnOutput({ x: 0.5, y: 0.5 }, { x: 0.7, y: 0.75 });
  await editor.selectTool('Subject');
  await editor.tapOption('Shadow');
  await editor.tapOption('Drop');
  await editor.selectTool('Rotate');
}

test('the canvas matches the export of every tool in each of the 8 orientations', async ({
  page,
  touch,
  editor,
}) => {
  test.slow();
  await applyEveryTool(page, editor);

  for (let orientationIndex = 0; orientationIndex < 8; orientationIndex++) {
    const layerRects: Rect[] = [];
    for (const label of LAYER_LABELS) {
      await touch.tap(editor.getButton(label));
      await expect(editor.getButton(label)).toHaveAttribute('aria-selected', 'true');
      await editor.getButton('Delete').tap({ trial: true });
      layerRects.push((await page.getByTestId('selection-outline').boundingBox())!);
    }
    await editor.selectTool('Rotate');

    const { overall, inRects } = await compareCanvasWithExport(page, editor, layerRects);

    expect.soft(overall, `picture in orientation ${orientationIndex}`).toBeLessThan(2);
    expect.soft(Math.max(...inRects), `layers in orientation ${orientationIndex}`).toBeLessThan(8);
    await editor.tapButton(orientationIndex === 3 ? 'Flip horizontal' : 'Rotate right');
  }
});

/** Each step names a tool, followed by the options to select in its panel. */
const EFFECT_STEPS = {
  'a drop shadow': ['Subject', 'Shadow', 'Drop'],
  'a ground shadow': ['Subject', 'Shadow', 'Ground'],
  'an outline': ['Subject', 'Outline', 'Black'],
  'a blurred background': ['Background', 'Blur'],
};

test.describe('the canvas matches the export of', () => {
  test.beforeEach(async ({ editor }) => {
    await editor.startWithCutout(getSamplePhotoPath('person'));
    await editor.selectTool('Background');
    await editor.tapOption('Colour');
  });

  for (const [effect, [tool, ...options]] of Object.entries(EFFECT_STEPS)) {
    test(effect, async ({ page, editor }) => {
      await editor.selectTool(tool);
      for (const option of options) await editor.tapOption(option);

      expect((await compareCanvasWithExport(page, editor)).overall).toBeLessThan(2);
    });
  }

  test('text behind the subject', async ({ page, touch, editor }) => {
    await editor.addCaption('BEHIND');
    await touch.pinch(editor.canvas, { scale: 2.4, stepCount: 2 });
    await page.getByRole('checkbox', { name: 'Behind subject' }).tap();
    await editor.selectTool('Filters');

    expect((await compareCanvasWithExport(page, editor)).overall).toBeLessThan(2);
  });

  test('a 45° gradient on a 9:16 frame', async ({ page, editor }) => {
    await editor.tapOption('Gradient');
    await editor.tapOption('Black');
    await editor.dragSlider('Angle', 45);
    await editor.selectTool('Crop');
    await editor.tapOption('9:16');
    await editor.tapButton('Apply');

    expect((await compareCanvasWithExport(page, editor)).overall).toBeLessThan(2);
  });
});
