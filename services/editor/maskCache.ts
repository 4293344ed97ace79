import type { Mask } from '@/core/mask/types';

const MAX_MASK_COUNT = 128;
const MAX_BYTE_COUNT = 48_000_000;

/** Least recently used masks by entry id. A tile that several masks share is counted once. */
export interface MaskCache {
  get(entryId: string): Mask | undefined;
  set(entryId: string, mask: Mask): void;
  /** Evicts all but the most recently used mask. */
  trim(): void;
}

export function createMaskCache(maxByteCount = MAX_BYTE_COUNT): MaskCache {
  const masks = new Map<string, Mask>();
  const tileReferenceCounts = new Map<Uint8Array, number>();
  let byteCount = 0;

  function changeTileReferences(mask: Mask, delta: 1 | -1): void {
    for (const tile of mask.tiles) {
      if (typeof tile === 'number') continue;
      const previousCount = tileReferenceCounts.get(tile) ?? 0;
      const count = previousCount + delta;
      if (previousCount === 0 || count === 0) byteCount += delta * tile.byteLength;
      if (count === 0) tileReferenceCounts.delete(tile);
      else tileReferenceCounts.set(tile, count);
    }
  }

  function evictWhile(shouldEvict: () => boolean): void {
    for (const [entryId, mask] of masks) {
      if (masks.size === 1 || !shouldEvict()) return;
      masks.delete(entryId);
      changeTileReferences(mask, -1);
    }
  }

  return {
    get(entryId) {
      const mask = masks.get(entryId);
      // A Map iterates in insertion order, so reinserting marks the mask as most recently used.
      masks.delete(entryId);
      if (mask !== undefined) masks.set(entryId, mask);
      return mask;
    },
    set(entryId, mask) {
      if (masks.has(entryId)) return;
      masks.set(entryId, mask);
      changeTileReferences(mask, 1);
      evictWhile(() => masks.size > MAX_MASK_COUNT || byteCount > maxByteCount);
    },
    trim: () => evictWhile(() => true),
  };
}
