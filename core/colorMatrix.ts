'worklet';

import type { Adjust } from './editDoc';
import { interpolate } from './geometry/scalar';

/** Row-major 4×5 matrix on unpremultiplied RGBA in [0, 1]. */
export type ColorMatrix = readonly number[];

const COLUMN_COUNT = 5;
const REC_709_LUMA_WEIGHTS = [0.2126, 0.7152, 0.0722];

// Effect of each adjustment at its maximum.
const BRIGHTNESS_GAIN = 1.5;
const BRIGHTNESS_OFFSET = 0.08;
const CONTRAST_GAIN = 1.8;
const WARMTH_GAINS = [0.18, 0.02, -0.22];

interface ColorMatrixOptions {
  /** 0 is gray and 1 is unchanged. */
  saturation: number;
  /** Defaults to Rec. 709. */
  lumaWeights?: readonly number[];
  gains: readonly number[];
  offsets: readonly number[];
}

/** Applies `saturation`, then each RGB channel's gain and offset. Alpha passes through. */
export function createColorMatrix(options: ColorMatrixOptions): ColorMatrix {
  const { saturation, lumaWeights = REC_709_LUMA_WEIGHTS, gains, offsets } = options;
  const colorRows = gains.flatMap((gain, row) => {
    const weights = lumaWeights.map(
      (lumaWeight, column) => gain * interpolate(lumaWeight, row === column ? 1 : 0, saturation),
    );
    return [...weights, 0, offsets[row]];
  });
  return [...colorRows, 0, 0, 0, 1, 0];
}

/** Applies saturation, warmth, brightness and contrast, in that order. Alpha passes through. */
export function createAdjustMatrix(adjust: Adjust): ColorMatrix {
  const saturation = 1 + adjust.saturation / 100;
  const contrast = CONTRAST_GAIN ** (adjust.contrast / 100);
  const brightness = BRIGHTNESS_GAIN ** (adjust.brightness / 100);
  const offset = contrast * (BRIGHTNESS_OFFSET * (adjust.brightness / 100) - 0.5) + 0.5;

  const gains = WARMTH_GAINS.map(
    (warmthGain) => contrast * brightness * (1 + warmthGain * (adjust.warmth / 100)),
  );
  return createColorMatrix({ saturation, gains, offsets: [offset, offset, offset] });
}

/** Interpolates from the identity at `intensity` 0 to `matrix` at 1. */
export function scaleColorMatrix(matrix: ColorMatrix, intensity: number): ColorMatrix {
  return matrix.map((value, index) => {
    const isDiagonal = Math.floor(index / COLUMN_COUNT) === index % COLUMN_COUNT;
    return interpolate(isDiagonal ? 1 : 0, value, intensity);
  });
}

/** Maps alpha `low` to 0 and alpha `high` to 1. Colors pass through. */
export function createAlphaRampMatrix(low: number, high: number): ColorMatrix {
  const gain = 1 / (high - low);
  return [
    [1, 0, 0, 0, 0],
    [0, 1, 0, 0, 0],
    [0, 0, 1, 0, 0],
    [0, 0, 0, gain, -low * gain],
  ].flat();
}
