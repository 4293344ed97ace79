import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/colors';
import { MIN_TOUCH_TARGET } from '@/constants/layout';
import { SPACING } from '@/constants/spacing';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title?: string;
  /** Rendered in the center, for a header without `title`. */
  children?: ReactNode;
  /** Adds the Back button. */
  onBack?(): void;
  trailing?: ReactNode;
}

/** The top bar of a screen, including the status bar inset. */
export function Header({ title, children, onBack, trailing }: HeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        <View style={styles.side}>
          {onBack !== undefined && (
            <IconButton icon="arrow-left" label="Back" iconSize={24} onPress={() => onBack()} />
          )}
        </View>
        {title !== undefined && (
          <AppText variant="heading" accessibilityRole="header" isCompact style={styles.title}>
            {title}
          </AppText>
        )}
        {children}
        <View style={[styles.side, styles.trailing]}>{trailing}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: COLORS.surface, borderBottomWidth: 1, borderColor: COLORS.border },
  row: { minHeight: 64, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  side: { flex: 1, minWidth: MIN_TOUCH_TARGET, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
