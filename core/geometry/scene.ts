'worklet';

import type { CropRatio, CropSpec, EditDoc, Transform } from '../editDoc';
import {
  composeMatrices,
  createRotationMatrix,
  createScaleMatrix,
  createTranslationMatrix,
} from './matrix';
import { getOrientationMatrix, orientSize } from './orientation';
import { addPoints, normalizePoint } from './point';
import { createRectFromSize, getRectCenter } from './rect';
import { clamp } from './scalar';
import type { Matrix, Point, Rect, Size } from './types';

/** Returns `crop` in whole scene pixels, so an export at Original size never resamples. */
export function getCropRect(crop: CropSpec | null, sourceSize: Size): Rect {
  if (crop === null) return createRectFromSize(sourceSize);
  const width = clamp(Math.round(crop.w * sourceSize.width), 1, sourceSize.width);
  const height = clamp(Math.round(crop.h * sourceSize.height), 1, sourceSize.height);
  return {
    x: clamp(Math.round(crop.x * sourceSize.width), 0, sourceSize.width - width),
    y: clamp(Math.round(crop.y * sourceSize.height), 0, sourceSize.height - height),
    width,
    height,
  };
}

export function createCropSpec(sceneRect: Rect, ratio: CropRatio, sourceSize: Size): CropSpec {
  return {
    ratio,
    x: sceneRect.x / sourceSize.width,
    y: sceneRect.y / sourceSize.height,
    w: sceneRect.width / sourceSize.width,
    h: sceneRect.height / sourceSize.height,
  };
}

export function getOutputSize(doc: EditDoc, sourceSize: Size): Size {
  return orientSize(getCropRect(doc.crop, sourceSize), doc);
}

/** Crop, rotation and flips as one invertible matrix. */
export function getSceneToOutputMatrix(doc: EditDoc, sourceSize: Size): Matrix {
  const cropCenter = getRectCenter(getCropRect(doc.crop, sourceSize));
  const outputSize = getOutputSize(doc, sourceSize);
  return composeMatrices(
    createTranslationMatrix(-cropCenter.x, -cropCenter.y),
    getOrientationMatrix(doc),
    createTranslationMatrix(outputSize.width / 2, outputSize.height / 2),
  );
}

/** Maps content that is centered on the origin to the scene. */
export function getTransformMatrix(transform: Transform, sourceSize: Size): Matrix {
  return composeMatrices(
    createScaleMatrix(transform.scale, transform.scale),
    createRotationMatrix(transform.rotation),
    createTranslationMatrix(transform.x * sourceSize.width, transform.y * sourceSize.height),
  );
}

/** Moves `transform` by `sceneOffset` pixels. */
export function translateTransform<Target extends Transform>(
  transform: Target,
  sceneOffset: Point,
  sourceSize: Size,
): Target {
  return { ...transform, ...addPoints(transform, normalizePoint(sceneOffset, sourceSize)) };
}

export function getSourceToSceneMatrix(doc: EditDoc, sourceSize: Size): Matrix {
  return composeMatrices(
    createTranslationMatrix(-sourceSize.width / 2, -sourceSize.height / 2),
    getTransformMatrix(doc.subjectTransform, sourceSize),
  );
}

export function getSourceToOutputMatrix(doc: EditDoc, sourceSize: Size): Matrix {
  return composeMatrices(
    getSourceToSceneMatrix(doc, sourceSize),
    getSceneToOutputMatrix(doc, sourceSize),
  );
}
