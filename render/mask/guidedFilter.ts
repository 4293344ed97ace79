'worklet';

import type { SkImage, SkShader } from '@shopify/react-native-skia';

import { createRectFromSize, getLongEdge } from '@/core/geometry/rect';
import { findUniformValue } from '@/core/mask/bitmap';
import { splitIntoCells } from '@/core/mask/pixelRect';
import type { Bitmap } from '@/core/mask/types';

import { runInDisposalScope } from '../disposal';
import { createImageShader, getImageSize, renderRasterImage } from '../image';
import { createImageFromBytes } from '../pixels';
import { compileShader, createShaderPaint } from '../shading';
import { FilterMode, type SkiaApi } from '../skia';
import { GUIDED_APPLY_SKSL, GUIDED_FIT_SKSL, ZERO_COEFFICIENT_LEVEL } from './guidedFilterShaders';

/** Upscaling widens every edge. A contrast of `scale` itself would undo that, but erase fine hair. */
const CONTRAST_EXPONENT = 0.25;

/** Returns `rgba` with `alpha` in its fourth channel, so that one texture read gives both. */
function createCoarseImage(skia: SkiaApi, rgba: Uint8Array, alpha: Bitmap): SkImage {
  const { values } = alpha;
  const bytes = rgba.slice();
  for (let index = values.length - 1; index >= 0; index--) bytes[index * 4 + 3] = values[index];
  return createImageFromBytes(skia, bytes, alpha, 'rgba');
}

function renderCoefficients(skia: SkiaApi, coarseImage: SkImage, alpha: Bitmap): SkImage {
  const rect = createRectFromSize(alpha);
  return runInDisposalScope((disposeLater) => {
    const effect = disposeLater(compileShader(skia, GUIDED_FIT_SKSL));
    const children = [disposeLater(createImageShader(skia, coarseImage, rect, FilterMode.Nearest))];
    const shader = disposeLater(effect.makeShaderWithChildren([], children));
    const paint = disposeLater(createShaderPaint(skia, shader));
    return renderRasterImage(skia, alpha, (canvas) => {
      // Premultiplication gives all four channels the same level.
      canvas.clear(Float32Array.of(1, 1, 1, ZERO_COEFFICIENT_LEVEL / 255));
      for (const cell of splitIntoCells(rect)) {
        if (findUniformValue(alpha, cell) === null) canvas.drawRect(cell, paint);
      }
    });
  });
}

/** Returns a shader that upscales `alpha`, the model's output for `rgba`, along the source's edges. */
export function createGuidedUpscaleShader(
  skia: SkiaApi,
  source: SkImage,
  rgba: Uint8Array,
  alpha: Bitmap,
): SkShader {
  const sourceRect = createRectFromSize(getImageSize(source));
  const scale = getLongEdge(sourceRect) / getLongEdge(alpha);
  return runInDisposalScope((disposeLater) => {
    const coarseImage = disposeLater(createCoarseImage(skia, rgba, alpha));
    const coefficients = disposeLater(renderCoefficients(skia, coarseImage, alpha));
    const children = [
      createImageShader(skia, source, sourceRect, FilterMode.Nearest),
      createImageShader(skia, coarseImage, sourceRect, FilterMode.Linear),
      createImageShader(skia, coefficients, sourceRect, FilterMode.Linear),
    ].map(disposeLater);
    const effect = disposeLater(compileShader(skia, GUIDED_APPLY_SKSL));
    return effect.makeShaderWithChildren([scale ** CONTRAST_EXPONENT], children);
  });
}
