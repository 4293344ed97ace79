'worklet';

import { readBitmapRect } from '@/core/mask/bitmap';
import { createTile, getTileRect, groupTilesByBlock, type TileBlock } from '@/core/mask/tiles';
import type { Bitmap, MaskTile, PartialMask, TileRecord } from '@/core/mask/types';
import type { Stroke } from '@/core/stroke';

import { BlendMode, type SkiaApi } from '../skia';
import { drawStrokeCoverage } from './drawStroke';
import { drawTiles } from './drawTiles';
import { renderPixelBytes } from './pixels';

export interface StrokeWithTiles {
  stroke: Stroke;
  /** The result of `findStrokeTiles`. */
  tileIndices: number[];
}

function paintBlock(
  skia: SkiaApi,
  mask: PartialMask,
  { rect, tileIndices }: TileBlock,
  strokes: Stroke[],
): Bitmap {
  const values = renderPixelBytes(skia, rect, 'alpha', (canvas) => {
    canvas.translate(-rect.x, -rect.y);
    drawTiles(skia, canvas, mask, tileIndices, BlendMode.SrcOver);
    for (const stroke of strokes) {
      const blendMode = stroke.mode === 'erase' ? BlendMode.DstOut : BlendMode.SrcOver;
      drawStrokeCoverage(skia, canvas, stroke, blendMode);
    }
  });
  return { width: rect.width, height: rect.height, values };
}

/**
 * Paints `strokes` in order, and returns the new value of each tile that `mask` holds.
 *
 * Antialiasing depends on the surface's origin and clip. Each block is therefore painted on its own
 * surface, which gives the same bytes whether strokes arrive one at a time or together.
 */
export function paintTiles(
  skia: SkiaApi,
  mask: PartialMask,
  strokes: StrokeWithTiles[],
): TileRecord {
  const tileSets = strokes.map(({ tileIndices }) => new Set(tileIndices));
  const paintedTiles: Record<number, MaskTile> = {};
  for (const block of groupTilesByBlock(mask, Object.keys(mask.tiles).map(Number))) {
    const blockStrokes = strokes
      .filter((_, index) => block.tileIndices.some((tileIndex) => tileSets[index].has(tileIndex)))
      .map(({ stroke }) => stroke);
    const bitmap = paintBlock(skia, mask, block, blockStrokes);
    for (const tileIndex of block.tileIndices) {
      const rect = getTileRect(mask, tileIndex);
      const rectInBlock = { ...rect, x: rect.x - block.rect.x, y: rect.y - block.rect.y };
      paintedTiles[tileIndex] = createTile(readBitmapRect(bitmap, rectInBlock));
    }
  }
  return paintedTiles;
}
