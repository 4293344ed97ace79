'worklet';

import type { SkImage, SkShader } from '@shopify/react-native-skia';

import { createRectFromSize, inflateRect, scaleSize } from '@/core/geometry/rect';
import type { Rect, Size } from '@/core/geometry/types';
import { findUniformValue, readBitmapRect } from '@/core/mask/bitmap';
import { convertRectToImage, getPixelRect } from '@/core/mask/pixelRect';
import { createMask, createTile, getTileGridSize, TILE_SIZE } from '@/core/mask/tiles';
import type { Bitmap, Mask } from '@/core/mask/types';

import { runInDisposalScope } from '../disposal';
import { getImageSize } from '../image';
import { BlendMode, type SkiaApi } from '../skia';
import { createImageFromBytes, readPixelBytes, renderPixelBytes } from './pixels';
import { createShaderPaint } from './shading';

const CHANNEL_COUNT = 4;

/** Blends the pixel rows of each row of tiles into one. */
function foldTileRows(skia: SkiaApi, packedImage: SkImage, blendMode: BlendMode): Bitmap {
  const size = { width: packedImage.width(), height: packedImage.height() / TILE_SIZE };
  return runInDisposalScope((disposeLater) => {
    const paint = disposeLater(skia.Paint());
    paint.setAntiAlias(false);
    const values = renderPixelBytes(skia, size, 'rgba', (canvas) => {
      for (let row = 0; row < TILE_SIZE; row++) {
        paint.setBlendMode(row === 0 ? BlendMode.Src : blendMode);
        for (let tileRow = 0; tileRow < size.height; tileRow++) {
          const foldedRect = { x: 0, y: tileRow, width: size.width, height: 1 };
          const rowRect = { ...foldedRect, y: tileRow * TILE_SIZE + row };
          canvas.drawImageRect(packedImage, rowRect, foldedRect, paint);
        }
      }
    });
    return { width: size.width * CHANNEL_COUNT, height: size.height, values };
  });
}

/**
 * Splits one channel of `image` into tiles. Skia finds the uniform ones, so that JavaScript reads
 * only tiles with an edge: a column of a tile is all 0 when its sum is 0, and all 255 when its
 * product is 255. Both blend modes treat channels alike, so four values pass as one RGBA pixel.
 */
export function convertImageToMask(skia: SkiaApi, image: SkImage, channel: 'gray' | 'alpha'): Mask {
  const size = getImageSize(image);
  const paddedSize = scaleSize(getTileGridSize(size), TILE_SIZE);
  const bitmap = { ...paddedSize, values: readPixelBytes(image, paddedSize, channel) };
  return runInDisposalScope((disposeLater) => {
    const packedSize = { width: bitmap.width / CHANNEL_COUNT, height: bitmap.height };
    const packedImage = disposeLater(createImageFromBytes(skia, bitmap.values, packedSize, 'rgba'));
    const sums = foldTileRows(skia, packedImage, BlendMode.Plus);
    const products = foldTileRows(skia, packedImage, BlendMode.Modulate);
    return createMask(size, (rect) => {
      const foldedRect = { ...rect, y: rect.y / TILE_SIZE, height: 1 };
      if (findUniformValue(sums, foldedRect) === 0) return 0;
      if (findUniformValue(products, foldedRect) === 255) return 255;
      return createTile(readBitmapRect(bitmap, rect));
    });
  });
}

/**
 * Renders the alpha of `shader`, which upscales `coarseMask` from `coarseRect` in source space.
 * Where `coarseMask` is uniform the tile takes its value, and the shader does not run.
 */
export function renderUpscaledMask(
  skia: SkiaApi,
  size: Size,
  coarseMask: Bitmap,
  coarseRect: Rect,
  shader: SkShader,
): Mask {
  return runInDisposalScope((disposeLater) => {
    const paint = disposeLater(createShaderPaint(skia, shader));
    return createMask(size, (rect) => {
      // Bilinear sampling reads half a pixel beyond the rect.
      const footprint = inflateRect(convertRectToImage(rect, coarseRect, coarseMask), 0.5);
      const uniformValue = findUniformValue(coarseMask, getPixelRect(footprint, coarseMask));
      if (uniformValue !== null) return uniformValue;
      const values = renderPixelBytes(skia, rect, 'alpha', (canvas) => {
        canvas.translate(-rect.x, -rect.y);
        canvas.drawPaint(paint);
      });
      return createTile(values);
    });
  });
}
