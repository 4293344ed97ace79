import { useOverlays } from '@/context/OverlayProvider';
import type { UserMessage } from '@/context/overlays';
import { useServices } from '@/context/ServicesProvider';
import {
  getImportErrorMessage,
  PHOTO_ACCESS_DENIED_MESSAGE,
  PHOTO_UNAVAILABLE_MESSAGE,
} from '@/features/drafts/importErrorMessage';
import { ensurePermission } from '@/services/permissions';

import { useEditor } from '../components/EditorProvider';

/** Returns a function that lets the user pick a photo and makes it the background. */
export function useBackgroundImagePicker(): () => Promise<void> {
  const { session } = useEditor();
  const { picker } = useServices();
  const overlays = useOverlays();

  /** Resolves to the reason of a failure, or to null. */
  async function importBackgroundImage(): Promise<UserMessage | null> {
    const photos = await picker.pickPhotos(1).catch(() => null);
    if (photos === null) return PHOTO_UNAVAILABLE_MESSAGE;
    if (photos.length === 0) return null;
    return session.setBackgroundImage(photos[0]).then(() => null, getImportErrorMessage);
  }

  return async () => {
    if (!(await ensurePermission(picker))) {
      await overlays.showPermissionDialog(PHOTO_ACCESS_DENIED_MESSAGE);
      return;
    }
    const errorMessage = await overlays.runWithLoading(
      'Getting your photo…',
      importBackgroundImage,
    );
    if (errorMessage !== null) await overlays.showMessage(errorMessage);
  };
}
