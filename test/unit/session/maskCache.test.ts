import { expect, it } from 'vitest';

import { createMaskCache, type MaskCache } from '@/services/editor/maskCache';

const TILE_BYTE_COUNT = 64 * 64;
const ENTRY_IDS = ['first', 'second', 'third'];

function createMask(tile = new Uint8Array(TILE_BYTE_COUNT)) {
  return { width: 64, height: 64, tiles: [tile] };
}

function getCachedIds(cache: MaskCache) {
  return ENTRY_IDS.filter((entryId) => cache.get(entryId) !== undefined);
}

it('evicts the least recently used mask when it exceeds its byte limit', () => {
  const cache = createMaskCache(2 * TILE_BYTE_COUNT);
  cache.set('first', createMask());
  cache.set('second', createMask());
  cache.get('first');

  cache.set('third', createMask());

  expect(getCachedIds(cache)).toEqual(['first', 'third']);
});

it('counts a shared tile once', () => {
  const cache = createMaskCache(TILE_BYTE_COUNT);
  const sharedTile = new Uint8Array(TILE_BYTE_COUNT);

  ENTRY_IDS.forEach((entryId) => cache.set(entryId, createMask(sharedTile)));

  expect(getCachedIds(cache)).toEqual(ENTRY_IDS);
});

it('keeps only the most recently used mask when trimmed', () => {
  const cache = createMaskCache();
  ENTRY_IDS.forEach((entryId) => cache.set(entryId, createMask()));
  cache.get('second');

  cache.trim();

  expect(getCachedIds(cache)).toEqual(['second']);
});
