'worklet';

import type { SkCanvas, SkPath } from '@shopify/react-native-skia';

import { getDistance } from '@/core/geometry/point';
import { BLUR_EXTENT_IN_SIGMAS } from '@/core/geometry/subject';
import { getStrokeCurves, type QuadraticCurve } from '@/core/mask/strokeGeometry';
import type { Stroke } from '@/core/stroke';

import { runInDisposalScope } from '../disposal';
import {
  type BlendMode,
  BlurStyle,
  PaintStyle,
  type SkiaApi,
  StrokeCap,
  StrokeJoin,
} from '../skia';

/** In source pixels. Keeps a whole pixel opaque in the smallest, softest stroke. */
const MIN_CORE_RADIUS = 1;
/** Leaves a path of 4 standard deviations in radius, so that even a dot's center is opaque. */
const SIGMA_PER_SOFT_RADIUS = 1 / (BLUR_EXTENT_IN_SIGMAS + 4);

function createCurvePath(skia: SkiaApi, curves: QuadraticCurve[]): SkPath {
  return runInDisposalScope((disposeLater) => {
    const builder = disposeLater(skia.PathBuilder.Make());
    curves.forEach(({ start, control, end }, index) => {
      const isConnected = index > 0 && getDistance(curves[index - 1].end, start) === 0;
      if (!isConnected) builder.moveTo(start.x, start.y);
      builder.quadTo(control.x, control.y, end.x, end.y);
    });
    return builder.build();
  });
}

/**
 * Draws `curves`, a part of `stroke`, with its brush. They form one blurred path, so coverage does
 * not build up where they cross, and the soft edge ends at `stroke.size`.
 */
export function drawStrokeCurves(
  skia: SkiaApi,
  canvas: SkCanvas,
  stroke: Stroke,
  curves: QuadraticCurve[],
  blendMode: BlendMode,
): void {
  runInDisposalScope((disposeLater) => {
    const softRadius = (stroke.size / 2 - MIN_CORE_RADIUS) * (stroke.softness / 100);
    const sigma = softRadius * SIGMA_PER_SOFT_RADIUS;
    const paint = disposeLater(skia.Paint());
    paint.setColor(skia.Color('white'));
    paint.setBlendMode(blendMode);
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
    paint.setStrokeWidth(stroke.size - 2 * BLUR_EXTENT_IN_SIGMAS * sigma);
    if (sigma > 0) {
      paint.setMaskFilter(disposeLater(skia.MaskFilter.MakeBlur(BlurStyle.Normal, sigma, true)));
    }
    canvas.drawPath(disposeLater(createCurvePath(skia, curves)), paint);
  });
}

/** Draws the whole stroke's coverage in opaque white, in source space. */
export function drawStrokeCoverage(
  skia: SkiaApi,
  canvas: SkCanvas,
  stroke: Stroke,
  blendMode: BlendMode,
): void {
  drawStrokeCurves(skia, canvas, stroke, getStrokeCurves(stroke), blendMode);
}
