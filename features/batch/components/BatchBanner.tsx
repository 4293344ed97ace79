import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { SPACING } from '@/constants/spacing';
import type { RootNavigation } from '@/navigation/types';

import { summarizeBatch } from '../batchSummary';
import { useBatchActions } from '../hooks/useBatchActions';
import { useBatchState } from './BatchProvider';
import { BatchStatusCard } from './BatchStatusCard';

/** Home's link to an unfinished batch. After a crash it is the offer to resume. */
export function BatchBanner(): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const summary = summarizeBatch(useBatchState());
  const { resumeBatch, closeBatch } = useBatchActions();
  if (summary.stage === 'finished') return null;

  const detail =
    summary.stage === 'review' ? 'Your batch is waiting to be exported.' : summary.detail;
  const openBatch = (): void => navigation.navigate('Batch');

  function resumeAndOpenBatch(): void {
    openBatch();
    void resumeBatch();
  }

  return (
    <BatchStatusCard
      summary={{ ...summary, detail }}
      trailing={
        <IconButton
          icon="x"
          label="Close batch"
          color="textSecondary"
          onPress={closeBatch}
          style={styles.closeButton}
        />
      }
    >
      <View style={styles.actions}>
        <Button
          label="View batch"
          variant="outline"
          size="small"
          onPress={openBatch}
          style={styles.action}
        />
        {summary.stage === 'stopped' && (
          <Button label="Resume" size="small" onPress={resumeAndOpenBatch} style={styles.action} />
        )}
      </View>
    </BatchStatusCard>
  );
}

const styles = StyleSheet.create({
  closeButton: { marginTop: -SPACING.sm, marginRight: -SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
