import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/radii';
import { SPACING } from '@/constants/spacing';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'accessibilityLabel' | 'children'> {
  label: string;
  isSelected: boolean;
  accessibilityLabel?: string;
  /** `radio` for one of a group, `checkbox` for an independent toggle. */
  accessibilityRole?: 'radio' | 'checkbox';
  shape?: 'rectangle' | 'rounded';
  icon?: IconName;
  /** Replaces Inter in the label. */
  fontFamily?: string;
}

export function Chip({
  label,
  isSelected,
  accessibilityLabel = label,
  accessibilityRole = 'radio',
  shape = 'rectangle',
  icon,
  fontFamily,
  ...touchableProps
}: ChipProps): ReactElement {
  const contentColor = isSelected ? 'textInverse' : 'textPrimary';
  return (
    <Touchable
      {...touchableProps}
      accessibilityRole={accessibilityRole}
      accessibilityLabel={accessibilityLabel}
      aria-checked={isSelected}
    >
      <View style={[styles.surface, styles[shape], isSelected && styles.selected]}>
        {icon !== undefined && <Icon name={icon} size={14} color={contentColor} />}
        <AppText
          variant={shape === 'rounded' ? 'small' : 'label'}
          weight="medium"
          color={contentColor}
          isCompact
          style={fontFamily !== undefined && { fontFamily, lineHeight: undefined }}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    backgroundColor: COLORS.surfaceMuted,
  },
  rectangle: { borderRadius: RADII.md },
  rounded: { borderRadius: RADII.full },
  selected: { backgroundColor: COLORS.primaryDark },
});
