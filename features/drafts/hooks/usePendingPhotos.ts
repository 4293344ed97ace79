import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesProvider';
import type { RootNavigation } from '@/navigation/types';
import { ignoreError } from '@/services/tasks';

/**
 * Imports a selection that finished after Android destroyed the activity. Without one, any picker
 * copies were orphaned by a crash and are deleted.
 */
export function usePendingPhotos(): void {
  const { picker } = useServices();
  const navigation = useNavigation<RootNavigation>();

  useEffect(() => {
    async function recoverSelection(): Promise<void> {
      const pendingPhotos = await picker.takePendingPhotos();
      if (pendingPhotos.length === 0) return picker.deleteCopies();
      const mode = pendingPhotos.length === 1 ? 'single' : 'batch';
      navigation.navigate('Picker', { mode, pendingPhotos });
    }

    recoverSelection().catch(ignoreError);
  }, [picker, navigation]);
}
