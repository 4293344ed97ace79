'worklet';

// The two passes of a fast guided filter. `coarse` holds the model's input in RGB and its output
// in A. `coefficients` holds the slope of alpha by color in RGB and a correction of alpha in A.

/** The 8-bit level that stores a coefficient of 0. */
export const ZERO_COEFFICIENT_LEVEL = 128;

const COEFFICIENT_ENCODING_SKSL = `
const float ZERO_COEFFICIENT = ${ZERO_COEFFICIENT_LEVEL}.0 / 255.0;
const float4 COEFFICIENT_RANGE = float4(16.0, 16.0, 16.0, 1.0);`;

/** Runs at the model's size, and fits alpha around each pixel as a linear function of color. */
export const GUIDED_FIT_SKSL = `
uniform shader coarse;
${COEFFICIENT_ENCODING_SKSL}
const float RADIUS = 3.0;
const float SAMPLE_COUNT = 5.0;
// A lower value turns sensor noise into a grainy edge where the contrast is low.
const float COLOR_NOISE_VARIANCE = 0.003;
const float ALPHA_NOISE_VARIANCE = 0.0001;

float4x4 getOuterProduct(float4 value) {
  return float4x4(value * value.r, value * value.g, value * value.b, value * value.a);
}

// The CPU backend skips a call in a branch that no pixel takes, but not inlined code.
noinline float4 fitCoefficients(float2 point, float4 center) {
  float4 left = coarse.eval(point - float2(RADIUS, 0.0)) - center;
  float4 right = coarse.eval(point + float2(RADIUS, 0.0)) - center;
  float4 top = coarse.eval(point - float2(0.0, RADIUS)) - center;
  float4 bottom = coarse.eval(point + float2(0.0, RADIUS)) - center;
  float4 mean = (left + right + top + bottom) / SAMPLE_COUNT;
  float4x4 productSum =
      getOuterProduct(left) + getOuterProduct(right) + getOuterProduct(top) + getOuterProduct(bottom);
  float4x4 covariance = productSum / SAMPLE_COUNT - getOuterProduct(mean);

  float3x3 colorCovariance = float3x3(covariance) + float3x3(COLOR_NOISE_VARIANCE);
  float4 alphaCovariance = covariance[3];
  float3 slope = inverse(colorCovariance) * alphaCovariance.rgb;
  // Where color explains little of the alpha, moving toward the local mean would only blur it.
  float explainedVariance =
      dot(slope, alphaCovariance.rgb) / (alphaCovariance.a + ALPHA_NOISE_VARIANCE);
  return float4(slope, explainedVariance * mean.a - dot(slope, mean.rgb));
}

half4 main(float2 point) {
  float4 center = coarse.eval(point);
  float4 encoded = float4(ZERO_COEFFICIENT);
  if (abs(center.a - 0.5) < 0.499) encoded += fitCoefficients(point, center) / COEFFICIENT_RANGE;
  return encoded;
}`;

/** Runs at full size, and applies the fit to the detail that the model's input lacks. */
export const GUIDED_APPLY_SKSL = `
uniform shader source;
uniform shader coarse;
uniform shader coefficients;
uniform float contrast;
${COEFFICIENT_ENCODING_SKSL}
// Limits the result's distance from 0 and 1 by that of the coarse alpha, so 0 and 1 stay exact.
const float MAX_GAIN = 4.0;

// The CPU backend skips a call in a branch that no pixel takes, but not inlined code.
noinline float refineAlpha(float2 point, float4 center) {
  float4 pixel = source.eval(point);
  float3 colorOverWhite = pixel.rgb + (1.0 - pixel.a);
  float4 fit = (coefficients.eval(point) - ZERO_COEFFICIENT) * COEFFICIENT_RANGE;
  float alpha = center.a + fit.a + dot(fit.rgb, colorOverWhite - center.rgb);
  return clamp(0.5 + (alpha - 0.5) * contrast, 1.0 - MAX_GAIN * (1.0 - center.a), MAX_GAIN * center.a);
}

half4 main(float2 point) {
  float4 center = coarse.eval(point);
  float alpha = center.a;
  if (abs(alpha - 0.5) < 0.499) alpha = saturate(refineAlpha(point, center));
  return half4(alpha);
}`;
