import { describe, expect, it } from 'vitest';

import { createEllipseAlpha } from '@/dev/shared/ellipseAlpha';
import { STAGED_PHOTOS_DIRECTORY } from '@/services/batch/batchStorage';
import { runWithSession } from '@/services/batch/runWithSession';
import { DRAFTS_DIRECTORY } from '@/services/drafts/paths';
import { suspendCall } from '@/test/support/suspendCall';

import { ERASE_STROKE } from '../drafts/support';
import { CORRUPT_PHOTO, createPhotos, startApp, startAppWithCutouts, waitUntil } from './support';

/** Starts a batch of three photos, and suspends the inference of the second. */
async function startSuspendedBatch() {
  const app = await startApp();
  const inference = suspendCall(app.modelRuntime, 'createAlpha', 2);
  await app.startBatch();
  await inference.reached;
  return { app, inference };
}

describe('batch segmentation', () => {
  it('creates a draft with a cutout for each photo', async () => {
    const app = await startAppWithCutouts();

    const states = await Promise.all(
      app
        .getItems()
        .map(({ draftId }) =>
          runWithSession(
            app.draftLibrary,
            draftId!,
            async (session) => session.getSnapshot().state,
          ),
        ),
    );

    expect(states).toEqual(['cutout', 'cutout', 'cutout']);
  });

  it('continues after a corrupt photo', async () => {
    const app = await startApp();

    await app.runBatch([CORRUPT_PHOTO, ...(await createPhotos('mug'))]);

    expect(app.getStatuses()).toEqual(['importFailed', 'ready']);
  });

  it('continues after a model error', async () => {
    const app = await startApp();
    app.modelRuntime.createAlpha = async (size) => {
      if (app.modelRuntime.inferenceCount === 2) throw new Error('Simulated model error');
      return createEllipseAlpha(size);
    };

    await app.runBatch();

    expect(app.getStatuses()).toEqual(['ready', 'segmentationFailed', 'ready']);
  });

  it('marks an uncertain mask as low confidence', async () => {
    const app = await startApp();
    app.modelRuntime.createAlpha = (size) =>
      createEllipseAlpha(size).map((value, index) =>
        index % size.width < size.width / 2 ? value : value * 0.6,
      );

    await app.runBatch(await createPhotos('mug'));

    expect(app.getStatuses()).toEqual(['lowConfidence']);
  });

  it('marks a failed item as ready once the user paints a cutout', async () => {
    const app = await startApp();
    app.modelRuntime.createAlpha = ({ width, height }) => new Uint8Array(width * height);
    await app.runBatch(await createPhotos('mug'));

    await runWithSession(app.draftLibrary, app.getItems()[0].draftId!, async (session) =>
      session.applyStroke(ERASE_STROKE),
    );

    expect(app.getStatuses()).toEqual(['ready']);
  });

  it('loads the model once for all photos', async () => {
    const app = await startAppWithCutouts();

    expect(app.modelRuntime.loadCount).toBe(1);
  });

  it('releases the model at the end', async () => {
    const app = await startAppWithCutouts();

    expect(app.modelRuntime.releaseCount).toBe(1);
  });

  it('keeps the screen awake while it runs', async () => {
    const { app } = await startSuspendedBatch();

    expect(app.keepAwake.isActive).toBe(true);
  });

  it('lets the screen lock at the end', async () => {
    const app = await startAppWithCutouts();

    expect(app.keepAwake.isActive).toBe(false);
  });
});

describe('interrupting a batch', () => {
  it('cancels without waiting for the inference, and keeps the rest pending', async () => {
    const { app } = await startSuspendedBatch();

    await app.queue.cancel();

    expect(app.getStatuses()).toEqual(['ready', 'awaitingSegmentation', 'awaitingSegmentation']);
  });

  it('finishes when resumed immediately after a cancel', async () => {
    const { app, inference } = await startSuspendedBatch();
    void app.queue.cancel();
    inference.resume();

    await app.resumeUntilEnd();

    expect(app.getStatuses()).toEqual(['ready', 'ready', 'ready']);
  });

  it('keeps only the finished items after dropPendingWork', async () => {
    const { app } = await startSuspendedBatch();

    await app.queue.dropPendingWork();

    expect(app.getStatuses()).toEqual(['ready']);
  });

  it('starts the next step only after the app is active again', async () => {
    const { app, inference } = await startSuspendedBatch();
    const statusesAtStepStart: string[] = [];
    app.queue.store.subscribe(({ activeItemId }, previousState) => {
      const hasStepStarted = activeItemId !== null && previousState.activeItemId === null;
      if (hasStepStarted) statusesAtStepStart.push(app.appState.getStatus());
    });
    app.appState.setStatus('background');
    inference.resume();
    await waitUntil(() => app.getStatuses()[1] === 'ready');

    app.appState.setStatus('active');
    await app.waitForRunEnd();

    expect(statusesAtStepStart).toEqual(['active']);
  });

  it('stops when storage becomes low', async () => {
    const { app, inference } = await startSuspendedBatch();

    app.files.freeSpaceBytes = 50_000_000;
    inference.resume();
    await app.waitForRunEnd();

    expect(app.queue.store.getState().stopReason).toBe('lowStorage');
  });

  it('runs to the end when storage was low from the start', async () => {
    const app = await startApp();
    app.files.freeSpaceBytes = 50_000_000;

    await app.runBatch();

    expect(app.getStatuses()).toEqual(['ready', 'ready', 'ready']);
  });

  it('stops at an item whose cutout cannot be written', async () => {
    const { app, inference } = await startSuspendedBatch();

    app.files.shouldFailWrite = (path) => path.startsWith(DRAFTS_DIRECTORY);
    inference.resume();
    await app.waitForRunEnd();

    expect(app.getStatuses()).toEqual(['ready', 'awaitingSegmentation', 'awaitingSegmentation']);
  });
});

describe('deleting drafts during a batch', () => {
  it.each([
    ['a waiting draft', 2],
    ['the draft in progress', 1],
  ])('removes %s from the queue', async (_description, itemIndex) => {
    const { app, inference } = await startSuspendedBatch();

    await app.queue.deleteDrafts([app.getItems()[itemIndex].draftId!]);
    inference.resume();
    await app.waitForRunEnd();

    expect(app.getStatuses()).toEqual(['ready', 'ready']);
  });

  it('keeps the photos that are not imported yet', async () => {
    const app = await startApp();
    const secondImport = suspendCall(app.draftLibrary, 'createDraft', 2);
    await app.startBatch();
    await secondImport.reached;

    await app.queue.deleteDrafts([app.getItems()[0].draftId!]);
    secondImport.resume();
    await app.waitForRunEnd();

    expect(app.getStatuses()).toEqual(['ready', 'ready']);
  });

  it('deletes the staged photos when the batch is discarded', async () => {
    const app = await startApp();
    await app.startBatch();

    await app.queue.discard();

    expect(app.files.listFilePaths(STAGED_PHOTOS_DIRECTORY)).toEqual([]);
  });
});
