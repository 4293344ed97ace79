'worklet';

import type { CropRatio, CropSpec, EditDoc } from './editDoc';
import {
  createRatioFrame,
  CROP_RATIO_SIZES,
  dragCropFrame,
  MIN_CROP_LENGTH,
  snapSizeToRatio,
  type CropHandle,
} from './geometry/crop';
import { invertMatrix, transformRect } from './geometry/matrix';
import { orientSize } from './geometry/orientation';
import { moveRectInside } from './geometry/rect';
import {
  createCropSpec,
  getCropRect,
  getOutputSize,
  getSceneToOutputMatrix,
} from './geometry/scene';
import type { Point, Size } from './geometry/types';

/** Selects `ratio` as displayed. A fixed ratio gets the largest frame around the current one. */
export function selectCropRatio(doc: EditDoc, sourceSize: Size, ratio: CropRatio): EditDoc {
  const cropRect = getCropRect(doc.crop, sourceSize);
  const frame =
    ratio === 'free'
      ? cropRect
      : createRatioFrame(cropRect, orientSize(CROP_RATIO_SIZES[ratio], doc), sourceSize);
  return { ...doc, crop: createCropSpec(frame, ratio, sourceSize) };
}

/** Rounds `crop` to whole pixels with an exact ratio. A free crop of everything is no crop. */
export function finalizeCrop(crop: CropSpec | null, sourceSize: Size): CropSpec | null {
  if (crop === null) return null;
  const rect = getCropRect(crop, sourceSize);
  const coversSource = rect.width === sourceSize.width && rect.height === sourceSize.height;
  if (crop.ratio === 'free' && coversSource) return null;
  const { width, height } = snapSizeToRatio(rect, crop.ratio, sourceSize);
  return createCropSpec(
    moveRectInside({ ...rect, width, height }, sourceSize),
    crop.ratio,
    sourceSize,
  );
}

/** `handle` and `offset` are along the screen's axes; `offset` is in scene pixels. */
export function dragCrop(
  doc: EditDoc,
  sourceSize: Size,
  handle: CropHandle,
  offset: Point,
): EditDoc {
  const ratio = doc.crop?.ratio ?? 'free';
  const sceneToDisplay = getSceneToOutputMatrix({ ...doc, crop: null }, sourceSize);
  // Starting from an exact ratio keeps rounding errors from growing with the frame.
  const startRect = getCropRect(finalizeCrop(doc.crop, sourceSize), sourceSize);
  const startFrame = transformRect(sceneToDisplay, startRect);
  const frame = dragCropFrame(startFrame, handle, offset, {
    bounds: orientSize(sourceSize, doc),
    minLength: MIN_CROP_LENGTH,
    keepsRatio: ratio !== 'free',
  });
  const sceneRect = transformRect(invertMatrix(sceneToDisplay), frame);
  return { ...doc, crop: createCropSpec(sceneRect, ratio, sourceSize) };
}

/** Returns the ratio that the crop has on screen, or null if a rotation made it one without a name. */
export function getDisplayedCropRatio(doc: EditDoc, sourceSize: Size): CropRatio | null {
  const ratio = doc.crop?.ratio ?? 'free';
  if (ratio === 'free' || ratio === '1:1') return ratio;
  const { width, height } = getOutputSize(doc, sourceSize);
  if (ratio === '9:16' || ratio === '16:9') return width > height ? '16:9' : '9:16';
  return width > height ? null : ratio;
}
