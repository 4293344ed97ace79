import { beforeEach, describe, expect, it, vi } from 'vitest';

import type { DraftSummary } from '@/services/drafts/types';
import type { AppStatus } from '@/services/interfaces';
import { decodeRgbaImage, getPixel } from '@/test/support/images';

import {
  CENTER,
  ERASE_STROKE,
  installFakeClock,
  readMaskValue,
  reopenAfterRestart,
  setBrightness,
  startApp,
  startEditor,
  type TestApp,
} from '../drafts/support';

async function readSavedCursor(app: TestApp, draftId: string) {
  return (await app.readRecord(draftId)).historyCursor;
}

async function readThumbnailAlpha(app: TestApp) {
  const [{ thumbnailPath }] = app.getListItems() as DraftSummary[];
  return getPixel(await decodeRgbaImage(await app.files.readBytes(thumbnailPath)), CENTER)[3];
}

beforeEach(installFakeClock);

describe('autosave', () => {
  it('writes one second after a change', async () => {
    const { app, draftId, session } = await startEditor();
    session.updateDoc(setBrightness(10));

    await app.advanceClock(999);
    expect(await readSavedCursor(app, draftId)).toBe(0);
    await app.advanceClock(1);
    expect(await readSavedCursor(app, draftId)).toBe(1);
  });

  it('writes every second during continuous changes', async () => {
    const { app, draftId, session } = await startEditor();
    const savedCursors = [];

    for (let brightness = 1; brightness <= 6; brightness++) {
      session.updateDoc(setBrightness(brightness));
      await app.advanceClock(500);
      savedCursors.push(await readSavedCursor(app, draftId));
    }

    expect(savedCursors).toEqual([0, 2, 2, 4, 4, 6]);
  });

  it('runs no timer while idle', async () => {
    const { app, session } = await startEditor();
    session.applyStroke(ERASE_STROKE);

    await app.advanceClock(1000);

    expect(vi.getTimerCount()).toBe(0);
  });

  it('writes nothing for a draft that is only opened and closed', async () => {
    const app = await startApp();
    const draftId = await app.createDraft();
    const writeFile = vi.spyOn(app.files, 'writeFile');

    await (await app.library.openDraft(draftId)).close();

    expect(writeFile).not.toHaveBeenCalled();
  });

  it('keeps updatedAt when only the state changes', async () => {
    const { app, draftId, session } = await startEditor();
    const updatedAt = Date.now();
    app.segmenter.createAlpha = ({ width, height }) => new Uint8Array(width * height);
    await app.advanceClock(5000);

    await session.removeBackground();
    await session.close();

    expect(await app.readRecord(draftId)).toMatchObject({ state: 'failed', updatedAt });
  });
});

describe.each<[string, AppStatus]>([
  ['iOS', 'inactive'],
  ['Android', 'background'],
])('an app switch on %s', (_platform, firstStatus) => {
  async function expectStrokeSavedAtOnce(app: TestApp, draftId: string) {
    app.appState.setStatus(firstStatus);
    await app.advanceClock(0);
    expect(await readMaskValue(await reopenAfterRestart(app, draftId), CENTER)).toBe(0);
  }

  it("saves a stroke that is committed before the session's listener runs", async () => {
    const app = await startApp();
    app.appState.subscribe(() => session.applyStroke(ERASE_STROKE));
    const { draftId, session } = await app.openNewDraft();

    await expectStrokeSavedAtOnce(app, draftId);
  });

  it("saves a stroke that is committed after the session's listener runs", async () => {
    const { app, draftId, session } = await startEditor();
    app.appState.subscribe(() => setImmediate(() => session.applyStroke(ERASE_STROKE)));

    await expectStrokeSavedAtOnce(app, draftId);
  });
});

describe('a failed save', () => {
  async function startEditorWithFailedSave() {
    const { app, draftId, session } = await startEditor();
    app.files.shouldFailWrite = (path) => path.includes(draftId);
    await session.removeBackground();
    await app.advanceClock(1000);
    const allowWrites = () => (app.files.shouldFailWrite = () => false);
    return { app, draftId, session, allowWrites };
  }

  it('is counted in the snapshot', async () => {
    const { session } = await startEditorWithFailedSave();

    expect(session.getSnapshot().saveFailureCount).toBe(1);
  });

  it('makes save resolve to false', async () => {
    const { session } = await startEditorWithFailedSave();

    expect(await session.save()).toBe(false);
  });

  it('is retried on the next change', async () => {
    const { app, draftId, session, allowWrites } = await startEditorWithFailedSave();
    allowWrites();

    session.updateDoc(setBrightness(10));
    await app.advanceClock(1000);

    expect(await readSavedCursor(app, draftId)).toBe(2);
    expect(session.getSnapshot().saveFailureCount).toBe(0);
  });

  it('keeps its edits in memory after close', async () => {
    const { app, draftId, session } = await startEditorWithFailedSave();

    await session.close();

    expect((await app.library.openDraft(draftId)).getSnapshot().state).toBe('cutout');
  });

  it('is discarded by closeWithoutSaving', async () => {
    const { app, draftId, session, allowWrites } = await startEditorWithFailedSave();
    allowWrites();

    await session.closeWithoutSaving();

    expect((await app.library.openDraft(draftId)).getSnapshot().state).toBe('new');
  });

  it('is retried after close when another draft is deleted', async () => {
    const { app, draftId, session, allowWrites } = await startEditorWithFailedSave();
    await session.close();
    allowWrites();

    await app.library.deleteDraft(await app.createDraft());

    expect(await readSavedCursor(app, draftId)).toBe(1);
  });

  it('is retried after close when the app returns to the foreground', async () => {
    const { app, draftId, session, allowWrites } = await startEditorWithFailedSave();
    await session.close();
    app.appState.setStatus('background');
    await app.advanceClock(0);
    allowWrites();

    app.appState.setStatus('active');
    await app.advanceClock(0);

    expect(await readSavedCursor(app, draftId)).toBe(1);
  });
});

describe('the thumbnail', () => {
  it('follows an edit', async () => {
    const { app, session } = await startEditor();

    session.applyStroke(ERASE_STROKE);
    await app.advanceClock(1000);

    expect(await readThumbnailAlpha(app)).toBe(0);
  });

  it('follows an undo', async () => {
    const { app, session } = await startEditor();
    session.applyStroke(ERASE_STROKE);
    await app.advanceClock(1000);

    session.undo();
    await session.close();

    expect(await readThumbnailAlpha(app)).toBe(255);
  });

  it('replaces its predecessor under a new path', async () => {
    const { app, draftId, session } = await startEditor();
    const [previousPath] = await app.listDraftFiles(draftId, 'thumbnail-');

    session.applyStroke(ERASE_STROKE);
    await session.close();

    expect(await app.listDraftFiles(draftId, 'thumbnail-')).toEqual([
      expect.not.stringContaining(previousPath),
    ]);
  });

  it('does not make a save fail when it cannot be written', async () => {
    const { app, session } = await startEditor();
    app.files.shouldFailWrite = (path) => path.includes('thumbnail-');
    session.applyStroke(ERASE_STROKE);
    await app.advanceClock(1000);

    expect(await session.save()).toBe(true);
  });
});
