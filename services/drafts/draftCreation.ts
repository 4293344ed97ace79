import type { Draft } from '@/core/draft';
import { DEFAULT_DOC } from '@/core/editDoc';
import { EMPTY_HISTORY } from '@/core/history/history';
import { serializeEntries } from '@/core/history/log';
import { createRecord } from '@/core/history/record';
import type { WorkingDraft } from '@/core/history/workingDraft';
import { THUMBNAIL_LONG_EDGE } from '@/render/export/thumbnail';

import { importPhoto } from '../import/importPhoto';
import type { FileStorage, PickedPhoto, Services } from '../interfaces';
import type { DraftRepository } from './draftRepository';
import { createDraftTitle, createDuplicateTitle } from './draftTitle';
import { getRelativePath, getThumbnailPath, LOG_FILE_NAME, resolveDraftPath } from './paths';
import { writeRecord } from './recordFile';

export async function writeNewDraft(
  services: Services,
  draftId: string,
  photo: PickedPhoto,
): Promise<{ record: Draft; wasDownscaled: boolean }> {
  const source = await importPhoto(services, photo.path, resolveDraftPath(draftId, 'source'));
  const thumbnailPath = getThumbnailPath(null);
  // An unedited scene is just the source, which the codec downscales without a full-size decode.
  await services.codec.normalizePhoto({
    inputPath: source.path,
    outputPath: resolveDraftPath(draftId, thumbnailPath),
    maxLongEdge: THUMBNAIL_LONG_EDGE,
    format: 'png',
    quality: 1,
  });
  const createdAt = Date.now();
  const draft: WorkingDraft = {
    id: draftId,
    title: createDraftTitle(photo.fileName, createdAt),
    createdAt,
    updatedAt: createdAt,
    state: 'new',
    sourcePath: getRelativePath(draftId, source.path),
    sourceSize: source.size,
    doc: DEFAULT_DOC,
    history: EMPTY_HISTORY,
  };
  const record = createRecord(draft, thumbnailPath);
  await writeRecord(services.files, record);
  return { record, wasDownscaled: source.wasDownscaled };
}

/** Copies the draft as it is in memory, so the duplicate includes unsaved edits. */
export async function writeDuplicateDraft(
  files: FileStorage,
  duplicateId: string,
  original: DraftRepository,
): Promise<{ record: Draft }> {
  const { draft, thumbnailPath } = await original.copyFiles(duplicateId);
  const entries = draft.history.entries.map((entry) => ({ ...entry, draftId: duplicateId }));
  const createdAt = Date.now();
  const duplicate: WorkingDraft = {
    ...draft,
    id: duplicateId,
    title: createDuplicateTitle(draft.title),
    createdAt,
    updatedAt: createdAt,
    history: { ...draft.history, entries },
  };
  const record = createRecord(duplicate, thumbnailPath);
  await files.writeFile(resolveDraftPath(duplicateId, LOG_FILE_NAME), serializeEntries(entries));
  await writeRecord(files, record);
  return { record };
}
