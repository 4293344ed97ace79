import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { clamp } from '@/core/geometry/scalar';

const MAX_TAP_DURATION_MS = 300;
const DOUBLE_TAP_TIMEOUT_MS = 300;
/** A press that moves the value by more than this fraction of the range is a drag. */
const MAX_TAP_TRAVEL = 0.03;
/** As a fraction of the range. */
const SNAP_DISTANCE = 0.015;

export interface SliderValueProps {
  value: number;
  minimumValue: number;
  maximumValue: number;
  /** The value that a double tap sets. Without it, a double tap is two taps. */
  resetValue?: number;
  /** A touched value close to a multiple of this becomes that multiple. */
  snapInterval?: number;
  /** Called for each value during a gesture, and with the final one before `onValueCommit`. */
  onValueChange?(value: number): void;
  /** Called once per drag, tap, double tap or screen reader action. */
  onValueCommit(value: number): void;
}

interface Press {
  startTime: number;
  /** Where the press landed. Null until the slider reports a value. */
  firstValue: number | null;
}

interface PendingTap {
  timeoutId: ReturnType<typeof setTimeout>;
  commit(): void;
}

interface SliderGesture {
  displayedValue: number;
  commitValue(value: number): void;
  handleSlidingStart(): void;
  handleValueChange(value: number): void;
  handleSlidingComplete(value: number): void;
}

/**
 * Recognizes the double tap from the slider's own events, because the slider's release event would
 * overwrite a reset made by a separate recognizer. The first tap is not committed until a second
 * one is ruled out, so a double tap is one history entry.
 */
export function useSliderGesture({
  value,
  minimumValue,
  maximumValue,
  resetValue,
  snapInterval,
  onValueChange,
  onValueCommit,
}: SliderValueProps): SliderGesture {
  const range = maximumValue - minimumValue;
  const { haptics } = useServices();
  const [liveValue, setLiveValue] = useState<number | null>(null);
  const pressRef = useRef<Press | null>(null);
  const pendingTapRef = useRef<PendingTap | null>(null);

  useEffect(() => () => pendingTapRef.current?.commit(), []);

  function commitValue(committedValue: number): void {
    clearTimeout(pendingTapRef.current?.timeoutId);
    pendingTapRef.current = null;
    setLiveValue(null);
    onValueChange?.(committedValue);
    onValueCommit(committedValue);
  }

  function snapValue(touchedValue: number): number {
    if (snapInterval === undefined) return touchedValue;
    const multiple = Math.round(touchedValue / snapInterval) * snapInterval;
    const isClose = Math.abs(multiple - touchedValue) <= SNAP_DISTANCE * range;
    return isClose ? clamp(multiple, minimumValue, maximumValue) : touchedValue;
  }

  function isTap(press: Press | null, releasedValue: number): boolean {
    if (press === null || Date.now() - press.startTime > MAX_TAP_DURATION_MS) return false;
    const travel = Math.abs(releasedValue - (press.firstValue ?? releasedValue));
    return travel <= MAX_TAP_TRAVEL * range;
  }

  function handleSlidingStart(): void {
    clearTimeout(pendingTapRef.current?.timeoutId);
    pressRef.current = { startTime: Date.now(), firstValue: null };
  }

  function handleValueChange(changedValue: number): void {
    if (pressRef.current !== null) pressRef.current.firstValue ??= changedValue;
    setLiveValue(changedValue);
    onValueChange?.(changedValue);
  }

  function handleSlidingComplete(releasedValue: number): void {
    const wasTap = isTap(pressRef.current, releasedValue);
    pressRef.current = null;
    if (resetValue === undefined || !wasTap) {
      commitValue(releasedValue);
    } else if (pendingTapRef.current === null) {
      const commit = (): void => commitValue(releasedValue);
      pendingTapRef.current = { commit, timeoutId: setTimeout(commit, DOUBLE_TAP_TIMEOUT_MS) };
    } else {
      haptics.playFeedback('light');
      commitValue(resetValue);
    }
  }

  return {
    displayedValue: liveValue ?? value,
    commitValue,
    handleSlidingStart,
    handleValueChange: (touchedValue) => handleValueChange(snapValue(touchedValue)),
    handleSlidingComplete: (touchedValue) => handleSlidingComplete(snapValue(touchedValue)),
  };
}
