import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { createDraftsStore, type DraftsState, type DraftsStore } from '@/stores/draftsStore';
import {
  createSettingsStore,
  type SettingsState,
  type SettingsStore,
} from '@/stores/settingsStore';

import { useServices } from './ServicesProvider';
import { useRequiredContext } from './useRequiredContext';

interface Stores {
  draftsStore: DraftsStore;
  settingsStore: SettingsStore;
}

const StoresContext = createContext<Stores | null>(null);

export function StoresProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [stores] = useState<Stores>(() => ({
    draftsStore: createDraftsStore(services.draftLibrary),
    settingsStore: createSettingsStore(services.keyValueStorage),
  }));
  return <StoresContext value={stores}>{children}</StoresContext>;
}

function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresProvider');
}

export function useDrafts<Selection>(selector: (state: DraftsState) => Selection): Selection {
  return useStore(useStores().draftsStore, selector);
}

export function useSettings<Selection>(selector: (state: SettingsState) => Selection): Selection {
  return useStore(useStores().settingsStore, selector);
}
