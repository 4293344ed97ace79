import { z } from 'zod';

import { parseJson } from '@/core/json';

import { getTemporaryPath, replaceFile } from '../drafts/fileReplacement';
import type { FileStorage, StoragePath } from '../interfaces';
import { batchSchema, EMPTY_BATCH } from './batch';

export const BATCH_DIRECTORY = 'data/batch';
export const STAGED_PHOTOS_DIRECTORY = `${BATCH_DIRECTORY}/photos`;
const RECORD_PATH = `${BATCH_DIRECTORY}/batch.json`;

const batchRecordSchema = z.object({
  batch: batchSchema,
  /** The item in progress in the foreground. If it is set at start-up, its step crashed. */
  attemptedItemId: z.string().nullable(),
});

type BatchRecord = z.infer<typeof batchRecordSchema>;

/** Photos wait outside `cache/`, which the system may purge and which deleting a draft clears. */
export function getStagedPhotoPath(itemId: string): StoragePath {
  return `${STAGED_PHOTOS_DIRECTORY}/${itemId}`;
}

export async function readBatchRecord(files: FileStorage): Promise<BatchRecord> {
  // A complete temporary file is newer than the record, whose replacement was interrupted.
  for (const path of [getTemporaryPath(RECORD_PATH), RECORD_PATH]) {
    const record = parseJson(await files.readText(path).catch(() => ''), batchRecordSchema);
    if (record !== null) return record;
  }
  return { batch: EMPTY_BATCH, attemptedItemId: null };
}

/** An empty batch leaves no file, staged photos included. */
export function writeBatchRecord(files: FileStorage, record: BatchRecord): Promise<void> {
  return record.batch.items.length === 0
    ? files.deletePath(BATCH_DIRECTORY)
    : replaceFile(files, RECORD_PATH, JSON.stringify(record));
}
