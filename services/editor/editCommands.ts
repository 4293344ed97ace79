import { DEFAULT_DOC, updateBackground, type DocUpdate, type EditDoc } from '@/core/editDoc';
import type { Point } from '@/core/geometry/types';
import { getLastEntryId, getMaskEdits } from '@/core/history/history';
import {
  appendDocEntry,
  appendStrokeEntry,
  redoEntry,
  undoEntry,
} from '@/core/history/workingDraft';
import { createOpaqueMask } from '@/core/mask/tiles';

import { getRelativePath, resolveDraftPath } from '../drafts/paths';
import { importPhoto } from '../import/importPhoto';
import type { PickedPhoto, Services } from '../interfaces';
import { encodeMask, removeMaskRegion } from '../mask/maskOperations';
import { createMutex, ignoreError } from '../tasks';
import type { DraftContext } from './draftContext';
import type { EditorSession } from './types';

export interface EditCommands extends Pick<
  EditorSession,
  'updateDoc' | 'applyStroke' | 'removeRegion' | 'setBackgroundImage' | 'undo' | 'redo'
> {
  waitForPendingEdits(): Promise<void>;
}

function selectBackgroundImage(doc: EditDoc, imagePath: string): EditDoc {
  const { rotation, flipH, flipV } = doc;
  return updateBackground(doc, {
    kind: 'image',
    imagePath,
    imageTransform: DEFAULT_DOC.background.imageTransform,
    imageOrientation: { rotation, flipH, flipV },
  });
}

export function createEditCommands(services: Services, context: DraftContext): EditCommands {
  const { files, pixelWorker } = services;
  const { repository, images, masks, applyEdit, applyMask } = context;
  const { id: draftId, sourceSize } = repository.draftStore.getState();
  const runExclusive = createMutex();

  function updateDoc(update: DocUpdate): void {
    applyEdit((draft) => appendDocEntry(draft, services.createUuid(), update(draft.doc)));
  }

  async function removeRegion(sourcePoint: Point): Promise<boolean> {
    const maskEdits = getMaskEdits(repository.draftStore.getState().history);
    const previousMask = (await masks.resolveMask(maskEdits)) ?? createOpaqueMask(sourceSize);
    const mask = await images.readSource((source) =>
      removeMaskRegion(pixelWorker, previousMask, source, sourcePoint),
    );
    const currentMaskEdits = getMaskEdits(repository.draftStore.getState().history);
    // A result derived from an outdated mask would revert the edits made in the meantime.
    if (getLastEntryId(currentMaskEdits) !== getLastEntryId(maskEdits)) {
      return removeRegion(sourcePoint);
    }
    if (mask === null) return false;
    applyMask(mask, () => encodeMask(pixelWorker, mask));
    return true;
  }

  async function setBackgroundImage(photo: PickedPhoto): Promise<void> {
    try {
      // An import into a deleted draft would recreate its directory.
      if (repository.isClosed()) throw new Error(`The session is closed (draftId ${draftId})`);
      const outputPath = resolveDraftPath(draftId, `background-${services.createUuid()}`);
      const importedPhoto = await importPhoto(services, photo.path, outputPath);
      const imagePath = getRelativePath(draftId, importedPhoto.path);
      repository.registerFile(imagePath);
      updateDoc((doc) => selectBackgroundImage(doc, imagePath));
    } finally {
      await files.deletePath(photo.path).catch(ignoreError);
    }
  }

  return {
    updateDoc,
    applyStroke: (stroke) =>
      applyEdit((draft) => appendStrokeEntry(draft, services.createUuid(), stroke)),
    removeRegion: (sourcePoint) => runExclusive(() => removeRegion(sourcePoint)),
    setBackgroundImage: (photo) => runExclusive(() => setBackgroundImage(photo)),
    undo: () => applyEdit(undoEntry),
    redo: () => applyEdit(redoEntry),
    waitForPendingEdits: () => runExclusive(() => Promise.resolve()),
  };
}
