import { DEFAULT_DOC, type EditDoc } from '../editDoc';
import { parseDocPatch } from './docPatch';
import { parseStrokeMode, type HistoryEntry, type MaskEdit } from './entry';

export interface History {
  readonly entries: readonly HistoryEntry[];
  /** The number of applied entries. The entries from this index on can be redone. */
  readonly cursor: number;
}

export const EMPTY_HISTORY: History = { entries: [], cursor: 0 };

export function getAppliedEntries(history: History): HistoryEntry[] {
  return history.entries.slice(0, history.cursor);
}

/** Identifies the current doc and mask. Null while no entry is applied. */
export function getCurrentEntryId(history: History): string | null {
  return history.cursor === 0 ? null : history.entries[history.cursor - 1].id;
}

export function getLastEntryId(entries: readonly HistoryEntry[]): string | null {
  return entries.at(-1)?.id ?? null;
}

/** A restore stroke creates no mask, because a draft without one is already opaque. */
function createsMask(entry: HistoryEntry): boolean {
  return entry.kind === 'mask' || (entry.kind === 'stroke' && parseStrokeMode(entry) === 'erase');
}

export function hasMask(history: History): boolean {
  return getAppliedEntries(history).some(createsMask);
}

/** Returns the applied entries that change the mask. The last one's id identifies the mask. */
export function getMaskEdits(history: History): MaskEdit[] {
  return getAppliedEntries(history).filter((entry) => entry.kind !== 'doc');
}

/** Returns the files that undo or redo can need. */
export function getHistoryFilePaths(history: History): string[] {
  const filePaths = history.entries.map((entry) => entry.filePath).filter((path) => path !== null);
  return [...new Set(filePaths)];
}

export function replayDocPatches(history: History): EditDoc {
  return getAppliedEntries(history)
    .filter((entry) => entry.kind === 'doc')
    .reduce((doc, entry) => ({ ...doc, ...parseDocPatch(entry.docPatch).after }), DEFAULT_DOC);
}
