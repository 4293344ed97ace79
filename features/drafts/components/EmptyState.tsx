import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SPACING } from '@/constants/spacing';
import { BatchBanner } from '@/features/batch/components/BatchBanner';

import { EmptyIllustration } from './EmptyIllustration';

export function EmptyState({ onNewEdit }: { onNewEdit(): void }): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.scrollContent}>
      <BatchBanner />
      <View style={styles.content}>
        <EmptyIllustration />
        <View style={styles.text}>
          <AppText variant="title" align="center" accessibilityRole="header">
            No drafts yet
          </AppText>
          <AppText color="textSecondary" align="center">
            Pick a photo and remove its background in one tap.
          </AppText>
        </View>
        <Button label="New edit" icon="plus" variant="tinted" size="large" onPress={onNewEdit} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, padding: SPACING.xs },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.md,
  },
  text: { gap: SPACING.sm },
});
