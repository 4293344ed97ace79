import { getSamplePhotoPath } from '@/dev/node/paths';
import { decodeRgbaImage } from '@/test/support/images';

import { expect, test } from './support/fixtures';
import { pickPhotos } from './support/photos';
import { openApp } from './support/preview';
import { listStoredFiles, readStoredBytes } from './support/storage';

test('the preview stores a picked photo as the source of a draft', async ({ page }) => {
  await openApp(page);

  await pickPhotos(page.getByRole('button', { name: 'New edit' }), [getSamplePhotoPath('cup')]);

  await expect(page.getByRole('button', { name: 'Export' })).toBeVisible();
  const sourcePath = (await listStoredFiles(page, 'data')).find((path) => path.endsWith('.jpg'));
  const { width, height } = await decodeRgbaImage(await readStoredBytes(page, sourcePath));
  expect({ width, height }).toEqual({ width: 600, height: 400 });
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false, isMobile: false });

  test('the app uses the font sizes of a phone', async ({ page }) => {
    await openApp(page);

    await expect(page.getByText('No drafts yet')).toHaveCSS('font-size', '24px');
  });
});
