import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';

export const PANEL_PADDING = SPACING.md;
export const ROW_GAP = SPACING.sm;

/** A row that scrolls horizontally across the panel's padding, and is centered when it fits. */
export function ScrollRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PANEL_PADDING },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: ROW_GAP,
    paddingHorizontal: PANEL_PADDING,
  },
});
