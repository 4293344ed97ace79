'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { getContainedRect } from '@/core/geometry/rect';
import type { Size } from '@/core/geometry/types';

import type { SubjectImages } from '../cutout/types';
import { drawImageInRect } from '../image';
import { BlendMode, ClipOp, type SkiaApi } from '../skia';

/** Draws the cutout on the left `progress` of `size`, and the photo on `matteColor` on the rest. */
export function drawCutoutWipe(
  skia: SkiaApi,
  canvas: SkCanvas,
  subject: SubjectImages,
  { size, progress, matteColor }: { size: Size; progress: number; matteColor: string },
): void {
  const photoRect = getContainedRect(subject.sourceRect, size);
  drawImageInRect(canvas, subject.cutout, photoRect, null);
  canvas.save();
  canvas.clipRect({ ...size, x: size.width * progress, y: 0 }, ClipOp.Intersect, false);
  canvas.drawColor(skia.Color(matteColor), BlendMode.Src);
  drawImageInRect(canvas, subject.source, photoRect, null);
  canvas.restore();
}
