import { useEffect, useEffectEvent, useState } from 'react';

import type { UserMessage } from '@/context/overlays';
import { useServices } from '@/context/ServicesProvider';
import { useAppStatusListener } from '@/hooks/useAppStatusListener';
import type { PickedPhoto } from '@/services/interfaces';
import { ensurePermission } from '@/services/permissions';

import { getImportErrorMessage, PHOTO_UNAVAILABLE_MESSAGE } from '../importErrorMessage';

type PickingState =
  { status: 'picking' | 'importing' | 'denied' } | { status: 'failed'; message: UserMessage };

interface PhotoPickingOptions {
  selectionLimit: number;
  /** Imported on mount instead of opening the system picker. */
  pendingPhotos: PickedPhoto[] | undefined;
  /** Receives at least one photo. A rejection is shown as an import error. */
  onPick(photos: PickedPhoto[]): Promise<void>;
  onCancel(): void;
}

/** Opens the system picker on mount, and again when access is granted in the system settings. */
export function usePhotoPicking({
  selectionLimit,
  pendingPhotos,
  onPick,
  onCancel,
}: PhotoPickingOptions): { state: PickingState; pickAgain(): void } {
  const { picker } = useServices();
  const [state, setState] = useState<PickingState>({ status: 'picking' });

  /** Resolves to null when access is denied. */
  async function requestPhotos(): Promise<PickedPhoto[] | null> {
    return (await ensurePermission(picker)) ? picker.pickPhotos(selectionLimit) : null;
  }

  function handleSelection(photos: PickedPhoto[] | null): void {
    if (photos === null) {
      setState({ status: 'denied' });
    } else if (photos.length === 0) {
      onCancel();
    } else {
      setState({ status: 'importing' });
      onPick(photos).catch((error: unknown) =>
        setState({ status: 'failed', message: getImportErrorMessage(error) }),
      );
    }
  }

  function awaitSelection(selection: Promise<PickedPhoto[] | null>): void {
    selection.then(handleSelection, () =>
      setState({ status: 'failed', message: PHOTO_UNAVAILABLE_MESSAGE }),
    );
  }

  function pickAgain(): void {
    setState({ status: 'picking' });
    awaitSelection(requestPhotos());
  }

  const startPicking = useEffectEvent(() =>
    awaitSelection(Promise.resolve(pendingPhotos ?? requestPhotos())),
  );
  useEffect(() => startPicking(), []);

  useAppStatusListener(async (status) => {
    if (status !== 'active' || state.status !== 'denied') return;
    if ((await picker.getPermission()).isGranted) pickAgain();
  });

  return { state, pickAgain };
}
