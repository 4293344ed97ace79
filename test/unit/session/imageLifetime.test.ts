import { beforeEach, describe, expect, it } from 'vitest';

import { THUMBNAIL_LONG_EDGE } from '@/render/export/thumbnail';
import { getPixel, readSkiaImage } from '@/test/support/images';

import { isDisposed } from '../drafts/observedWorker';
import {
  CENTER,
  ERASE_STROKE,
  installFakeClock,
  SOURCE_COLOR,
  startApp,
  startEditor,
} from '../drafts/support';
import { DETAIL_REGION, enableOutline, getAlpha, getImages, LARGE_SIZE } from './previewSupport';

beforeEach(installFakeClock);

describe('Skia images', () => {
  async function startEditorWithEveryImage() {
    const { app, draftId, session } = await startEditor();
    session.updateDoc(enableOutline);
    session.setDetailRegion(DETAIL_REGION);
    await session.removeBackground();
    await session.setBackgroundImage(await app.pickPhoto());
    await session.setPreviewLongEdge(500);
    await session.readContent(async () => {});
    session.updateDoc((doc) => ({ ...doc, background: { ...doc.background, kind: 'blur' } }));
    await app.advanceClock(1000);
    session.applyStroke(ERASE_STROKE);
    expect(app.pixelWorker.getLiveImages()).not.toHaveLength(0);
    return { app, draftId, session };
  }

  it.each(['close', 'closeWithoutSaving'] as const)('are all disposed of by %s', async (method) => {
    const { app, session } = await startEditorWithEveryImage();

    await session[method]();
    await app.pixelWorker.waitUntilIdle();

    expect(app.pixelWorker.getLiveImages()).toHaveLength(0);
  });

  it('are not created by calls after close', async () => {
    const { app, session } = await startEditor();
    await session.close();

    session.applyStroke(ERASE_STROKE);
    session.setDetailRegion(DETAIL_REGION);
    await session.setPreviewLongEdge(500);

    expect(app.pixelWorker.getLiveImages()).toHaveLength(0);
  });

  it('are all disposed of when the open draft is deleted', async () => {
    const { app, draftId } = await startEditorWithEveryImage();

    await app.library.deleteDraft(draftId);
    await app.pixelWorker.waitUntilIdle();

    expect(app.pixelWorker.getLiveImages()).toHaveLength(0);
  });

  it('are all disposed of when opening fails', async () => {
    const app = await startApp();
    app.pixelWorker.failingTaskNames.add('renderSubjectImages');

    await expect(app.openNewDraft()).rejects.toThrow('Simulated failure');

    expect(app.pixelWorker.getLiveImages()).toHaveLength(0);
  });

  it('stay alive until the last caller closes the session', async () => {
    const { app, draftId, session } = await startEditor();
    const secondSession = await app.library.openDraft(draftId);

    await session.close();

    expect(isDisposed(getImages(secondSession).subject.cutout)).toBe(false);
  });

  it('stay alive exactly while their preview is retained', async () => {
    const { session } = await startEditor();
    const { images, retain } = session.getSnapshot().preview;
    const releaseImages = retain();
    session.applyStroke(ERASE_STROKE);
    await session.close();

    expect(isDisposed(images.subject.cutout)).toBe(false);
    releaseImages();
    expect(isDisposed(images.subject.cutout)).toBe(true);
  });

  it('stay alive for an export that outlasts the session', async () => {
    const { session } = await startEditor();

    const pixel = await session.readContent(async ({ source }) => {
      await session.close();
      return getPixel(readSkiaImage(source), CENTER);
    });

    expect(pixel).toEqual(SOURCE_COLOR);
  });

  it('exclude the full-size source in the background', async () => {
    const app = await startApp();
    await app.openNewDraft(LARGE_SIZE);

    app.appState.setStatus('background');
    await app.pixelWorker.waitUntilIdle();

    const widths = app.pixelWorker.getLiveImages().map((image) => image.width());
    expect(Math.max(...widths)).toBe(THUMBNAIL_LONG_EDGE);
  });

  it('are decoded again for the first stroke after the background', async () => {
    const { app, session } = await startEditor();
    app.appState.setStatus('background');
    await app.pixelWorker.waitUntilIdle();
    app.appState.setStatus('active');

    session.applyStroke(ERASE_STROKE);
    await session.waitUntilIdle();

    expect(getAlpha(getImages(session).subject.cutout, CENTER)).toBe(0);
  });
});
