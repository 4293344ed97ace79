import { describe, expect, it } from 'vitest';

import { BATCH_DIRECTORY, readBatchRecord } from '@/services/batch/batchStorage';
import { getTemporaryPath } from '@/services/drafts/fileReplacement';
import { suspendCall } from '@/test/support/suspendCall';

import {
  AMAZON_OUTPUT,
  restartApp,
  startApp,
  startAppWithCutouts,
  waitUntil,
  type TestApp,
} from './support';

/** Runs the batch until the inference of its first pending photo, which never ends. */
async function runUntilInference(app: TestApp) {
  const inference = suspendCall(app.modelRuntime, 'createAlpha', 1);
  if (app.getItems().length === 0) await app.startBatch();
  else app.queue.resume();
  await inference.reached;
}

async function crashDuringInference(app: TestApp) {
  await runUntilInference(app);
  return restartApp(app);
}

async function terminateInBackground(app: TestApp) {
  await runUntilInference(app);
  app.appState.setStatus('background');
  await waitUntil(async () => (await readBatchRecord(app.files)).attemptedItemId === null);
  return restartApp(app);
}

describe('a batch after process termination', () => {
  it('does not resume by itself', async () => {
    const app = await crashDuringInference(await startApp());

    expect(app.queue.store.getState().isRunning).toBe(false);
  });

  it('retries a photo that crashed once', async () => {
    const app = await crashDuringInference(await startApp());

    await app.resumeUntilEnd();

    expect(app.getStatuses()).toEqual(['ready', 'ready', 'ready']);
  });

  it('skips a photo that crashed twice', async () => {
    const app = await crashDuringInference(await crashDuringInference(await startApp()));

    await app.resumeUntilEnd();

    expect(app.getStatuses()).toEqual(['skipped', 'ready', 'ready']);
  });

  it('counts one crash once over several restarts', async () => {
    const app = await restartApp(await crashDuringInference(await startApp()));

    expect(app.getItems()[0].crashCount).toBe(1);
  });

  it('does not count termination in the background as a crash', async () => {
    const app = await terminateInBackground(await startApp());

    expect(app.getItems()[0].crashCount).toBe(0);
  });

  it('imports the photos that were still staged', async () => {
    const crashedApp = await startApp();
    const secondImport = suspendCall(crashedApp.draftLibrary, 'createDraft', 2);
    await crashedApp.startBatch();
    await secondImport.reached;
    const app = await restartApp(crashedApp);

    await app.resumeUntilEnd();

    expect(app.getStatuses()).toEqual(['ready', 'ready', 'ready']);
  });

  it('does not save again what it recorded as saved', async () => {
    const crashedApp = await startAppWithCutouts();
    const secondSave = suspendCall(crashedApp.gallery, 'saveImage', 2);
    crashedApp.queue.saveAll(AMAZON_OUTPUT);
    await secondSave.reached;
    const app = await restartApp(crashedApp);

    await app.resumeUntilEnd();

    expect(app.getSavedFileNames()).toEqual(['vase.jpg', 'lamp.jpg']);
  });

  it('recovers the record from an interrupted move', async () => {
    const crashedApp = await startAppWithCutouts();
    const [recordPath] = crashedApp.files.listFilePaths(BATCH_DIRECTORY);
    await crashedApp.files.moveFile(recordPath, getTemporaryPath(recordPath));

    const app = await restartApp(crashedApp);

    expect(app.getStatuses()).toEqual(['ready', 'ready', 'ready']);
  });

  it('deletes an unreadable record', async () => {
    const crashedApp = await startAppWithCutouts();
    const [recordPath] = crashedApp.files.listFilePaths(BATCH_DIRECTORY);
    await crashedApp.files.writeFile(recordPath, '{"batch":');

    const app = await restartApp(crashedApp);

    expect(app.files.listFilePaths(BATCH_DIRECTORY)).toEqual([]);
  });
});
