'worklet';

import type { EditDoc, Transform } from '../editDoc';
import { clampImageTransform } from '../geometry/background';
import { MIN_CROP_LENGTH } from '../geometry/crop';
import { createRotationMatrix, transformPoint, transformVector } from '../geometry/matrix';
import {
  addPoints,
  denormalizePoint,
  getAngle,
  getDistance,
  getMidpoint,
  normalizePoint,
  subtractPoints,
} from '../geometry/point';
import {
  createCenteredRect,
  getBoundingRect,
  getContainScale,
  getRectCenter,
  getShortEdge,
  moveRectInside,
  scaleSize,
} from '../geometry/rect';
import { clamp, normalizeDegrees } from '../geometry/scalar';
import { createCropSpec, getCropRect, getSourceToSceneMatrix } from '../geometry/scene';
import { getSubjectHull } from '../geometry/subject';
import type { Point, Rect, Size } from '../geometry/types';
import { findLayer, updateLayer } from '../layers';
import type { InteractionContext, MotionTarget } from './types';

const LAYER_SCALE_RANGE = { minimum: 0.02, maximum: 12 };
const SUBJECT_SCALE_RANGE = { minimum: 0.1, maximum: 5 };

/** Scales and rotates about `start`, then moves `start` to `end`. `rotation` is in degrees. */
export interface Motion {
  start: Point;
  end: Point;
  scale: number;
  rotation: number;
}

export function createTranslation(start: Point, end: Point): Motion {
  return { start, end, scale: 1, rotation: 0 };
}

/** Returns the motion that maps the first one or two of `startPoints` onto `points`. */
export function getPointerMotion(startPoints: readonly Point[], points: readonly Point[]): Motion {
  const startDistance = points.length === 1 ? 0 : getDistance(startPoints[0], startPoints[1]);
  if (startDistance === 0) return createTranslation(startPoints[0], points[0]);
  return {
    start: getMidpoint(startPoints[0], startPoints[1]),
    end: getMidpoint(points[0], points[1]),
    scale: getDistance(points[0], points[1]) / startDistance,
    rotation: getAngle(points[0], points[1]) - getAngle(startPoints[0], startPoints[1]),
  };
}

function movePoint(point: Point, motion: Motion): Point {
  const offset = transformVector(
    createRotationMatrix(motion.rotation),
    subtractPoints(point, motion.start),
  );
  return addPoints(motion.end, { x: offset.x * motion.scale, y: offset.y * motion.scale });
}

function moveTransform(
  transform: Transform,
  motion: Motion,
  scaleRange: { minimum: number; maximum: number },
  sourceSize: Size,
): Transform {
  const scale = clamp(transform.scale * motion.scale, scaleRange.minimum, scaleRange.maximum);
  const center = movePoint(denormalizePoint(transform, sourceSize), {
    ...motion,
    scale: scale / transform.scale,
  });
  const rotation = normalizeDegrees(transform.rotation + motion.rotation);
  return { ...normalizePoint(center, sourceSize), scale, rotation };
}

function moveBackgroundImage(doc: EditDoc, motion: Motion, context: InteractionContext): EditDoc {
  const imageSize = context.backgroundImageSize;
  if (imageSize === null) return doc;
  const { background } = doc;
  const cropRect = getCropRect(doc.crop, context.sourceSize);
  const cropCenter = getRectCenter(cropRect);

  const previous = clampImageTransform(background, imageSize, cropRect);
  const scaledBackground = {
    ...background,
    imageTransform: { ...previous, scale: previous.scale * motion.scale },
  };
  const { scale } = clampImageTransform(scaledBackground, imageSize, cropRect);
  const previousCenter = addPoints(cropCenter, denormalizePoint(previous, cropRect));
  const center = movePoint(previousCenter, {
    ...motion,
    scale: scale / previous.scale,
    rotation: 0,
  });
  const offset = normalizePoint(subtractPoints(center, cropCenter), cropRect);
  const movedBackground = { ...background, imageTransform: { ...offset, scale } };
  const imageTransform = clampImageTransform(movedBackground, imageSize, cropRect);
  return { ...doc, background: { ...background, imageTransform } };
}

function moveCrop(doc: EditDoc, motion: Motion, sourceSize: Size): EditDoc {
  const cropRect = getCropRect(doc.crop, sourceSize);
  const scale = clamp(
    motion.scale,
    MIN_CROP_LENGTH / getShortEdge(cropRect),
    getContainScale(cropRect, sourceSize),
  );
  const center = movePoint(getRectCenter(cropRect), { ...motion, scale, rotation: 0 });
  const movedRect = moveRectInside(
    createCenteredRect(center, scaleSize(cropRect, scale)),
    sourceSize,
  );
  return { ...doc, crop: createCropSpec(movedRect, doc.crop?.ratio ?? 'free', sourceSize) };
}

/** Applies the scene-space `motion` to `target`. The background image and the crop do not rotate. */
export function applyMotion(
  doc: EditDoc,
  target: MotionTarget,
  motion: Motion,
  context: InteractionContext,
): EditDoc {
  const { sourceSize } = context;
  switch (target.kind) {
    case 'layer': {
      const layer = findLayer(doc, target.layerId);
      if (layer === undefined) return doc;
      return updateLayer(
        doc,
        layer.id,
        moveTransform(layer, motion, LAYER_SCALE_RANGE, sourceSize),
      );
    }
    case 'subject':
      return {
        ...doc,
        subjectTransform: moveTransform(
          doc.subjectTransform,
          motion,
          SUBJECT_SCALE_RANGE,
          sourceSize,
        ),
      };
    case 'backgroundImage':
      return moveBackgroundImage(doc, motion, context);
    case 'crop':
      return moveCrop(doc, motion, sourceSize);
  }
}

/** Returns the scene-space bounds of the subject. */
export function getSubjectSceneRect(doc: EditDoc, context: InteractionContext): Rect {
  const { sourceSize, subjectBounds } = context;
  const sourceToScene = getSourceToSceneMatrix(doc, sourceSize);
  const hull = getSubjectHull(subjectBounds, sourceSize);
  return getBoundingRect(hull.map((point) => transformPoint(sourceToScene, point)));
}

/** Returns the visible center of `target` in scene space. */
export function getTargetCenter(
  doc: EditDoc,
  target: MotionTarget,
  context: InteractionContext,
): Point {
  if (target.kind === 'subject') return getRectCenter(getSubjectSceneRect(doc, context));
  const layer = target.kind === 'layer' ? findLayer(doc, target.layerId) : undefined;
  return layer === undefined
    ? getRectCenter(getCropRect(doc.crop, context.sourceSize))
    : denormalizePoint(layer, context.sourceSize);
}

/** Copies only the position, scale and rotation of `target`, so concurrent edits of `doc` survive. */
export function copyTargetTransform(
  doc: EditDoc,
  target: MotionTarget,
  movedDoc: EditDoc,
): EditDoc {
  switch (target.kind) {
    case 'layer': {
      const layer = findLayer(movedDoc, target.layerId);
      if (layer === undefined) return doc;
      return updateLayer(doc, layer.id, {
        x: layer.x,
        y: layer.y,
        scale: layer.scale,
        rotation: layer.rotation,
      });
    }
    case 'subject':
      return { ...doc, subjectTransform: movedDoc.subjectTransform };
    case 'backgroundImage':
      return {
        ...doc,
        background: { ...doc.background, imageTransform: movedDoc.background.imageTransform },
      };
    case 'crop':
      return { ...doc, crop: movedDoc.crop };
  }
}
