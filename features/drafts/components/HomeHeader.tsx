import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { COLORS } from '@/constants/colors';
import { SHADOWS } from '@/constants/shadows';
import { SPACING } from '@/constants/spacing';

import { formatCount } from '../formatting';

interface HomeHeaderProps {
  draftCount: number;
  onStartBatch(): void;
}

export function HomeHeader({ draftCount, onStartBatch }: HomeHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>
      <View style={styles.text}>
        <AppText variant="title" accessibilityRole="header" isCompact>
          Drafts
        </AppText>
        <AppText variant="subtitle" color="textSecondary" isCompact>
          {draftCount === 0 ? 'On this device' : formatCount(draftCount, 'draft')}
        </AppText>
      </View>
      <Button
        label="Batch"
        accessibilityHint="Removes the background from many photos at once"
        icon="layers"
        variant="tinted"
        size="small"
        onPress={onStartBatch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.header,
  },
  text: { flex: 1 },
});
