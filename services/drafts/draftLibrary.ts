import type { Draft } from '@/core/draft';

import type { EditingServices } from '../appServices';
import { createDraftContext } from '../editor/draftContext';
import type { DraftContent } from '../editor/types';
import { deleteExportedFiles } from '../export/exportImage';
import type { PickedPhoto } from '../interfaces';
import { SEGMENTATION_DIRECTORY } from '../segmentation/modelSegmenter';
import { createKeyedMutex, ignoreError } from '../tasks';
import { writeDuplicateDraft, writeNewDraft } from './draftCreation';
import { createDraftIndex, createDraftSummary } from './draftIndex';
import { openDraftRepository, type DraftRepository } from './draftRepository';
import { DRAFTS_DIRECTORY } from './paths';
import { deleteDraftFiles, deleteOrphanedFiles, inspectDraft } from './recordFile';
import { createSessionRegistry } from './sessionRegistry';
import type { CreatedDraft, DraftLibrary } from './types';

const LOW_STORAGE_BYTES = 100_000_000;

export function createDraftLibrary(services: EditingServices): DraftLibrary {
  const { files } = services;
  const index = createDraftIndex(files);
  // Creating, opening, closing, repairing and deleting a draft all hold the lock of its id.
  const { runExclusive, getLockedKeys } = createKeyedMutex();
  const sessions = createSessionRegistry(services, runExclusive, openRepository);
  let cacheCleanup: Promise<unknown> | undefined;

  function indexRecord(record: Draft): Promise<void> {
    return index.updateItem(record.id, createDraftSummary(record));
  }

  async function listDraftIds(): Promise<Set<string>> {
    const lockedIds = getLockedKeys();
    await index.load();
    const storedIds = await files.listDirectory(DRAFTS_DIRECTORY);
    return new Set([...index.getDraftIds(), ...storedIds, ...lockedIds]);
  }

  async function repairDraft(draftId: string): Promise<void> {
    if (sessions.findOpenDraft(draftId) !== undefined) return;
    const inspection = await inspectDraft(files, draftId);
    if (inspection.status === 'readable') {
      index.setItem(draftId, createDraftSummary(inspection.record));
      await deleteOrphanedFiles(files, inspection);
    } else if (inspection.status === 'missing') {
      index.setItem(draftId, null);
      await deleteDraftFiles(files, draftId);
    } else {
      index.setItem(draftId, inspection);
    }
  }

  async function loadDrafts(): Promise<void> {
    await index.load();
    // Runs only once, because later on these directories hold files that are in use.
    cacheCleanup ??= Promise.allSettled([
      deleteExportedFiles(services),
      files.deletePath(SEGMENTATION_DIRECTORY),
    ]);
    await cacheCleanup;
    for (const draftId of await listDraftIds()) {
      // Orphaned files that cannot be deleted must not hide the other drafts.
      await runExclusive(draftId, () => repairDraft(draftId)).catch(ignoreError);
    }
    await index.commit();
  }

  async function openRepository(draftId: string): Promise<DraftRepository> {
    const inspection = await inspectDraft(files, draftId);
    if (inspection.status !== 'readable') {
      await index.updateItem(draftId, inspection.status === 'missing' ? null : inspection);
      throw new Error(`Cannot read the record (draftId ${draftId}, status ${inspection.status})`);
    }
    const repository = await openDraftRepository(files, inspection, indexRecord);
    if (repository === null) {
      await index.updateItem(draftId, { status: 'unreadable', id: draftId });
      throw new Error(`The source or the history log is damaged (draftId ${draftId})`);
    }
    await indexRecord(inspection.record);
    return repository;
  }

  async function getRepository(draftId: string): Promise<DraftRepository> {
    return sessions.findOpenDraft(draftId)?.repository ?? openRepository(draftId);
  }

  /** Runs `writeDraft`, which fills the directory of a new draft. Leaves no file if it rejects. */
  function addDraft<Result extends { record: Draft }>(
    writeDraft: (draftId: string) => Promise<Result>,
  ): Promise<Result> {
    const draftId = services.createUuid();
    return runExclusive(draftId, async () => {
      try {
        const result = await writeDraft(draftId);
        await indexRecord(result.record);
        return result;
      } catch (error) {
        await deleteDraftFiles(files, draftId).catch(ignoreError);
        throw error;
      }
    });
  }

  async function createDraft(photo: PickedPhoto): Promise<CreatedDraft> {
    try {
      const { record, wasDownscaled } = await addDraft((id) => writeNewDraft(services, id, photo));
      return { draftId: record.id, wasDownscaled };
    } finally {
      await files.deletePath(photo.path).catch(ignoreError);
    }
  }

  async function duplicateDraft(draftId: string): Promise<string> {
    const { record } = await addDraft((duplicateId) =>
      runExclusive(draftId, async () => {
        await sessions.findOpenDraft(draftId)?.controller.flush();
        return writeDuplicateDraft(files, duplicateId, await getRepository(draftId));
      }),
    );
    return record.id;
  }

  async function renameDraft(draftId: string, title: string): Promise<void> {
    const repository = await getRepository(draftId);
    if (repository.draftStore.getState().title !== title) {
      repository.draftStore.setState({ title, updatedAt: Date.now() });
    }
    await repository.save();
  }

  async function readDraftContent<Result>(
    draftId: string,
    callback: (content: DraftContent) => Promise<Result>,
  ): Promise<Result> {
    const openDraft = sessions.findOpenDraft(draftId);
    if (openDraft !== undefined) return openDraft.session.readContent(callback);
    const context = createDraftContext(services, await openRepository(draftId));
    try {
      return await context.readContent(callback);
    } finally {
      await context.images.dispose();
    }
  }

  async function deleteDrafts(draftIds: Iterable<string>): Promise<void> {
    try {
      for (const draftId of draftIds) {
        await runExclusive(draftId, async () => {
          await sessions.disposeSession(draftId);
          await deleteDraftFiles(files, draftId);
          await index.load();
          index.setItem(draftId, null);
        });
      }
    } finally {
      await index.load();
      await index.commit();
    }
    await Promise.all([
      services.picker.deleteCopies(),
      services.codec.clearImageCaches(),
      deleteExportedFiles(services),
    ]);
    // The freed space may be enough for edits that could not be saved earlier.
    await sessions.closeUnreferencedSessions();
  }

  return {
    loadDrafts,
    subscribe: index.subscribe,
    isStorageLow: async () => (await files.getFreeSpaceBytes()) < LOW_STORAGE_BYTES,
    createDraft,
    duplicateDraft,
    renameDraft: (draftId, title) => runExclusive(draftId, () => renameDraft(draftId, title)),
    deleteDraft: (draftId) => deleteDrafts([draftId]),
    deleteAllDrafts: async () => deleteDrafts(await listDraftIds()),
    openDraft: sessions.openSession,
    readDraftContent: (draftId, callback) =>
      runExclusive(draftId, () => readDraftContent(draftId, callback)),
  };
}
