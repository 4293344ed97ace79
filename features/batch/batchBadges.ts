import type { BadgeId } from '@/features/drafts/config/badges';
import { isPending, type BatchItem } from '@/services/batch/batch';
import type { BatchState } from '@/services/batch/batchRunner';

/** Returns null when the queue has no work left for `item`. */
export function getQueueBadgeId(
  { isRunning, activeItemId }: BatchState,
  item: BatchItem,
): BadgeId | null {
  if (!isPending(item)) return null;
  return isRunning && item.id === activeItemId ? 'processing' : 'waiting';
}

/** Returns null when the batch has no result to add to the state of the item's draft. */
export function getResultBadgeId({ status, exportStatus }: BatchItem): BadgeId | null {
  if (exportStatus === 'saved') return 'saved';
  if (exportStatus === 'failed') return 'exportFailed';
  switch (status) {
    case 'importFailed':
    case 'segmentationFailed':
    case 'lowConfidence':
    case 'skipped':
      return status;
    default:
      return null;
  }
}
