import { getRectCenter } from '@/core/geometry/rect';
import { FILTERS } from '@/features/editor/config/filters';
import { getMaxDifference, getPixel } from '@/test/support/images';

import { captureScreenshot } from '../support/photos';
import { getBounds } from '../support/touch';
import { expect, test } from './editorPage';
import { createPlainPhoto, PHOTO_COLOR, PHOTO_SIZE } from './photos';

test('the real model finds no subject in a blank photo', async ({ page, editor }) => {
  await editor.startWithPhoto(await createPlainPhoto());

  await editor.removeBackground();

  await expect(page.getByText('No subject found — try the brush')).toBeVisible();
});

test('a stroke appears under the pointer before it is released', async ({
  page,
  touch,
  editor,
}) => {
  await editor.startWithPhoto(await createPlainPhoto());
  await editor.selectTool('Brush');
  const end = await editor.getOutputPoint({ x: 0.6, y: 0.8 });

  await touch.press(await editor.getOutputPoint({ x: 0.2, y: 0.8 }));
  await touch.move(end);

  await expect
    .poll(async () => getPixel(await captureScreenshot(page), end)[2])
    .toBeGreaterThanOrEqual(220);
});

test('a stroke lands on the pixel under the pointer when rotated and zoomed', async ({
  touch,
  editor,
}) => {
  await editor.startWithPhoto(await createPlainPhoto());
  await editor.selectTool('Rotate');
  await editor.tapButton('Rotate right');
  await editor.waitForSavedDraft(1);
  await editor.selectTool('Brush');
  await editor.dragSlider('Size', 5);
  const point = await editor.getOutputPoint({ x: 0.4, y: 0.3 });

  await touch.pinch(point, { scale: 4, startDistance: 40, stepCount: 3 });
  await touch.tap(point);

  const image = await editor.exportImage();
  expect(getPixel(image, { x: 120, y: 120 })[3]).toBe(0);
  expect(getPixel(image, { x: 126, y: 120 })[3]).toBe(255);
});

test('the cursor has the true size of the brush', async ({ page, touch, editor }) => {
  await editor.startWithPhoto(await createPlainPhoto());
  await editor.selectTool('Brush');
  const dpPerPixel = (await editor.getOutputBounds()).width / PHOTO_SIZE.width;

  await touch.press(await editor.getOutputPoint({ x: 0.3, y: 0.8 }));

  const diameter = await page
    .getByTestId('brush-cursor')
    .evaluate((path: SVGPathElement) => path.getBBox().width);
  expect(diameter).toBeCloseTo(40 * dpPerPixel, 0);
});

test('the loupe shows the pixels under the pointer', async ({ page, touch, editor }) => {
  await editor.startWithCutout(await createPlainPhoto());
  await editor.selectTool('Brush');
  await editor.tapOption('Restore');

  await touch.press(await editor.getOutputPoint({ x: 0.2, y: 0.3 }));

  await expect
    .poll(async () =>
      getPixel(
        await captureScreenshot(page),
        getRectCenter((await page.getByTestId('loupe-cursor').boundingBox())!),
      ),
    )
    .toEqual(PHOTO_COLOR);
});

test('an applied crop can be widened again by its edge handle', async ({ page, touch, editor }) => {
  await editor.startWithPhoto(await createPlainPhoto());
  await editor.selectTool('Crop');
  await editor.tapOption('1:1');
  await editor.tapButton('Apply');
  await editor.selectTool('Crop');
  await editor.tapOption('Free');
  const frame = await getBounds(page.getByTestId('crop-frame'));
  const { y } = getRectCenter(frame);

  await touch.drag({ x: frame.x + frame.width, y }, { x: 380, y });
  await editor.tapButton('Apply');

  expect((await editor.exportImage()).width).toBe(350);
});

test('a filter thumbnail shows the scene with that filter', async ({ page, editor }) => {
  const { label } = FILTERS[2];
  await editor.startWithPhoto(await createPlainPhoto());
  await editor.selectTool('Filters');
  await editor.tapOption(label);
  const expectedColor = getPixel(await editor.exportImage(), { x: 0, y: 0 });
  await editor.tapOption('None');

  const center = getRectCenter(await getBounds(page.getByRole('radio', { name: label })));

  await expect
    .poll(async () =>
      getMaxDifference(getPixel(await captureScreenshot(page), center), expectedColor),
    )
    .toBeLessThanOrEqual(1);
});

test('the removed area shows faintly while restoring', async ({ page, editor }) => {
  await editor.startWithCutout(await createPlainPhoto());
  await editor.selectTool('Background');
  await editor.tapOption('Colour');
  const corner = await editor.getOutputPoint({ x: 0.05, y: 0.05 });

  await editor.selectTool('Brush');
  await editor.tapOption('Restore');

  await expect
    .poll(async () => getPixel(await captureScreenshot(page), corner)[2])
    .toBeCloseTo(180, -1);
});

test('holding Compare shows the original', async ({ page, touch, editor }) => {
  await editor.startWithCutout(await createPlainPhoto());
  const corner = await editor.getOutputPoint({ x: 0.05, y: 0.05 });
  const button = (await editor.getButton('Compare with original').boundingBox())!;

  await touch.press(getRectCenter(button));

  await expect
    .poll(async () => getPixel(await captureScreenshot(page), corner))
    .toEqual(PHOTO_COLOR);
});

test('a slider changes the canvas before it is released', async ({ page, touch, editor }) => {
  await editor.startWithPhoto(await createPlainPhoto());
  await editor.selectTool('Adjust');
  const center = await editor.getOutputPoint({ x: 0.5, y: 0.5 });

  await touch.press(await editor.getSliderPoint('Brightness'));
  await touch.move(await editor.getSliderPoint('Brightness', -80));

  await expect
    .poll(async () => getPixel(await captureScreenshot(page), center)[0])
    .toBeLessThan(150);
});

test('an idle editor draws no frame and starts no timer', async ({ page, editor }) => {
  await editor.startWithCutout(await createPlainPhoto());
  await editor.addCaption('Sale');
  await editor.waitForSavedDraft(2);

  const recordActivity = () =>
    page.evaluate(async () => {
      const calls: string[] = [];
      const observation = new Promise((resolve) => setTimeout(resolve, 2000));
      const targets = [
        [window, 'setTimeout'],
        [window, 'setInterval'],
        [WebGL2RenderingContext.prototype, 'clear'],
      ] as [Record<string, () => unknown>, string][];
      const originals = targets.map(([owner, name]) => owner[name]);
      targets.forEach(([owner, name], index) => {
        owner[name] = new Proxy(originals[index], {
          apply(target, receiver, callArguments) {
            calls.push(name);
            return Reflect.apply(target, receiver, callArguments);
          },
        });
      });
      await observation;
      targets.forEach(([owner, name], index) => (owner[name] = originals[index]));
      return calls;
    });

  // Polls, because the thumbnail of the last save may still be in progress.
  await expect.poll(recordActivity).toEqual([]);
});
