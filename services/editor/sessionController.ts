import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { hasMask } from '@/core/history/history';

import type { EditingServices } from '../appServices';
import type { DraftRepository } from '../drafts/draftRepository';
import { coalesceRuns, ignoreError } from '../tasks';
import { createAutosave } from './autosave';
import { createDraftContext, type DraftContext } from './draftContext';
import { createEditCommands } from './editCommands';
import { createPreviewRenderer, type PreviewRenderer } from './previewRenderer';
import { createSegmentationCommands } from './segmentationCommands';
import { updateThumbnail } from './thumbnail';
import type { EditorSession, EditorSnapshot } from './types';

/** A session, and the lifecycle operations that only its owner may call. */
export interface SessionController {
  editor: Omit<EditorSession, 'close' | 'closeWithoutSaving'>;
  /** Finishes pending edits, saves them and updates the thumbnail. Never rejects. */
  flush(): Promise<void>;
  /** Flushes, then frees the memory that the draft's files can restore. */
  suspend(): Promise<void>;
  /** Drops unsaved edits. Once it resolves, nothing writes to the draft's directory. */
  dispose(): Promise<void>;
}

function assembleController(
  services: EditingServices,
  context: DraftContext,
  renderer: PreviewRenderer,
): SessionController {
  const { repository, images, masks } = context;
  const { waitForPendingEdits, ...editCommands } = createEditCommands(services, context);
  const { segmentationStore, ...segmentationCommands } = createSegmentationCommands(
    services,
    context,
  );
  // An outdated thumbnail loses no work, and the next save retries it.
  const refreshThumbnail = coalesceRuns(() =>
    updateThumbnail(services.pixelWorker, repository, renderer).catch(ignoreError),
  );
  const autosave = createAutosave(services.appState, repository, refreshThumbnail);

  function createSnapshot(): EditorSnapshot {
    const { id, title, state, sourceSize, doc, history } = repository.draftStore.getState();
    const { request, smallSubject } = segmentationStore.getState();
    return {
      draftId: id,
      title,
      state: request === null ? state : 'processing',
      sourceSize,
      doc,
      hasMask: hasMask(history),
      historyCursor: history.cursor,
      canUndo: history.cursor > 0,
      canRedo: history.cursor < history.entries.length,
      hasSmallSubject: smallSubject !== null,
      ...autosave.saveStore.getState(),
      ...renderer.previewStore.getState(),
    };
  }

  const snapshotStore = createStore(createSnapshot);

  function publishSnapshot(): void {
    const snapshot = createSnapshot();
    if (!shallow(snapshot, snapshotStore.getState())) snapshotStore.setState(snapshot);
  }

  repository.draftStore.subscribe(publishSnapshot);
  segmentationStore.subscribe(publishSnapshot);
  autosave.saveStore.subscribe(publishSnapshot);
  renderer.previewStore.subscribe(publishSnapshot);

  async function flush(): Promise<void> {
    await waitForPendingEdits();
    if (await autosave.save()) await refreshThumbnail();
  }

  async function suspend(): Promise<void> {
    await flush();
    masks.cache.trim();
    await images.clearCache();
  }

  // Becoming active saves too: the user may have freed space since a save failed.
  const unsubscribeFromAppState = services.appState.subscribe((status) => {
    void autosave.save();
    if (status === 'background') void suspend();
  });

  return {
    editor: {
      getSnapshot: snapshotStore.getState,
      subscribe: (listener) => snapshotStore.subscribe((snapshot) => listener(snapshot)),
      ...editCommands,
      ...segmentationCommands,
      async removeBackground() {
        const result = await segmentationCommands.removeBackground();
        if (result.status === 'succeeded') await renderer.waitUntilIdle().catch(ignoreError);
        return result;
      },
      async setBackgroundImage(photo) {
        await editCommands.setBackgroundImage(photo);
        await renderer.waitUntilIdle().catch(ignoreError);
      },
      setPreviewLongEdge: renderer.setPreviewLongEdge,
      setAdditionalEffects: renderer.setAdditionalEffects,
      setDetailRegion: renderer.setDetailRegion,
      waitUntilIdle: () => waitForPendingEdits().then(renderer.waitUntilIdle),
      readContent: (callback) => waitForPendingEdits().then(() => context.readContent(callback)),
      save: autosave.save,
    },
    flush,
    suspend,
    async dispose() {
      unsubscribeFromAppState();
      autosave.dispose();
      segmentationCommands.cancelSegmentation();
      await Promise.all([repository.close(), waitForPendingEdits(), renderer.dispose()]);
      await images.dispose();
    },
  };
}

export async function createSessionController(
  services: EditingServices,
  repository: DraftRepository,
): Promise<SessionController> {
  const context = createDraftContext(services, repository);
  try {
    const renderer = await createPreviewRenderer(services, context);
    // A background or effect image that fails to render leaves the draft editable.
    await renderer.waitUntilIdle().catch(ignoreError);
    return assembleController(services, context, renderer);
  } catch (error) {
    await context.images.dispose();
    throw error;
  }
}
