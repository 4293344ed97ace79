import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/radii';
import { SPACING } from '@/constants/spacing';

interface ActionTileProps {
  label: string;
  /** Displayed instead of `label`. */
  text?: string;
  icon: IconName;
  /** Clockwise degrees. */
  iconRotation?: number;
  isPrimary?: boolean;
  onPress(): void;
}

export function ActionTile({
  label,
  text = label,
  icon,
  iconRotation = 0,
  isPrimary = false,
  onPress,
}: ActionTileProps): ReactElement {
  const contentColor = isPrimary ? 'textInverse' : 'textPrimary';
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.tile, isPrimary && styles.primary]}
    >
      <View style={{ transform: [{ rotate: `${iconRotation}deg` }] }}>
        <Icon name={icon} size={22} color={contentColor} />
      </View>
      <AppText
        variant="small"
        weight="medium"
        color={contentColor}
        align="center"
        isCompact
        numberOfLines={2}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 78,
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surfaceMuted,
  },
  primary: { backgroundColor: COLORS.primaryDark },
});
