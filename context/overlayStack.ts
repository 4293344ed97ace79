import type { ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { OverlayPresence } from '@/components/overlay/useOverlayTransition';

export interface OverlayEntry {
  key: number;
  /** False during the exit transition. */
  isOpen: boolean;
  isModal: boolean;
  render(presence: OverlayPresence): ReactElement;
  dismiss(): void;
  remove(): void;
}

export type CloseOverlay<Result> = (result: Result | null) => void;

interface OverlayRequest<Result> {
  isModal: boolean;
  render(presence: OverlayPresence, close: CloseOverlay<Result>): ReactElement;
  /** Replaces the default response to Android Back, which is `close(null)`. */
  onDismiss?(close: CloseOverlay<Result>): void;
  /** Closes the overlay with null on abort. */
  signal?: AbortSignal;
}

export interface OverlayStack {
  /** The mounted overlays, back to front. */
  store: StoreApi<{ entries: readonly OverlayEntry[] }>;
  /** Resolves when the overlay starts to close, so the next one can open during its exit. */
  openOverlay<Result>(request: OverlayRequest<Result>): Promise<Result | null>;
}

export function findTopmostModal(entries: readonly OverlayEntry[]): OverlayEntry | undefined {
  return entries.findLast((entry) => entry.isOpen && entry.isModal);
}

export function createOverlayStack(): OverlayStack {
  const store = createStore<{ entries: readonly OverlayEntry[] }>(() => ({ entries: [] }));
  let nextKey = 0;

  function openOverlay<Result>(request: OverlayRequest<Result>): Promise<Result | null> {
    const key = nextKey++;
    return new Promise((resolve) => {
      function close(result: Result | null): void {
        store.setState(({ entries }) => ({
          entries: entries.map((entry) =>
            entry.key === key ? { ...entry, isOpen: false } : entry,
          ),
        }));
        resolve(result);
      }

      function remove(): void {
        store.setState(({ entries }) => ({
          entries: entries.filter((entry) => entry.key !== key),
        }));
      }

      const newEntry: OverlayEntry = {
        key,
        isOpen: true,
        isModal: request.isModal,
        render: (presence) => request.render(presence, close),
        dismiss: () => (request.onDismiss === undefined ? close(null) : request.onDismiss(close)),
        remove,
      };
      request.signal?.addEventListener('abort', () => close(null));
      store.setState(({ entries }) => ({ entries: [...entries, newEntry] }));
    });
  }

  return { store, openOverlay };
}
