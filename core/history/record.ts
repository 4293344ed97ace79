import { DRAFT_FORMAT_VERSION, type Draft } from '../draft';
import { editDocSchema } from '../editDoc';
import type { HistoryEntry } from './entry';
import {
  getAppliedEntries,
  getHistoryFilePaths,
  getLastEntryId,
  replayDocPatches,
} from './history';
import { findBranch } from './log';
import { deriveState, type WorkingDraft } from './workingDraft';

export function createRecord(draft: WorkingDraft, thumbnailPath: string): Draft {
  const { history } = draft;
  const maskEntry = getAppliedEntries(history).findLast((entry) => entry.kind === 'mask');
  return {
    formatVersion: DRAFT_FORMAT_VERSION,
    id: draft.id,
    title: draft.title,
    createdAt: draft.createdAt,
    updatedAt: draft.updatedAt,
    state: draft.state,
    sourcePath: draft.sourcePath,
    sourceWidth: draft.sourceSize.width,
    sourceHeight: draft.sourceSize.height,
    maskPath: maskEntry?.filePath ?? null,
    thumbnailPath,
    docJson: JSON.stringify(draft.doc),
    historyCursor: history.cursor,
    historyHeadId: getLastEntryId(history.entries),
    historyFilePaths: getHistoryFilePaths(history),
  };
}

function createWorkingDraft(record: Draft, entries: readonly HistoryEntry[]): WorkingDraft {
  const history = { entries, cursor: Math.min(record.historyCursor, entries.length) };
  return {
    id: record.id,
    title: record.title,
    createdAt: record.createdAt,
    updatedAt: record.updatedAt,
    state: record.state === 'failed' ? 'failed' : deriveState(history),
    sourcePath: record.sourcePath,
    sourceSize: { width: record.sourceWidth, height: record.sourceHeight },
    doc: editDocSchema.parse(JSON.parse(record.docJson)),
    history,
  };
}

/**
 * Returns the draft that `record` describes, or null when the log is damaged before its end.
 * Entries that were appended after the record was written are not on its branch, and are ignored.
 */
export function restoreDraft(
  record: Draft,
  logEntries: readonly HistoryEntry[],
  storedPaths: ReadonlySet<string>,
): WorkingDraft | null {
  const headId = record.historyHeadId;
  if (headId === null || logEntries.some((entry) => entry.id === headId)) {
    const entries = findBranch(logEntries, headId);
    return entries === null ? null : createWorkingDraft(record, entries);
  }

  // A power loss can persist the record without the end of the log. The last intact entry may be
  // on a discarded branch, which is usable only up to its first deleted file.
  const entries = findBranch(logEntries, getLastEntryId(logEntries));
  if (entries === null) return null;
  const unusableIndex = entries.findIndex(
    ({ kind, filePath }) => kind !== 'stroke' && filePath !== null && !storedPaths.has(filePath),
  );
  const usableEntries = unusableIndex === -1 ? entries : entries.slice(0, unusableIndex);
  const draft = createWorkingDraft(record, usableEntries);
  return { ...draft, doc: replayDocPatches(draft.history) };
}
