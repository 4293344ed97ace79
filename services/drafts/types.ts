import type { DraftState } from '@/core/draft';

import type { DraftContent, EditorSession } from '../editor/types';
import type { PickedPhoto, StoragePath } from '../interfaces';

export interface DraftSummary {
  status: 'readable';
  id: string;
  title: string;
  updatedAt: number;
  state: DraftState;
  /** A new thumbnail always has a new path, so image views may cache by path. */
  thumbnailPath: StoragePath;
}

/** A draft that this version cannot open. Only `deleteDraft` and `deleteAllDrafts` touch it. */
export interface UnavailableDraft {
  status: 'unreadable' | 'newerFormat';
  id: string;
}

export type DraftListItem = DraftSummary | UnavailableDraft;

export interface DraftList {
  /** Newest `updatedAt` first, unavailable drafts last. The first page arrives before the rest. */
  items: readonly DraftListItem[];
  totalCount: number;
}

export interface CreatedDraft {
  draftId: string;
  wasDownscaled: boolean;
}

export interface DraftLibrary {
  /** Publishes the list to subscribers, then repairs the index and deletes orphaned files. */
  loadDrafts(): Promise<void>;
  /** Calls `listener` after every change to the list. Returns a function that removes it. */
  subscribe(listener: (list: DraftList) => void): () => void;
  /** True when free space is under 100 MB. */
  isStorageLow(): Promise<boolean>;
  /** Always deletes the picker's copy. On failure it rejects and leaves no file. */
  createDraft(photo: PickedPhoto): Promise<CreatedDraft>;
  /** Includes the unsaved edits of an open session. Resolves to the duplicate's id. */
  duplicateDraft(draftId: string): Promise<string>;
  renameDraft(draftId: string, title: string): Promise<void>;
  /** Also deletes picker, image cache, share and export copies. */
  deleteDraft(draftId: string): Promise<void>;
  deleteAllDrafts(): Promise<void>;
  /**
   * A draft has at most one session, shared by all callers and reference-counted: balance each
   * call with one `close`. A session with unsaved edits outlives its callers and is returned again.
   */
  openDraft(draftId: string): Promise<EditorSession>;
  /**
   * Like `EditorSession.readContent`, without the cost of a session's preview. The draft cannot be
   * opened or deleted until `callback` settles.
   */
  readDraftContent<Result>(
    draftId: string,
    callback: (content: DraftContent) => Promise<Result>,
  ): Promise<Result>;
}
