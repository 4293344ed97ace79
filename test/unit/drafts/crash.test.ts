import { beforeEach, describe, expect, it } from 'vitest';

import { STROKES_PER_SNAPSHOT } from '@/core/history/workingDraft';
import { DRAFTS_DIRECTORY } from '@/services/drafts/paths';
import { getRecordFilePaths } from '@/services/drafts/recordFile';
import type { DraftSummary } from '@/services/drafts/types';
import type { EditorSession } from '@/services/editor/types';
import type { MemoryFileStorage } from '@/test/fakes/memoryFileStorage';

import { createCrashRecordingStorage, createLimitedStorage } from './faultyFileStorage';
import {
  CENTER,
  createStrokes,
  ERASE_STROKE,
  installFakeClock,
  readEditState,
  reopenAfterRestart,
  setBrightness,
  startApp,
  startEditor,
  type TestApp,
} from './support';

type EditState = Awaited<ReturnType<typeof readEditState>>;
type EditStep = (session: EditorSession, app: TestApp) => unknown;

const CRASH_FAULTS = ['torn write', 'interrupted move'] as const;

/** Each step is followed by one second without an explicit save. */
const EDIT_SCRIPT: EditStep[] = [
  (session) => session.updateDoc(setBrightness(10)),
  (session) => session.removeBackground(),
  (session) => createStrokes(STROKES_PER_SNAPSHOT).forEach(session.applyStroke),
  (session, app) => Promise.allSettled([app.pickPhoto().then(session.setBackgroundImage)]),
  // The stored record still names the mask, snapshot and image that this stroke discards.
  function undoPastSegmentationAndPaint(session) {
    while (session.getSnapshot().historyCursor > 1) session.undo();
    session.applyStroke({ ...ERASE_STROKE, points: [[10, 10]] });
  },
  (session) => session.removeRegion(CENTER),
  (session) => session.undo(),
  (session) => session.redo(),
];

async function runStep(step: EditStep, session: EditorSession, app: TestApp) {
  await step(session, app);
  await session.waitUntilIdle();
  await app.advanceClock(1000);
  return readEditState(session);
}

async function traverseHistory(session: EditorSession) {
  while (session.getSnapshot().canRedo) session.redo();
  await session.waitUntilIdle();
  while (session.getSnapshot().historyCursor > 2) session.undo();
  await session.waitUntilIdle();
}

async function expectRecovery(files: MemoryFileStorage, draftId: string, states: EditState[]) {
  const app = await startApp({ files });
  const [summary] = app.getListItems() as DraftSummary[];
  expect(app.getListItems()).toMatchObject([{ id: draftId, status: 'readable' }]);
  expect(await files.getFileSize(summary.thumbnailPath)).toBeGreaterThan(0);
  expect(getRecordFilePaths(await app.readRecord(draftId))).toEqual(
    expect.arrayContaining(await app.listDraftFiles(draftId)),
  );

  const session = await app.library.openDraft(draftId);
  expect(states).toContainEqual(await readEditState(session));
  await traverseHistory(session);
  await session.closeWithoutSaving();
}

/** Runs the script on a disk that is full after `writeLimit` writes. */
async function runScriptOnLimitedDisk(writeLimit: number) {
  const { files, disk } = createLimitedStorage();
  const { app, draftId, session } = await startEditor({ files });
  Object.assign(disk, { remainingWriteCount: writeLimit, writeCount: 0 });
  let recoverableStates = [await readEditState(session)];
  for (const step of EDIT_SCRIPT) {
    const state = await runStep(step, session, app);
    const hasFailedWrite = disk.remainingWriteCount < 0;
    recoverableStates = hasFailedWrite ? [...recoverableStates, state] : [state];
  }
  return { app, draftId, session, disk, recoverableStates };
}

async function* runScriptWithEachWriteLimit() {
  const { writeCount } = (await runScriptOnLimitedDisk(Infinity)).disk;
  expect(writeCount).toBeGreaterThan(EDIT_SCRIPT.length);
  for (let writeLimit = 0; writeLimit < writeCount; writeLimit++) {
    const run = await runScriptOnLimitedDisk(writeLimit);
    yield run;
    await run.session.closeWithoutSaving();
  }
}

beforeEach(installFakeClock);

describe('an edit that is interrupted at each file operation', () => {
  it.each(CRASH_FAULTS)('loses at most its last second to a %s', async (fault) => {
    const { files, takeCrashedStorages } = createCrashRecordingStorage(fault);
    const { app, draftId, session } = await startEditor({ files });
    takeCrashedStorages();

    for (const step of EDIT_SCRIPT) {
      const previousState = await readEditState(session);
      const state = await runStep(step, session, app);

      for (const crashedFiles of takeCrashedStorages()) {
        await expectRecovery(crashedFiles, draftId, [previousState, state]);
      }
      await expectRecovery(files.clone(), draftId, [state]);
    }
  });

  it('keeps everything saved before the disk became full', async () => {
    for await (const { app, draftId, recoverableStates } of runScriptWithEachWriteLimit()) {
      await expectRecovery(app.files.clone(), draftId, recoverableStates);
    }
  });

  it('is saved in full once the disk has space again', async () => {
    for await (const { app, draftId, session, disk } of runScriptWithEachWriteLimit()) {
      disk.remainingWriteCount = Infinity;

      await session.save();

      await expectRecovery(app.files.clone(), draftId, [await readEditState(session)]);
    }
  });

  it.each(CRASH_FAULTS)('can be continued and saved after a %s', async (fault) => {
    const { files, takeCrashedStorages } = createCrashRecordingStorage(fault);
    const { draftId, session } = await startEditor({ files });
    await session.removeBackground();
    await session.save();
    takeCrashedStorages();
    session.undo();
    createStrokes(3).forEach(session.applyStroke);
    await session.close();

    for (const crashedFiles of takeCrashedStorages()) {
      const app = await startApp({ files: crashedFiles });
      const continuedSession = await app.library.openDraft(draftId);
      continuedSession.applyStroke(ERASE_STROKE);
      await continuedSession.save();

      expect(await readEditState(await reopenAfterRestart(app, draftId))).toEqual(
        await readEditState(continuedSession),
      );
    }
  });
});

describe.each(CRASH_FAULTS)('a %s at each file operation', (fault) => {
  async function expectOnlyWholeDrafts(files: MemoryFileStorage, expectedState: object) {
    const app = await startApp({ files });
    const listedIds = app.getListItems().map((item) => item.id);
    expect(await files.listDirectory(DRAFTS_DIRECTORY)).toEqual(listedIds.sort());
    for (const draftId of listedIds) {
      const session = await app.library.openDraft(draftId);
      expect(await readEditState(session)).toMatchObject(expectedState);
    }
  }

  it('leaves no partial draft from createDraft', async () => {
    const { files, takeCrashedStorages } = createCrashRecordingStorage(fault);
    const app = await startApp({ files });

    await app.createDraft();

    for (const crashedFiles of takeCrashedStorages()) {
      await expectOnlyWholeDrafts(crashedFiles, { state: 'new' });
    }
  });

  it.each(['duplicateDraft', 'deleteDraft'] as const)(
    'leaves no partial draft from %s',
    async (methodName) => {
      const { files, takeCrashedStorages } = createCrashRecordingStorage(fault);
      const { app, draftId, session } = await startEditor({ files });
      await session.removeBackground();
      const expectedState = await readEditState(session);
      await session.close();
      takeCrashedStorages();

      await app.library[methodName](draftId);

      for (const crashedFiles of takeCrashedStorages()) {
        await expectOnlyWholeDrafts(crashedFiles, expectedState);
      }
    },
  );
});
