import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/Icon';
import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/radii';

const RISE_DURATION_MS = 2200;
const STAGGER_MS = 200;
const CIRCLE_SIZE = 40;

const ICONS: readonly { name: IconName; left: `${number}%` }[] = [
  { name: 'zap', left: '44%' },
  { name: 'scissors', left: '12%' },
  { name: 'star', left: '76%' },
  { name: 'image', left: '28%' },
  { name: 'feather', left: '60%' },
  { name: 'layers', left: '84%' },
];

function RisingIcon({ index, distance }: { index: number; distance: number }): ReactElement {
  const { name, left } = ICONS[index];
  const progress = useSharedValue(0);
  const riseStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.15, 0.7, 1], [0, 0.95, 0.95, 0]),
    transform: [{ translateY: -distance * progress.get() }],
  }));

  useEffect(() => {
    const rise = withRepeat(withTiming(1, { duration: RISE_DURATION_MS }), -1);
    progress.set(withDelay(index * STAGGER_MS, rise));
  }, [progress, index]);

  return (
    <Animated.View style={[styles.circle, { left }, riseStyle]}>
      <Icon name={name} size={18} color="primary" />
    </Animated.View>
  );
}

/** Icons that rise through a parent of `height`. With reduced motion they stay invisible. */
export function RisingIcons({ height }: { height: number }): ReactElement {
  return (
    <>
      {ICONS.map(({ name }, index) => (
        <RisingIcon key={name} index={index} distance={height - CIRCLE_SIZE} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    bottom: 0,
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: COLORS.surface,
  },
});
