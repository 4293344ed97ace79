'worklet';

import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { createAlphaRampMatrix } from '@/core/colorMatrix';
import { createRectFromSize, getLongEdge } from '@/core/geometry/rect';
import type { Rect, Size } from '@/core/geometry/types';
import { getSampledArea, sampleMaskRect } from '@/core/mask/bitmap';
import { convertRectToImage } from '@/core/mask/pixelRect';
import type { PartialMask } from '@/core/mask/types';

import { runInDisposalScope } from '../disposal';
import { getImageSize, renderRasterImage } from '../image';
import { createImageFromBytes } from '../mask/pixels';
import { createMatrixFilter } from '../scene/colorFilter';
import { BlendMode, FilterMode, MipmapMode, type SkiaApi, TileMode } from '../skia';

/** The fields are sampled on one grid in source space, so every output scale gets the same colors. */
const SAMPLES_PER_LONG_EDGE = 256;
const MIN_SAMPLE_STEP = 2;
/** In samples. Each blur is drawn over the previous one, so the nearest colors win. */
const BLUR_SIGMAS = [5, 2];
const BLUR_RADIUS = 3 * BLUR_SIGMAS[0];
/** A blur is fully trusted where this fraction of its weight comes from known samples. */
const FULL_CONFIDENCE_WEIGHT = 1 / 8;
/** A sample is known subject or background when its mask value is this close to 255 or 0. */
const KNOWN_MARGIN = 16;

/** Local mean colors on both sides of the mask's edge. Their alpha is the confidence. */
export interface ColorFields {
  foreground: SkImage;
  background: SkImage;
  sourceRect: Rect;
}

function getSampleStep(sourceSize: Size): number {
  return Math.max(MIN_SAMPLE_STEP, Math.ceil(getLongEdge(sourceSize) / SAMPLES_PER_LONG_EDGE));
}

/** Returns the distance, in source pixels, beyond which a mask value does not affect the fields. */
export function getColorFieldRadius(sourceSize: Size): number {
  return (BLUR_RADIUS + 1) * getSampleStep(sourceSize);
}

function drawSpreadColors(skia: SkiaApi, canvas: SkCanvas, knownColors: SkImage): void {
  runInDisposalScope((disposeLater) => {
    const gainMatrix = createAlphaRampMatrix(0, FULL_CONFIDENCE_WEIGHT);
    const gainFilter = createMatrixFilter({ skia, disposeLater }, gainMatrix);
    const paint = disposeLater(skia.Paint());
    for (const sigma of BLUR_SIGMAS) {
      const blur = disposeLater(skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal));
      paint.setImageFilter(disposeLater(skia.ImageFilter.MakeColorFilter(gainFilter, blur)));
      canvas.drawImage(knownColors, 0, 0, paint);
    }
  });
}

/** Spreads the samples of `colors` whose weight is 255 over their surroundings. */
function renderColorField(skia: SkiaApi, colors: SkImage, weights: Uint8Array): SkImage {
  const size = getImageSize(colors);
  return runInDisposalScope((disposeLater) => {
    const paint = disposeLater(skia.Paint());
    paint.setBlendMode(BlendMode.SrcIn);
    const knownColors = disposeLater(
      renderRasterImage(skia, size, (canvas) => {
        canvas.drawImage(disposeLater(createImageFromBytes(skia, weights, size, 'alpha')), 0, 0);
        canvas.drawImage(colors, 0, 0, paint);
      }),
    );
    return renderRasterImage(skia, size, (canvas) => drawSpreadColors(skia, canvas, knownColors));
  });
}

/**
 * Renders the fields from the pixels in `rect`. They are complete wherever `rect` extends
 * `getColorFieldRadius` or to the source's border. The caller owns both images.
 */
export function renderColorFields(
  skia: SkiaApi,
  source: SkImage,
  mask: PartialMask,
  rect: Rect,
): ColorFields {
  const step = getSampleStep(mask);
  const samples = sampleMaskRect(mask, rect, step);
  const sourceRect = getSampledArea(rect, step);
  const imageRect = createRectFromSize(mask);
  const targetRect = convertRectToImage(imageRect, sourceRect, samples);
  const foregroundWeights = samples.values.map((value) => (value >= 255 - KNOWN_MARGIN ? 255 : 0));
  const backgroundWeights = samples.values.map((value) => (value <= KNOWN_MARGIN ? 255 : 0));
  return runInDisposalScope((disposeLater) => {
    const colors = disposeLater(
      renderRasterImage(skia, samples, (canvas) =>
        canvas.drawImageRectOptions(
          source,
          imageRect,
          targetRect,
          FilterMode.Nearest,
          MipmapMode.None,
        ),
      ),
    );
    return {
      foreground: renderColorField(skia, colors, foregroundWeights),
      background: renderColorField(skia, colors, backgroundWeights),
      sourceRect,
    };
  });
}
