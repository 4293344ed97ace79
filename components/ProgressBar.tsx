import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/radii';

interface ProgressBarProps {
  label: string;
  /** In [0, 1]. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADII.full, backgroundColor: COLORS.track, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.full, backgroundColor: COLORS.primary },
});
