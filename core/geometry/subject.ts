'worklet';

import type { EditDoc, Shadow } from '../editDoc';
import type { SubjectBounds } from '../mask/types';
import {
  composeMatrices,
  createScaleMatrix,
  createTranslationMatrix,
  transformPoint,
  transformRect,
} from './matrix';
import {
  createRectFromSize,
  getBoundingRect,
  getLongEdge,
  getRectCenter,
  getRectCorners,
  getUnionRect,
  inflateRect,
} from './rect';
import { interpolate } from './scalar';
import { getSourceToOutputMatrix } from './scene';
import type { Matrix, Point, Rect, Size } from './types';

// Effect sizes are fractions of the subject's size, so a style looks alike on every photo.
const MAX_OUTLINE_WIDTH = 0.07;
const DROP_SHADOW_OFFSET = { x: 0.012, y: 0.022 };
const DROP_SHADOW_SIGMA = { minimum: 0.002, maximum: 0.04 };
const GROUND_SHADOW_WIDTH = 0.92;
const GROUND_SHADOW_HEIGHT = 0.09;
const GROUND_SHADOW_SIGMA = { minimum: 0.004, maximum: 0.04 };

/** Beyond this many standard deviations a blurred edge rounds to alpha 0. */
export const BLUR_EXTENT_IN_SIGMAS = 3;

export interface ShadowGeometry {
  /** Maps the subject's silhouette to its shadow, in output space. */
  matrix: Matrix;
  sigma: number;
}

/** An empty cutout, whose `subjectBounds` is null, counts as the whole source. */
export function getSubjectHull(subjectBounds: SubjectBounds, sourceSize: Size): readonly Point[] {
  return subjectBounds ?? getRectCorners(createRectFromSize(sourceSize));
}

/** Returns the outline's width in source pixels. `hull` is the subject's convex hull. */
export function getOutlineWidth(widthPercent: number, hull: readonly Point[]): number {
  return (widthPercent / 100) * MAX_OUTLINE_WIDTH * getLongEdge(getBoundingRect(hull));
}

/** Returns the output-space bounds of the subject and its outline. */
export function getSubjectOutputRect(doc: EditDoc, sourceSize: Size, hull: readonly Point[]): Rect {
  const sourceToOutput = getSourceToOutputMatrix(doc, sourceSize);
  const rect = getBoundingRect(hull.map((point) => transformPoint(sourceToOutput, point)));
  if (!doc.outline.isEnabled) return rect;
  return inflateRect(rect, getOutlineWidth(doc.outline.width, hull) * doc.subjectTransform.scale);
}

/** Shadows are defined in output space, so they fall downward in every orientation. */
export function getShadowGeometry(shadow: Shadow, subjectRect: Rect): ShadowGeometry {
  if (shadow.kind === 'ground') {
    const { minimum, maximum } = GROUND_SHADOW_SIGMA;
    const heightScale = Math.min(
      1,
      (GROUND_SHADOW_HEIGHT * subjectRect.width) / subjectRect.height,
    );
    const center = getRectCenter(subjectRect);
    const bottom = subjectRect.y + subjectRect.height;
    return {
      matrix: composeMatrices(
        createTranslationMatrix(-center.x, -center.y),
        createScaleMatrix(GROUND_SHADOW_WIDTH, heightScale),
        createTranslationMatrix(center.x, bottom - (heightScale * subjectRect.height) / 6),
      ),
      sigma: interpolate(minimum, maximum, shadow.softness / 100) * subjectRect.width,
    };
  }
  const { minimum, maximum } = DROP_SHADOW_SIGMA;
  const longEdge = getLongEdge(subjectRect);
  return {
    matrix: createTranslationMatrix(
      DROP_SHADOW_OFFSET.x * longEdge,
      DROP_SHADOW_OFFSET.y * longEdge,
    ),
    sigma: interpolate(minimum, maximum, shadow.softness / 100) * longEdge,
  };
}

export function hasShadow(doc: EditDoc): boolean {
  return doc.shadow.kind !== 'none' && doc.shadow.strength > 0;
}

/** Extends `subjectRect` to contain the subject's shadow. */
export function includeShadow(doc: EditDoc, subjectRect: Rect): Rect {
  if (!hasShadow(doc)) return subjectRect;
  const { matrix, sigma } = getShadowGeometry(doc.shadow, subjectRect);
  const shadowRect = inflateRect(transformRect(matrix, subjectRect), BLUR_EXTENT_IN_SIGMAS * sigma);
  return getUnionRect([subjectRect, shadowRect]);
}
