import { beforeEach, describe, expect, it, vi } from 'vitest';

import { THUMBNAIL_LONG_EDGE } from '@/render/export/thumbnail';
import { FIRST_PAGE_SIZE } from '@/services/drafts/draftIndex';
import { getDraftDirectory } from '@/services/drafts/paths';
import type { DraftLibrary, DraftSummary } from '@/services/drafts/types';
import { decodeRgbaImage } from '@/test/support/images';

import {
  createApp,
  createDeferred,
  ERASE_STROKE,
  installFakeClock,
  readEditState,
  reopenAfterRestart,
  restartApp,
  setBrightness,
  startApp,
  startEditor,
} from './support';

beforeEach(installFakeClock);

describe('createDraft', () => {
  it("lists a new draft under its photo's name", async () => {
    const app = await startApp();

    const id = await app.createDraft();

    expect(app.getListItems()).toMatchObject([{ id, title: 'Blue mug', state: 'new' }]);
  });

  it('writes a thumbnail', async () => {
    const app = await startApp();

    await app.createDraft({ width: 800, height: 400 });

    const [{ thumbnailPath }] = app.getListItems() as DraftSummary[];
    const { width, height } = await decodeRgbaImage(await app.files.readBytes(thumbnailPath));
    expect([width, height]).toEqual([THUMBNAIL_LONG_EDGE, THUMBNAIL_LONG_EDGE / 2]);
  });

  it("deletes the picker's copy", async () => {
    const app = await startApp();

    await app.createDraft();

    expect(app.files.listFilePaths('cache')).toEqual([]);
  });

  it('leaves no file when the record cannot be written', async () => {
    const app = await startApp();
    app.files.shouldFailWrite = (path) => path.endsWith('draft.json');

    await expect(app.createDraft()).rejects.toThrow('write failure');

    expect(app.files.listFilePaths()).toEqual([]);
  });

  it('keeps the other drafts listed when it runs before loadDrafts', async () => {
    const { app } = await startEditor();
    const restartedApp = await createApp({ files: app.files.clone() });

    await restartedApp.createDraft();

    expect(restartedApp.getListItems()).toHaveLength(2);
  });
});

describe('the list', () => {
  async function storeDrafts(draftCount: number) {
    const app = await startApp();
    const draftIds = [await app.createDraft()];
    while (draftIds.length < draftCount) {
      vi.advanceTimersByTime(1);
      draftIds.unshift(await app.library.duplicateDraft(draftIds.at(-1)!));
    }
    return { app, draftIds };
  }

  it('is published empty on a fresh install', async () => {
    expect((await startApp()).publishedLists).toEqual([{ items: [], totalCount: 0 }]);
  });

  it('has the most recently edited draft first', async () => {
    const { app, draftIds } = await storeDrafts(3);
    const session = await app.library.openDraft(draftIds[2]);
    vi.advanceTimersByTime(1);

    session.updateDoc(setBrightness(10));
    await session.close();

    const listedIds = app.getListItems().map((item) => item.id);
    expect(listedIds).toEqual([draftIds[2], draftIds[0], draftIds[1]]);
  });

  it('publishes its first page after reading one file', async () => {
    const { app, draftIds } = await storeDrafts(FIRST_PAGE_SIZE + 5);
    const { library, files } = await createApp({ files: app.files.clone() });
    const readText = vi.spyOn(files, 'readText');
    const firstPage = new Promise((resolve) =>
      library.subscribe((list) => resolve({ ...list, readCount: readText.mock.calls.length })),
    );

    await library.loadDrafts();

    expect(await firstPage).toEqual({
      items: app.getListItems().slice(0, FIRST_PAGE_SIZE),
      totalCount: draftIds.length,
      readCount: 1,
    });
  });

  it('is rebuilt from the records, with no empty list first, when the index is corrupt', async () => {
    const { app } = await storeDrafts(3);
    await app.files.writeFile('data/draft-index/first-page.json', '{"items":[{');

    expect((await restartApp(app)).publishedLists).toEqual([app.publishedLists.at(-1)]);
  });

  it('does not rewrite its later pages on autosave', async () => {
    const { app, draftIds } = await storeDrafts(FIRST_PAGE_SIZE + 5);
    const session = await app.library.openDraft(draftIds[3]);
    const writeFile = vi.spyOn(app.files, 'writeFile');

    session.updateDoc(setBrightness(10));
    await session.close();

    const indexPaths = writeFile.mock.calls
      .map(([path]) => path)
      .filter((path) => /index/.test(path));
    expect(new Set(indexPaths)).toEqual(new Set(['data/draft-index/first-page.json']));
  });
});

describe('renameDraft', () => {
  it('stores any text as the title', async () => {
    const app = await startApp();
    const title = '../"كوب" 100% ☕\\';

    await app.library.renameDraft(await app.createDraft(), title);

    expect((await restartApp(app)).getListItems()).toMatchObject([{ title }]);
  });

  it('changes updatedAt', async () => {
    const app = await startApp();
    const draftId = await app.createDraft();
    vi.advanceTimersByTime(5000);

    await app.library.renameDraft(draftId, 'Red mug');

    expect(app.getListItems()).toMatchObject([{ updatedAt: Date.now() }]);
  });

  it('is not reverted by the next save of an open session', async () => {
    const { app, draftId, session } = await startEditor();

    await app.library.renameDraft(draftId, 'Red mug');
    session.updateDoc(setBrightness(10));
    await session.close();

    expect((await app.readRecord(draftId)).title).toBe('Red mug');
  });
});

describe('duplicateDraft', () => {
  it('includes unsaved edits', async () => {
    const { app, draftId, session } = await startEditor();
    session.applyStroke(ERASE_STROKE);
    session.updateDoc(setBrightness(10));

    const duplicateId = await app.library.duplicateDraft(draftId);

    const duplicateSession = await reopenAfterRestart(app, duplicateId);
    expect(await readEditState(duplicateSession)).toEqual(await readEditState(session));
  });

  it('includes edits that the original failed to save', async () => {
    const { app, draftId, session } = await startEditor();
    app.files.shouldFailWrite = (path) => path.startsWith(getDraftDirectory(draftId));
    await session.removeBackground();

    const duplicateId = await app.library.duplicateDraft(draftId);

    const duplicateSession = await reopenAfterRestart(app, duplicateId);
    expect(await readEditState(duplicateSession)).toEqual(await readEditState(session));
  });

  it('leaves no file when a copy fails', async () => {
    const app = await startApp();
    const draftId = await app.createDraft();
    const expectedPaths = app.files.listFilePaths();
    app.files.shouldFailWrite = (path) => path.includes('thumbnail');

    await expect(app.library.duplicateDraft(draftId)).rejects.toThrow('write failure');

    expect(app.files.listFilePaths()).toEqual(expectedPaths);
  });
});

describe.each([
  ['deleteDraft', (library: DraftLibrary, draftId: string) => library.deleteDraft(draftId)],
  ['deleteAllDrafts', (library: DraftLibrary) => library.deleteAllDrafts()],
])('%s', (_methodName, deleteDraft) => {
  it('leaves no file when it is called during a save', async () => {
    const { app, draftId, session } = await startEditor();
    const logWrite = createDeferred();
    const { appendText } = app.files;
    app.files.appendText = (path, text) => logWrite.promise.then(() => appendText(path, text));
    session.applyStroke(ERASE_STROKE);
    await app.advanceClock(1000);
    session.updateDoc(setBrightness(10));

    const deletion = deleteDraft(app.library, draftId);
    await app.pixelWorker.waitUntilIdle();
    logWrite.resolve();
    await deletion;
    await app.advanceClock(1000);
    await session.close();

    expect(app.files.listFilePaths()).toEqual([]);
    expect(app.getListItems()).toEqual([]);
  });

  it('leaves no file when it is called during a background import', async () => {
    const { app, draftId, session } = await startEditor();
    const backgroundImport = session.setBackgroundImage(await app.pickPhoto());

    await Promise.allSettled([backgroundImport, deleteDraft(app.library, draftId)]);
    await session.close();

    expect(app.files.listFilePaths()).toEqual([]);
  });

  it('cancels the segmentation in progress', async () => {
    const { app, draftId, session } = await startEditor();
    const segmentation = session.removeBackground();

    await deleteDraft(app.library, draftId);

    expect(await segmentation).toEqual({ status: 'cancelled' });
  });

  it('deletes picker and export copies', async () => {
    const { app, draftId } = await startEditor();
    await app.pickPhoto();
    await app.files.writeFile('cache/exports/1/Blue mug.png', 'content');

    await deleteDraft(app.library, draftId);

    expect(app.files.listFilePaths('cache')).toEqual([]);
  });

  it('clears the image caches', async () => {
    const { app, draftId } = await startEditor();
    const clearImageCaches = vi.spyOn(app.codec, 'clearImageCaches');

    await deleteDraft(app.library, draftId);

    expect(clearImageCaches).toHaveBeenCalledOnce();
  });
});

describe('deleting one of several drafts', () => {
  it('keeps the others', async () => {
    const { app, draftId } = await startEditor();
    const otherId = await app.createDraft();

    await app.library.deleteDraft(draftId);

    expect((await restartApp(app)).getListItems()).toMatchObject([{ id: otherId, state: 'new' }]);
  });
});

describe('deleteAllDrafts during duplicateDraft', () => {
  it('deletes the duplicate too', async () => {
    const { app, draftId } = await startEditor();

    await Promise.all([app.library.duplicateDraft(draftId), app.library.deleteAllDrafts()]);

    expect(app.files.listFilePaths()).toEqual([]);
  });
});

describe('isStorageLow', () => {
  it.each([
    [99_999_999, true],
    [100_000_000, false],
  ])('with %i free bytes is %s', async (freeSpaceBytes, expectedResult) => {
    const app = await startApp();
    app.files.freeSpaceBytes = freeSpaceBytes;

    expect(await app.library.isStorageLow()).toBe(expectedResult);
  });
});
