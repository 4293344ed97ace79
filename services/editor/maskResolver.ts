import { parseStroke, type MaskEdit, type StrokeEntry } from '@/core/history/entry';
import { createOpaqueMask } from '@/core/mask/tiles';
import type { Mask } from '@/core/mask/types';

import type { DraftRepository } from '../drafts/draftRepository';
import type { PixelWorker } from '../interfaces';
import { decodeMask, encodeMask, paintStrokes } from '../mask/maskOperations';
import { createMutex, ignoreError } from '../tasks';
import { createMaskCache, type MaskCache } from './maskCache';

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

  async function resolveMask(maskEdits: readonly MaskEdit[]): Promise<Mask | null> {
    const unpaintedEntries: StrokeEntry[] = [];
    let mask: Mask | null = null;
    for (const edit of [...maskEdits].reverse()) {
      mask = cache.get(edit.id) ?? (await findStoredMask(edit));
      if (mask !== null) break;
      if (edit.kind === 'stroke') unpaintedEntries.push(edit);
    }
    // One stroke per task caches every intermediate mask, so the next undos paint nothing.
    for (const entry of unpaintedEntries.reverse()) mask = await paintEntry(mask, entry);
    return mask;
  }

  return { cache, resolveMask: (maskEdits) => runExclusive(() => resolveMask(maskEdits)) };
}
