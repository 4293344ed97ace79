import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesProvider';
import type { RootNavigation } from '@/navigation/types';
import { takeInterruptedPickDraftId } from '@/services/backgroundPick';
import { ignoreError } from '@/services/tasks';

/**
 * Imports a selection that finished after Android destroyed the activity. Without one, any picker
 * copies were orphaned by a crash and are deleted.
 */
export function usePendingPhotos(): void {
  const services = useServices();
  const navigation = useNavigation<RootNavigation>();

  useEffect(() => {
    async function recoverSelection(): Promise<void> {
      const draftId = await takeInterruptedPickDraftId(services);
      const pendingPhotos = await services.picker.takePendingPhotos();
      if (pendingPhotos.length === 0) return services.picker.deleteCopies();
      if (draftId !== null) {
        return navigation.navigate('Editor', { draftId, pendingBackgroundPhoto: pendingPhotos[0] });
      }
      const mode = pendingPhotos.length === 1 ? 'single' : 'batch';
      navigation.navigate('Picker', { mode, pendingPhotos });
    }

    recoverSelection().catch(ignoreError);
  }, [services, navigation]);
}
