import { describe, expect, it } from 'vitest';

import { formatRemainingTime, summarizeBatch } from '@/features/batch/batchSummary';
import { createBatchItem, type BatchItem } from '@/services/batch/batch';
import type { BatchState } from '@/services/batch/batchRunner';

function createState(
  statuses: BatchItem['status'][],
  fields: Partial<BatchState> = {},
): BatchState {
  const items = statuses.map((status, index) => ({
    ...createBatchItem({ id: `${index}`, draftId: `${index}`, fileName: null }),
    status,
  }));
  return {
    batch: { items, output: null },
    isRunning: false,
    activeItemId: null,
    stopReason: null,
    stepDurations: [],
    ...fields,
  };
}

describe('summarizeBatch', () => {
  it('estimates the time left from the steps of the current phase only', () => {
    const state = createState(['ready', 'awaitingSegmentation', 'awaitingSegmentation'], {
      isRunning: true,
      stepDurations: [
        { phase: 'import', durationMs: 100 },
        { phase: 'segmentation', durationMs: 10_000 },
      ],
    });

    expect(summarizeBatch(state).detail).toBe('1 of 3 done, about 20 seconds left');
  });

  it('counts low-confidence and failed items separately', () => {
    const state = createState(['ready', 'lowConfidence', 'segmentationFailed', 'skipped']);

    expect(summarizeBatch(state).detail).toMatch(/^1 to check, 2 left out\./);
  });

  it('names the reason of a stop', () => {
    const state = createState(['awaitingSegmentation'], { stopReason: 'lowStorage' });

    expect(summarizeBatch(state).detail).toContain('low on space');
  });
});

describe('formatRemainingTime', () => {
  it.each([
    [0, 'about 5 seconds left'],
    [21_000, 'about 25 seconds left'],
    [56_000, 'about 1 minute left'],
    [170_000, 'about 3 minutes left'],
  ])('formats %i ms as "%s"', (remainingMs, expectedText) => {
    expect(formatRemainingTime(remainingMs)).toBe(expectedText);
  });
});
