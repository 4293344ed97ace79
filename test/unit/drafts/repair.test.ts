import { describe, expect, it } from 'vitest';

import { DRAFT_FORMAT_VERSION } from '@/core/draft';
import { getDraftDirectory, resolveDraftPath } from '@/services/drafts/paths';
import type { EditorSession } from '@/services/editor/types';
import { SEGMENTATION_DIRECTORY } from '@/services/segmentation/modelSegmenter';
import type { MemoryFileStorage } from '@/test/fakes/memoryFileStorage';

import {
  createApp,
  createDeferred,
  createStrokes,
  ERASE_STROKE,
  readEditState,
  reopenAfterRestart,
  restartApp,
  setBrightness,
  startEditor,
} from './support';

async function storeDraft(edit: (session: EditorSession) => unknown) {
  const { app, draftId, session } = await startEditor();
  await edit(session);
  const storedState = await readEditState(session);
  await session.close();
  const findFile = async (prefix: string) =>
    resolveDraftPath(draftId, (await app.listDraftFiles(draftId, prefix))[0]);
  return { app, files: app.files, draftId, storedState, findFile };
}

function storeDraftWithTwoEdits() {
  return storeDraft((session) => [10, 20].map(setBrightness).forEach(session.updateDoc));
}

function storeDraftWithSnapshot() {
  return storeDraft((session) => createStrokes(52).forEach(session.applyStroke));
}

async function truncateFile(files: MemoryFileStorage, path: string) {
  await files.writeFile(path, (await files.readBytes(path)).slice(0, -30));
}

function readDraftFiles(files: MemoryFileStorage, draftId: string) {
  const paths = files.listFilePaths(getDraftDirectory(draftId));
  return Promise.all(paths.map(async (path) => [path, await files.readText(path)]));
}

describe('a torn last log line that the record names', () => {
  it('reopens at the previous entry', async () => {
    const { app, files, draftId, findFile } = await storeDraftWithTwoEdits();
    await truncateFile(files, await findFile('history'));

    const session = await reopenAfterRestart(app, draftId);

    expect(session.getSnapshot()).toMatchObject({
      historyCursor: 1,
      canRedo: false,
      doc: { adjust: { brightness: 10 } },
    });
  });

  it('does not damage the entry that is appended next', async () => {
    const { app, files, draftId, findFile } = await storeDraftWithTwoEdits();
    await truncateFile(files, await findFile('history'));
    const session = await app.library.openDraft(draftId);

    session.updateDoc(setBrightness(30));
    await session.close();

    const { doc } = (await reopenAfterRestart(app, draftId)).getSnapshot();
    expect(doc.adjust.brightness).toBe(30);
  });

  it('does not restore a discarded entry whose file is deleted', async () => {
    const { app, files, draftId, findFile } = await storeDraft(async (session) => {
      await session.removeBackground();
      await session.save();
      session.undo();
      session.applyStroke(ERASE_STROKE);
    });
    await truncateFile(files, await findFile('history'));

    const session = await reopenAfterRestart(app, draftId);

    expect(session.getSnapshot()).toMatchObject({ state: 'new', canUndo: false, canRedo: false });
  });
});

describe('a snapshot', () => {
  it('is not needed to restore the mask', async () => {
    const { app, files, draftId, storedState, findFile } = await storeDraftWithSnapshot();
    await files.deletePath(await findFile('snapshot-'));

    expect(await readEditState(await reopenAfterRestart(app, draftId))).toEqual(storedState);
  });

  it('is ignored when it is truncated', async () => {
    const { app, files, draftId, storedState, findFile } = await storeDraftWithSnapshot();
    await truncateFile(files, await findFile('snapshot-'));

    expect(await readEditState(await reopenAfterRestart(app, draftId))).toEqual(storedState);
  });

  it('is written again when it is missing', async () => {
    const { app, files, draftId, findFile } = await storeDraftWithSnapshot();
    const snapshotPath = await findFile('snapshot-');
    const expectedBytes = await files.readBytes(snapshotPath);
    await files.deletePath(snapshotPath);

    await app.library.openDraft(draftId);

    expect(await files.readBytes(snapshotPath)).toEqual(expectedBytes);
  });

  it('limits the replay on opening to the strokes after it', async () => {
    const { app, draftId } = await storeDraftWithSnapshot();
    const { library, pixelWorker } = await restartApp(app);

    await library.openDraft(draftId);

    expect(pixelWorker.taskNames.filter((name) => name === 'paintTiles')).toHaveLength(2);
  });
});

describe('an interrupted move of the record', () => {
  it('is finished at start-up', async () => {
    const { app, files, draftId, findFile } = await storeDraftWithTwoEdits();
    const recordPath = await findFile('draft.json');
    await files.moveFile(recordPath, `${recordPath}.tmp`);

    const restartedApp = await restartApp(app);

    expect(await restartedApp.listDraftFiles(draftId, 'draft.json')).toEqual(['draft.json']);
  });

  it('stays recoverable after a torn write in the next save', async () => {
    const { app, files, draftId, storedState, findFile } = await storeDraftWithTwoEdits();
    const session = await app.library.openDraft(draftId);
    const recordPath = await findFile('draft.json');
    await files.moveFile(recordPath, `${recordPath}.tmp`);
    const { writeFile } = files;
    files.writeFile = async (path) => {
      await writeFile(path, '{');
      throw new Error('Simulated ENOSPC');
    };

    session.undo();
    await session.save();

    expect(await readEditState(await reopenAfterRestart(app, draftId))).toEqual(storedState);
  });
});

describe.each([
  ['unreadable', '{"formatVersion":1,"id'],
  ['newerFormat', JSON.stringify({ formatVersion: DRAFT_FORMAT_VERSION + 1 })],
])('a draft with status %s', (status, recordText) => {
  async function storeUnavailableDraft() {
    const { app, files, draftId, findFile } = await storeDraftWithTwoEdits();
    await files.writeFile(await findFile('draft.json'), recordText);
    await files.writeFile(resolveDraftPath(draftId, 'unknown-file'), 'content');
    return { app, draftId };
  }

  it('is listed after the readable drafts', async () => {
    const { app, draftId } = await storeUnavailableDraft();
    const readableId = await app.createDraft();

    expect((await restartApp(app)).getListItems()).toMatchObject([
      { id: readableId, status: 'readable' },
      { id: draftId, status },
    ]);
  });

  it('keeps its files unchanged through start-up, open, rename and duplicate', async () => {
    const { app, draftId } = await storeUnavailableDraft();
    const { library, files } = await restartApp(app);

    await expect(library.openDraft(draftId)).rejects.toThrow(status);
    await expect(library.renameDraft(draftId, 'New title')).rejects.toThrow(status);
    await expect(library.duplicateDraft(draftId)).rejects.toThrow(status);

    expect(await readDraftFiles(files, draftId)).toEqual(await readDraftFiles(app.files, draftId));
  });

  it('can be deleted', async () => {
    const { app, draftId } = await storeUnavailableDraft();
    const { library, files } = await restartApp(app);

    await library.deleteDraft(draftId);

    expect(files.listFilePaths()).toEqual([]);
  });
});

describe('opening a damaged draft', () => {
  it('marks it unreadable when its log is corrupt before the last line', async () => {
    const { app, files, draftId, findFile } = await storeDraftWithTwoEdits();
    const logPath = await findFile('history');
    await files.writeFile(logPath, (await files.readText(logPath)).slice(10));

    await expect(app.library.openDraft(draftId)).rejects.toThrow(draftId);

    expect(app.getListItems()).toEqual([{ id: draftId, status: 'unreadable' }]);
  });

  it.each(['source', 'history'])('marks it unreadable without its %s file', async (prefix) => {
    const { app, files, draftId, findFile } = await storeDraftWithTwoEdits();
    await files.deletePath(await findFile(prefix));

    await expect(app.library.openDraft(draftId)).rejects.toThrow(draftId);

    expect(app.getListItems()).toEqual([{ id: draftId, status: 'unreadable' }]);
  });

  it('replaces its missing thumbnail', async () => {
    const { app, files, draftId, findFile } = await storeDraftWithTwoEdits();
    const thumbnailPath = await findFile('thumbnail-');
    await files.deletePath(thumbnailPath);

    await (await app.library.openDraft(draftId)).close();

    expect(await files.getFileSize(thumbnailPath)).toBeGreaterThan(0);
  });
});

describe('start-up cleanup', () => {
  it('deletes only the files that the record does not name', async () => {
    const { app, files, draftId } = await storeDraft(async (session) => {
      await session.removeBackground();
      session.undo();
    });
    const expectedPaths = files.listFilePaths();
    await files.writeFile(resolveDraftPath(draftId, 'mask-orphan.png'), 'content');
    await files.writeFile(resolveDraftPath('unfinished-draft', 'source.png'), 'content');

    expect((await restartApp(app)).files.listFilePaths()).toEqual(expectedPaths);
  });

  it('deletes leftover exports and segmentation results', async () => {
    const app = await createApp();
    await app.files.writeFile('cache/exports/1/Blue mug.png', 'content');
    await app.files.writeFile(`${SEGMENTATION_DIRECTORY}/1.png`, 'content');

    await app.library.loadDrafts();

    expect(app.files.listFilePaths()).toEqual([]);
  });

  it("keeps the picker's copies", async () => {
    const app = await createApp();
    const photo = await app.pickPhoto();

    await app.library.loadDrafts();

    expect(app.files.listFilePaths()).toEqual([photo.path]);
  });

  it('keeps a draft that is still being created', async () => {
    const app = await createApp();
    const sourceWrite = createDeferred();
    const { normalizePhoto } = app.codec;
    app.codec.normalizePhoto = (request) => normalizePhoto(request).finally(sourceWrite.resolve);
    const creation = app.createDraft();
    await sourceWrite.promise;

    await app.library.loadDrafts();

    expect(await app.listDraftFiles(await creation, 'source')).toEqual(['source.png']);
  });

  it('keeps the unsaved background image of an open draft', async () => {
    const { app, draftId, session } = await startEditor();
    await session.setBackgroundImage(await app.pickPhoto());

    await app.library.loadDrafts();

    expect(await app.listDraftFiles(draftId, 'background-')).toHaveLength(1);
  });
});
