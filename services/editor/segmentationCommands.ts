import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoredState } from '@/core/draft';
import { deriveState } from '@/core/history/workingDraft';
import { hasSubject } from '@/core/mask/statistics';
import type { Mask, MaskStatistics } from '@/core/mask/types';

import type { EditingServices } from '../appServices';
import { resolveDraftPath } from '../drafts/paths';
import { decodeMask, measureMask } from '../mask/maskOperations';
import { ignoreError } from '../tasks';
import type { DraftContext } from './draftContext';
import type { EditorSession, SegmentationResult } from './types';

interface Segmentation {
  png: Uint8Array;
  mask: Mask;
  statistics: MaskStatistics;
}

interface SegmentationState {
  request: { abortController: AbortController; result: Promise<SegmentationResult> } | null;
  /** A result under the 1% threshold that the user may still accept. */
  smallSubject: Segmentation | null;
}

export interface SegmentationCommands extends Pick<
  EditorSession,
  'removeBackground' | 'cancelSegmentation' | 'acceptSmallSubject'
> {
  segmentationStore: StoreApi<SegmentationState>;
}

export function createSegmentationCommands(
  { files, pixelWorker, segmenter }: EditingServices,
  { repository: { draftStore }, applyMask }: DraftContext,
): SegmentationCommands {
  const { id: draftId, sourcePath, sourceSize } = draftStore.getState();
  const segmentationStore = createStore<SegmentationState>(() => ({
    request: null,
    smallSubject: null,
  }));

  draftStore.subscribe(({ state }) => {
    if (state !== 'failed' && segmentationStore.getState().smallSubject !== null) {
      segmentationStore.setState({ smallSubject: null });
    }
  });

  /** A state change is not an edit: it adds no history entry and keeps `updatedAt`. */
  function setStoredState(state: StoredState): void {
    if (draftStore.getState().state !== state) draftStore.setState({ state });
  }

  function applySegmentation({ mask, png }: Segmentation): void {
    applyMask(mask, () => Promise.resolve(png));
  }

  async function segmentSource(signal: AbortSignal): Promise<Segmentation | null> {
    const maskPath = await segmenter.segment(resolveDraftPath(draftId, sourcePath), signal);
    try {
      if (signal.aborted) return null;
      const png = await files.readBytes(maskPath);
      const mask = await decodeMask(pixelWorker, png);
      if (mask.width !== sourceSize.width || mask.height !== sourceSize.height) return null;
      return { png, mask, statistics: await measureMask(pixelWorker, mask) };
    } finally {
      await files.deletePath(maskPath).catch(ignoreError);
    }
  }

  async function runRequest(signal: AbortSignal): Promise<SegmentationResult> {
    const segmentation = await segmentSource(signal).catch(() => null);
    if (signal.aborted) return { status: 'cancelled' };
    if (segmentation !== null && hasSubject(segmentation.statistics)) {
      applySegmentation(segmentation);
      segmentationStore.setState({ request: null });
      return { status: 'succeeded', isLowConfidence: segmentation.statistics.isLowConfidence };
    }
    const isEmpty = segmentation === null || segmentation.statistics.subjectFraction === 0;
    setStoredState('failed');
    segmentationStore.setState({ request: null, smallSubject: isEmpty ? null : segmentation });
    return { status: 'failed' };
  }

  return {
    segmentationStore,
    removeBackground() {
      const { request } = segmentationStore.getState();
      if (request !== null) return request.result;
      const abortController = new AbortController();
      const result = runRequest(abortController.signal);
      segmentationStore.setState({ request: { abortController, result }, smallSubject: null });
      setStoredState(deriveState(draftStore.getState().history));
      return result;
    },
    cancelSegmentation() {
      const { request } = segmentationStore.getState();
      if (request === null) return;
      request.abortController.abort();
      segmentationStore.setState({ request: null });
    },
    acceptSmallSubject() {
      const { smallSubject } = segmentationStore.getState();
      if (smallSubject !== null) applySegmentation(smallSubject);
    },
  };
}
