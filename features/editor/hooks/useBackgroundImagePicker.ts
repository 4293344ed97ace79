import { useOverlays } from '@/context/OverlayProvider';
import type { UserMessage } from '@/context/overlays';
import { useServices } from '@/context/ServicesProvider';
import {
  getImportErrorMessage,
  PHOTO_ACCESS_DENIED_MESSAGE,
  PHOTO_UNAVAILABLE_MESSAGE,
} from '@/features/drafts/importErrorMessage';
import { pickBackgroundPhoto } from '@/services/backgroundPick';
import type { PickedPhoto } from '@/services/interfaces';
import { ensurePermission } from '@/services/permissions';

import { useEditor } from '../components/EditorProvider';

interface BackgroundImagePicker {
  /** Lets the user pick a photo, and makes it the background. */
  pickBackgroundImage(): Promise<void>;
  /** Makes the photo that `getPhotos` resolves to the background, with progress and errors shown. */
  importBackgroundImage(getPhotos: () => Promise<PickedPhoto[]>): Promise<void>;
}

export function useBackgroundImagePicker(): BackgroundImagePicker {
  const { session } = useEditor();
  const services = useServices();
  const overlays = useOverlays();

  /** Resolves to the reason of a failure, or to null. */
  async function setBackgroundImage(
    selection: Promise<PickedPhoto[]>,
  ): Promise<UserMessage | null> {
    const photos = await selection.catch(() => null);
    if (photos === null) return PHOTO_UNAVAILABLE_MESSAGE;
    if (photos.length === 0) return null;
    return session.setBackgroundImage(photos[0]).then(() => null, getImportErrorMessage);
  }

  async function importBackgroundImage(getPhotos: () => Promise<PickedPhoto[]>): Promise<void> {
    const errorMessage = await overlays.runWithLoading('Getting your photo…', () =>
      setBackgroundImage(getPhotos()),
    );
    if (errorMessage !== null) await overlays.showMessage(errorMessage);
  }

  async function pickBackgroundImage(): Promise<void> {
    if (await ensurePermission(services.picker)) {
      await importBackgroundImage(() =>
        pickBackgroundPhoto(services, session.getSnapshot().draftId),
      );
    } else {
      await overlays.showPermissionDialog(PHOTO_ACCESS_DENIED_MESSAGE);
    }
  }

  return { pickBackgroundImage, importBackgroundImage };
}
