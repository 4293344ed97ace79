import { formatCount, MINUTE_MS } from '@/features/drafts/formatting';
import {
  getPhaseProgress,
  isBatchFinished,
  isExportable,
  type Batch,
  type BatchPhase,
} from '@/services/batch/batch';
import { estimateRemainingMs, type BatchState } from '@/services/batch/batchRunner';
import type { StopReason } from '@/services/batch/batchSteps';

const ESTIMATE_STEP_SECONDS = 5;

const PHASE_TEXTS: Record<BatchPhase, { title: string; participle: string }> = {
  import: { title: 'Adding photos', participle: 'added' },
  segmentation: { title: 'Removing backgrounds', participle: 'done' },
  export: { title: 'Saving to your gallery', participle: 'saved' },
};

const STOP_REASON_TEXTS: Record<StopReason, string> = {
  lowStorage: 'Your device is low on space. Free some, then resume.',
  galleryDenied: 'Allow Cutleaf to save to your photos, then resume.',
};

export interface BatchSummary {
  stage: 'running' | 'stopped' | 'review' | 'finished';
  title: string;
  detail: string;
  /** Progress of the current phase in [0, 1], or null when no work is pending. */
  fraction: number | null;
}

export function formatRemainingTime(remainingMs: number): string {
  const stepCount = Math.max(1, Math.ceil(remainingMs / 1000 / ESTIMATE_STEP_SECONDS));
  const seconds = stepCount * ESTIMATE_STEP_SECONDS;
  if (seconds < 60) return `about ${seconds} seconds left`;
  return `about ${formatCount(Math.round(remainingMs / MINUTE_MS), 'minute')} left`;
}

function summarizeResults(batch: Batch): BatchSummary {
  const exportableItems = batch.items.filter(isExportable);
  const unsavedItems = exportableItems.filter((item) => item.exportStatus !== 'saved');
  const savedCount = exportableItems.length - unsavedItems.length;
  const problemCounts = {
    'to check': unsavedItems.filter((item) => item.status === 'lowConfidence').length,
    "couldn't be saved": unsavedItems.filter((item) => item.exportStatus === 'failed').length,
    'left out': batch.items.length - exportableItems.length,
  };
  const problems = Object.entries(problemCounts)
    .filter(([, count]) => count > 0)
    .map(([text, count]) => `${count} ${text}`);
  const isFinished = isBatchFinished(batch);

  function getTitle(): string {
    if (exportableItems.length === 0) return 'Nothing to save yet';
    if (savedCount === 0) return `${formatCount(exportableItems.length, 'photo')} ready`;
    if (isFinished) return `${formatCount(savedCount, 'photo')} saved`;
    return `${savedCount} of ${exportableItems.length} photos saved`;
  }

  function getDetail(): string {
    if (problems.length > 0) return `${problems.join(', ')}. Tap a marked photo to look at it.`;
    return isFinished
      ? 'Find them in your gallery. The drafts stay on Home.'
      : 'Tap a photo to touch it up, or export them all.';
  }

  return {
    stage: isFinished ? 'finished' : 'review',
    title: getTitle(),
    detail: getDetail(),
    fraction: null,
  };
}

/** Describes the batch in the user's words. */
export function summarizeBatch(state: BatchState): BatchSummary {
  const progress = getPhaseProgress(state.batch);
  if (progress === null) return summarizeResults(state.batch);

  const { title, participle } = PHASE_TEXTS[progress.phase];
  const finishedCount = progress.totalCount - progress.pendingItems.length;
  const fraction = finishedCount / progress.totalCount;
  const countText = `${finishedCount} of ${progress.totalCount} ${participle}`;
  if (!state.isRunning) {
    const reasonText =
      state.stopReason === null
        ? 'Resume to finish the rest.'
        : STOP_REASON_TEXTS[state.stopReason];
    return {
      stage: 'stopped',
      title: 'Batch stopped',
      detail: `${countText}. ${reasonText}`,
      fraction,
    };
  }
  const remainingMs = estimateRemainingMs(state);
  const detail =
    remainingMs === null ? countText : `${countText}, ${formatRemainingTime(remainingMs)}`;
  return { stage: 'running', title, detail, fraction };
}
