import { z } from 'zod';

import { DRAFT_FORMAT_VERSION, draftSchema, type Draft } from '@/core/draft';
import { editDocSchema } from '@/core/editDoc';
import { parseJson } from '@/core/json';

import type { FileStorage } from '../interfaces';
import { ignoreError } from '../tasks';
import { getTemporaryPath, replaceFile } from './fileReplacement';
import { getDraftDirectory, LOG_FILE_NAME, RECORD_FILE_NAME, resolveDraftPath } from './paths';
import type { UnavailableDraft } from './types';

const TEMPORARY_RECORD_FILE_NAME = getTemporaryPath(RECORD_FILE_NAME);

const newerRecordSchema = z.object({ formatVersion: z.number().gt(DRAFT_FORMAT_VERSION) });

export interface ReadableDraft {
  status: 'readable';
  record: Draft;
  /** The contents of the draft directory. */
  storedPaths: string[];
}

/** A draft exists exactly while its record does: creation writes it last, deletion removes it first. */
export type DraftInspection = ReadableDraft | UnavailableDraft | { status: 'missing' };

async function finishInterruptedMove(files: FileStorage, draftId: string): Promise<void> {
  const recordPath = resolveDraftPath(draftId, RECORD_FILE_NAME);
  if ((await files.getFileSize(recordPath)) === null) {
    await files.moveFile(getTemporaryPath(recordPath), recordPath);
  }
}

async function readDraftDirectory(files: FileStorage, draftId: string): Promise<DraftInspection> {
  const storedPaths = await files.listDirectory(getDraftDirectory(draftId));
  const hasRecord = storedPaths.includes(RECORD_FILE_NAME);
  if (!hasRecord && !storedPaths.includes(TEMPORARY_RECORD_FILE_NAME)) return { status: 'missing' };

  const fileName = hasRecord ? RECORD_FILE_NAME : TEMPORARY_RECORD_FILE_NAME;
  const recordText = await files.readText(resolveDraftPath(draftId, fileName));
  const record = parseJson(recordText, draftSchema);
  if (record?.id === draftId && parseJson(record.docJson, editDocSchema) !== null) {
    // The record is readable either way, and `updateRecord` retries the move.
    if (!hasRecord) await finishInterruptedMove(files, draftId).catch(ignoreError);
    return { status: 'readable', record, storedPaths };
  }
  if (parseJson(recordText, newerRecordSchema) !== null) {
    return { status: 'newerFormat', id: draftId };
  }
  // Only an interrupted creation leaves a torn temporary record without a record.
  return hasRecord ? { status: 'unreadable', id: draftId } : { status: 'missing' };
}

/** Reads the record, and finishes an interrupted move of it. Never rejects. */
export function inspectDraft(files: FileStorage, draftId: string): Promise<DraftInspection> {
  return readDraftDirectory(files, draftId).catch(() => ({ status: 'unreadable', id: draftId }));
}

export function writeRecord(files: FileStorage, record: Draft): Promise<void> {
  return replaceFile(files, resolveDraftPath(record.id, RECORD_FILE_NAME), JSON.stringify(record));
}

export async function updateRecord(files: FileStorage, record: Draft): Promise<void> {
  // After a failed move the temporary file is the only copy, and must not be overwritten.
  await finishInterruptedMove(files, record.id);
  await writeRecord(files, record);
}

export function getRecordFilePaths(record: Draft): string[] {
  const { sourcePath, thumbnailPath, historyFilePaths } = record;
  return [RECORD_FILE_NAME, LOG_FILE_NAME, sourcePath, thumbnailPath, ...historyFilePaths];
}

export async function deleteOrphanedFiles(
  files: FileStorage,
  { record, storedPaths }: ReadableDraft,
): Promise<void> {
  const referencedPaths = new Set(getRecordFilePaths(record));
  for (const path of storedPaths) {
    if (!referencedPaths.has(path)) await files.deletePath(resolveDraftPath(record.id, path));
  }
}

export async function deleteDraftFiles(files: FileStorage, draftId: string): Promise<void> {
  // In this order, an interrupted deletion leaves either the whole draft or only orphaned files.
  await files.deletePath(resolveDraftPath(draftId, TEMPORARY_RECORD_FILE_NAME));
  await files.deletePath(resolveDraftPath(draftId, RECORD_FILE_NAME));
  await files.deletePath(getDraftDirectory(draftId));
}
