'worklet';

import type { SkCanvas, SkImage, SkRuntimeEffect } from '@shopify/react-native-skia';

import { createRectFromSize, getLongEdge } from '@/core/geometry/rect';
import { BLUR_EXTENT_IN_SIGMAS } from '@/core/geometry/subject';
import type { Rect, Size } from '@/core/geometry/types';
import { getSampledArea, sampleMaskRect } from '@/core/mask/bitmap';
import { convertRectToImage } from '@/core/mask/pixelRect';
import type { PartialMask } from '@/core/mask/types';

import { runInDisposalScope } from '../disposal';
import { createImageShader, getImageSize, renderRasterImage } from '../image';
import { createImageFromBytes } from '../pixels';
import { createShaderPaint } from '../shading';
import { BlendMode, FilterMode, MipmapMode, type SkiaApi, TileMode } from '../skia';

/** The fields are sampled on one grid in source space, so every output scale gets the same colors. */
const SAMPLES_PER_LONG_EDGE = 256;
const MIN_SAMPLE_STEP = 2;
/** In samples. */
const WIDE_BLUR_SIGMA = 4;
const NARROW_BLUR_SIGMA = 1;
const BLUR_RADIUS = BLUR_EXTENT_IN_SIGMAS * (WIDE_BLUR_SIGMA + NARROW_BLUR_SIGMA);

/** Local mean colors on both sides of the mask's edge. Their alpha is the weight of each mean. */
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

/** Takes single pixels, because an average would mix the two sides of an edge. */
function sampleSource(skia: SkiaApi, source: SkImage, sourceRect: Rect, size: Size): SkImage {
  const imageRect = createRectFromSize(getImageSize(source));
  const targetRect = convertRectToImage(imageRect, sourceRect, size);
  return renderRasterImage(skia, size, (canvas) =>
    canvas.drawImageRectOptions(source, imageRect, targetRect, FilterMode.Nearest, MipmapMode.None),
  );
}

function renderBlurredImage(
  skia: SkiaApi,
  size: Size,
  sigma: number,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  return runInDisposalScope((disposeLater) => {
    const image = disposeLater(renderRasterImage(skia, size, draw));
    const paint = disposeLater(skia.Paint());
    paint.setImageFilter(disposeLater(skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal)));
    return renderRasterImage(skia, size, (canvas) => canvas.drawImage(image, 0, 0, paint));
  });
}

/**
 * Runs the first of blur fusion's two steps on samples of `rect`, and returns the fields for the
 * second. They are complete wherever `rect` extends `getColorFieldRadius` further, or to the
 * source's border. The caller owns both images.
 */
export function renderColorFields(
  skia: SkiaApi,
  blurFusion: SkRuntimeEffect,
  source: SkImage,
  mask: PartialMask,
  rect: Rect,
): ColorFields {
  const step = getSampleStep(mask);
  const samples = sampleMaskRect(mask, rect, step);
  const sourceRect = getSampledArea(rect, step);
  return runInDisposalScope((disposeLater) => {
    const colors = disposeLater(sampleSource(skia, source, sourceRect, samples));
    const alpha = disposeLater(createImageFromBytes(skia, samples.values, samples, 'alpha'));
    const weightPaint = disposeLater(skia.Paint());

    function blurWeightedColors(weightBlendMode: BlendMode): SkImage {
      weightPaint.setBlendMode(weightBlendMode);
      return renderBlurredImage(skia, samples, WIDE_BLUR_SIGMA, (canvas) => {
        canvas.drawImage(alpha, 0, 0);
        canvas.drawImage(colors, 0, 0, weightPaint);
      });
    }

    const wideForeground = disposeLater(blurWeightedColors(BlendMode.SrcIn));
    const background = blurWeightedColors(BlendMode.SrcOut);
    const children = [colors, wideForeground, background, alpha].map((image) =>
      disposeLater(createImageShader(skia, image, createRectFromSize(samples), FilterMode.Nearest)),
    );
    const shader = disposeLater(blurFusion.makeShaderWithChildren([], children));
    const fusionPaint = disposeLater(createShaderPaint(skia, shader));
    const foreground = renderBlurredImage(skia, samples, NARROW_BLUR_SIGMA, (canvas) =>
      canvas.drawPaint(fusionPaint),
    );
    return { foreground, background, sourceRect };
  });
}
