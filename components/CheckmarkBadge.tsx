import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/radii';

import { Icon } from './Icon';

interface CheckmarkBadgeProps {
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** Marks a selected tile or card. */
export function CheckmarkBadge({ size = 20, style }: CheckmarkBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { width: size, height: size }, style]}>
      <Icon name="check" size={Math.round(size * 0.65)} color="textInverse" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: COLORS.primary,
  },
});
