import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { COLORS, type ColorName } from '@/constants/colors';
import { RADII } from '@/constants/radii';
import { SHADOWS } from '@/constants/shadows';

interface CanvasIconProps {
  icon: IconName;
  color?: ColorName;
}

/** An icon in a white circle, legible over any photo. */
export function CanvasIcon({ icon, color = 'textPrimary' }: CanvasIconProps): ReactElement {
  return (
    <View style={styles.circle}>
      <Icon name={icon} size={16} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 32,
    height: 32,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: COLORS.track,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.control,
  },
});
