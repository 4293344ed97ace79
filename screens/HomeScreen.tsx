import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ErrorLayout } from '@/components/ErrorLayout';
import { LoadingIndicator } from '@/components/loading/LoadingIndicator';
import { Screen } from '@/components/Screen';
import { useDrafts } from '@/context/StoresProvider';
import { useBatchActions } from '@/features/batch/hooks/useBatchActions';
import { DraftGrid } from '@/features/drafts/components/DraftGrid';
import { EmptyState } from '@/features/drafts/components/EmptyState';
import { HomeHeader } from '@/features/drafts/components/HomeHeader';
import { NewEditButton } from '@/features/drafts/components/NewEditButton';
import { SelectionBar } from '@/features/drafts/components/SelectionBar';
import { useDraftSelection } from '@/features/drafts/hooks/useDraftSelection';
import { usePendingPhotos } from '@/features/drafts/hooks/usePendingPhotos';
import { useLowStorageWarning } from '@/hooks/useLowStorageWarning';
import type { RootNavigation } from '@/navigation/types';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { items, totalCount, loadStatus, loadDrafts } = useDrafts((state) => state);
  const selection = useDraftSelection(items);
  const { pickBatchPhotos } = useBatchActions();
  const confirmLowStorage = useLowStorageWarning();
  usePendingPhotos();

  async function startNewEdit(): Promise<void> {
    if (await confirmLowStorage()) navigation.navigate('Picker', { mode: 'single' });
  }

  function renderContent(): ReactElement {
    if (loadStatus === 'loading') return <LoadingIndicator message="Loading your drafts…" />;
    if (loadStatus === 'failed') {
      return (
        <ErrorLayout
          title="Couldn't load your drafts"
          message="Nothing has been deleted. Try again, or restart Cutleaf."
          primaryAction={{ label: 'Try again', onPress: loadDrafts }}
        />
      );
    }
    if (items.length === 0) return <EmptyState onNewEdit={startNewEdit} />;
    return (
      <>
        {selection.isActive && <SelectionBar selection={selection} />}
        <DraftGrid drafts={items} selection={selection} />
        {!selection.isActive && <NewEditButton onPress={startNewEdit} />}
      </>
    );
  }

  return (
    <Screen>
      <HomeHeader draftCount={totalCount} onStartBatch={pickBatchPhotos} />
      {renderContent()}
    </Screen>
  );
}
