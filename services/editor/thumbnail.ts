import { getCurrentEntryId } from '@/core/history/history';
import { encodeThumbnail } from '@/render/export/thumbnail';

import type { DraftRepository } from '../drafts/draftRepository';
import { getThumbnailPath } from '../drafts/paths';
import type { PixelWorker } from '../interfaces';
import type { PreviewRenderer } from './previewRenderer';

/** Replaces an outdated or missing thumbnail with one drawn from the preview. */
export async function updateThumbnail(
  pixelWorker: PixelWorker,
  repository: DraftRepository,
  renderer: PreviewRenderer,
): Promise<void> {
  const { doc, history } = repository.draftStore.getState();
  const thumbnailPath = getThumbnailPath(getCurrentEntryId(history));
  if (repository.getThumbnailPath() === thumbnailPath && repository.hasFile(thumbnailPath)) return;
  await renderer.waitUntilIdle();
  if (repository.isClosed()) return;
  // The save that follows a newer change updates the thumbnail instead.
  if (repository.draftStore.getState().history !== history || repository.hasUnsavedChanges())
    return;

  const { images, resources, retain } = renderer.previewStore.getState().preview;
  const releaseImages = retain();
  const png = await pixelWorker
    .runTask(encodeThumbnail, { doc, images, resources })
    .finally(releaseImages);
  await repository.writeThumbnail(thumbnailPath, png);
}
