'worklet';

import type { EditDoc } from '../editDoc';
import {
  createCenteredRect,
  getBoundingRect,
  getRectCenter,
  getRectCorners,
} from '../geometry/rect';
import { clamp } from '../geometry/scalar';
import { getCropRect } from '../geometry/scene';
import type { Rect } from '../geometry/types';
import { findLayer } from '../layers';
import {
  applyMotion,
  createTranslation,
  getSubjectSceneRect,
  getTargetCenter,
  type Motion,
} from './motion';
import type { InteractionContext, MotionTarget, SnapState } from './types';

const SNAP_DISTANCE_DP = 6;
const SNAP_ANGLE_DEGREES = 4;

function getTargetRotation(doc: EditDoc, target: MotionTarget): number {
  if (target.kind === 'layer') return findLayer(doc, target.layerId)?.rotation ?? 0;
  return doc.subjectTransform.rotation;
}

/** Returns the scene rect in which the center of `target` leaves part of it inside the crop. */
function getCenterLimits(doc: EditDoc, target: MotionTarget, context: InteractionContext): Rect {
  const cropRect = getCropRect(doc.crop, context.sourceSize);
  if (target.kind !== 'subject') return cropRect;
  const subjectRect = getSubjectSceneRect(doc, context);
  return createCenteredRect(getRectCenter(cropRect), {
    width: cropRect.width + Math.max(0, subjectRect.width - cropRect.width / 2),
    height: cropRect.height + Math.max(0, subjectRect.height - cropRect.height / 2),
  });
}

/**
 * Applies `motion` to a layer or the subject, snapping to right angles and to the center of the
 * crop. The target cannot be dragged out of the crop.
 */
export function applySnappedMotion(
  doc: EditDoc,
  target: MotionTarget,
  motion: Motion,
  context: InteractionContext,
  dpPerScenePixel: number,
): { doc: EditDoc; snap: SnapState } {
  const startRotation = getTargetRotation(doc, target);
  const rightAngle = Math.round((startRotation + motion.rotation) / 90) * 90;
  const snapsRotation =
    Math.abs(startRotation + motion.rotation - rightAngle) <= SNAP_ANGLE_DEGREES;
  const rotation = snapsRotation ? rightAngle - startRotation : motion.rotation;
  const movedDoc = applyMotion(doc, target, { ...motion, rotation }, context);

  const cropRect = getCropRect(doc.crop, context.sourceSize);
  const cropCenter = getRectCenter(cropRect);
  const center = getTargetCenter(movedDoc, target, context);
  const snap = {
    x: Math.abs(center.x - cropCenter.x) * dpPerScenePixel <= SNAP_DISTANCE_DP,
    y: Math.abs(center.y - cropCenter.y) * dpPerScenePixel <= SNAP_DISTANCE_DP,
    rotation: snapsRotation,
  };
  // A target that starts outside its limits, as after a crop, must not jump inside them.
  const limits = getBoundingRect([
    ...getRectCorners(getCenterLimits(movedDoc, target, context)),
    getTargetCenter(doc, target, context),
  ]);
  const snappedCenter = {
    x: snap.x ? cropCenter.x : clamp(center.x, limits.x, limits.x + limits.width),
    y: snap.y ? cropCenter.y : clamp(center.y, limits.y, limits.y + limits.height),
  };
  return {
    doc: applyMotion(movedDoc, target, createTranslation(center, snappedCenter), context),
    snap,
  };
}

export function hasNewSnap(previous: SnapState | null, next: SnapState): boolean {
  if (previous === null) return false;
  return (
    (next.x && !previous.x) || (next.y && !previous.y) || (next.rotation && !previous.rotation)
  );
}
