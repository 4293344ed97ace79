import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesProvider';
import type { AppStatus } from '@/services/interfaces';

/** Calls `onStatusChange` on every app state change while the component is mounted. */
export function useAppStatusListener(onStatusChange: (status: AppStatus) => void): void {
  const { appState } = useServices();
  const handleStatusChange = useEffectEvent(onStatusChange);

  useEffect(() => appState.subscribe((status) => handleStatusChange(status)), [appState]);
}
