'worklet';

import { createAlphaRampMatrix } from '@/core/colorMatrix';
import { composeMatrices } from '@/core/geometry/matrix';
import { getSourceToOutputMatrix } from '@/core/geometry/scene';
import {
  getOutlineWidth,
  getShadowGeometry,
  getSubjectOutputRect,
  hasShadow,
} from '@/core/geometry/subject';

import { drawImageInRect, drawTransformed } from '../image';
import { BlendMode, TileMode } from '../skia';
import { createMatrixFilter } from './colorFilter';
import type { DrawContext } from './context';
import { drawCutout } from './drawCutout';

const MAX_SHADOW_OPACITY = 0.85;

/** Fills every point within the outline's width of the subject, in source space. */
function drawOutline(context: DrawContext): void {
  const { skia, canvas, disposeLater, doc, images, pixelScale } = context;
  const { distanceField } = images.effects;
  if (!doc.outline.isEnabled || distanceField === null || images.subjectBounds === null) return;

  const width = getOutlineWidth(doc.outline.width, images.subjectBounds);
  const halfPixel = 0.5 / (pixelScale * doc.subjectTransform.scale);
  const rampStart = Math.max(0, 1 - (width + halfPixel) / distanceField.range);
  const rampEnd = rampStart + (2 * halfPixel) / distanceField.range;
  const ramp = createMatrixFilter(context, createAlphaRampMatrix(rampStart, rampEnd));
  const tint = skia.ColorFilter.MakeBlend(skia.Color(doc.outline.color), BlendMode.SrcIn);
  const paint = disposeLater(skia.Paint());
  paint.setColorFilter(disposeLater(skia.ColorFilter.MakeCompose(disposeLater(tint), ramp)));
  drawImageInRect(canvas, distanceField.image, distanceField.sourceRect, paint);
}

function drawShadow(context: DrawContext): void {
  const { skia, canvas, disposeLater, doc, images } = context;
  if (!hasShadow(doc) || images.subjectBounds === null) return;

  const subjectRect = getSubjectOutputRect(doc, images.sourceSize, images.subjectBounds);
  const { matrix, sigma } = getShadowGeometry(doc.shadow, subjectRect);
  const tint = disposeLater(skia.ColorFilter.MakeBlend(skia.Color('black'), BlendMode.SrcIn));
  const paint = disposeLater(skia.Paint());
  paint.setAlphaf((doc.shadow.strength / 100) * MAX_SHADOW_OPACITY);
  paint.setColorFilter(tint);
  paint.setImageFilter(disposeLater(skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal, null)));

  const sourceToOutput = getSourceToOutputMatrix(doc, images.sourceSize);
  canvas.saveLayer(paint);
  drawTransformed(canvas, composeMatrices(sourceToOutput, matrix), () => {
    drawOutline(context);
    drawImageInRect(canvas, images.subject.cutout, images.subject.sourceRect, null);
  });
  canvas.restore();
}

/** Draws the shadow, the outline and the cutout on a canvas in output space. */
export function drawSubject(context: DrawContext): void {
  const { canvas, doc, images } = context;
  drawShadow(context);
  drawTransformed(canvas, getSourceToOutputMatrix(doc, images.sourceSize), () => {
    drawOutline(context);
    drawCutout(context);
  });
}
