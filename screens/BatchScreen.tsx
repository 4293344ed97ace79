import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { MAX_SOURCE_LONG_EDGE } from '@/core/imageFile/limits';
import { summarizeBatch } from '@/features/batch/batchSummary';
import { BatchGrid } from '@/features/batch/components/BatchGrid';
import { useBatchQueue, useBatchState } from '@/features/batch/components/BatchProvider';
import { BatchStatusCard } from '@/features/batch/components/BatchStatusCard';
import { useBatchActions } from '@/features/batch/hooks/useBatchActions';
import { useSavedFeedback } from '@/features/batch/hooks/useSavedFeedback';
import { formatCount } from '@/features/drafts/formatting';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { RootScreenProps } from '@/navigation/types';
import { isExportable } from '@/services/batch/batch';

export function BatchScreen({ navigation }: RootScreenProps<'Batch'>): ReactElement {
  const batchQueue = useBatchQueue();
  const batchState = useBatchState();
  const { resumeBatch } = useBatchActions();
  const { items } = batchState.batch;
  const summary = summarizeBatch(batchState);
  const downscaledCount = items.filter((item) => item.wasDownscaled).length;
  useAnnouncement(summary.title);
  useSavedFeedback();

  function openExport(): void {
    navigation.navigate('BatchExport', { discardsBatchOnExit: false });
  }

  function finishBatch(): void {
    navigation.goBack();
    void batchQueue.discard();
  }

  const primaryButton = { size: 'large', style: styles.button } as const;
  const secondaryButton = { ...primaryButton, variant: 'outline' } as const;
  const hasExportableItem = items.some(isExportable);

  return (
    <Screen>
      <Header title="Batch" onBack={navigation.goBack} />
      <BatchGrid
        header={
          <BatchStatusCard summary={summary}>
            {downscaledCount > 0 && (
              <AppText variant="small" color="textSecondary">
                {`${formatCount(downscaledCount, 'large photo')} reduced to ${MAX_SOURCE_LONG_EDGE} px`}
              </AppText>
            )}
          </BatchStatusCard>
        }
      />
      <Footer style={styles.footer}>
        {summary.stage === 'running' && (
          <Button {...secondaryButton} label="Cancel" onPress={batchQueue.cancel} />
        )}
        {summary.stage === 'stopped' && (
          <>
            <Button
              {...secondaryButton}
              label="Skip the rest"
              onPress={hasExportableItem ? batchQueue.dropPendingWork : finishBatch}
            />
            <Button {...primaryButton} label="Resume" onPress={resumeBatch} />
          </>
        )}
        {summary.stage === 'review' && (
          <Button {...primaryButton} label="Export all" onPress={openExport} />
        )}
        {summary.stage === 'finished' && (
          <>
            {hasExportableItem && (
              <Button {...secondaryButton} label="Export again" onPress={openExport} />
            )}
            <Button {...primaryButton} label="Done" onPress={finishBatch} />
          </>
        )}
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
