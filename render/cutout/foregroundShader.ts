'worklet';

/**
 * Applies the mask, and removes the old background's color from translucent pixels. As in blur
 * fusion (Forte and Pitié, 2021), the estimate comes from blurred foreground and background colors.
 */
export const FOREGROUND_SKSL = `
uniform shader source;
uniform shader foregroundField;
uniform shader backgroundField;
uniform shader mask;

float3 estimateForeground(float2 point, float3 color, float alpha) {
  float4 foreground = unpremul(foregroundField.eval(point));
  float4 background = unpremul(backgroundField.eval(point));
  float3 axis = foreground.rgb - background.rgb;
  float spill = dot(foreground.rgb - color, axis) / (dot(axis, axis) + 0.001);
  float3 estimate = color + clamp(spill, 0.0, min(1.0, 3.0 * (1.0 - alpha))) * axis;
  return saturate(mix(color, estimate, foreground.a * background.a));
}

half4 main(float2 point) {
  float alpha = mask.eval(point).a;
  float4 pixel = source.eval(point);
  if (alpha > 0.002 && alpha < 0.998) {
    pixel.rgb = estimateForeground(point, unpremul(pixel).rgb, alpha) * pixel.a;
  }
  return pixel * alpha;
}`;
