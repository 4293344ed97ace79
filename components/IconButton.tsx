import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'accessibilityLabel' | 'children'> {
  icon: IconName;
  /** Read by screen readers only. */
  label: string;
  iconSize?: number;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  iconSize = 22,
  color,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable {...touchableProps} accessibilityLabel={label} style={[styles.button, style]}>
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
