import type { Page } from '@playwright/test';

import type { Draft } from '@/core/draft';
import type { EditDoc } from '@/core/editDoc';
import { addPoints, denormalizePoint } from '@/core/geometry/point';
import { getContainedRect } from '@/core/geometry/rect';
import { getOutputSize } from '@/core/geometry/scene';
import type { Point } from '@/core/geometry/types';
import type { PreviewControls } from '@/dev/browser/controls';

import { expect, test as baseTest } from '../support/fixtures';
import { captureDownload, pickPhotos, type Photo } from '../support/photos';
import { openApp } from '../support/preview';
import { listStoredFiles, readStoredText } from '../support/storage';
import { getBounds, type Touch } from '../support/touch';

const SLIDER_THUMB_SIZE = 20;

export function createEditorPage(page: Page, touch: Touch) {
  const canvas = page.getByTestId('canvas');
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const tapButton = (name: string) => getButton(name).tap();
  const tapOption = (name: string) => page.getByRole('radio', { name, exact: true }).tap();
  const selectTool = (name: string) => page.getByRole('tab', { name, exact: true }).tap();

  async function openPhoto(photo: Photo) {
    await pickPhotos(getButton('New edit'), [photo]);
    await expect(canvas).toBeVisible();
  }

  async function removeBackground() {
    await selectTool('Remove BG');
    await expect(getButton('Touch up')).toBeVisible({ timeout: 120_000 });
  }

  /** Returns the record of the only draft, retrying while autosave replaces the file. */
  async function readStoredDraft() {
    let draft!: Draft;
    await expect(async () => {
      const paths = await listStoredFiles(page, 'data/drafts');
      draft = JSON.parse(
        await readStoredText(
          page,
          paths.find((path) => path.endsWith('/draft.json'))!,
        ),
      );
    }).toPass();
    return { ...draft, doc: JSON.parse(draft.docJson) as EditDoc };
  }

  /** Waits until `historyCursor` edits are saved. */
  async function waitForSavedDraft(historyCursor: number) {
    await expect.poll(async () => (await readStoredDraft()).historyCursor).toBe(historyCursor);
    return readStoredDraft();
  }

  /** Returns the page bounds of the saved doc's output at zoom 1. */
  async function getOutputBounds() {
    const { doc, sourceWidth, sourceHeight } = await readStoredDraft();
    const canvasBounds = await getBounds(canvas);
    const rect = getContainedRect(
      getOutputSize(doc, { width: sourceWidth, height: sourceHeight }),
      canvasBounds,
    );
    return { ...rect, ...addPoints(rect, canvasBounds) };
  }

  /** Converts fractions of the output to page coordinates. */
  async function getOutputPoint(fraction: Point) {
    const bounds = await getOutputBounds();
    return addPoints(bounds, denormalizePoint(fraction, bounds));
  }

  async function getSliderPoint(name: string, value?: number) {
    const slider = page.getByRole('slider', { name, exact: true });
    const { x, y, width, height } = await getBounds(slider);
    const readAttribute = async (attribute: string) => Number(await slider.getAttribute(attribute));
    const minimum = await readAttribute('aria-valuemin');
    const range = (await readAttribute('aria-valuemax')) - minimum;
    const fraction = ((value ?? (await readAttribute('aria-valuenow'))) - minimum) / range;
    return {
      x: x + SLIDER_THUMB_SIZE / 2 + (width - SLIDER_THUMB_SIZE) * fraction,
      y: y + height / 2,
    };
  }

  return {
    canvas,
    getButton,
    tapButton,
    tapOption,
    selectTool,
    openPhoto,
    removeBackground,
    readStoredDraft,
    waitForSavedDraft,
    getOutputBounds,
    getOutputPoint,
    getSliderPoint,

    async startWithPhoto(photo: Photo, controls?: Partial<PreviewControls>) {
      await openApp(page, controls);
      await openPhoto(photo);
    },

    /** Uses the fake model, whose subject is a centered ellipse. */
    async startWithCutout(photo: Photo) {
      await openApp(page, { model: 'ellipse' });
      await openPhoto(photo);
      await removeBackground();
    },

    async reopenDraft(title: RegExp) {
      await page.getByRole('button', { name: title }).tap();
      await expect(canvas).toBeVisible();
    },

    async dragSlider(name: string, value: number) {
      await touch.drag(await getSliderPoint(name), await getSliderPoint(name, value), 3);
    },

    /** `start` and `end` are fractions of the output. */
    async dragOnOutput(start: Point, end: Point) {
      await touch.drag(await getOutputPoint(start), await getOutputPoint(end), 4);
    },

    async addCaption(text: string) {
      await selectTool('Text');
      await tapButton('Add text');
      await page.getByRole('textbox', { name: 'Your text' }).fill(text);
      await tapButton('Done');
      await expect(getButton('Delete')).toBeVisible();
    },

    /** Saves with the default options and returns to the Editor. */
    async exportImage() {
      await tapButton('Export');
      const image = await captureDownload(page, () => tapButton('Save'));
      await tapButton('Back');
      await expect(canvas).toBeVisible();
      return image;
    },
  };
}

export type EditorPage = ReturnType<typeof createEditorPage>;

export const test = baseTest.extend<{ editor: EditorPage }>({
  editor: ({ page, touch }, provide) => provide(createEditorPage(page, touch)),
});

export { expect };
