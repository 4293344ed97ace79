import { TOOLS } from '@/features/editor/config/tools';

import { getBounds } from '../support/touch';
import { expect, test } from './editorPage';
import { createPlainPhoto } from './photos';

const SCREENS = [
  { width: 360, height: 640, insetTop: 24, insetBottom: 48 },
  { width: 390, height: 844, insetTop: 47, insetBottom: 34 },
  { width: 820, height: 1180, insetTop: 24, insetBottom: 20 },
];

/** The sticker grid scrolls by design. */
const FIXED_PANEL_TOOLS = TOOLS.filter(({ id }) => id !== 'stickers');

for (const { width, height, insetTop, insetBottom } of SCREENS) {
  test.describe(`at ${width} × ${height} with system insets`, () => {
    test.use({ viewport: { width, height } });

    test.beforeEach(async ({ editor }) => {
      await editor.startWithPhoto(await createPlainPhoto(), {
        model: 'ellipse',
        insetTop,
        insetBottom,
      });
    });

    test('the top bar and the tool bar stay inside the safe area', async ({ page, editor }) => {
      const backButton = await getBounds(editor.getButton('Back'));
      const tool = await getBounds(page.getByRole('tab', { name: 'Brush' }));

      expect(backButton.y).toBeGreaterThanOrEqual(insetTop);
      expect(tool.y + tool.height).toBeLessThanOrEqual(height - insetBottom);
    });

    test('every panel fits without scrolling or moving the canvas', async ({ page, editor }) => {
      await editor.removeBackground();
      const expectedCanvasBounds = await getBounds(editor.canvas);

      for (const { label } of FIXED_PANEL_TOOLS) {
        await editor.selectTool(label);

        const overflow = await page
          .getByTestId('panel')
          .evaluate((panel) => panel.scrollHeight - panel.clientHeight);
        expect.soft(overflow, label).toBe(0);
        expect.soft(await getBounds(editor.canvas), label).toEqual(expectedCanvasBounds);
      }
    });
  });
}

test('the segmentation overlay and a dialog close with reduced motion', async ({
  page,
  editor,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await editor.startWithCutout(await createPlainPhoto());

  await editor.addCaption('Sale');

  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
});
