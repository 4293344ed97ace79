'worklet';

import type { SkImage, SkShader } from '@shopify/react-native-skia';

import { inflateRect, scaleSize } from '@/core/geometry/rect';
import type { Rect, Size } from '@/core/geometry/types';
import { findUniformValue, getTileRuns, readBitmapRect } from '@/core/mask/bitmap';
import { convertRectToImage, getPixelRect, splitIntoCells } from '@/core/mask/pixelRect';
import {
  createMask,
  createTile,
  getMaskValue,
  getTileGridSize,
  TILE_SIZE,
} from '@/core/mask/tiles';
import type { Bitmap, Mask, MaskTile } from '@/core/mask/types';

import { runInDisposalScope } from '../disposal';
import { getImageSize } from '../image';
import { createImageFromBytes, readPixelBytes, renderPixelBytes } from '../pixels';
import { createShaderPaint } from '../shading';
import { BlendMode, type SkiaApi } from '../skia';

const CHANNEL_COUNT = 4;
/** Folding this many strips leaves as many values as a 1024 px copy of the largest source has. */
const STRIPS_PER_TILE = 16;
const STRIP_HEIGHT = TILE_SIZE / STRIPS_PER_TILE;
/** Marks a tile whose corners already show that it is neither all 0 nor all 255. */
const MIXED_CORNERS = 128;

function getCornerValue(bitmap: Bitmap, { x, y, width, height }: Rect): number {
  const topLeft = y * bitmap.width + x;
  const bottomLeft = topLeft + (height - 1) * bitmap.width;
  const value = bitmap.values[topLeft] === 0 ? 0 : 255;
  const offsets = [topLeft, topLeft + width - 1, bottomLeft, bottomLeft + width - 1];
  return offsets.every((offset) => bitmap.values[offset] === value) ? value : MIXED_CORNERS;
}

/**
 * Blends the horizontal strips of each tile into one: their sum if the tile's corners are 0, and
 * their product if they are 255. Both blend modes treat all channels alike, so four values pass as
 * one RGBA pixel.
 */
function foldTiles(skia: SkiaApi, bitmap: Bitmap, cornerValues: Mask): Bitmap {
  const packedSize = { width: bitmap.width / CHANNEL_COUNT, height: bitmap.height };
  const foldedSize = { width: packedSize.width, height: bitmap.height / STRIPS_PER_TILE };
  const runs = getTileRuns(cornerValues, Array.from(cornerValues.tiles.keys()));
  return runInDisposalScope((disposeLater) => {
    const packedImage = disposeLater(createImageFromBytes(skia, bitmap.values, packedSize, 'rgba'));
    const paint = disposeLater(skia.Paint());
    paint.setAntiAlias(false);
    const values = renderPixelBytes(skia, foldedSize, 'rgba', (canvas) => {
      for (const { rect, tile } of runs) {
        if (tile === MIXED_CORNERS) continue;
        const blendMode = tile === 0 ? BlendMode.Plus : BlendMode.Modulate;
        const span = {
          x: rect.x / CHANNEL_COUNT,
          width: Math.ceil(rect.width / CHANNEL_COUNT),
          height: STRIP_HEIGHT,
        };
        const foldedRect = { ...span, y: rect.y / STRIPS_PER_TILE };
        for (let row = 0; row < rect.height; row += STRIP_HEIGHT) {
          paint.setBlendMode(row === 0 ? BlendMode.Src : blendMode);
          canvas.drawImageRect(packedImage, { ...span, y: rect.y + row }, foldedRect, paint);
        }
      }
    });
    return { width: bitmap.width, height: foldedSize.height, values };
  });
}

/**
 * Splits one channel of `image` into tiles. Skia finds the uniform ones, so that JavaScript reads
 * only tiles with an edge: values are all 0 if their sum is 0, and all 255 if their product is 255.
 */
export function convertImageToMask(skia: SkiaApi, image: SkImage, channel: 'gray' | 'alpha'): Mask {
  const size = getImageSize(image);
  const paddedSize = scaleSize(getTileGridSize(size), TILE_SIZE);
  const bitmap = { ...paddedSize, values: readPixelBytes(image, paddedSize, channel) };
  const cornerValues = createMask(size, (rect) => getCornerValue(bitmap, rect));
  const foldedTiles = foldTiles(skia, bitmap, cornerValues);
  return createMask(size, (rect) => {
    const value = getMaskValue(cornerValues, rect);
    const foldedRect = { ...rect, y: rect.y / STRIPS_PER_TILE, height: STRIP_HEIGHT };
    if (value !== MIXED_CORNERS && findUniformValue(foldedTiles, foldedRect) === value)
      return value;
    return createTile(readBitmapRect(bitmap, rect));
  });
}

/**
 * Renders the alpha of `shader`, which upscales `coarseMask` from `coarseRect` in source space.
 * Where `coarseMask` is uniform the result takes its value, and the shader does not run.
 */
export function renderUpscaledMask(
  skia: SkiaApi,
  size: Size,
  coarseMask: Bitmap,
  coarseRect: Rect,
  shader: SkShader,
): Mask {
  function findCoarseValue(rect: Rect): number | null {
    // Bilinear sampling reads half a pixel beyond the rect.
    const footprint = inflateRect(convertRectToImage(rect, coarseRect, coarseMask), 0.5);
    return findUniformValue(coarseMask, getPixelRect(footprint, coarseMask));
  }

  return runInDisposalScope((disposeLater) => {
    const shaderPaint = disposeLater(createShaderPaint(skia, shader));
    const opaquePaint = disposeLater(skia.Paint());

    function renderTile(rect: Rect): MaskTile {
      const values = renderPixelBytes(skia, rect, 'alpha', (canvas) => {
        canvas.translate(-rect.x, -rect.y);
        for (const cell of splitIntoCells(rect)) {
          const value = findCoarseValue(cell);
          if (value !== 0) canvas.drawRect(cell, value === 255 ? opaquePaint : shaderPaint);
        }
      });
      return createTile(values);
    }

    return createMask(size, (rect) => findCoarseValue(rect) ?? renderTile(rect));
  });
}
