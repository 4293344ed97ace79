'worklet';

import type { Background, EditDoc } from '../editDoc';
import {
  composeMatrices,
  createScaleMatrix,
  createTranslationMatrix,
  invertMatrix,
} from './matrix';
import { convertSceneAngleToOutput, getOrientationMatrix, orientSize } from './orientation';
import { getCoverScale, getRectCenter } from './rect';
import { clamp, convertDegreesToRadians } from './scalar';
import type { Matrix, Point, Rect, Size } from './types';

const MAX_IMAGE_SCALE = 8;

/** Returns the end points in output space. Each stop is reached in a corner of the output. */
export function getGradientLine(doc: EditDoc, outputSize: Size): { start: Point; end: Point } {
  const radians = convertDegreesToRadians(
    convertSceneAngleToOutput(doc.background.gradientAngle, doc),
  );
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  const { width, height } = outputSize;
  const halfLength = (Math.abs(width * cosine) + Math.abs(height * sine)) / 2;
  return {
    start: { x: width / 2 - cosine * halfLength, y: height / 2 - sine * halfLength },
    end: { x: width / 2 + cosine * halfLength, y: height / 2 + sine * halfLength },
  };
}

/** Returns the transform nearest to `background.imageTransform` that still covers `cropSize`. */
export function clampImageTransform(
  background: Background,
  imageSize: Size,
  cropSize: Size,
): Background['imageTransform'] {
  const sceneImageSize = orientSize(imageSize, background.imageOrientation);
  const scale = clamp(background.imageTransform.scale, 1, MAX_IMAGE_SCALE);
  const pixelScale = getCoverScale(sceneImageSize, cropSize) * scale;
  const maxX = Math.max(0, ((sceneImageSize.width * pixelScale) / cropSize.width - 1) / 2);
  const maxY = Math.max(0, ((sceneImageSize.height * pixelScale) / cropSize.height - 1) / 2);
  return {
    x: clamp(background.imageTransform.x, -maxX, maxX),
    y: clamp(background.imageTransform.y, -maxY, maxY),
    scale,
  };
}

/** Maps pixels of the background image to the scene. The image always covers `cropRect`. */
export function getBackgroundImageToSceneMatrix(
  background: Background,
  imageSize: Size,
  cropRect: Rect,
): Matrix {
  const { x, y, scale } = clampImageTransform(background, imageSize, cropRect);
  const sceneImageSize = orientSize(imageSize, background.imageOrientation);
  const pixelScale = getCoverScale(sceneImageSize, cropRect) * scale;
  const cropCenter = getRectCenter(cropRect);
  return composeMatrices(
    createTranslationMatrix(-imageSize.width / 2, -imageSize.height / 2),
    invertMatrix(getOrientationMatrix(background.imageOrientation)),
    createScaleMatrix(pixelScale, pixelScale),
    createTranslationMatrix(cropCenter.x + x * cropRect.width, cropCenter.y + y * cropRect.height),
  );
}
