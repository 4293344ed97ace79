import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesProvider';
import { useRequiredContext } from '@/context/useRequiredContext';
import { EXPORT_PRESETS } from '@/features/export/config/presets';
import { createBatchQueue, type BatchQueue } from '@/services/batch/batchQueue';
import type { BatchState } from '@/services/batch/batchRunner';

const BatchQueueContext = createContext<BatchQueue | null>(null);

/** Owns the queue above the navigator, so a batch continues on every screen. */
export function BatchProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [batchQueue] = useState(() => createBatchQueue(services, EXPORT_PRESETS));

  useEffect(() => {
    void batchQueue.load();
    // Android can destroy the activity and keep the process. The next mount creates a new queue.
    return () => void batchQueue.pause();
  }, [batchQueue]);

  return <BatchQueueContext value={batchQueue}>{children}</BatchQueueContext>;
}

export function useBatchQueue(): BatchQueue {
  return useRequiredContext(BatchQueueContext, 'BatchProvider');
}

export function useBatchState(): BatchState {
  return useStore(useBatchQueue().store);
}
