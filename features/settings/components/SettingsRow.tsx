import type { ReactElement } from 'react';
import { StyleSheet, Switch, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { RowText, type RowTextProps } from '@/components/RowText';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/radii';
import { SPACING } from '@/constants/spacing';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';

interface SettingsRowProps extends RowTextProps {
  icon: IconName;
  value?: string;
  /** Makes the whole row a switch. */
  isChecked?: boolean;
  onPress(): void;
}

export function SettingsRow({
  icon,
  label,
  description,
  value,
  isChecked,
  isDestructive = false,
  onPress,
}: SettingsRowProps): ReactElement {
  // Large text needs the icon's width to wrap between words.
  const hasIcon = useWindowDimensions().fontScale <= COMPACT_MAX_FONT_SCALE;
  return (
    <Touchable
      accessibilityRole={isChecked === undefined ? 'button' : 'switch'}
      accessibilityLabel={value === undefined ? label : `${label}, ${value}`}
      accessibilityHint={description}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      {hasIcon && (
        <View style={[styles.iconSquare, isDestructive && styles.destructiveIconSquare]}>
          <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'primary'} />
        </View>
      )}
      <RowText label={label} description={description} isDestructive={isDestructive} />
      <View aria-hidden style={styles.accessory}>
        {value !== undefined && (
          <AppText variant="label" color="primaryDark" isCompact>
            {value}
          </AppText>
        )}
        {isChecked === undefined ? (
          <Icon name="chevron-right" color="iconSubtle" />
        ) : (
          <Switch
            value={isChecked}
            trackColor={{ false: COLORS.illustration, true: COLORS.primary }}
            thumbColor={COLORS.surface}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  iconSquare: {
    width: 44,
    height: 44,
    marginRight: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.lg,
    backgroundColor: COLORS.primaryTint,
  },
  destructiveIconSquare: { backgroundColor: COLORS.dangerTint },
  accessory: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, pointerEvents: 'none' },
});
