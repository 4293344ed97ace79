'worklet';

import type { SkImage } from '@shopify/react-native-skia';

import { inflateRect } from '@/core/geometry/rect';
import { BLUR_EXTENT_IN_SIGMAS } from '@/core/geometry/subject';
import type { Rect } from '@/core/geometry/types';
import type { Stroke } from '@/core/stroke';

import { createImageShader, drawImageInRect } from '../image';
import { drawStrokeCoverage } from '../mask/drawStroke';
import { BlendMode, ClipOp, FilterMode } from '../skia';
import { createSubjectColorFilter } from './colorFilter';
import type { DrawContext } from './context';
import { createDownscaleShader, MIN_DOWNSCALE_FACTOR } from './downscale';
import { createEdgeFilter, getEdgeDepth } from './edge';
import { applySharpness } from './sharpness';

/** From this many physical pixels per source pixel, source pixels are drawn as squares. */
const MIN_NEAREST_SAMPLING_SCALE = 12;

function drawAdjustedImage(
  context: DrawContext,
  image: SkImage,
  sourceRect: Rect,
  blendMode: BlendMode,
): void {
  const { skia, canvas, disposeLater, doc, pixelScale } = context;
  const paint = disposeLater(skia.Paint());
  paint.setBlendMode(blendMode);
  paint.setColorFilter(createSubjectColorFilter(context));

  const imageScale = image.width() / sourceRect.width;
  const downscaleFactor = imageScale / (pixelScale * doc.subjectTransform.scale);
  const downscalesExactly = context.sampling === 'exact' && downscaleFactor >= MIN_DOWNSCALE_FACTOR;
  const showsPixels = imageScale >= 1 && downscaleFactor <= 1 / MIN_NEAREST_SAMPLING_SCALE;
  // Border pixels are extended by `margin`, so the edge filter leaves the photo's border intact.
  const margin = BLUR_EXTENT_IN_SIGMAS * getEdgeDepth(context);
  if (!showsPixels && !downscalesExactly && margin === 0 && doc.adjust.sharpness === 0) {
    drawImageInRect(canvas, image, sourceRect, paint);
    return;
  }
  const filterMode = showsPixels ? FilterMode.Nearest : FilterMode.Linear;
  const mipmappedShader = disposeLater(createImageShader(skia, image, sourceRect, filterMode));
  const shader = downscalesExactly
    ? createDownscaleShader(context, image, sourceRect, downscaleFactor)
    : mipmappedShader;
  paint.setShader(applySharpness(context, shader, mipmappedShader));
  canvas.drawRect(inflateRect(sourceRect, margin), paint);
}

/** Draws the photo or its cutout in source space, from the detail images where they exist. */
function drawSubjectImage(
  context: DrawContext,
  imageKey: 'source' | 'cutout',
  blendMode: BlendMode,
): void {
  const { canvas } = context;
  const { subject, subjectDetail } = context.images;
  canvas.save();
  if (subjectDetail !== null) canvas.clipRect(subjectDetail.sourceRect, ClipOp.Difference, false);
  drawAdjustedImage(context, subject[imageKey], subject.sourceRect, blendMode);
  canvas.restore();
  if (subjectDetail === null) return;

  canvas.save();
  canvas.clipRect(subjectDetail.sourceRect, ClipOp.Intersect, false);
  drawAdjustedImage(context, subjectDetail[imageKey], subjectDetail.sourceRect, blendMode);
  canvas.restore();
}

/** Interpolates the current layer toward transparency or the source by the stroke's coverage. */
function drawPendingStroke(context: DrawContext, stroke: Stroke): void {
  const { skia, canvas, disposeLater } = context;
  drawStrokeCoverage(skia, canvas, stroke, BlendMode.DstOut);
  if (stroke.mode === 'erase') return;

  const additivePaint = disposeLater(skia.Paint());
  additivePaint.setBlendMode(BlendMode.Plus);
  canvas.saveLayer(additivePaint);
  drawStrokeCoverage(skia, canvas, stroke, BlendMode.SrcOver);
  drawSubjectImage(context, 'source', BlendMode.SrcIn);
  canvas.restore();
}

/** Draws the cutout in source space with its adjustments, pending strokes and edge. */
export function drawCutout(context: DrawContext): void {
  const { skia, canvas, disposeLater, images } = context;
  const edgeFilter = createEdgeFilter(context);
  if (edgeFilter === null && images.pendingStrokes.length === 0) {
    drawSubjectImage(context, 'cutout', BlendMode.SrcOver);
    return;
  }

  const layerPaint = disposeLater(skia.Paint());
  layerPaint.setImageFilter(edgeFilter);
  const saveCount = canvas.save();
  canvas.clipRect(images.subject.sourceRect, ClipOp.Intersect, true);
  canvas.saveLayer(layerPaint);
  drawSubjectImage(context, 'cutout', BlendMode.SrcOver);
  images.pendingStrokes.forEach((stroke) => drawPendingStroke(context, stroke));
  canvas.restoreToCount(saveCount);
}
