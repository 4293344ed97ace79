import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/radii';
import { SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const SHIMMER_DURATION_MS = 1500;
const SHIMMER_WIDTH = 56;
const SHIMMER_DISTANCE = 520;

export function StatusChip({ text }: { text: string }): ReactElement {
  const shimmerOffset = useSharedValue(0);
  const shimmerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: shimmerOffset.get() }],
  }));
  useAnnouncement(text);

  useEffect(() => {
    shimmerOffset.set(
      withRepeat(withTiming(SHIMMER_DISTANCE, { duration: SHIMMER_DURATION_MS }), -1),
    );
  }, [shimmerOffset]);

  return (
    <View accessible accessibilityRole="progressbar" accessibilityLabel={text} style={styles.chip}>
      <Animated.View style={[styles.shimmer, shimmerStyle]} />
      <Icon name="zap" size={18} color="primary" />
      <AppText weight="semibold" isCompact>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.full,
    backgroundColor: COLORS.surface,
    overflow: 'hidden',
  },
  shimmer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -SHIMMER_WIDTH,
    width: SHIMMER_WIDTH,
    opacity: 0.25,
    backgroundColor: COLORS.primaryLight,
  },
});
