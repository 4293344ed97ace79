import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '@/constants/layout';
import { SPACING } from '@/constants/spacing';

interface ScrollPageProps extends PropsWithChildren {
  gap?: number;
  /** Set when no footer or tab bar lies between the page and the home bar. */
  hasBottomInset?: boolean;
}

/** One scrolling column, centered on tablets. */
export function ScrollPage({
  gap = SPACING.xl,
  hasBottomInset = false,
  children,
}: ScrollPageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.lg + (hasBottomInset ? insets.bottom : 0);
  return (
    <ScrollView contentContainerStyle={[styles.content, { gap, paddingBottom }]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.lg,
  },
});
