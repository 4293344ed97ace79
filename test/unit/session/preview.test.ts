import { beforeEach, describe, expect, it } from 'vitest';

import { getBoundingRect } from '@/core/geometry/rect';
import { THUMBNAIL_LONG_EDGE } from '@/render/export/thumbnail';
import type { EditorSession } from '@/services/editor/types';
import { getAlphaChannel, readSkiaImage } from '@/test/support/images';

import {
  CENTER,
  CORNER,
  createStrokes,
  ERASE_STROKE,
  installFakeClock,
  setBrightness,
  startApp,
  startEditor,
} from '../drafts/support';
import { DETAIL_REGION, enableOutline, getAlpha, getImages, LARGE_SIZE } from './previewSupport';

beforeEach(installFakeClock);

describe('the preview', () => {
  it('has thumbnail size in a headless session', async () => {
    const { session } = await (await startApp()).openNewDraft(LARGE_SIZE);

    expect(getImages(session).subject.cutout.width()).toBe(THUMBNAIL_LONG_EDGE);
  });

  it.each([
    [600, 600],
    [2000, 800],
  ])('for a long edge of %i is %i pixels wide', async (longEdge, expectedWidth) => {
    const { session } = await (await startApp()).openNewDraft(LARGE_SIZE);

    await session.setPreviewLongEdge(longEdge);

    expect(getImages(session).subject.cutout.width()).toBe(expectedWidth);
  });

  it('has a stroke either pending or painted in every snapshot', async () => {
    const { session } = await startEditor();
    const frames: object[] = [];
    session.subscribe(({ preview: { images } }) => {
      const alpha = getAlpha(images.subject.cutout, CENTER);
      frames.push({ pendingStrokes: images.pendingStrokes, alpha });
    });

    session.applyStroke(ERASE_STROKE);
    await session.waitUntilIdle();

    expect(frames).toEqual([
      { pendingStrokes: [ERASE_STROKE], alpha: 255 },
      { pendingStrokes: [], alpha: 0 },
    ]);
  });

  it('drops a stroke that is undone while it is being painted', async () => {
    const { session } = await startEditor();
    session.applyStroke(ERASE_STROKE);
    await new Promise(setImmediate);

    session.undo();
    expect(getImages(session).pendingStrokes).toEqual([]);
    await session.waitUntilIdle();

    expect(getAlpha(getImages(session).subject.cutout, CENTER)).toBe(255);
  });

  it('matches the earlier preview after an undo that replays from a file', async () => {
    const { app, draftId, session } = await startEditor();
    createStrokes(49).forEach(session.applyStroke);
    await session.waitUntilIdle();
    const expectedAlpha = getAlphaChannel(readSkiaImage(getImages(session).subject.cutout));
    session.applyStroke({ ...ERASE_STROKE, points: [[20, 20]] });
    await session.close();
    const reopenedSession = await app.library.openDraft(draftId);

    reopenedSession.undo();
    await reopenedSession.waitUntilIdle();

    const { cutout } = getImages(reopenedSession).subject;
    expect(getAlphaChannel(readSkiaImage(cutout))).toEqual(expectedAlpha);
  });

  it('shows the cutout when removeBackground resolves', async () => {
    const { session } = await startEditor();

    await session.removeBackground();

    expect(getAlpha(getImages(session).subject.cutout, CORNER)).toBe(0);
  });

  it("has the bounds of the mask's subject", async () => {
    const { session } = await startEditor();

    await session.removeBackground();

    const bounds = getBoundingRect(getImages(session).subjectBounds!);
    expect(bounds).toEqual({ x: 19, y: 14, width: 58, height: 44 });
  });

  it('paints a stroke into the detail region', async () => {
    const { session } = await startEditor();
    session.setDetailRegion(DETAIL_REGION);
    await session.waitUntilIdle();

    session.applyStroke(ERASE_STROKE);
    await session.waitUntilIdle();

    expect(getAlpha(getImages(session).subjectDetail!.cutout, { x: 8, y: 6 })).toBe(0);
  });

  it('drops the detail region on request', async () => {
    const { session } = await startEditor();
    session.setDetailRegion(DETAIL_REGION);
    await session.waitUntilIdle();

    session.setDetailRegion(null);
    await session.waitUntilIdle();

    expect(getImages(session).subjectDetail).toBeNull();
  });

  it('renders an effect image again after a mask change', async () => {
    const { session } = await startEditor();
    session.updateDoc(enableOutline);
    await session.waitUntilIdle();
    const previousWidth = getImages(session).effects.distanceField!.sourceRect.width;

    await session.removeBackground();

    expect(getImages(session).effects.distanceField!.sourceRect.width).toBeLessThan(previousWidth);
  });

  it('includes a requested effect image that the doc does not need', async () => {
    const { session } = await startEditor();

    session.setAdditionalEffects({ needsDistanceField: true, needsInpaintedBackground: false });
    await session.waitUntilIdle();

    expect(getImages(session).effects.distanceField).not.toBeNull();
  });

  it('downscales the background image until it just covers the preview', async () => {
    const { app, session } = await startEditor();

    await session.setBackgroundImage(await app.pickPhoto({ width: 1200, height: 600 }));

    expect(getImages(session).backgroundImage!.height()).toBe(THUMBNAIL_LONG_EDGE);
  });

  it('reports a failed render', async () => {
    const { app, session } = await startEditor();
    app.pixelWorker.failingTaskNames.add('paintTiles');

    session.applyStroke(ERASE_STROKE);
    await app.pixelWorker.waitUntilIdle();

    expect(session.getSnapshot().hasPreviewFailed).toBe(true);
  });

  it('retries a failed render on the next change', async () => {
    const { app, session } = await startEditor();
    app.pixelWorker.failingTaskNames.add('paintTiles');
    session.applyStroke(ERASE_STROKE);
    await app.pixelWorker.waitUntilIdle();
    app.pixelWorker.failingTaskNames.clear();

    session.updateDoc(setBrightness(10));
    await app.pixelWorker.waitUntilIdle();

    expect(session.getSnapshot().hasPreviewFailed).toBe(false);
    expect(getAlpha(getImages(session).subject.cutout, CENTER)).toBe(0);
  });
});

describe('isReplayingHistory', () => {
  async function recordDuringUndo(strokeCount: number) {
    const { app, draftId, session } = await startEditor();
    createStrokes(strokeCount).forEach(session.applyStroke);
    await session.close();
    const reopenedSession = await app.library.openDraft(draftId);
    const values = new Set<boolean>();
    reopenedSession.subscribe((snapshot) => values.add(snapshot.isReplayingHistory));
    reopenedSession.undo();
    await reopenedSession.waitUntilIdle();
    return [...values];
  }

  it('is true until an undo past the loaded snapshot is rendered', async () => {
    expect(await recordDuringUndo(50)).toEqual([true, false]);
  });

  it('stays false for an undo to a cached mask', async () => {
    expect(await recordDuringUndo(2)).toEqual([false]);
  });
});

describe('pixel work', () => {
  async function recordTaskNames(change: (session: EditorSession) => void) {
    const { app, session } = await startEditor();
    session.updateDoc(enableOutline);
    session.setDetailRegion(DETAIL_REGION);
    await session.setBackgroundImage(await app.pickPhoto());
    createStrokes(10).forEach(session.applyStroke);
    await session.waitUntilIdle();
    app.pixelWorker.taskNames.length = 0;
    change(session);
    await session.waitUntilIdle();
    return app.pixelWorker.taskNames;
  }

  function undoStrokes(strokeCount: number) {
    return (session: EditorSession) => {
      for (let undoCount = 0; undoCount < strokeCount; undoCount++) session.undo();
    };
  }

  it('is not needed for a doc change', async () => {
    expect(await recordTaskNames((session) => session.updateDoc(setBrightness(10)))).toEqual([]);
  });

  it('is not needed for an equal detail region', async () => {
    const region = structuredClone(DETAIL_REGION);

    expect(await recordTaskNames((session) => session.setDetailRegion(region))).toEqual([]);
  });

  it('includes no painting for the undo of recent strokes', async () => {
    expect(await recordTaskNames(undoStrokes(5))).not.toContain('paintTiles');
  });

  it('is the same for a burst of undos as for the undo of one stroke', async () => {
    expect(await recordTaskNames(undoStrokes(5))).toEqual(await recordTaskNames(undoStrokes(1)));
  });
});
