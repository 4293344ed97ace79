import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/radii';
import { SPACING } from '@/constants/spacing';

interface SizeCardProps {
  label: string;
  detail: string;
  icon: IconName;
  isSelected: boolean;
  onPress(): void;
}

export function SizeCard({
  label,
  detail,
  icon,
  isSelected,
  onPress,
}: SizeCardProps): ReactElement {
  return (
    <Touchable
      accessibilityRole="radio"
      accessibilityLabel={label}
      accessibilityHint={detail}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.iconSquare}>
        <Icon name={icon} size={18} color="textInverse" />
      </View>
      <View style={styles.text}>
        <AppText weight="semibold">{label}</AppText>
        <AppText variant="small" color="textSecondary">
          {detail}
        </AppText>
      </View>
      {isSelected && <Icon name="check" size={18} color="primaryDark" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
    borderWidth: 2,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.surface,
    boxShadow: `0 0 0 1px ${COLORS.border}`,
  },
  selected: { borderColor: COLORS.primary },
  iconSquare: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
    backgroundColor: COLORS.primary,
  },
  text: { flex: 1 },
});
