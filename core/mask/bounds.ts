'worklet';

import { getRectCorners } from '../geometry/rect';
import type { Point, Rect, Size } from '../geometry/types';
import { computeConvexHull } from './convexHull';
import { getTileIndices, getTileRect, TILE_SIZE } from './tiles';
import type { MaskTile, PartialMask } from './types';

/** A cutout pixel with less alpha is haze, which the bounds ignore. */
const MIN_VISIBLE_ALPHA = 32;

interface CutoutTile {
  rect: Rect;
  maskTile: MaskTile;
  alphaTile: MaskTile;
}

export function getTileRowIndices(size: Size, tileRow: number): number[] {
  return getTileIndices(size, { x: 0, y: tileRow * TILE_SIZE, width: size.width, height: 1 });
}

/** Returns the x of the first visible pixel in `row` of `tiles`, which are in scan order. */
function findVisibleX(tiles: CutoutTile[], row: number, direction: 1 | -1): number | null {
  for (const { rect, maskTile, alphaTile } of tiles) {
    const { width } = rect;
    const firstColumn = direction === 1 ? 0 : width - 1;
    for (let column = firstColumn; column >= 0 && column < width; column += direction) {
      const offset = row * width + column;
      const maskValue = typeof maskTile === 'number' ? maskTile : maskTile[offset];
      const alphaValue = typeof alphaTile === 'number' ? alphaTile : alphaTile[offset];
      if (maskValue * alphaValue >= MIN_VISIBLE_ALPHA * 255) return rect.x + column;
    }
  }
  return null;
}

/** Returns the convex hull of the visible pixels in one row of tiles, scanning in from both ends. */
export function computeTileRowHull(
  mask: PartialMask,
  sourceAlpha: PartialMask,
  tileRow: number,
): Point[] {
  const tiles = getTileRowIndices(mask, tileRow)
    .map((tileIndex) => ({
      rect: getTileRect(mask, tileIndex),
      maskTile: mask.tiles[tileIndex],
      alphaTile: sourceAlpha.tiles[tileIndex],
    }))
    .filter(({ maskTile, alphaTile }) => maskTile !== 0 && alphaTile !== 0);
  const reversedTiles = tiles.slice().reverse();
  const top = tileRow * TILE_SIZE;
  const corners: Point[] = [];
  for (let row = 0; row < Math.min(TILE_SIZE, mask.height - top); row++) {
    const left = findVisibleX(tiles, row, 1);
    const right = findVisibleX(reversedTiles, row, -1);
    if (left === null || right === null) continue;
    corners.push(...getRectCorners({ x: left, y: top + row, width: right + 1 - left, height: 1 }));
  }
  return computeConvexHull(corners);
}
