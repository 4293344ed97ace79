import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getVisibleBackgroundPath } from '@/core/editDoc';
import { createRectFromSize, getLongEdge } from '@/core/geometry/rect';
import type { DetailRegion } from '@/core/geometry/viewport';
import { getLastEntryId, getMaskEdits } from '@/core/history/history';
import { THUMBNAIL_LONG_EDGE } from '@/render/export/thumbnail';
import { coversRequirements, getRequiredEffects } from '@/render/scene/effectImages';
import type { EffectRequirements } from '@/render/scene/types';

import type { EditingServices } from '../appServices';
import { coalesceRuns, ignoreError } from '../tasks';
import type { DraftContext } from './draftContext';
import { createPartRenderer } from './partRenderer';
import {
  createPreview,
  getPartResources,
  NO_EFFECT_IMAGES,
  shareUnchangedTiles,
  type PreviewParts,
} from './previewParts';
import type { EditorSession, EditorSnapshot } from './types';

/** Follows the draft, and renders only the images whose inputs have changed. */
export interface PreviewRenderer extends Pick<
  EditorSession,
  'setPreviewLongEdge' | 'setDetailRegion' | 'setAdditionalEffects' | 'waitUntilIdle'
> {
  previewStore: StoreApi<
    Pick<EditorSnapshot, 'preview' | 'isReplayingHistory' | 'hasPreviewFailed'>
  >;
  dispose(): Promise<void>;
}

function mergeRequirements(
  first: EffectRequirements,
  second: EffectRequirements,
): EffectRequirements {
  return {
    needsDistanceField: first.needsDistanceField || second.needsDistanceField,
    needsInpaintedBackground: first.needsInpaintedBackground || second.needsInpaintedBackground,
  };
}

export async function createPreviewRenderer(
  { pixelWorker, getSceneResources }: EditingServices,
  { repository: { draftStore }, images, masks }: DraftContext,
): Promise<PreviewRenderer> {
  const { sourceSize } = draftStore.getState();
  const { measureBounds, renderSubject, renderBackground, renderEffects } = createPartRenderer(
    pixelWorker,
    images,
  );
  let previewLongEdge = THUMBNAIL_LONG_EDGE;
  let detailRegion: DetailRegion | null = null;
  let additionalEffects = NO_EFFECT_IMAGES.requirements;
  let currentMaskEdits = getMaskEdits(draftStore.getState().history);
  let isDisposed = false;

  const resources = await getSceneResources();
  const initialMask = await masks.resolveMask(currentMaskEdits);
  let parts: PreviewParts = {
    maskEdits: currentMaskEdits,
    subjectBounds: await measureBounds(initialMask),
    subject: await renderSubject(null, initialMask, getFullRegion()),
    detail: null,
    effects: null,
    background: null,
  };
  const previewStore = createStore(() => ({
    preview: createPreview(parts, currentMaskEdits, sourceSize, resources),
    isReplayingHistory: false,
    hasPreviewFailed: false,
  }));

  function getFullRegion(): DetailRegion {
    const scale = Math.min(1, previewLongEdge / getLongEdge(sourceSize));
    return { sourceRect: createRectFromSize(sourceSize), scale };
  }

  function publishPreview(): void {
    const preview = createPreview(parts, currentMaskEdits, sourceSize, resources);
    const maskId = getLastEntryId(currentMaskEdits);
    const isMaskShown =
      parts.maskEdits === currentMaskEdits || preview.images.pendingStrokes.length > 0;
    const isMaskCached = maskId === null || masks.cache.get(maskId) !== undefined;
    previewStore.setState({ preview, isReplayingHistory: !isMaskShown && !isMaskCached });
  }

  function replaceParts(changes: Partial<PreviewParts>): void {
    const previousResources = getPartResources(parts);
    parts = { ...parts, ...changes };
    publishPreview();
    previousResources
      .filter((resource) => !getPartResources(parts).includes(resource))
      .forEach((resource) => resource.release());
  }

  function isSubjectCurrent(): boolean {
    return parts.maskEdits === currentMaskEdits && isEqual(parts.subject.region, getFullRegion());
  }

  async function updateSubject(): Promise<void> {
    const maskEdits = currentMaskEdits;
    const mask = await masks.resolveMask(maskEdits);
    // Rapid edits outdate a mask before it is resolved. Only the newest one is worth rendering.
    if (maskEdits !== currentMaskEdits) return;

    const isSameMask = mask === parts.subject.mask;
    const subjectBounds = isSameMask ? parts.subjectBounds : await measureBounds(mask);
    const previousParts = shareUnchangedTiles(parts, maskEdits, mask);
    const subject = await renderSubject(previousParts.subject, mask, getFullRegion());
    let detail: PreviewParts['detail'] = null;
    try {
      detail = detailRegion && (await renderSubject(previousParts.detail, mask, detailRegion));
    } finally {
      // One update replaces both images and the overlay, so a stroke never flickers.
      replaceParts({ maskEdits, subject, subjectBounds, detail });
    }
  }

  async function updateDetail(): Promise<void> {
    if (isEqual(parts.detail?.region ?? null, detailRegion)) return;
    const detail = detailRegion && (await renderSubject(null, parts.subject.mask, detailRegion));
    replaceParts({ detail });
  }

  /** Keeps the image while another kind of background is selected, so switching back is free. */
  async function updateBackground(): Promise<void> {
    const path = getVisibleBackgroundPath(draftStore.getState().doc);
    const { background } = parts;
    const isCurrent = background?.path === path && background.previewLongEdge === previewLongEdge;
    if (path === null || isCurrent) return;
    replaceParts({ background: await renderBackground(path, previewLongEdge) });
  }

  async function updateEffects(): Promise<void> {
    const { subject, effects } = parts;
    const requirements = mergeRequirements(
      getRequiredEffects(draftStore.getState().doc),
      additionalEffects,
    );
    const isCurrent = effects?.subject === subject;
    if (!coversRequirements(isCurrent ? effects.resource.value : NO_EFFECT_IMAGES, requirements)) {
      replaceParts({ effects: await renderEffects(parts, requirements) });
    } else if (effects !== null && !isCurrent) {
      replaceParts({ effects: null });
    }
  }

  const updatePreview = coalesceRuns(async () => {
    try {
      while (!isSubjectCurrent()) await updateSubject();
      await updateBackground();
      await updateEffects();
      await updateDetail();
      previewStore.setState({ hasPreviewFailed: false });
    } catch (error) {
      previewStore.setState({ isReplayingHistory: false, hasPreviewFailed: true });
      throw error;
    }
  });

  function waitUntilIdle(): Promise<void> {
    return isDisposed ? Promise.resolve() : updatePreview();
  }

  function requestUpdate(): void {
    // `hasPreviewFailed` reports a failure, and the next change retries.
    waitUntilIdle().catch(ignoreError);
  }

  const unsubscribe = draftStore.subscribe(({ history }) => {
    const maskEdits = getMaskEdits(history);
    if (getLastEntryId(maskEdits) !== getLastEntryId(currentMaskEdits)) {
      currentMaskEdits = maskEdits;
      publishPreview();
    }
    requestUpdate();
  });

  return {
    previewStore,
    setPreviewLongEdge(longEdge) {
      // Thumbnails are drawn from the preview, so it never has fewer pixels than they do.
      previewLongEdge = Math.max(THUMBNAIL_LONG_EDGE, Math.round(longEdge));
      return waitUntilIdle().catch(ignoreError);
    },
    setDetailRegion(region) {
      detailRegion = region;
      requestUpdate();
    },
    setAdditionalEffects(requirements) {
      additionalEffects = requirements ?? NO_EFFECT_IMAGES.requirements;
      requestUpdate();
    },
    waitUntilIdle,
    async dispose() {
      unsubscribe();
      isDisposed = true;
      // An update in progress still reads the current images and creates new ones.
      await updatePreview().catch(ignoreError);
      getPartResources(parts).forEach((resource) => resource.release());
    },
  };
}
