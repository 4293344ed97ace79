import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/colors';
import { MAX_CONTENT_WIDTH } from '@/constants/layout';
import { SPACING } from '@/constants/spacing';

/** Holds a screen's main actions above the home bar. `style` applies to the content. */
export function Footer({ style, ...viewProps }: ViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      <View {...viewProps} style={[styles.content, style]} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { backgroundColor: COLORS.surface, borderTopWidth: 1, borderColor: COLORS.border },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
});
