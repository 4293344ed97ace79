import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { COLORS } from '@/constants/colors';
import { MIN_TOUCH_TARGET, TABLET_SCALE } from '@/constants/layout';
import { SPACING } from '@/constants/spacing';
import { clamp } from '@/core/geometry/scalar';
import { useIsTablet } from '@/hooks/useIsTablet';

import { AppText } from '../AppText';
import { useSliderGesture, type SliderValueProps } from './useSliderGesture';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const RESET_ACTION = { name: 'reset', label: 'Reset' };
const COMPACT_LABEL_WIDTH = 76;
const COMPACT_VALUE_WIDTH = 64;

interface SliderRowProps extends SliderValueProps {
  label: string;
  /** Appended to the displayed value, for example `'°'` or `' px'`. */
  unit?: string;
  /** Puts the label, the slider and the value on one line. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** The change per screen reader increment. */
  accessibilityStep?: number;
}

/** An integer slider. A range that includes negative values shows signed values. */
export function SliderRow({
  label,
  unit = '',
  isCompact = false,
  isDisabled = false,
  accessibilityStep = 5,
  ...valueProps
}: SliderRowProps): ReactElement {
  const { minimumValue, maximumValue, resetValue } = valueProps;
  const gesture = useSliderGesture(valueProps);
  const textScale = useIsTablet() ? TABLET_SCALE : 1;
  const { displayedValue } = gesture;
  const sign = minimumValue < 0 && displayedValue > 0 ? '+' : '';
  const valueText = `${sign}${displayedValue}${unit}`;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const valuesByAction: Record<string, number | undefined> = {
      increment: displayedValue + accessibilityStep,
      decrement: displayedValue - accessibilityStep,
      reset: resetValue,
    };
    const nextValue = valuesByAction[nativeEvent.actionName];
    if (isDisabled || nextValue === undefined) return;
    gesture.commitValue(clamp(nextValue, minimumValue, maximumValue));
  }

  // The native slider reports no release for screen reader actions, so its wrapper handles them.
  const slider = (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      aria-disabled={isDisabled}
      aria-valuemin={minimumValue}
      aria-valuemax={maximumValue}
      aria-valuenow={displayedValue}
      aria-valuetext={valueText}
      accessibilityActions={
        resetValue === undefined ? ADJUST_ACTIONS : [...ADJUST_ACTIONS, RESET_ACTION]
      }
      onAccessibilityAction={handleAccessibilityAction}
      style={[styles.target, isCompact && styles.compactTarget]}
    >
      <View aria-hidden>
        <Slider
          testID={`${label} slider`}
          value={displayedValue}
          minimumValue={minimumValue}
          maximumValue={maximumValue}
          step={1}
          tapToSeek
          disabled={isDisabled}
          minimumTrackTintColor={COLORS.primary}
          maximumTrackTintColor={COLORS.track}
          thumbTintColor={COLORS.primary}
          onSlidingStart={gesture.handleSlidingStart}
          onValueChange={gesture.handleValueChange}
          onSlidingComplete={gesture.handleSlidingComplete}
          style={styles.slider}
        />
      </View>
    </View>
  );

  if (isCompact) {
    return (
      <View style={[styles.compactRow, isDisabled && styles.disabled]}>
        <View aria-hidden style={{ minWidth: COMPACT_LABEL_WIDTH * textScale }}>
          <AppText variant="label" color="textSecondary" isCompact>
            {label}
          </AppText>
        </View>
        {slider}
        <View aria-hidden style={{ width: COMPACT_VALUE_WIDTH * textScale }}>
          <AppText variant="label" weight="semibold" align="right" isCompact style={styles.value}>
            {valueText}
          </AppText>
        </View>
      </View>
    );
  }

  return (
    <View style={isDisabled && styles.disabled}>
      <View aria-hidden style={styles.heading}>
        <AppText variant="label" color="textSecondary" isCompact>
          {label}
        </AppText>
        <AppText weight="semibold" isCompact style={styles.value}>
          {valueText}
        </AppText>
      </View>
      {slider}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  compactRow: { flexDirection: 'row', alignItems: 'center' },
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET },
  compactTarget: { flex: 1 },
  slider: { height: MIN_TOUCH_TARGET },
  value: { fontVariant: ['tabular-nums'] },
  disabled: { opacity: 0.5 },
});
