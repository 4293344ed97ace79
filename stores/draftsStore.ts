import { createStore, type StoreApi } from 'zustand';

import type { DraftLibrary, DraftList } from '@/services/drafts/types';

export interface DraftsState extends DraftList {
  loadStatus: 'loading' | 'loaded' | 'failed';
  loadDrafts(): Promise<void>;
}

export type DraftsStore = StoreApi<DraftsState>;

/** Mirrors the list of `draftLibrary` for as long as the app runs. */
export function createDraftsStore(draftLibrary: DraftLibrary): DraftsStore {
  const store = createStore<DraftsState>()((set, get) => ({
    items: [],
    totalCount: 0,
    loadStatus: 'loading',

    loadDrafts: async () => {
      set({ loadStatus: 'loading' });
      try {
        await draftLibrary.loadDrafts();
      } catch {
        // A failure after the list was published concerns cleanup, which the next start repeats.
        if (get().loadStatus === 'loading') set({ loadStatus: 'failed' });
      }
    },
  }));
  draftLibrary.subscribe((list) => store.setState({ ...list, loadStatus: 'loaded' }));
  return store;
}
