'worklet';

/**
 * Applies the mask, and removes the old background's color from translucent pixels with one step
 * of blur fusion (Forte and Pitié, "Approximate Fast Foreground Colour Estimation").
 */
export const BLUR_FUSION_SKSL = `
uniform shader source;
uniform shader foregroundField;
uniform shader backgroundField;
uniform shader mask;

// Below this weight an 8-bit field has too few levels of color, so its effect fades out.
const float MIN_RELIABLE_WEIGHT = 0.06;

// The CPU backend skips a call in a branch that no pixel takes, but not inlined code.
noinline float3 estimateForeground(float2 point, float3 color, float alpha) {
  float4 foreground = unpremul(foregroundField.eval(point));
  float4 background = unpremul(backgroundField.eval(point));
  float3 estimate = foreground.rgb + alpha * (color - mix(background.rgb, foreground.rgb, alpha));
  float confidence = saturate(min(foreground.a, background.a) / MIN_RELIABLE_WEIGHT);
  return mix(color, saturate(estimate), confidence);
}

half4 main(float2 point) {
  float alpha = mask.eval(point).a;
  float4 pixel = source.eval(point);
  if (abs(alpha - 0.5) < 0.499) {
    pixel.rgb = estimateForeground(point, unpremul(pixel).rgb, alpha) * pixel.a;
  }
  return pixel * alpha;
}`;
