import { getPixel } from '@/test/support/images';

import { captureScreenshot } from '../support/photos';
import { expect, test } from './editorPage';
import { createPlainPhoto, PHOTO_COLOR } from './photos';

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
  expect([120, 126].map((x) => getPixel(image, { x, y: 120 })[3])).toEqual([0, 255]);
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

  await touch.press({ x: button.x + button.width / 2, y: button.y + button.height / 2 });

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
