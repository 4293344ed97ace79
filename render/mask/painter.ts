'worklet';

import { readBitmapRect } from '@/core/mask/bitmap';
import { groupCurvesByBlock, type QuadraticCurve } from '@/core/mask/strokeGeometry';
import { createTile, getTileRect, groupTilesByBlock, type TileBlock } from '@/core/mask/tiles';
import type { Bitmap, MaskTile, PartialMask, TileRecord } from '@/core/mask/types';
import type { Stroke } from '@/core/stroke';

import { renderPixelBytes } from '../pixels';
import { BlendMode, type SkiaApi } from '../skia';
import { drawStrokeCurves } from './drawStroke';
import { drawTiles } from './drawTiles';

interface PartitionedStroke {
  stroke: Stroke;
  curvesByBlock: Record<number, QuadraticCurve[]>;
}

function paintBlock(
  skia: SkiaApi,
  mask: PartialMask,
  { index, rect, tileIndices }: TileBlock,
  strokes: PartitionedStroke[],
): Bitmap {
  const values = renderPixelBytes(skia, rect, 'alpha', (canvas) => {
    canvas.translate(-rect.x, -rect.y);
    drawTiles(skia, canvas, mask, tileIndices, BlendMode.SrcOver);
    for (const { stroke, curvesByBlock } of strokes) {
      if (!(index in curvesByBlock)) continue;
      const blendMode = stroke.mode === 'erase' ? BlendMode.DstOut : BlendMode.SrcOver;
      drawStrokeCurves(skia, canvas, stroke, curvesByBlock[index], blendMode);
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
  strokes: readonly Stroke[],
): TileRecord {
  const partitionedStrokes = strokes.map((stroke) => ({
    stroke,
    curvesByBlock: groupCurvesByBlock(mask, stroke),
  }));
  const paintedTiles: Record<number, MaskTile> = {};
  for (const block of groupTilesByBlock(mask, Object.keys(mask.tiles).map(Number))) {
    const bitmap = paintBlock(skia, mask, block, partitionedStrokes);
    for (const tileIndex of block.tileIndices) {
      const rect = getTileRect(mask, tileIndex);
      const rectInBlock = { ...rect, x: rect.x - block.rect.x, y: rect.y - block.rect.y };
      paintedTiles[tileIndex] = createTile(readBitmapRect(bitmap, rectInBlock));
    }
  }
  return paintedTiles;
}
