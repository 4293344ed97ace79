import { useEffect } from 'react';
import {
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
  type WithSpringConfig,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS_MS } from '@/constants/motion';

/** What the overlay host passes to each overlay. */
export interface OverlayPresence {
  /** False during the exit transition. */
  isOpen: boolean;
  /** True for the one overlay that receives touches and screen reader focus. */
  isTopmost: boolean;
  /** Unmounts the overlay. Its identity is stable. */
  onExited(): void;
}

interface OverlayTransition {
  opacity: SharedValue<number>;
  /** Springs from 0 to 1 on entry. */
  progress: SharedValue<number>;
}

/** With reduced motion on, Reanimated sets both values to their targets at once. */
export function useOverlayTransition(
  { isOpen, onExited }: OverlayPresence,
  fadeInDurationMs: number,
  spring?: WithSpringConfig,
): OverlayTransition {
  const opacity = useSharedValue(0);
  const progress = useSharedValue(0);

  useEffect(() => {
    if (isOpen) {
      opacity.set(withTiming(1, { duration: fadeInDurationMs }));
      progress.set(withSpring(1, spring));
      return;
    }
    const exitTiming = { duration: DURATIONS_MS.short };
    progress.set(withTiming(0, exitTiming));
    opacity.set(withTiming(0, exitTiming, () => scheduleOnRN(onExited)));
  }, [isOpen, onExited, fadeInDurationMs, spring, opacity, progress]);

  return { opacity, progress };
}
