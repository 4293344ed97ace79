import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable, type TouchableProps } from '@/components/Touchable';

import { CanvasIcon } from './CanvasIcon';

type CanvasButtonProps = ComponentProps<typeof CanvasIcon> & Omit<TouchableProps, 'children'>;

export function CanvasButton({
  icon,
  color,
  style,
  ...touchableProps
}: CanvasButtonProps): ReactElement {
  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      <CanvasIcon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // On Android, the canvas gesture takes every touch that lands on a view without a background.
  button: { backgroundColor: 'rgba(255, 255, 255, 0.01)' },
});
