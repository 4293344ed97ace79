import { getVisibleBackgroundPath } from '@/core/editDoc';
import { getMaskEdits } from '@/core/history/history';
import { appendMaskEntry, type WorkingDraft } from '@/core/history/workingDraft';
import type { Mask } from '@/core/mask/types';

import type { DraftRepository } from '../drafts/draftRepository';
import type { Services } from '../interfaces';
import { createDraftImages, type DraftImages } from './draftImages';
import { createMaskResolver, type MaskResolver } from './maskResolver';
import type { DraftContent, EditorSession } from './types';

/** The data of one open draft, which the parts of its session share. */
export interface DraftContext extends Pick<EditorSession, 'readContent'> {
  repository: DraftRepository;
  images: DraftImages;
  masks: MaskResolver;
  /** Stores the result of `edit` with a new `updatedAt`, unless it changed nothing. */
  applyEdit(edit: (draft: WorkingDraft) => WorkingDraft): void;
  /** Adds a `mask` entry. `getPng` is called when its file is written. */
  applyMask(mask: Mask, getPng: () => Promise<Uint8Array>): void;
}

export function createDraftContext(services: Services, repository: DraftRepository): DraftContext {
  const { draftStore } = repository;
  const images = createDraftImages(services.pixelWorker, repository);
  const masks = createMaskResolver(services.pixelWorker, repository);

  function applyEdit(edit: (draft: WorkingDraft) => WorkingDraft): void {
    if (repository.isClosed()) return;
    const draft = edit(draftStore.getState());
    if (draft !== draftStore.getState()) draftStore.setState({ ...draft, updatedAt: Date.now() });
  }

  function applyMask(mask: Mask, getPng: () => Promise<Uint8Array>): void {
    const entryId = services.createUuid();
    const maskPath = `mask-${entryId}.png`;
    repository.stageFile(maskPath, getPng);
    masks.cache.set(entryId, mask);
    applyEdit((draft) => appendMaskEntry(draft, entryId, maskPath));
  }

  async function readContent<Result>(
    callback: (content: DraftContent) => Promise<Result>,
  ): Promise<Result> {
    const { title, doc, history } = draftStore.getState();
    const mask = await masks.resolveMask(getMaskEdits(history));
    const backgroundPath = getVisibleBackgroundPath(doc);
    return images.readSource((source) => {
      const content = { title, doc, source, mask, backgroundImage: null };
      if (backgroundPath === null) return callback(content);
      return images.readImage(backgroundPath, (backgroundImage) =>
        callback({ ...content, backgroundImage }),
      );
    });
  }

  return { repository, images, masks, applyEdit, applyMask, readContent };
}
