import { parseJson } from '../json';
import { historyEntrySchema, type HistoryEntry } from './entry';

export function serializeEntries(entries: readonly HistoryEntry[]): string {
  return entries.map((entry) => `${JSON.stringify(entry)}\n`).join('');
}

/** Returns the entries of every branch in the order written, skipping torn lines. */
export function parseLog(logText: string): HistoryEntry[] {
  return logText
    .split('\n')
    .map((line) => parseJson(line, historyEntrySchema))
    .filter((entry) => entry !== null);
}

/** Returns the entries from the first to `headId`, or null when one of them is missing. */
export function findBranch(
  logEntries: readonly HistoryEntry[],
  headId: string | null,
): HistoryEntry[] | null {
  const branch: HistoryEntry[] = [];
  let expectedId = headId;
  // An entry is always written after its parent, so one backward pass finds every ancestor.
  for (const entry of [...logEntries].reverse()) {
    if (entry.id !== expectedId) continue;
    branch.push(entry);
    expectedId = entry.parentId;
  }
  return expectedId === null ? branch.reverse() : null;
}
