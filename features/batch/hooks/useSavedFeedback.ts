import { useEffect } from 'react';

import { useOverlays } from '@/context/OverlayProvider';
import { useServices } from '@/context/ServicesProvider';
import { getPhaseProgress, isBatchFinished } from '@/services/batch/batch';

import { useBatchQueue } from '../components/BatchProvider';

/** Confirms with a toast and haptics when Save all has saved its last photo. */
export function useSavedFeedback(): void {
  const { haptics } = useServices();
  const overlays = useOverlays();
  const { store } = useBatchQueue();

  useEffect(
    () =>
      store.subscribe(({ batch }, previousState) => {
        const wasExporting = getPhaseProgress(previousState.batch)?.phase === 'export';
        const hasSavedItem = batch.items.some((item) => item.exportStatus === 'saved');
        if (!wasExporting || !hasSavedItem || !isBatchFinished(batch)) return;
        haptics.playFeedback('success');
        overlays.showToast('Saved', 'success');
      }),
    [store, haptics, overlays],
  );
}
