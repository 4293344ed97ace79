import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { SPACING } from '@/constants/spacing';

import { AppText } from '../AppText';
import { Logo } from '../Logo';

const PULSE_DURATION_MS = 800;

/** Fills its parent with the pulsing logo over `message`. */
export function LoadingIndicator({ message }: { message: string }): ReactElement {
  const scale = useSharedValue(0.95);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(1.05, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);

  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={message}
      aria-busy
      style={styles.indicator}
    >
      <Animated.View style={pulseStyle}>
        <Logo size={130} />
      </Animated.View>
      <AppText weight="semibold" color="primaryDark" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
});
