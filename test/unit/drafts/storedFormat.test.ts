import { cp, readFile, rename } from 'node:fs/promises';
import path from 'node:path';

import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { DEFAULT_DOC } from '@/core/editDoc';
import { createNodeFileStorage } from '@/dev/node/fileStorage';
import { REPOSITORY_DIRECTORY } from '@/dev/node/paths';
import { resolveDraftPath } from '@/services/drafts/paths';
import { decodeMask } from '@/services/mask/maskOperations';
import { createTemporaryDirectory } from '@/test/support/temporaryDirectory';

import {
  ERASE_STROKE,
  hashMask,
  readEditState,
  readMaskHash,
  startApp,
  type TestApp,
} from './support';

// Never regenerate this fixture: it represents the drafts that are already on users' phones.
const FIXTURE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'test/fixtures/draft-v1');
const FIXTURE_DRAFT_ID = '00000000-0000-4000-8000-000000000001';

let rootDirectory: string;

beforeEach(() => {
  rootDirectory = createTemporaryDirectory();
});

function startAppAt(directory: string) {
  return startApp({ files: createNodeFileStorage(directory) });
}

async function openDraft(app: TestApp, draftId: string) {
  const session = await app.library.openDraft(draftId);
  onTestFinished(session.closeWithoutSaving);
  return session;
}

describe('the stored version-1 draft', () => {
  let app: TestApp;

  beforeEach(async () => {
    await cp(FIXTURE_DIRECTORY, rootDirectory, { recursive: true });
    app = await startAppAt(rootDirectory);
  });

  async function readExpectedMaskHash() {
    const png = new Uint8Array(await readFile(path.join(FIXTURE_DIRECTORY, 'expected-mask.png')));
    return hashMask(await decodeMask(app.pixelWorker, png));
  }

  it('is listed', () => {
    expect(app.getListItems()).toMatchObject([
      { id: FIXTURE_DRAFT_ID, status: 'readable', title: 'Blue mug ☕', state: 'cutout' },
    ]);
  });

  it('opens with every field of its doc', async () => {
    const storedDoc = JSON.parse((await app.readRecord(FIXTURE_DRAFT_ID)).docJson);

    const session = await openDraft(app, FIXTURE_DRAFT_ID);

    expect(session.getSnapshot()).toMatchObject({ doc: storedDoc, hasPreviewFailed: false });
  });

  it('opens with the same mask', async () => {
    const session = await openDraft(app, FIXTURE_DRAFT_ID);

    expect(await readMaskHash(session)).toBe(await readExpectedMaskHash());
  });

  it('replays to the same mask without its snapshot', async () => {
    const [snapshotPath] = await app.listDraftFiles(FIXTURE_DRAFT_ID, 'snapshot-');
    await app.files.deletePath(resolveDraftPath(FIXTURE_DRAFT_ID, snapshotPath));

    const session = await openDraft(app, FIXTURE_DRAFT_ID);

    expect(await readMaskHash(session)).toBe(await readExpectedMaskHash());
  });

  it('redoes its last entry', async () => {
    const session = await openDraft(app, FIXTURE_DRAFT_ID);

    session.redo();

    expect(session.getSnapshot().doc.filter).toBeNull();
  });

  it('undoes to the unedited photo', async () => {
    const session = await openDraft(app, FIXTURE_DRAFT_ID);

    while (session.getSnapshot().canUndo) session.undo();

    expect(await readEditState(session)).toMatchObject({ doc: DEFAULT_DOC, maskHash: null });
  });
});

describe('a draft whose storage root has moved', () => {
  it('opens and undoes', async () => {
    const [oldRoot, newRoot] = ['old', 'new'].map((name) => path.join(rootDirectory, name));
    const app = await startAppAt(oldRoot);
    const { draftId, session } = await app.openNewDraft();
    await session.removeBackground();
    await session.setBackgroundImage(await app.pickPhoto());
    const expectedState = await readEditState(session);
    session.applyStroke(ERASE_STROKE);
    await session.close();
    await rename(oldRoot, newRoot);

    const reopenedSession = await openDraft(await startAppAt(newRoot), draftId);
    reopenedSession.undo();

    expect(await readEditState(reopenedSession)).toEqual({ ...expectedState, canRedo: true });
  });
});
