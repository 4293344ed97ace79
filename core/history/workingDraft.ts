import type { StoredState } from '../draft';
import type { EditDoc } from '../editDoc';
import type { Size } from '../geometry/types';
import type { Stroke } from '../stroke';
import { createDocPatch, parseDocPatch } from './docPatch';
import { serializeStroke, type EntryHeader, type HistoryEntry } from './entry';
import {
  getAppliedEntries,
  getCurrentEntryId,
  getMaskEdits,
  hasMask,
  type History,
} from './history';

export const STROKES_PER_SNAPSHOT = 50;

/** A draft in memory. Each function here returns the same object when it changes nothing. */
export interface WorkingDraft {
  readonly id: string;
  readonly title: string;
  readonly createdAt: number;
  readonly updatedAt: number;
  readonly state: StoredState;
  readonly sourcePath: string;
  readonly sourceSize: Size;
  readonly doc: EditDoc;
  readonly history: History;
}

/** Returns the state of a draft whose last segmentation, if any, did not fail. */
export function deriveState(history: History): StoredState {
  return hasMask(history) ? 'cutout' : 'new';
}

export function undoEntry(draft: WorkingDraft): WorkingDraft {
  const { entries, cursor } = draft.history;
  if (cursor === 0) return draft;
  const entry = entries[cursor - 1];
  const history = { entries, cursor: cursor - 1 };
  return entry.kind === 'doc'
    ? { ...draft, history, doc: { ...draft.doc, ...parseDocPatch(entry.docPatch).before } }
    : { ...draft, history, state: entry.previousState };
}

export function redoEntry(draft: WorkingDraft): WorkingDraft {
  const { entries, cursor } = draft.history;
  if (cursor === entries.length) return draft;
  const entry = entries[cursor];
  const history = { entries, cursor: cursor + 1 };
  return entry.kind === 'doc'
    ? { ...draft, history, doc: { ...draft.doc, ...parseDocPatch(entry.docPatch).after } }
    : { ...draft, history, state: deriveState(history) };
}

function createEntryHeader(draft: WorkingDraft, entryId: string): EntryHeader {
  return {
    draftId: draft.id,
    seq: draft.history.cursor + 1,
    id: entryId,
    parentId: getCurrentEntryId(draft.history),
    previousState: draft.state,
  };
}

/** Replaces the redo entries with `entry`, and applies it. */
function appendEntry(draft: WorkingDraft, entry: HistoryEntry): WorkingDraft {
  const entries = [...getAppliedEntries(draft.history), entry];
  return redoEntry({ ...draft, history: { ...draft.history, entries } });
}

export function appendDocEntry(draft: WorkingDraft, entryId: string, doc: EditDoc): WorkingDraft {
  const patch = createDocPatch(draft.doc, doc);
  if (patch === null) return draft;
  return appendEntry(draft, {
    ...createEntryHeader(draft, entryId),
    kind: 'doc',
    docPatch: JSON.stringify(patch),
    strokeJson: null,
    filePath: patch.after.background?.imagePath ?? null,
  });
}

function countStrokesSinceMaskFile(history: History): number {
  const maskEdits = getMaskEdits(history);
  return maskEdits.length - 1 - maskEdits.findLastIndex((edit) => edit.filePath !== null);
}

export function appendStrokeEntry(
  draft: WorkingDraft,
  entryId: string,
  stroke: Stroke,
): WorkingDraft {
  const needsSnapshot = countStrokesSinceMaskFile(draft.history) + 1 >= STROKES_PER_SNAPSHOT;
  return appendEntry(draft, {
    ...createEntryHeader(draft, entryId),
    kind: 'stroke',
    docPatch: null,
    strokeJson: serializeStroke(stroke),
    filePath: needsSnapshot ? `snapshot-${entryId}.png` : null,
  });
}

export function appendMaskEntry(
  draft: WorkingDraft,
  entryId: string,
  maskPath: string,
): WorkingDraft {
  return appendEntry(draft, {
    ...createEntryHeader(draft, entryId),
    kind: 'mask',
    docPatch: null,
    strokeJson: null,
    filePath: maskPath,
  });
}
