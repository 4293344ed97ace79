import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';

import { COLORS, type ColorName } from '@/constants/colors';
import { RADII } from '@/constants/radii';
import { SPACING } from '@/constants/spacing';
import { useIsTablet } from '@/hooks/useIsTablet';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { labelColor: 'textInverse', surface: { backgroundColor: COLORS.primaryDark } },
  secondary: {
    labelColor: 'textPrimary',
    surface: { backgroundColor: COLORS.surface, borderWidth: 1, borderColor: COLORS.track },
  },
  outline: { labelColor: 'primaryDark', surface: { borderWidth: 1, borderColor: COLORS.primary } },
  tinted: {
    labelColor: 'primaryDark',
    surface: { backgroundColor: COLORS.primaryTint, borderRadius: RADII.full },
  },
  text: { labelColor: 'primaryDark', surface: {} },
  destructive: {
    labelColor: 'danger',
    surface: { backgroundColor: COLORS.surface, borderWidth: 1, borderColor: COLORS.danger },
  },
} satisfies Record<string, { labelColor: ColorName; surface: ViewStyle }>;

const SIZES = {
  small: { phoneHeight: 36, tabletHeight: 50, padding: SPACING.md, textVariant: 'label' },
  medium: { phoneHeight: 44, tabletHeight: 60, padding: SPACING.md, textVariant: 'body' },
  large: { phoneHeight: 52, tabletHeight: 70, padding: SPACING.lg, textVariant: 'body' },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps extends Omit<TouchableProps, 'accessibilityLabel' | 'children'> {
  label: string;
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  icon?: IconName;
  /** Shows a spinner instead of `icon`, and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'medium',
  icon,
  isBusy = false,
  isDisabled = false,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { labelColor, surface } = VARIANTS[variant];
  const { phoneHeight, tabletHeight, padding, textVariant } = SIZES[size];
  const minHeight = useIsTablet() ? tabletHeight : phoneHeight;
  return (
    <Touchable
      {...touchableProps}
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
    >
      <View style={[styles.surface, surface, { minHeight, paddingHorizontal: padding }]}>
        {isBusy && <ActivityIndicator color={COLORS[labelColor]} aria-hidden />}
        {!isBusy && icon !== undefined && <Icon name={icon} size={18} color={labelColor} />}
        <AppText
          variant={textVariant}
          weight="semibold"
          color={labelColor}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
  },
  label: { flexShrink: 1 },
});
