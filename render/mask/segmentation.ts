'worklet';

import type { SkImage } from '@shopify/react-native-skia';

import { createRectFromSize } from '@/core/geometry/rect';
import type { Size } from '@/core/geometry/types';
import type { Bitmap } from '@/core/mask/types';

import { drawImageRegion } from '../cutout/sourceImage';
import { runInDisposalScope } from '../disposal';
import { getImageSize } from '../image';
import type { SkiaApi } from '../skia';
import { encodeMaskPng } from './maskCodec';
import { renderPixelBytes } from './pixels';
import { createBitmapShader } from './shading';
import { renderUpscaledMask } from './tiling';

/** Returns the RGBA bytes of `source` at `size`, over white because the model ignores alpha. */
export function renderModelInput(skia: SkiaApi, source: SkImage, size: Size): Uint8Array {
  return renderPixelBytes(skia, size, 'rgba', (canvas) => {
    canvas.clear(skia.Color('white'));
    drawImageRegion(canvas, source, createRectFromSize(getImageSize(source)), size);
  });
}

/** Returns the model's `alpha` as a mask PNG at the size of `source`. */
export function encodeModelOutput(
  skia: SkiaApi,
  source: SkImage,
  _rgba: Uint8Array,
  alpha: Bitmap,
): Uint8Array {
  const sourceRect = createRectFromSize(getImageSize(source));
  return runInDisposalScope((disposeLater) => {
    const shader = disposeLater(createBitmapShader(skia, alpha, sourceRect));
    return encodeMaskPng(skia, renderUpscaledMask(skia, sourceRect, alpha, sourceRect, shader));
  });
}
