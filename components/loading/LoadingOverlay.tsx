import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/motion';

import { ModalLayer } from '../overlay/ModalLayer';
import { useOverlayTransition, type OverlayPresence } from '../overlay/useOverlayTransition';
import { LoadingIndicator } from './LoadingIndicator';

interface LoadingOverlayProps {
  message: string;
  presence: OverlayPresence;
  onMount(): void;
}

export function LoadingOverlay({ message, presence, onMount }: LoadingOverlayProps): ReactElement {
  const { opacity } = useOverlayTransition(presence, DURATIONS_MS.medium);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => onMount(), [onMount]);

  return (
    <ModalLayer
      presence={presence}
      label={message}
      scrimColor="loadingScrim"
      scrimOpacity={opacity}
    >
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <LoadingIndicator message={message} />
      </Animated.View>
    </ModalLayer>
  );
}
