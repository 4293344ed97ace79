import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_TARGET } from '@/constants/layout';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  accessibilityLabel: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, pressed and disabled states, and a 44 dp target. */
export function Touchable({
  accessibilityRole = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      accessibilityRole={accessibilityRole}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
