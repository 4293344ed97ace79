'worklet';

import type { SkPaint, SkRuntimeEffect, SkShader } from '@shopify/react-native-skia';

import type { Rect } from '@/core/geometry/types';
import type { Bitmap } from '@/core/mask/types';

import { runInDisposalScope } from './disposal';
import { createImageShader } from './image';
import { createImageFromBytes } from './pixels';
import { BlendMode, FilterMode, type SkiaApi } from './skia';

export function compileShader(skia: SkiaApi, sksl: string): SkRuntimeEffect {
  const effect = skia.RuntimeEffect.Make(sksl);
  if (effect === null) throw new Error(`RuntimeEffect.Make failed (sksl ${sksl})`);
  return effect;
}

/** Stretches `bitmap` over `rect` as the alpha channel. */
export function createBitmapShader(skia: SkiaApi, bitmap: Bitmap, rect: Rect): SkShader {
  return runInDisposalScope((disposeLater) => {
    const image = disposeLater(createImageFromBytes(skia, bitmap.values, bitmap, 'alpha'));
    return createImageShader(skia, image, rect, FilterMode.Linear);
  });
}

/** Returns a paint that replaces whole pixels with the output of `shader`. */
export function createShaderPaint(skia: SkiaApi, shader: SkShader): SkPaint {
  const paint = skia.Paint();
  paint.setAntiAlias(false);
  paint.setBlendMode(BlendMode.Src);
  paint.setShader(shader);
  return paint;
}
