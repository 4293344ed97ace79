import { describe, expect, it } from 'vitest';

import type { EditorSession } from '@/services/editor/types';

import {
  createStrokes,
  ERASE_STROKE,
  readEditState,
  readMaskHash,
  reopenAfterRestart,
  setBrightness,
  startApp,
  startEditor,
} from '../drafts/support';

/** Resolves to the mask hash at each history cursor. */
async function paintAndRecordHashes(session: EditorSession, strokeCount: number) {
  const hashes = [await readMaskHash(session)];
  for (const stroke of createStrokes(strokeCount)) {
    session.applyStroke(stroke);
    hashes.push(await readMaskHash(session));
  }
  return hashes;
}

async function undoAndRecordHashes(session: EditorSession) {
  const hashes = [await readMaskHash(session)];
  while (session.getSnapshot().canUndo) {
    session.undo();
    hashes.unshift(await readMaskHash(session));
  }
  return hashes;
}

describe('undo', () => {
  it('is byte-exact across a snapshot', async () => {
    const { session } = await startEditor();
    const expectedHashes = await paintAndRecordHashes(session, 55);

    expect(await undoAndRecordHashes(session)).toEqual(expectedHashes);
  });

  it('is byte-exact across snapshots after a restart', async () => {
    const { app, draftId, session } = await startEditor();
    const expectedHashes = await paintAndRecordHashes(session, 105);
    await session.save();

    const reopenedSession = await reopenAfterRestart(app, draftId);

    expect(await undoAndRecordHashes(reopenedSession)).toEqual(expectedHashes);
  });

  it('is byte-exact in a duplicate whose original is deleted', async () => {
    const { app, draftId, session } = await startEditor();
    await session.removeBackground();
    const expectedHashes = [null, ...(await paintAndRecordHashes(session, 55))];

    const duplicateId = await app.library.duplicateDraft(draftId);
    await app.library.deleteDraft(draftId);

    const duplicateSession = await app.library.openDraft(duplicateId);
    expect(await undoAndRecordHashes(duplicateSession)).toEqual(expectedHashes);
  });

  it('restores the strokes that Remove BG replaced', async () => {
    const { session } = await startEditor();
    session.applyStroke(ERASE_STROKE);
    const expectedHash = await readMaskHash(session);
    await session.removeBackground();

    session.undo();

    expect(await readMaskHash(session)).toBe(expectedHash);
  });

  it('restores the state from before the entry', async () => {
    const { session } = await startEditor();
    await session.removeBackground();

    session.undo();

    expect(session.getSnapshot()).toMatchObject({ state: 'new', hasMask: false });
  });

  it('changes nothing at the start of the history', async () => {
    const { session } = await startEditor();
    const snapshot = session.getSnapshot();

    session.undo();

    expect(session.getSnapshot()).toBe(snapshot);
  });

  it('reaches the right mask when repeated while earlier undos are still replaying', async () => {
    const { app, draftId, session } = await startEditor();
    const expectedHashes = await paintAndRecordHashes(session, 60);
    await session.save();
    const reopenedSession = await reopenAfterRestart(app, draftId);

    for (let undoCount = 0; undoCount < 25; undoCount++) {
      reopenedSession.undo();
      await new Promise(setImmediate);
    }
    reopenedSession.redo();

    expect(await readMaskHash(reopenedSession)).toBe(expectedHashes[36]);
  });
});

describe('undo of scattered strokes past the loaded snapshot', () => {
  async function reopenScatteredDraft() {
    const app = await startApp();
    const { draftId, session } = await app.openNewDraft({ width: 640, height: 384 });
    await session.removeBackground();
    const expectedHashes = [null, await readMaskHash(session)];
    for (const stroke of createStrokes(50)) {
      const [x, y] = [stroke.points[0][0] * 6.5, stroke.points[0][1] * 5];
      session.applyStroke({
        ...stroke,
        size: 50,
        points: [
          [x, y],
          [x + 30, y],
        ],
      });
      expectedHashes.push(await readMaskHash(session));
    }
    await session.close();
    return { app, expectedHashes, session: await app.library.openDraft(draftId) };
  }

  it('is byte-exact', async () => {
    const { session, expectedHashes } = await reopenScatteredDraft();

    expect(await undoAndRecordHashes(session)).toEqual(expectedHashes);
  });

  it('paints the overlapping strokes in one task', async () => {
    const { app, session } = await reopenScatteredDraft();
    app.pixelWorker.taskNames.length = 0;

    session.undo();
    await session.waitUntilIdle();

    expect(app.pixelWorker.taskNames.filter((name) => name === 'paintTiles')).toHaveLength(1);
  });
});

describe('redo', () => {
  it('survives a restart', async () => {
    const { app, draftId, session } = await startEditor();
    await session.removeBackground();
    session.updateDoc(setBrightness(10));
    const expectedState = await readEditState(session);
    session.undo();
    session.undo();
    await session.save();

    const reopenedSession = await reopenAfterRestart(app, draftId);
    reopenedSession.redo();
    reopenedSession.redo();

    expect(await readEditState(reopenedSession)).toEqual(expectedState);
  });

  it('is unavailable after a new edit', async () => {
    const { session } = await startEditor();
    session.applyStroke(ERASE_STROKE);
    session.undo();

    session.updateDoc(setBrightness(10));

    expect(session.getSnapshot().canRedo).toBe(false);
  });
});

describe('history files', () => {
  it('include one snapshot per 50 strokes', async () => {
    const { app, draftId, session } = await startEditor();

    createStrokes(149).forEach(session.applyStroke);
    await session.close();

    expect(await app.listDraftFiles(draftId, 'snapshot-')).toHaveLength(2);
  });

  it('are deleted when only discarded entries named them', async () => {
    const { app, draftId, session } = await startEditor();
    await session.removeBackground();
    await session.setBackgroundImage(await app.pickPhoto());
    await paintAndRecordHashes(session, 50);
    await session.save();

    while (session.getSnapshot().canUndo) session.undo();
    session.updateDoc(setBrightness(10));
    await session.close();

    expect(await app.listDraftFiles(draftId)).toEqual([
      'draft.json',
      'history.jsonl',
      'source.png',
      expect.stringMatching(/^thumbnail-/),
    ]);
  });

  it('keep a replaced background image for undo', async () => {
    const { app, draftId, session } = await startEditor();
    await session.setBackgroundImage(await app.pickPhoto({ width: 20, height: 10 }));
    await session.setBackgroundImage(await app.pickPhoto({ width: 30, height: 10 }));
    await session.close();

    const reopenedSession = await reopenAfterRestart(app, draftId);
    reopenedSession.undo();

    const imageWidth = reopenedSession.readContent(async (content) =>
      content.backgroundImage?.width(),
    );
    expect(await imageWidth).toBe(20);
  });

  it('never supply the snapshot of a discarded branch', async () => {
    const { app, draftId, session } = await startEditor();
    const discardedHash = (await paintAndRecordHashes(session, 50)).at(-1);
    await session.save();
    session.undo();
    session.applyStroke(ERASE_STROKE);
    await session.save();

    const reopenedHash = await readMaskHash(await reopenAfterRestart(app, draftId));

    expect(reopenedHash).not.toBe(discardedHash);
    expect(reopenedHash).toBe(await readMaskHash(session));
  });
});
