import type { StoragePath } from '../interfaces';

export const DRAFTS_DIRECTORY = 'data/drafts';
export const RECORD_FILE_NAME = 'draft.json';
export const LOG_FILE_NAME = 'history.jsonl';

export function getDraftDirectory(draftId: string): StoragePath {
  return `${DRAFTS_DIRECTORY}/${draftId}`;
}

export function resolveDraftPath(draftId: string, relativePath: string): StoragePath {
  return `${getDraftDirectory(draftId)}/${relativePath}`;
}

export function getRelativePath(draftId: string, path: StoragePath): string {
  return path.slice(`${getDraftDirectory(draftId)}/`.length);
}

/** A thumbnail is named by the last entry that it shows, so an outdated one is recognizable. */
export function getThumbnailPath(entryId: string | null): string {
  return `thumbnail-${entryId ?? 'source'}.png`;
}
