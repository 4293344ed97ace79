'worklet';

import type { Point } from '@/core/geometry/types';
import { computeTileRowHull } from '@/core/mask/bounds';
import { computeMaskStatistics } from '@/core/mask/statistics';
import type { Mask, MaskStatistics, PartialMask } from '@/core/mask/types';

import type { SkiaApi } from '../skia';

// Pixel worker tasks for the scans in core/, which need no Skia but must leave the JS thread.

export function runStatisticsTask(_skia: SkiaApi, mask: Mask): MaskStatistics {
  return computeMaskStatistics(mask);
}

export function runHullTask(
  _skia: SkiaApi,
  mask: PartialMask,
  sourceAlpha: PartialMask,
  tileRows: number[],
): Record<number, Point[]> {
  return Object.fromEntries(
    tileRows.map((tileRow) => [tileRow, computeTileRowHull(mask, sourceAlpha, tileRow)]),
  );
}
