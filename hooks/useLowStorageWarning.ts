import { useOverlays } from '@/context/OverlayProvider';
import { useServices } from '@/context/ServicesProvider';

/** Returns a function that warns when storage is low, and resolves to whether to continue. */
export function useLowStorageWarning(): () => Promise<boolean> {
  const { draftLibrary } = useServices();
  const overlays = useOverlays();

  return async () => {
    if (!(await draftLibrary.isStorageLow())) return true;
    return overlays.confirmAction({
      title: 'Storage is almost full',
      message:
        'Less than 100 MB is free, so your work might not be saved. Delete drafts you no longer need to make room.',
      confirmLabel: 'Continue',
    });
  };
}
