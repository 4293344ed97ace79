import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { COLORS, type ColorName } from '@/constants/colors';
import { DURATIONS_MS, SPRINGS } from '@/constants/motion';
import { SHADOWS } from '@/constants/shadows';
import { SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { useOverlayTransition, type OverlayPresence } from '../overlay/useOverlayTransition';

const MIN_VISIBLE_DURATION_MS = 3000;
/** Gives a long message time to be read. */
const DURATION_PER_CHARACTER_MS = 70;

const TONES = {
  info: { icon: 'info', fill: 'primaryDark', content: 'textInverse' },
  success: { icon: 'check-circle', fill: 'primaryDark', content: 'textInverse' },
  warning: { icon: 'alert-triangle', fill: 'warning', content: 'textPrimary' },
  error: { icon: 'alert-circle', fill: 'danger', content: 'textInverse' },
} satisfies Record<string, { icon: IconName; fill: ColorName; content: ColorName }>;

export type ToastTone = keyof typeof TONES;

interface ToastProps {
  message: string;
  tone: ToastTone;
  presence: OverlayPresence;
  onClose(result: null): void;
}

export function Toast({ message, tone, presence, onClose }: ToastProps): ReactElement {
  const { icon, fill, content } = TONES[tone];
  const { opacity, progress } = useOverlayTransition(presence, DURATIONS_MS.long, SPRINGS.toast);
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.8, 1]) }],
  }));
  useAnnouncement(message);

  const durationMs = Math.max(MIN_VISIBLE_DURATION_MS, message.length * DURATION_PER_CHARACTER_MS);
  useEffect(() => {
    const timeoutId = setTimeout(() => onClose(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [onClose, durationMs]);

  return (
    <View style={styles.layer} aria-hidden={!presence.isOpen}>
      <Animated.View
        accessible
        accessibilityRole="alert"
        style={[styles.toast, { backgroundColor: COLORS[fill] }, transitionStyle]}
      >
        <Icon name={icon} size={18} color={content} />
        <AppText variant="subtitle" weight="semibold" color={content} style={styles.message}>
          {message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    minWidth: 250,
    maxWidth: '90%',
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: 22,
    boxShadow: SHADOWS.card,
  },
  message: { flexShrink: 1 },
});
