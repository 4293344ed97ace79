'worklet';

import { getBackgroundImageToSceneMatrix, getGradientLine } from '@/core/geometry/background';
import { composeMatrices } from '@/core/geometry/matrix';
import { createRectFromSize, getLongEdge, inflateRect } from '@/core/geometry/rect';
import { interpolate } from '@/core/geometry/scalar';
import { getCropRect, getOutputSize, getSceneToOutputMatrix } from '@/core/geometry/scene';
import { BLUR_EXTENT_IN_SIGMAS } from '@/core/geometry/subject';

import { createImageShader, drawTransformed, getImageSize } from '../image';
import { BlendMode, FilterMode, TileMode } from '../skia';
import type { DrawContext } from './context';

// Fractions of the source's long edge.
const MIN_BLUR_SIGMA = 0.003;
const MAX_BLUR_SIGMA = 0.03;

function drawColorBackground({ skia, canvas, doc }: DrawContext): void {
  if (doc.background.color === null) return;
  canvas.drawColor(skia.Color(doc.background.color), BlendMode.SrcOver);
}

function drawGradientBackground(context: DrawContext): void {
  const { skia, canvas, disposeLater, doc, images } = context;
  if (!context.includesGradient || doc.background.gradientStops === null) return;
  const { start, end } = getGradientLine(doc, getOutputSize(doc, images.sourceSize));
  const colors = doc.background.gradientStops.map((stop) => skia.Color(stop));
  const shader = skia.Shader.MakeLinearGradient(start, end, colors, [0, 1], TileMode.Clamp);
  const paint = disposeLater(skia.Paint());
  paint.setShader(disposeLater(shader));
  canvas.drawPaint(paint);
}

function drawImageBackground({ skia, canvas, disposeLater, doc, images }: DrawContext): void {
  const { backgroundImage, sourceSize } = images;
  if (backgroundImage === null) return;
  const imageRect = createRectFromSize(getImageSize(backgroundImage));
  const imageToOutput = composeMatrices(
    getBackgroundImageToSceneMatrix(doc.background, imageRect, getCropRect(doc.crop, sourceSize)),
    getSceneToOutputMatrix(doc, sourceSize),
  );
  const paint = disposeLater(skia.Paint());
  paint.setShader(
    disposeLater(createImageShader(skia, backgroundImage, imageRect, FilterMode.Linear)),
  );
  drawTransformed(canvas, imageToOutput, () => canvas.drawPaint(paint));
}

function drawBlurBackground({ skia, canvas, disposeLater, doc, images }: DrawContext): void {
  const { inpaintedBackground } = images.effects;
  if (inpaintedBackground === null) return;
  const sceneRect = createRectFromSize(images.sourceSize);
  const strength = doc.background.blurStrength / 100;
  const sigma = interpolate(MIN_BLUR_SIGMA, MAX_BLUR_SIGMA, strength) * getLongEdge(sceneRect);
  const paint = disposeLater(skia.Paint());
  paint.setShader(
    disposeLater(createImageShader(skia, inpaintedBackground, sceneRect, FilterMode.Linear)),
  );
  paint.setImageFilter(disposeLater(skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp, null)));
  drawTransformed(canvas, getSceneToOutputMatrix(doc, images.sourceSize), () => {
    canvas.drawRect(inflateRect(sceneRect, (BLUR_EXTENT_IN_SIGMAS + 1) * sigma), paint);
  });
}

/** Fills the clip of a canvas in output space. */
export function drawBackground(context: DrawContext): void {
  switch (context.doc.background.kind) {
    case 'none':
      return;
    case 'color':
      return drawColorBackground(context);
    case 'gradient':
      return drawGradientBackground(context);
    case 'image':
      return drawImageBackground(context);
    case 'blur':
      return drawBlurBackground(context);
  }
}
