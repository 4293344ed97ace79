import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { imageFormatSchema } from '@/core/settings';

import type { DraftListItem } from '../drafts/types';
import { PHOTO_IMPORT_FAILURE_REASONS } from '../import/errors';

export const MAX_BATCH_SIZE = 100;
const MAX_CRASH_COUNT = 2;

const batchItemSchema = z.object({
  id: z.string(),
  fileName: z.string().nullable(),
  /** Null until the photo is imported. */
  draftId: z.string().nullable(),
  status: z.enum([
    'awaitingImport',
    'importFailed',
    'awaitingSegmentation',
    'segmentationFailed',
    'lowConfidence',
    'ready',
    'skipped',
  ]),
  importFailureReason: z.enum(PHOTO_IMPORT_FAILURE_REASONS).nullable(),
  exportStatus: z.enum(['none', 'pending', 'saved', 'failed']),
  wasDownscaled: z.boolean(),
  crashCount: z.int(),
  /** When the item's last step ended. A later `updatedAt` on its draft is the user's edit. */
  processedAt: z.int(),
});

const batchOutputSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('original'), format: imageFormatSchema }),
  z.object({ kind: z.literal('preset'), presetId: z.string() }),
  z.object({ kind: z.literal('style'), templateDraftId: z.string(), format: imageFormatSchema }),
]);

export const batchSchema = z.object({
  items: z.array(batchItemSchema),
  /** The output that each item's `exportStatus` refers to. */
  output: batchOutputSchema.nullable(),
});

export type BatchItem = z.infer<typeof batchItemSchema>;
export type BatchOutput = z.infer<typeof batchOutputSchema>;
export type Batch = z.infer<typeof batchSchema>;
export type BatchPhase = 'import' | 'segmentation' | 'export';

export interface PhaseProgress {
  phase: BatchPhase;
  /** Never empty. The first item is processed next. */
  pendingItems: BatchItem[];
  totalCount: number;
}

export const EMPTY_BATCH: Batch = { items: [], output: null };

const PHASES: readonly {
  phase: BatchPhase;
  includesItem(item: BatchItem): boolean;
  awaitsStep(item: BatchItem): boolean;
}[] = [
  {
    phase: 'import',
    includesItem: () => true,
    awaitsStep: (item) => item.status === 'awaitingImport',
  },
  {
    phase: 'segmentation',
    includesItem: (item) => item.draftId !== null,
    awaitsStep: (item) => item.status === 'awaitingSegmentation',
  },
  {
    phase: 'export',
    includesItem: (item) => item.exportStatus !== 'none',
    awaitsStep: (item) => item.exportStatus === 'pending',
  },
];

export function createBatchItem(fields: Pick<BatchItem, 'id' | 'fileName' | 'draftId'>): BatchItem {
  return {
    ...fields,
    status: fields.draftId === null ? 'awaitingImport' : 'ready',
    importFailureReason: null,
    exportStatus: 'none',
    wasDownscaled: false,
    crashCount: 0,
    processedAt: Date.now(),
  };
}

/** Returns the earliest phase that has pending items, or null when no work is left. */
export function getPhaseProgress({ items }: Batch): PhaseProgress | null {
  const pendingPhase = PHASES.find(({ awaitsStep }) => items.some(awaitsStep));
  if (pendingPhase === undefined) return null;
  return {
    phase: pendingPhase.phase,
    pendingItems: items.filter(pendingPhase.awaitsStep),
    totalCount: items.filter(pendingPhase.includesItem).length,
  };
}

export function isPending(item: BatchItem): boolean {
  return PHASES.some(({ awaitsStep }) => awaitsStep(item));
}

export function isExportable({ status }: BatchItem): boolean {
  return status === 'ready' || status === 'lowConfidence';
}

/** True when no work is left and every exportable item is saved. */
export function isBatchFinished(batch: Batch): boolean {
  return (
    !batch.items.some(isPending) &&
    batch.items.filter(isExportable).every((item) => item.exportStatus === 'saved')
  );
}

export function updateItem(batch: Batch, itemId: string, changes: Partial<BatchItem>): Batch {
  const items = batch.items.map((item) => (item.id === itemId ? { ...item, ...changes } : item));
  return { ...batch, items };
}

/** Counts a crash against the item, and skips the item at `MAX_CRASH_COUNT`. */
export function recordCrash(batch: Batch, itemId: string | null): Batch {
  const item = batch.items.find(({ id }) => id === itemId);
  if (item === undefined) return batch;
  const crashCount = item.crashCount + 1;
  return crashCount < MAX_CRASH_COUNT
    ? updateItem(batch, item.id, { crashCount })
    : updateItem(batch, item.id, { crashCount, status: 'skipped', exportStatus: 'none' });
}

/** Queues the exportable items. Continuing an unfinished export skips the items it has saved. */
export function queueExports(batch: Batch, output: BatchOutput): Batch {
  const isContinuation = isEqual(batch.output, output) && !isBatchFinished(batch);
  const items = batch.items.map((item): BatchItem => {
    if (isContinuation && item.exportStatus === 'saved') return item;
    return { ...item, exportStatus: isExportable(item) ? 'pending' : 'none' };
  });
  return { items, output };
}

export function dequeueExports(batch: Batch): Batch {
  const items = batch.items.map((item): BatchItem =>
    item.exportStatus === 'pending' ? { ...item, exportStatus: 'none' } : item,
  );
  return { ...batch, items };
}

/**
 * Drops the items whose draft was deleted. An item whose draft the user edited needs saving again,
 * and is ready once the draft has a cutout.
 */
export function reconcileWithDrafts(
  batch: Batch,
  drafts: readonly DraftListItem[],
  activeItemId: string | null,
): Batch {
  const draftsById = new Map(drafts.map((draft) => [draft.id, draft]));
  const items = batch.items.flatMap((item): BatchItem[] => {
    if (item.draftId === null) return [item];
    const draft = draftsById.get(item.draftId);
    if (draft === undefined) return [];
    const wasEdited =
      item.id !== activeItemId && draft.status === 'readable' && draft.updatedAt > item.processedAt;
    if (!wasEdited) return [item];
    const status = draft.state === 'cutout' ? 'ready' : item.status;
    const exportStatus = item.exportStatus === 'pending' ? 'pending' : 'none';
    return [{ ...item, status, exportStatus, processedAt: draft.updatedAt }];
  });
  return { ...batch, items };
}
