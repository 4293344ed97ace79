import { parseStroke, type MaskEdit, type StrokeEntry } from '@/core/history/entry';
import { findStrokeTiles } from '@/core/mask/strokeGeometry';
import { replaceTiles, selectTiles } from '@/core/mask/tiles';
import type { Mask } from '@/core/mask/types';

import type { PixelWorker } from '../interfaces';
import { paintStrokes } from '../mask/maskOperations';

/** Above this a full replay is better, because it caches the masks that the next undos need. */
const MAX_OVERLAPPING_STROKE_COUNT = 10;

export interface ResolvedMask {
  maskEdits: readonly MaskEdit[];
  mask: Mask | null;
}

/** The mask of `maskEdits` is `baseMask` with `unpaintedEntries` painted over it. */
export interface ReplayPlan {
  maskEdits: readonly MaskEdit[];
  baseMask: Mask | null;
  unpaintedEntries: readonly StrokeEntry[];
}

/**
 * Undoes strokes of `previous` by replaying only the strokes that share a tile with them. Resolves
 * to null when `plan` is not such an undo, or when a full replay is better.
 */
export async function replayUndoneTiles(
  pixelWorker: PixelWorker,
  previous: ResolvedMask,
  { maskEdits, baseMask, unpaintedEntries }: ReplayPlan,
): Promise<Mask | null> {
  if (baseMask === null || previous.mask === null) return null;
  const isUndo = previous.maskEdits[maskEdits.length - 1] === maskEdits.at(-1);
  const undoneEdits = previous.maskEdits.slice(maskEdits.length);
  if (!isUndo || !undoneEdits.every((edit) => edit.kind === 'stroke')) return null;

  const undoneTiles = new Set(
    undoneEdits.flatMap((edit) => findStrokeTiles(baseMask, parseStroke(edit))),
  );
  const overlappingStrokes = unpaintedEntries
    .map(parseStroke)
    .filter((stroke) => findStrokeTiles(baseMask, stroke).some((index) => undoneTiles.has(index)));
  if (overlappingStrokes.length > MAX_OVERLAPPING_STROKE_COUNT) return null;

  const replayedMask = await paintStrokes(pixelWorker, baseMask, overlappingStrokes);
  return replaceTiles(previous.mask, selectTiles(replayedMask, [...undoneTiles]).tiles);
}
