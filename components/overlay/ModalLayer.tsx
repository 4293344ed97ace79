import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { COLORS, type ColorName } from '@/constants/colors';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { OverlayPresence } from './useOverlayTransition';

interface ModalLayerProps extends PropsWithChildren {
  presence: OverlayPresence;
  /** Announced when the overlay opens. */
  label: string;
  scrimColor: ColorName;
  scrimOpacity: SharedValue<number>;
  /** Handles VoiceOver's escape gesture. */
  onDismiss?(): void;
}

/** Covers the screen with a scrim, and keeps touches and screen readers inside `children`. */
export function ModalLayer({
  presence: { isTopmost },
  label,
  scrimColor,
  scrimOpacity,
  onDismiss,
  children,
}: ModalLayerProps): ReactElement {
  const scrimStyle = useAnimatedStyle(() => ({ opacity: scrimOpacity.get() }));
  useAnnouncement(label);
  return (
    <View
      role="dialog"
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      accessibilityViewIsModal={isTopmost}
      onAccessibilityEscape={onDismiss}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isTopmost && styles.inactive]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: COLORS[scrimColor] }, scrimStyle]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  inactive: { pointerEvents: 'none' },
});
