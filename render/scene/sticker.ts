'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import type { Sticker, StickerShape } from '@/core/catalog';
import { getLayerContentRect } from '@/core/geometry/layer';
import type { Size } from '@/core/geometry/types';

import { runInDisposalScope } from '../disposal';
import { drawTransformed, getImageToRectMatrix } from '../image';
import { PaintStyle, StrokeCap, StrokeJoin, type SkiaApi } from '../skia';

const VIEW_BOX_SIZE: Size = { width: 100, height: 100 };

/** In layer units. */
export const STICKER_SIZE: Size = { width: 340, height: 340 };

function drawShape(skia: SkiaApi, canvas: SkCanvas, shape: StickerShape): void {
  runInDisposalScope((disposeLater) => {
    const path = skia.Path.MakeFromSVGString(shape.path);
    if (path === null) throw new Error(`shape.path is not valid SVG path data: ${shape.path}`);
    disposeLater(path);
    const paint = disposeLater(skia.Paint());
    if (shape.fill !== undefined) {
      paint.setColor(skia.Color(shape.fill));
      canvas.drawPath(path, paint);
    }
    if (shape.stroke !== undefined) {
      paint.setColor(skia.Color(shape.stroke));
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(shape.strokeWidth ?? 1);
      paint.setStrokeCap(StrokeCap.Round);
      paint.setStrokeJoin(StrokeJoin.Round);
      canvas.drawPath(path, paint);
    }
  });
}

/** Draws `sticker` in layer space. */
export function drawSticker(skia: SkiaApi, canvas: SkCanvas, sticker: Sticker): void {
  const viewBoxToLayer = getImageToRectMatrix(VIEW_BOX_SIZE, getLayerContentRect(STICKER_SIZE));
  drawTransformed(canvas, viewBoxToLayer, () => {
    sticker.shapes.forEach((shape) => drawShape(skia, canvas, shape));
  });
}
