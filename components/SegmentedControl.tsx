import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/radii';
import { SHADOWS } from '@/constants/shadows';
import { SPACING } from '@/constants/spacing';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  isDisabled?: boolean;
}

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            accessibilityRole="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            isDisabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.surface, isSelected && styles.selected]}>
              <AppText
                variant="caption"
                weight="medium"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                isCompact
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.md, backgroundColor: COLORS.surfaceMuted },
  segment: { flexGrow: 1, flexShrink: 1, padding: 2 },
  surface: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.sm,
  },
  selected: { backgroundColor: COLORS.surface, boxShadow: SHADOWS.control },
});
