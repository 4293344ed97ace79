'worklet';

import { computeDistanceField } from '@/core/distanceTransform';
import { invertMatrix } from '@/core/geometry/matrix';
import { getBoundingRect, getLongEdge, inflateRect, scaleSize } from '@/core/geometry/rect';
import { getOutlineWidth } from '@/core/geometry/subject';
import type { Point } from '@/core/geometry/types';

import type { SubjectImages } from '../cutout/types';
import { drawImageInRect, drawTransformed, getImageToRectMatrix } from '../image';
import { createImageFromBytes, renderPixelBytes } from '../pixels';
import type { SkiaApi } from '../skia';
import type { DistanceField } from './types';

const FIELD_LONG_EDGE = 360;

/** The range exceeds the widest outline by this factor, which leaves room for antialiasing. */
const RANGE_FACTOR = 1.2;

export function renderDistanceField(
  skia: SkiaApi,
  subject: SubjectImages,
  hull: readonly Point[],
): DistanceField {
  const range = RANGE_FACTOR * getOutlineWidth(100, hull);
  const sourceRect = inflateRect(getBoundingRect(hull), range);
  const scale = FIELD_LONG_EDGE / getLongEdge(sourceRect);
  const size = scaleSize(sourceRect, scale);

  const alphaBytes = renderPixelBytes(skia, size, 'alpha', (canvas) => {
    drawTransformed(canvas, invertMatrix(getImageToRectMatrix(size, sourceRect)), () => {
      drawImageInRect(canvas, subject.cutout, subject.sourceRect, null);
    });
  });

  const field = computeDistanceField(alphaBytes, size, range * scale);
  return { image: createImageFromBytes(skia, field, size, 'alpha'), sourceRect, range };
}
