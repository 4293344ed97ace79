import type { SkImage } from '@shopify/react-native-skia';
import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRectFromSize, getLongEdge } from '@/core/geometry/rect';
import type { MaskEdit } from '@/core/history/entry';
import { getLastEntryId, getMaskEdits } from '@/core/history/history';
import type { Mask, SubjectBounds } from '@/core/mask/types';
import { THUMBNAIL_LONG_EDGE } from '@/render/export/thumbnail';
import {
  coversRequirements,
  disposeEffectImages,
  getRequiredEffects,
  renderEffectImages,
} from '@/render/scene/effectImages';

import type { EditingServices } from '../appServices';
import {
  createSubjectImages,
  disposeSubjectImages,
  downscaleImage,
  findSubjectBounds,
  updateSubjectImages,
} from '../mask/subjectImages';
import { coalesceRuns, ignoreError } from '../tasks';
import { getVisibleBackgroundPath, type DraftContext } from './draftContext';
import {
  createPreview,
  getPartResources,
  NO_EFFECT_IMAGES,
  type PreviewParts,
  type SubjectPart,
} from './previewParts';
import { shareResource } from './sharedResource';
import type { DetailRegion, Preview } from './types';

/** Follows the draft, and renders only the images whose inputs have changed. */
export interface PreviewRenderer {
  previewStore: StoreApi<{ preview: Preview; hasPreviewFailed: boolean }>;
  setLongEdge(longEdge: number): Promise<void>;
  setDetailRegion(region: DetailRegion | null): void;
  waitUntilIdle(): Promise<void>;
  dispose(): Promise<void>;
}

/** A background covers the output, so its short edge may have to span the preview's long edge. */
function getCoveringLongEdge(image: SkImage, previewLongEdge: number): number {
  const sides = [image.width(), image.height()];
  return Math.round((previewLongEdge * Math.max(...sides)) / Math.min(...sides));
}

export async function createPreviewRenderer(
  { pixelWorker, getSceneResources }: EditingServices,
  { repository: { draftStore }, images, masks }: DraftContext,
): Promise<PreviewRenderer> {
  const { sourceSize } = draftStore.getState();
  let longEdge = THUMBNAIL_LONG_EDGE;
  let detailRegion: DetailRegion | null = null;
  let currentMaskEdits = getMaskEdits(draftStore.getState().history);
  let isDisposed = false;

  function getFullRegion(): DetailRegion {
    const scale = Math.min(1, longEdge / getLongEdge(sourceSize));
    return { sourceRect: createRectFromSize(sourceSize), scale };
  }

  function measureBounds(mask: Mask | null): Promise<SubjectBounds> {
    return images.readSource((source) => findSubjectBounds(pixelWorker, { source, mask }));
  }

  async function renderSubject(
    previous: SubjectPart | null,
    mask: Mask | null,
    region: DetailRegion,
  ): Promise<SubjectPart> {
    const isSameRegion = previous !== null && isEqual(previous.region, region);
    if (isSameRegion && previous.mask === mask) return previous;
    const subjectImages = await images.readSource((source) =>
      isSameRegion
        ? updateSubjectImages(pixelWorker, {
            previousImages: previous.resource.value,
            previousMask: previous.mask,
            source,
            mask,
          })
        : createSubjectImages(pixelWorker, { source, mask, ...region }),
    );
    return { resource: shareResource(subjectImages, disposeSubjectImages), region, mask };
  }

  async function renderInitialParts(maskEdits: readonly MaskEdit[]): Promise<PreviewParts> {
    const mask = await masks.resolveMask(maskEdits);
    const subjectBounds = await measureBounds(mask);
    const subject = await renderSubject(null, mask, getFullRegion());
    return { maskEdits, subject, subjectBounds, detail: null, effects: null, background: null };
  }

  const resources = await getSceneResources();
  let parts = await renderInitialParts(currentMaskEdits);
  const getPreview = (): Preview => createPreview(parts, currentMaskEdits, sourceSize, resources);
  const previewStore = createStore(() => ({ preview: getPreview(), hasPreviewFailed: false }));

  /** Publishes first, so that listeners can retain the new images before the old ones go. */
  function replaceParts(changes: Partial<PreviewParts>): void {
    const previousResources = getPartResources(parts);
    parts = { ...parts, ...changes };
    previewStore.setState({ preview: getPreview() });
    previousResources
      .filter((resource) => !getPartResources(parts).includes(resource))
      .forEach((resource) => resource.release());
  }

  async function updateSubject(): Promise<void> {
    const maskEdits = currentMaskEdits;
    if (maskEdits === parts.maskEdits && isEqual(parts.subject.region, getFullRegion())) return;
    const mask = await masks.resolveMask(maskEdits);
    if (maskEdits !== currentMaskEdits) return;

    const isSameMask = mask === parts.subject.mask;
    const subjectBounds = isSameMask ? parts.subjectBounds : await measureBounds(mask);
    const subject = await renderSubject(parts.subject, mask, getFullRegion());
    let detail: SubjectPart | null = null;
    try {
      if (detailRegion !== null) detail = await renderSubject(parts.detail, mask, detailRegion);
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

  async function updateBackground(): Promise<void> {
    const path = getVisibleBackgroundPath(draftStore.getState().doc);
    if (path === null) return;
    const inputs = { path, longEdge };
    if (parts.background?.path === path && parts.background.longEdge === longEdge) return;
    const image = await images.readImage(path, (fullSizeImage) =>
      downscaleImage(
        pixelWorker,
        fullSizeImage,
        getCoveringLongEdge(fullSizeImage, inputs.longEdge),
      ),
    );
    replaceParts({
      background: { ...inputs, resource: shareResource(image, () => image.dispose()) },
    });
  }

  async function updateEffects(): Promise<void> {
    const { subject, subjectBounds, effects } = parts;
    const requirements = getRequiredEffects(draftStore.getState().doc);
    const isCurrent = effects?.subject === subject;
    if (coversRequirements(isCurrent ? effects.resource.value : NO_EFFECT_IMAGES, requirements)) {
      if (effects !== null && !isCurrent) replaceParts({ effects: null });
      return;
    }
    const effectImages = await pixelWorker.runTask(
      renderEffectImages,
      subject.resource.value,
      subjectBounds,
      requirements,
    );
    replaceParts({
      effects: { subject, resource: shareResource(effectImages, disposeEffectImages) },
    });
  }

  const render = coalesceRuns(async () => {
    try {
      // Rapid edits outdate a mask before it is rendered. Only the newest one is worth rendering.
      do await updateSubject();
      while (parts.maskEdits !== currentMaskEdits);
      await updateBackground();
      await updateEffects();
      await updateDetail();
      if (previewStore.getState().hasPreviewFailed)
        previewStore.setState({ hasPreviewFailed: false });
    } catch (error) {
      previewStore.setState({ hasPreviewFailed: true });
      throw error;
    }
  });

  function waitUntilIdle(): Promise<void> {
    return isDisposed ? Promise.resolve() : render();
  }

  function requestRender(): void {
    // `hasPreviewFailed` reports a failure, and the next change retries.
    waitUntilIdle().catch(ignoreError);
  }

  const unsubscribe = draftStore.subscribe(({ history }) => {
    const maskEdits = getMaskEdits(history);
    if (getLastEntryId(maskEdits) !== getLastEntryId(currentMaskEdits)) {
      currentMaskEdits = maskEdits;
      previewStore.setState({ preview: getPreview() });
    }
    requestRender();
  });

  return {
    previewStore,
    setLongEdge(requestedLongEdge) {
      longEdge = Math.max(THUMBNAIL_LONG_EDGE, Math.round(requestedLongEdge));
      return waitUntilIdle();
    },
    setDetailRegion(region) {
      detailRegion = region;
      requestRender();
    },
    waitUntilIdle,
    async dispose() {
      unsubscribe();
      const lastRender = waitUntilIdle();
      isDisposed = true;
      await lastRender.catch(ignoreError);
      getPartResources(parts).forEach((resource) => resource.release());
    },
  };
}
