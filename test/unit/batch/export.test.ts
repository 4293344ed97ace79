import { describe, expect, it } from 'vitest';

import { runWithSession } from '@/services/batch/runWithSession';
import { RECORD_FILE_NAME, resolveDraftPath } from '@/services/drafts/paths';
import type { EditorSession } from '@/services/editor/types';
import { createPng, decodeRgbaImage, getPixel } from '@/test/support/images';
import { suspendCall } from '@/test/support/suspendCall';

import { setBrightness } from '../drafts/support';
import {
  AMAZON_OUTPUT,
  CORRUPT_PHOTO,
  createPhotos,
  startApp,
  startAppWithCutouts,
  type TestApp,
} from './support';

const BLUE = [0, 0, 255, 255] as const;

async function setBlueBackground(session: EditorSession) {
  session.updateDoc((doc) => ({
    ...doc,
    background: { ...doc.background, kind: 'color', color: '#0000FF' },
  }));
}

async function saveInStyleOfFirstDraft(
  app: TestApp,
  editTemplate: (session: EditorSession) => Promise<void>,
) {
  const templateDraftId = app.getItems()[0].draftId!;
  await runWithSession(app.draftLibrary, templateDraftId, editTemplate);
  await app.saveAll({ kind: 'style', templateDraftId, format: 'png' });
}

function readSavedCornerPixels(app: TestApp) {
  return Promise.all(
    app.gallery.savedImages.map(async ({ bytes }) =>
      getPixel(await decodeRgbaImage(bytes), { x: 1, y: 1 }),
    ),
  );
}

/** Starts Save all on three cutouts, and suspends the gallery call of the second. */
async function startSuspendedExport() {
  const app = await startAppWithCutouts();
  const save = suspendCall(app.gallery, 'saveImage', 2);
  app.queue.saveAll(AMAZON_OUTPUT);
  await save.reached;
  return { app, save };
}

describe('batch export', () => {
  it('saves the photos in the order they were picked', async () => {
    const app = await startAppWithCutouts();

    await app.saveAll();

    expect(app.getSavedFileNames()).toEqual(['mug.jpg', 'vase.jpg', 'lamp.jpg']);
  });

  it('omits the items that failed', async () => {
    const app = await startApp();
    await app.runBatch([CORRUPT_PHOTO, ...(await createPhotos('mug'))]);

    await app.saveAll();

    expect(app.getItems().map(({ exportStatus }) => exportStatus)).toEqual(['none', 'saved']);
  });

  it('saves a transparent draft as PNG when the format is JPEG', async () => {
    const app = await startAppWithCutouts();

    await app.saveAll({ kind: 'original', format: 'jpeg' });

    expect(app.getSavedFileNames()).toEqual(['mug.png', 'vase.png', 'lamp.png']);
  });

  it('applies the background color of a style template to every photo', async () => {
    const app = await startAppWithCutouts();

    await saveInStyleOfFirstDraft(app, setBlueBackground);

    expect(await readSavedCornerPixels(app)).toEqual([BLUE, BLUE, BLUE]);
  });

  it('applies the background image of a style template to every photo', async () => {
    const app = await startAppWithCutouts();
    const photo = { path: 'cache/backdrop', fileName: null };
    await app.files.writeFile(photo.path, await createPng({ width: 32, height: 32 }, BLUE));

    await saveInStyleOfFirstDraft(app, (session) => session.setBackgroundImage(photo));

    expect(await readSavedCornerPixels(app)).toEqual([BLUE, BLUE, BLUE]);
  });

  it('does not change the drafts that it exports in a style', async () => {
    const app = await startAppWithCutouts();
    const recordPath = resolveDraftPath(app.getItems()[1].draftId!, RECORD_FILE_NAME);
    const expectedRecord = await app.files.readText(recordPath);

    await saveInStyleOfFirstDraft(app, setBlueBackground);

    expect(await app.files.readText(recordPath)).toBe(expectedRecord);
  });

  it('saves only the draft that was edited since the last Save all', async () => {
    const app = await startAppWithCutouts();
    await app.saveAll();
    await runWithSession(app.draftLibrary, app.getItems()[1].draftId!, async (session) =>
      session.updateDoc(setBrightness(20)),
    );

    await app.saveAll();

    expect(app.getSavedFileNames().slice(3)).toEqual(['vase.jpg']);
  });

  it('saves every photo again for another preset', async () => {
    const app = await startAppWithCutouts();
    await app.saveAll();

    await app.saveAll({ kind: 'preset', presetId: 'sticker' });

    expect(app.getSavedFileNames().slice(3)).toEqual(['mug.png', 'vase.png', 'lamp.png']);
  });

  it('retries failed saves on the next Save all', async () => {
    const app = await startAppWithCutouts();
    app.gallery.saveError = new Error('Simulated gallery error');
    await app.saveAll();
    app.gallery.saveError = null;

    await app.saveAll();

    expect(app.getSavedFileNames()).toEqual(['mug.jpg', 'vase.jpg', 'lamp.jpg']);
  });

  it('records the save that was in progress at a cancel', async () => {
    const { app, save } = await startSuspendedExport();

    const cancellation = app.queue.cancel();
    save.resume();
    await cancellation;

    expect(app.getItems().map(({ exportStatus }) => exportStatus)).toEqual([
      'saved',
      'saved',
      'none',
    ]);
  });

  it('stops when gallery access is revoked', async () => {
    const { app, save } = await startSuspendedExport();

    app.gallery.permission = { isGranted: false, canAskAgain: false };
    save.resume();
    await app.waitForRunEnd();

    expect(app.queue.store.getState().stopReason).toBe('galleryDenied');
  });

  it('completes the save in progress when another draft is deleted', async () => {
    const { app, save } = await startSuspendedExport();

    const deletion = app.queue.deleteDrafts([app.getItems()[2].draftId!]);
    setImmediate(save.resume);
    await deletion;
    await app.waitForRunEnd();

    expect(app.getSavedFileNames()).toEqual(['mug.jpg', 'vase.jpg']);
  });
});
