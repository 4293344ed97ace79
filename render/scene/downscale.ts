'worklet';

import type { SkImage, SkShader } from '@shopify/react-native-skia';

import { convertMatrixToArray } from '@/core/geometry/matrix';
import type { Rect } from '@/core/geometry/types';

import { getImageSize, getImageToRectMatrix } from '../image';
import { FilterMode, MipmapMode, TileMode } from '../skia';
import type { DrawContext } from './context';

/** The most image pixels per output pixel that the shader's samples cover. */
export const MAX_DOWNSCALE_FACTOR = 4;

/**
 * A tent filter over every covered pixel. Mipmaps alias stripes whose period is not a power of two.
 * One bilinear sample reads a pair of pixels per axis, weighted by its position between them.
 */
export const DOWNSCALE_SHADER_SOURCE = `
uniform shader image;
uniform float factor;

const int PAIR_COUNT = ${MAX_DOWNSCALE_FACTOR};

// Returns the sample position and the summed weight of the pixels at first and first + 1.
float2 getPairSample(float first, float center) {
  float2 weights = saturate(1 - abs(float2(first, first + 1) - center) / factor);
  float weightSum = weights.x + weights.y;
  return float2(first + weights.y / max(weightSum, 0.0001), weightSum);
}

half4 main(float2 position) {
  float2 first = floor(position - factor + 0.5) + 0.5;
  float4 colorSum = float4(0);
  float weightSum = 0;
  for (int row = 0; row < PAIR_COUNT; row++) {
    if (float(row) >= factor) break;
    float2 vertical = getPairSample(first.y + 2 * float(row), position.y);
    for (int column = 0; column < PAIR_COUNT; column++) {
      if (float(column) >= factor) break;
      float2 horizontal = getPairSample(first.x + 2 * float(column), position.x);
      float weight = horizontal.y * vertical.y;
      colorSum += weight * image.eval(float2(horizontal.x, vertical.x));
      weightSum += weight;
    }
  }
  return half4(colorSum / weightSum);
}`;

/** Maps `image` onto `rect`, for drawing at `factor` image pixels per output pixel. */
export function createDownscaleShader(
  { skia, disposeLater, resources }: DrawContext,
  image: SkImage,
  rect: Rect,
  factor: number,
): SkShader {
  const pixels = disposeLater(
    image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None),
  );
  const imageToRect = getImageToRectMatrix(getImageSize(image), rect);
  const matrix = disposeLater(skia.Matrix(convertMatrixToArray(imageToRect)));
  const uniforms = [Math.min(factor, MAX_DOWNSCALE_FACTOR)];
  return disposeLater(resources.downscaleShader.makeShaderWithChildren(uniforms, [pixels], matrix));
}
