import { useOverlays } from '@/context/OverlayProvider';
import { useServices } from '@/context/ServicesProvider';
import { ensurePermission } from '@/services/permissions';

/** Returns a function that resolves to whether write access is granted, and explains a denial. */
export function useGalleryPermission(): () => Promise<boolean> {
  const { gallery } = useServices();
  const overlays = useOverlays();

  return async () => {
    if (await ensurePermission(gallery)) return true;
    void overlays.showPermissionDialog({
      title: 'Allow saving to your photos',
      message:
        'Cutleaf needs permission to add pictures to your gallery. Turn it on in settings, then save again.',
    });
    return false;
  };
}
