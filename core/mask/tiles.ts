'worklet';

import { createRectFromSize, getUnionRect } from '../geometry/rect';
import type { Point, Rect, Size } from '../geometry/types';
import type { Mask, MaskTile, PartialMask, TileRecord } from './types';

export const TILE_SIZE = 64;
const BLOCK_SIZE = 4 * TILE_SIZE;

/** A cell of a fixed, coarser grid. Drawing by block makes a result independent of its batch. */
export interface TileBlock {
  index: number;
  rect: Rect;
  tileIndices: number[];
}

/** Returns the number of tile columns as `width` and of tile rows as `height`. */
export function getTileGridSize(size: Size): Size {
  return { width: Math.ceil(size.width / TILE_SIZE), height: Math.ceil(size.height / TILE_SIZE) };
}

export function createOpaqueMask(size: Size): Mask {
  const gridSize = getTileGridSize(size);
  const tiles = new Array<MaskTile>(gridSize.width * gridSize.height).fill(255);
  return { width: size.width, height: size.height, tiles };
}

function getCellIndex(size: Size, point: Point, cellSize: number): number {
  const columnCount = Math.ceil(size.width / cellSize);
  return Math.floor(point.y / cellSize) * columnCount + Math.floor(point.x / cellSize);
}

function getCellRect(size: Size, cellIndex: number, cellSize: number): Rect {
  const columnCount = Math.ceil(size.width / cellSize);
  const x = (cellIndex % columnCount) * cellSize;
  const y = Math.floor(cellIndex / columnCount) * cellSize;
  const width = Math.min(cellSize, size.width - x);
  const height = Math.min(cellSize, size.height - y);
  return { x, y, width, height };
}

/** Tiles in the last column and row are cropped to `size`. */
export function getTileRect(size: Size, tileIndex: number): Rect {
  return getCellRect(size, tileIndex, TILE_SIZE);
}

/** Returns the tiles that overlap `rect`, in row-major order. `rect` may exceed `size`. */
export function getTileIndices(size: Size, rect: Rect): number[] {
  const gridSize = getTileGridSize(size);
  const firstColumn = Math.max(0, Math.floor(rect.x / TILE_SIZE));
  const endColumn = Math.min(gridSize.width, Math.ceil((rect.x + rect.width) / TILE_SIZE));
  const firstRow = Math.max(0, Math.floor(rect.y / TILE_SIZE));
  const endRow = Math.min(gridSize.height, Math.ceil((rect.y + rect.height) / TILE_SIZE));
  const tileIndices: number[] = [];
  for (let row = firstRow; row < endRow; row++) {
    for (let column = firstColumn; column < endColumn; column++) {
      tileIndices.push(row * gridSize.width + column);
    }
  }
  return tileIndices;
}

/** `tileIndices` must not be empty. */
export function getTileBounds(size: Size, tileIndices: readonly number[]): Rect {
  return getUnionRect(tileIndices.map((tileIndex) => getTileRect(size, tileIndex)));
}

export function createMask(size: Size, getTile: (tileRect: Rect) => MaskTile): Mask {
  const tiles = getTileIndices(size, createRectFromSize(size)).map((tileIndex) =>
    getTile(getTileRect(size, tileIndex)),
  );
  return { width: size.width, height: size.height, tiles };
}

export function groupTilesByBlock(size: Size, tileIndices: readonly number[]): TileBlock[] {
  const blocks: Record<number, TileBlock> = {};
  for (const tileIndex of tileIndices) {
    const blockIndex = getCellIndex(size, getTileRect(size, tileIndex), BLOCK_SIZE);
    blocks[blockIndex] ??= {
      index: blockIndex,
      rect: getCellRect(size, blockIndex, BLOCK_SIZE),
      tileIndices: [],
    };
    blocks[blockIndex].tileIndices.push(tileIndex);
  }
  return Object.values(blocks);
}

export function getMaskValue(mask: PartialMask, point: Point): number {
  const tileIndex = getCellIndex(mask, point, TILE_SIZE);
  const tile = mask.tiles[tileIndex];
  if (typeof tile === 'number') return tile;
  const rect = getTileRect(mask, tileIndex);
  return tile[Math.floor(point.y - rect.y) * rect.width + Math.floor(point.x - rect.x)];
}

/** Returns the single value of uniform `values`, so that equal masks have equal tiles. */
export function createTile(values: Uint8Array): MaskTile {
  const firstValue = values[0];
  // Compares four pixels per iteration, then the remainder.
  const words = new Int32Array(values.buffer, values.byteOffset, Math.floor(values.length / 4));
  const uniformWord = Math.imul(firstValue, 0x01010101);
  for (let index = words.length - 1; index >= 0; index--) {
    if (words[index] !== uniformWord) return values;
  }
  const remainder = values.subarray(words.byteLength);
  return remainder.every((value) => value === firstValue) ? firstValue : values;
}

export function selectTiles(mask: Mask, tileIndices: readonly number[]): PartialMask {
  const tiles: Record<number, MaskTile> = {};
  for (const tileIndex of tileIndices) tiles[tileIndex] = mask.tiles[tileIndex];
  return { width: mask.width, height: mask.height, tiles };
}

export function replaceTiles(mask: Mask, replacements: TileRecord): Mask {
  return { ...mask, tiles: Object.assign(mask.tiles.slice(), replacements) };
}

/** Compares tiles by identity, so a copy of an unchanged tile counts as changed. */
export function findChangedTiles(previousMask: Mask, mask: Mask): number[] {
  const tileIndices: number[] = [];
  for (let tileIndex = 0; tileIndex < mask.tiles.length; tileIndex++) {
    if (mask.tiles[tileIndex] !== previousMask.tiles[tileIndex]) tileIndices.push(tileIndex);
  }
  return tileIndices;
}
