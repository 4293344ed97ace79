import { parseStroke, type MaskEdit, type StrokeEntry } from '@/core/history/entry';
import { createOpaqueMask } from '@/core/mask/tiles';
import type { Mask } from '@/core/mask/types';

import type { DraftRepository } from '../drafts/draftRepository';
import type { PixelWorker } from '../interfaces';
import { decodeMask, encodeMask, paintStrokes } from '../mask/maskOperations';
import { createMutex, ignoreError } from '../tasks';
import { createMaskCache, type MaskCache } from './maskCache';
import { replayUndoneTiles, type ReplayPlan, type ResolvedMask } from './partialReplay';

/** Derives masks from history: the nearest cached or stored mask, plus the later strokes. */
export interface MaskResolver {
  cache: MaskCache;
  /** Resolves to null when `maskEdits` create no mask. Writes the missing snapshots it passes. */
  resolveMask(maskEdits: readonly MaskEdit[]): Promise<Mask | null>;
}

export function createMaskResolver(
  pixelWorker: PixelWorker,
  repository: DraftRepository,
): MaskResolver {
  const { sourceSize } = repository.draftStore.getState();
  const cache = createMaskCache();
  const runExclusive = createMutex();
  let lastResolved: ResolvedMask = { maskEdits: [], mask: null };

  async function readMaskFile(entryId: string, path: string): Promise<Mask> {
    const mask = await decodeMask(pixelWorker, await repository.readFile(path));
    cache.set(entryId, mask);
    return mask;
  }

  async function findStoredMask(edit: MaskEdit): Promise<Mask | null> {
    if (edit.kind === 'mask') return readMaskFile(edit.id, edit.filePath);
    if (edit.filePath === null || !repository.hasFile(edit.filePath)) return null;
    // A corrupt snapshot is replaced by replaying from the previous one.
    return readMaskFile(edit.id, edit.filePath).catch(() => null);
  }

  async function paintEntry(previousMask: Mask | null, entry: StrokeEntry): Promise<Mask | null> {
    const stroke = parseStroke(entry);
    if (previousMask === null && stroke.mode === 'restore') return null;
    const baseMask = previousMask ?? createOpaqueMask(sourceSize);
    const mask = await paintStrokes(pixelWorker, baseMask, [stroke]);
    cache.set(entry.id, mask);
    if (entry.filePath !== null) {
      const content = await encodeMask(pixelWorker, mask);
      // A snapshot only makes undo faster, and the next replay of this entry writes it again.
      await repository.writeSnapshot(entry.filePath, content).catch(ignoreError);
    }
    return mask;
  }

  async function planReplay(maskEdits: readonly MaskEdit[]): Promise<ReplayPlan> {
    const unpaintedEntries: StrokeEntry[] = [];
    let baseMask: Mask | null = null;
    for (const edit of [...maskEdits].reverse()) {
      baseMask = cache.get(edit.id) ?? (await findStoredMask(edit));
      if (baseMask !== null) break;
      if (edit.kind === 'stroke') unpaintedEntries.unshift(edit);
    }
    return { maskEdits, baseMask, unpaintedEntries };
  }

  async function runReplay(plan: ReplayPlan): Promise<Mask | null> {
    const lastEntry = plan.unpaintedEntries.at(-1);
    if (lastEntry === undefined) return plan.baseMask;
    const undoneMask = await replayUndoneTiles(pixelWorker, lastResolved, plan);
    if (undoneMask !== null) {
      cache.set(lastEntry.id, undoneMask);
      return undoneMask;
    }
    let mask = plan.baseMask;
    // One stroke per task caches every intermediate mask, so the next undos paint nothing.
    for (const entry of plan.unpaintedEntries) mask = await paintEntry(mask, entry);
    return mask;
  }

  async function resolveMask(maskEdits: readonly MaskEdit[]): Promise<Mask | null> {
    lastResolved = { maskEdits, mask: await runReplay(await planReplay(maskEdits)) };
    return lastResolved.mask;
  }

  return { cache, resolveMask: (maskEdits) => runExclusive(() => resolveMask(maskEdits)) };
}
