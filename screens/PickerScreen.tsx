import type { ReactElement } from 'react';

import { ErrorLayout } from '@/components/ErrorLayout';
import { Header } from '@/components/Header';
import { LoadingIndicator } from '@/components/loading/LoadingIndicator';
import { Screen } from '@/components/Screen';
import { useOverlays } from '@/context/OverlayProvider';
import { useServices } from '@/context/ServicesProvider';
import { useSettings } from '@/context/StoresProvider';
import { MAX_SOURCE_LONG_EDGE } from '@/core/imageFile/limits';
import { useBatchQueue } from '@/features/batch/components/BatchProvider';
import { usePhotoPicking } from '@/features/drafts/hooks/usePhotoPicking';
import { PHOTO_ACCESS_DENIED_MESSAGE } from '@/features/drafts/importErrorMessage';
import type { RootScreenProps } from '@/navigation/types';
import { MAX_BATCH_SIZE } from '@/services/batch/batch';
import type { PickedPhoto } from '@/services/interfaces';

export function PickerScreen({ route, navigation }: RootScreenProps<'Picker'>): ReactElement {
  const services = useServices();
  const overlays = useOverlays();
  const batchQueue = useBatchQueue();
  const autoRemove = useSettings((settings) => settings.autoRemove);
  const isBatch = route.params.mode === 'batch';

  // The user can leave while a photo is being fetched or imported, hence each focus check.
  function returnHome(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  async function createDraft([photo]: PickedPhoto[]): Promise<void> {
    const { draftId, wasDownscaled } = await services.draftLibrary.createDraft(photo);
    if (wasDownscaled) overlays.showToast(`Large photo reduced to ${MAX_SOURCE_LONG_EDGE} px`);
    if (navigation.isFocused()) navigation.replace('Editor', { draftId, autoRemove });
  }

  async function startBatch(photos: PickedPhoto[]): Promise<void> {
    await batchQueue.startWithPhotos(photos);
    if (navigation.isFocused()) navigation.replace('Batch');
  }

  const { state, pickAgain } = usePhotoPicking({
    selectionLimit: isBatch ? MAX_BATCH_SIZE : 1,
    pendingPhotos: route.params.pendingPhotos,
    onPick: isBatch ? startBatch : createDraft,
    onCancel: returnHome,
  });
  const homeAction = { label: 'Back to Home', onPress: returnHome };
  const photoNoun = isBatch ? 'photos' : 'photo';

  return (
    <Screen>
      <Header title={isBatch ? 'New batch' : 'New edit'} onBack={returnHome} />
      {state.status === 'picking' && <LoadingIndicator message={`Getting your ${photoNoun}…`} />}
      {state.status === 'importing' && <LoadingIndicator message={`Opening your ${photoNoun}…`} />}
      {state.status === 'denied' && (
        <ErrorLayout
          {...PHOTO_ACCESS_DENIED_MESSAGE}
          icon="lock"
          primaryAction={{ label: 'Open settings', onPress: () => services.openSystemSettings() }}
          secondaryAction={homeAction}
        />
      )}
      {state.status === 'failed' && (
        <ErrorLayout
          {...state.message}
          primaryAction={{ label: 'Choose again', onPress: pickAgain }}
          secondaryAction={homeAction}
        />
      )}
    </Screen>
  );
}
