import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { SPACING } from '@/constants/spacing';

import type { BatchSummary } from '../batchSummary';

interface BatchStatusCardProps extends PropsWithChildren {
  summary: BatchSummary;
  trailing?: ReactNode;
}

export function BatchStatusCard({
  summary: { title, detail, fraction },
  trailing,
  children,
}: BatchStatusCardProps): ReactElement {
  return (
    <Card padding={SPACING.md} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText weight="semibold" accessibilityRole="header">
            {title}
          </AppText>
          <AppText variant="label" weight="regular" color="textSecondary">
            {detail}
          </AppText>
        </View>
        {trailing}
      </View>
      {fraction !== null && <ProgressBar label={title} fraction={fraction} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, margin: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1, gap: 2 },
});
