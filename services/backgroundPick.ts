import type { PickedPhoto, Services } from './interfaces';
import { ignoreError } from './tasks';

/** Holds a draft's id while the picker is open for its background, and is empty otherwise. */
const DRAFT_ID_KEY = 'backgroundPickDraftId';

/** Records `draftId` during the pick, because Android may destroy the activity in the meantime. */
export async function pickBackgroundPhoto(
  { picker, keyValueStorage }: Services,
  draftId: string,
): Promise<PickedPhoto[]> {
  await keyValueStorage.setItem(DRAFT_ID_KEY, draftId).catch(ignoreError);
  try {
    return await picker.pickPhotos(1);
  } finally {
    await keyValueStorage.setItem(DRAFT_ID_KEY, '').catch(ignoreError);
  }
}

/** Returns, once, the draft whose background was being picked when the last process ended. */
export async function takeInterruptedPickDraftId({
  keyValueStorage,
}: Services): Promise<string | null> {
  const draftId = await keyValueStorage.getItem(DRAFT_ID_KEY);
  if (!draftId) return null;
  await keyValueStorage.setItem(DRAFT_ID_KEY, '');
  return draftId;
}
