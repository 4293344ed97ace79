import type { StoreApi } from 'zustand/vanilla';

import type { ExportPreset } from '@/core/export/types';

import type { AppServices } from '../appServices';
import { waitUntilActive } from '../foreground';
import { ignoreError } from '../tasks';
import { getPhaseProgress, updateItem, type Batch, type BatchPhase } from './batch';
import { createBatchExporter } from './batchExporter';
import { STEPS_BY_PHASE, type StopReason } from './batchSteps';

export interface BatchState {
  batch: Batch;
  isRunning: boolean;
  /** The item whose step is in progress. */
  activeItemId: string | null;
  /** Why the last run stopped by itself with work left. */
  stopReason: StopReason | null;
  /** The duration of each finished step of this run that stayed in the foreground. */
  stepDurations: readonly { phase: BatchPhase; durationMs: number }[];
}

interface RunContext {
  services: AppServices;
  presets: readonly ExportPreset[];
  store: StoreApi<BatchState>;
  persistState(): Promise<void>;
}

/** Estimates the rest of the current phase. Returns null until one of its steps has finished. */
export function estimateRemainingMs({ batch, stepDurations }: BatchState): number | null {
  const progress = getPhaseProgress(batch);
  const samples = stepDurations.filter(({ phase }) => phase === progress?.phase);
  if (progress === null || samples.length === 0) return null;
  const totalMs = samples.reduce((sum, { durationMs }) => sum + durationMs, 0);
  return (totalMs / samples.length) * progress.pendingItems.length;
}

/** Processes pending items one at a time, until none is left, `signal` aborts or a step stops it. */
export async function runBatch(
  { services, presets, store, persistState }: RunContext,
  signal: AbortSignal,
): Promise<void> {
  const { appState, draftLibrary, keepAwake, segmenter } = services;
  const exporter = createBatchExporter(services, presets);
  // Callers warn before they start a run, so storage that is low now has been accepted.
  const wasLowStorageAccepted = await draftLibrary.isStorageLow();
  let wasStepInterrupted = false;

  /** Resolves to whether the run continues. */
  async function runNextStep(): Promise<boolean> {
    const hasStorageRunLow = !wasLowStorageAccepted && (await draftLibrary.isStorageLow());
    await waitUntilActive(appState);
    const { batch } = store.getState();
    const progress = getPhaseProgress(batch);
    if (progress === null || signal.aborted) return false;
    if (hasStorageRunLow) {
      store.setState({ stopReason: 'lowStorage' });
      return false;
    }

    const { phase } = progress;
    const [item] = progress.pendingItems;
    const startTime = Date.now();
    wasStepInterrupted = false;
    store.setState({ activeItemId: item.id });
    await persistState();
    const stepContext = { services, exporter, output: batch.output, signal };
    const { changes, stopReason = null } = await STEPS_BY_PHASE[phase](stepContext, item);

    const processedAt = Date.now();
    const newDurations = wasStepInterrupted ? [] : [{ phase, durationMs: processedAt - startTime }];
    store.setState((state) => ({
      batch: updateItem(state.batch, item.id, { ...changes, processedAt }),
      activeItemId: null,
      stopReason,
      stepDurations: [...state.stepDurations, ...newDurations],
    }));
    await persistState();
    return stopReason === null;
  }

  const unsubscribeFromAppState = appState.subscribe((status) => {
    wasStepInterrupted = true;
    // The record names an attempt only in the foreground, so termination elsewhere is no crash.
    void persistState();
    if (status === 'background') segmenter.releaseModel().catch(ignoreError);
  });
  await keepAwake.activate().catch(ignoreError);
  try {
    let shouldContinue = true;
    while (shouldContinue) shouldContinue = await runNextStep();
  } finally {
    unsubscribeFromAppState();
    exporter.dispose();
    // Not awaited: it waits for a cancelled inference, which cannot be stopped.
    segmenter.releaseModel().catch(ignoreError);
    await keepAwake.deactivate().catch(ignoreError);
  }
}
