'worklet';

import type { SkShader } from '@shopify/react-native-skia';

import { getLongEdge } from '@/core/geometry/rect';

import type { DrawContext } from './context';

// Radii are fractions of the source's long edge, so the preview and the export agree.
const SHARPEN_RADIUS = 0.002;
const MAX_SOFTEN_RADIUS = 0.005;
const MAX_SHARPEN_GAIN = 2;

/** An unsharp mask over a disk, sampled along a golden-angle spiral. Alpha passes through. */
export const SHARPNESS_SKSL = `
uniform shader image;
uniform shader mipmappedImage;
uniform float radius;
uniform float gain;

const int SAMPLE_PAIR_COUNT = 10;
const float GOLDEN_ANGLE = 2.39996323;

half4 main(float2 position) {
  float4 center = image.eval(position);
  if (center.a == 0) return half4(0);
  float4 sum = center;
  for (int index = 0; index < SAMPLE_PAIR_COUNT; index++) {
    float angle = float(index) * GOLDEN_ANGLE / 2;
    float sampleRadius = radius * sqrt((float(index) + 0.5) / float(SAMPLE_PAIR_COUNT));
    float2 offset = sampleRadius * float2(cos(angle), sin(angle));
    sum += mipmappedImage.eval(position + offset) + mipmappedImage.eval(position - offset);
  }
  float3 color = center.rgb / center.a;
  float3 blurredColor = sum.rgb / sum.a;
  return half4(saturate(color + gain * (color - blurredColor)) * center.a, center.a);
}`;

/** Wraps the source-space `imageShader` in the doc's sharpness. A gain of -1 is a plain blur. */
export function applySharpness(
  context: DrawContext,
  imageShader: SkShader,
  mipmappedShader: SkShader,
): SkShader {
  const amount = context.doc.adjust.sharpness / 100;
  if (amount === 0) return imageShader;
  const longEdge = getLongEdge(context.images.sourceSize);
  const radius = longEdge * (amount > 0 ? SHARPEN_RADIUS : -amount * MAX_SOFTEN_RADIUS);
  const gain = amount > 0 ? amount * MAX_SHARPEN_GAIN : -1;
  return context.disposeLater(
    context.resources.sharpnessShader.makeShaderWithChildren(
      [radius, gain],
      [imageShader, mipmappedShader],
    ),
  );
}
