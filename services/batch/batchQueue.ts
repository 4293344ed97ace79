import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ExportPreset } from '@/core/export/types';

import type { AppServices } from '../appServices';
import type { DraftListItem } from '../drafts/types';
import type { PickedPhoto } from '../interfaces';
import { coalesceRuns, createMutex, ignoreError } from '../tasks';
import {
  createBatchItem,
  dequeueExports,
  EMPTY_BATCH,
  getPhaseProgress,
  isPending,
  queueExports,
  reconcileWithDrafts,
  recordCrash,
  type Batch,
  type BatchOutput,
} from './batch';
import { runBatch, type BatchState } from './batchRunner';
import {
  getStagedPhotoPath,
  readBatchRecord,
  STAGED_PHOTOS_DIRECTORY,
  writeBatchRecord,
} from './batchStorage';

/** The one batch of the app. Methods that start a run resolve without waiting for its end. */
export interface BatchQueue {
  store: StoreApi<BatchState>;
  /** Restores the stored batch without starting it. */
  load(): Promise<void>;
  /** Replaces the batch with `photos`, and starts to import and segment them. */
  startWithPhotos(photos: readonly PickedPhoto[]): Promise<void>;
  /** Replaces the batch with existing drafts, which are ready to export as they are. */
  startWithDrafts(draftIds: readonly string[]): Promise<void>;
  saveAll(output: BatchOutput): void;
  resume(): void;
  /** Stops the run and keeps the pending work. Resolves when the step in progress has ended. */
  pause(): Promise<void>;
  /** Pauses, and also drops the pending exports. */
  cancel(): Promise<void>;
  /** Cancels, and removes the items that were not segmented yet. Their drafts stay. */
  dropPendingWork(): Promise<void>;
  /** Ends the batch. Its drafts stay; photos that were not imported yet are dropped. */
  discard(): Promise<void>;
  /** Deletes drafts, whether or not they are in the batch, without failing its other items. */
  deleteDrafts(draftIds: readonly string[]): Promise<void>;
}

/** Create the queue before `draftLibrary.loadDrafts`, so that it receives the first list. */
export function createBatchQueue(
  services: AppServices,
  presets: readonly ExportPreset[],
): BatchQueue {
  const { appState, draftLibrary, files } = services;
  const store = createStore<BatchState>(() => ({
    batch: EMPTY_BATCH,
    isRunning: false,
    activeItemId: null,
    stopReason: null,
    stepDurations: [],
  }));
  const runExclusive = createMutex();
  let runController = new AbortController();
  let drafts: readonly DraftListItem[] | null = null;

  // A failed write costs only the ability to resume, and the next change writes again.
  const persistState = coalesceRuns(() => {
    const { batch, activeItemId } = store.getState();
    const attemptedItemId = appState.getStatus() === 'active' ? activeItemId : null;
    return writeBatchRecord(files, { batch, attemptedItemId }).catch(ignoreError);
  });

  function setBatch(batch: Batch): Promise<void> {
    store.setState({ batch });
    return persistState();
  }

  function applyDraftChanges(): void {
    const { batch, activeItemId } = store.getState();
    if (drafts === null || batch.items.length === 0) return;
    const reconciledBatch = reconcileWithDrafts(batch, drafts, activeItemId);
    if (!isEqual(reconciledBatch, batch)) void setBatch(reconciledBatch);
  }

  function resume(): void {
    if (store.getState().isRunning) return;
    runController = new AbortController();
    const { signal } = runController;
    store.setState({ isRunning: true, stopReason: null, stepDurations: [] });
    void runExclusive(() => runBatch({ services, presets, store, persistState }, signal)).finally(
      () => {
        if (!signal.aborted) store.setState({ isRunning: false });
      },
    );
  }

  function pause(): Promise<void> {
    runController.abort();
    store.setState({ isRunning: false, stopReason: null });
    return runExclusive(() => Promise.resolve());
  }

  async function cancel(): Promise<void> {
    await Promise.all([pause(), setBatch(dequeueExports(store.getState().batch))]);
  }

  async function discard(): Promise<void> {
    await pause();
    await setBatch(EMPTY_BATCH);
  }

  draftLibrary.subscribe(({ items, totalCount }) => {
    // A draft that is absent from a partial list has not been deleted.
    if (items.length < totalCount) return;
    drafts = items;
    applyDraftChanges();
  });

  return {
    store,
    resume,
    pause,
    cancel,
    discard,

    load: () =>
      runExclusive(async () => {
        const { batch, attemptedItemId } = await readBatchRecord(files);
        await setBatch(recordCrash(batch, attemptedItemId));
        applyDraftChanges();
      }),

    async startWithPhotos(photos) {
      await discard();
      const items = await Promise.all(
        photos.map(async ({ path, fileName }) => {
          const id = services.createUuid();
          // A photo that cannot be staged fails at its import step.
          await files.moveFile(path, getStagedPhotoPath(id)).catch(ignoreError);
          return createBatchItem({ id, fileName, draftId: null });
        }),
      );
      await setBatch({ items, output: null });
      resume();
    },

    async startWithDrafts(draftIds) {
      await discard();
      const items = draftIds.map((id) => createBatchItem({ id, fileName: null, draftId: id }));
      await setBatch({ items, output: null });
    },

    saveAll(output) {
      void setBatch(queueExports(store.getState().batch, output));
      resume();
    },

    async dropPendingWork() {
      await cancel();
      const { batch } = store.getState();
      await setBatch({ ...batch, items: batch.items.filter((item) => !isPending(item)) });
      await files.deletePath(STAGED_PHOTOS_DIRECTORY).catch(ignoreError);
    },

    async deleteDrafts(draftIds) {
      const { batch, isRunning } = store.getState();
      // `deleteDraft` clears the export directory, which holds the file of an export in progress.
      const isExporting = isRunning && getPhaseProgress(batch)?.phase === 'export';
      if (isExporting) await pause();
      try {
        for (const draftId of draftIds) await draftLibrary.deleteDraft(draftId);
      } finally {
        if (isExporting) resume();
      }
    },
  };
}
