import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { COLORS } from '@/constants/colors';
import { TABLET_SCALE } from '@/constants/layout';
import { RADII } from '@/constants/radii';
import { SHADOWS } from '@/constants/shadows';
import { SPACING } from '@/constants/spacing';
import { useIsTablet } from '@/hooks/useIsTablet';

interface CardProps extends ViewProps {
  padding?: number;
}

export function Card({ padding = SPACING.lg, style, ...viewProps }: CardProps): ReactElement {
  const sizeStyle = useIsTablet()
    ? { padding: padding * TABLET_SCALE, borderRadius: RADII.xl }
    : { padding, borderRadius: RADII.lg };
  return <View {...viewProps} style={[styles.card, sizeStyle, style]} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: COLORS.surface, boxShadow: SHADOWS.tile },
});
