'worklet';

import { sampleMask } from './bitmap';
import type { Mask, MaskStatistics } from './types';

export const SUBJECT_THRESHOLD = 128;
const MIN_SUBJECT_FRACTION = 0.01;

/** A value at least this far from both 0 and 255 is uncertain. */
const UNCERTAINTY_MARGIN = 32;
/** Uncertain pixels per subject pixel. docs/cutout-quality.md gives the calibration. */
const MAX_UNCERTAIN_RATIO = 0.1;

export function computeMaskStatistics(mask: Mask): MaskStatistics {
  const { values } = sampleMask(mask);
  const sampleCount = values.length;
  let subjectCount = 0;
  let uncertainCount = 0;
  for (let index = 0; index < sampleCount; index++) {
    const value = values[index];
    if (value < UNCERTAINTY_MARGIN) continue;
    if (value >= SUBJECT_THRESHOLD) subjectCount++;
    if (value <= 255 - UNCERTAINTY_MARGIN) uncertainCount++;
  }
  return {
    subjectFraction: subjectCount / sampleCount,
    isLowConfidence: uncertainCount > subjectCount * MAX_UNCERTAIN_RATIO,
  };
}

/** False when under 1% of the pixels are subject, which makes a segmentation fail. */
export function hasSubject(statistics: MaskStatistics): boolean {
  return statistics.subjectFraction >= MIN_SUBJECT_FRACTION;
}
