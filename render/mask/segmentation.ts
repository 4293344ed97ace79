'worklet';

import type { SkImage } from '@shopify/react-native-skia';

import { createRectFromSize, getLongEdge } from '@/core/geometry/rect';
import type { Size } from '@/core/geometry/types';
import type { Bitmap } from '@/core/mask/types';

import { runInDisposalScope } from '../disposal';
import { getImageSize } from '../image';
import { renderPixelBytes } from '../pixels';
import { createBitmapShader } from '../shading';
import { FilterMode, MipmapMode, type SkiaApi } from '../skia';
import { createGuidedUpscaleShader } from './guidedFilter';
import { encodeMaskPng } from './maskCodec';
import { renderUpscaledMask } from './tiling';

/** Returns the RGBA bytes of `source` at `size`, over white because the model ignores alpha. */
export function renderModelInput(skia: SkiaApi, source: SkImage, size: Size): Uint8Array {
  return renderPixelBytes(skia, size, 'rgba', (canvas) => {
    canvas.clear(skia.Color('white'));
    canvas.scale(size.width / source.width(), size.height / source.height());
    // One mipmap level antialiases enough for the model, at a quarter of the cost of blending two.
    canvas.drawImageOptions(source, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
  });
}

/** Upscales `alpha`, the model's output for `rgba`, along the edges of `source`, as a mask PNG. */
export function encodeModelOutput(
  skia: SkiaApi,
  source: SkImage,
  rgba: Uint8Array,
  alpha: Bitmap,
): Uint8Array {
  const sourceRect = createRectFromSize(getImageSize(source));
  return runInDisposalScope((disposeLater) => {
    const shader = disposeLater(
      getLongEdge(alpha) < getLongEdge(sourceRect)
        ? createGuidedUpscaleShader(skia, source, rgba, alpha)
        : createBitmapShader(skia, alpha, sourceRect),
    );
    return encodeMaskPng(skia, renderUpscaledMask(skia, sourceRect, alpha, sourceRect, shader));
  });
}
