import { useNavigation } from '@react-navigation/native';

import { useOverlays } from '@/context/OverlayProvider';
import { useGalleryPermission } from '@/hooks/useGalleryPermission';
import { useLowStorageWarning } from '@/hooks/useLowStorageWarning';
import type { RootNavigation } from '@/navigation/types';
import { getPhaseProgress, isPending, type BatchOutput } from '@/services/batch/batch';

import { useBatchQueue } from '../components/BatchProvider';

/** Each boolean result is false when the user backed out or denied access. */
interface BatchActions {
  pickBatchPhotos(): Promise<void>;
  exportDrafts(draftIds: readonly string[]): Promise<boolean>;
  saveAll(output: BatchOutput): Promise<boolean>;
  resumeBatch(): Promise<void>;
  closeBatch(): Promise<void>;
}

export function useBatchActions(): BatchActions {
  const navigation = useNavigation<RootNavigation>();
  const overlays = useOverlays();
  const batchQueue = useBatchQueue();
  const confirmLowStorage = useLowStorageWarning();
  const ensureGalleryPermission = useGalleryPermission();

  async function confirmEndOfBatch(): Promise<boolean> {
    if (!batchQueue.store.getState().batch.items.some(isPending)) return true;
    return overlays.confirmAction({
      title: 'End the unfinished batch?',
      message: "Its drafts stay on Home, but the work that is still waiting won't be done.",
      confirmLabel: 'End batch',
      isDestructive: true,
    });
  }

  return {
    async pickBatchPhotos() {
      if ((await confirmEndOfBatch()) && (await confirmLowStorage())) {
        navigation.navigate('Picker', { mode: 'batch' });
      }
    },

    async exportDrafts(draftIds) {
      if (!(await confirmEndOfBatch())) return false;
      await batchQueue.startWithDrafts(draftIds);
      navigation.navigate('BatchExport', { discardsBatchOnExit: true });
      return true;
    },

    async saveAll(output) {
      if (!(await ensureGalleryPermission()) || !(await confirmLowStorage())) return false;
      batchQueue.saveAll(output);
      return true;
    },

    async resumeBatch() {
      const isExporting = getPhaseProgress(batchQueue.store.getState().batch)?.phase === 'export';
      if (isExporting && !(await ensureGalleryPermission())) return;
      if (await confirmLowStorage()) batchQueue.resume();
    },

    async closeBatch() {
      if (await confirmEndOfBatch()) await batchQueue.discard();
    },
  };
}
