'worklet';

import type { SkImage, SkShader } from '@shopify/react-native-skia';

import { convertMatrixToArray } from '@/core/geometry/matrix';
import type { Rect } from '@/core/geometry/types';

import { getImageSize, getImageToRectMatrix } from '../image';
import { FilterMode, MipmapMode, TileMode } from '../skia';
import type { DrawContext } from './context';

/** The most image pixels per output pixel that the shader's samples cover. */
export const MAX_DOWNSCALE_FACTOR = 4;
/** Below this factor, the filter is practically one bilinear sample. */
export const MIN_DOWNSCALE_FACTOR = 1.25;

/**
 * A tent filter over every covered pixel. Mipmaps alias stripes whose period is not a power of two.
 * One bilinear sample reads a pair of pixels per axis, weighted by its position between them.
 */
export const DOWNSCALE_SKSL = `
uniform shader image;
uniform float factor;

// Yields, along one axis, the positions and normalized weights of four samples.
void getSamples(float center, out float4 positions, out float4 weights) {
  float4 firstPixels = floor(center - factor + 0.5) + float4(0.5, 2.5, 4.5, 6.5);
  float4 secondWeights = max(factor - abs(firstPixels + 1 - center), 0);
  float4 pairWeights = max(factor - abs(firstPixels - center), 0) + secondWeights;
  positions = firstPixels + secondWeights / max(pairWeights, 0.0001);
  weights = pairWeights / dot(pairWeights, float4(1));
}

float4 sampleRow(float4 x, float4 weights, float y) {
  float4 color = weights[0] * image.eval(float2(x[0], y)) + weights[1] * image.eval(float2(x[1], y));
  if (factor > 2) {
    color += weights[2] * image.eval(float2(x[2], y)) + weights[3] * image.eval(float2(x[3], y));
  }
  return color;
}

half4 main(float2 position) {
  float4 x, xWeights, y, yWeights;
  getSamples(position.x, x, xWeights);
  getSamples(position.y, y, yWeights);
  float4 color = yWeights[0] * sampleRow(x, xWeights, y[0]);
  color += yWeights[1] * sampleRow(x, xWeights, y[1]);
  if (factor > 2) {
    color += yWeights[2] * sampleRow(x, xWeights, y[2]);
    color += yWeights[3] * sampleRow(x, xWeights, y[3]);
  }
  return half4(color);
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
