'worklet';

import type { Orientation } from '../editDoc';
import { composeMatrices, createRotationMatrix, createScaleMatrix, getDeterminant } from './matrix';
import { normalizeDegrees } from './scalar';
import type { Matrix, Size } from './types';

export const IDENTITY_ORIENTATION: Orientation = { rotation: 0, flipH: false, flipV: false };

export function isMirrored(orientation: Orientation): boolean {
  return orientation.flipH !== orientation.flipV;
}

export function getFlipMatrix(orientation: Orientation): Matrix {
  return createScaleMatrix(orientation.flipH ? -1 : 1, orientation.flipV ? -1 : 1);
}

/** Rotates and then flips about the origin. */
export function getOrientationMatrix(orientation: Orientation): Matrix {
  return composeMatrices(createRotationMatrix(orientation.rotation), getFlipMatrix(orientation));
}

/** The inverse of `getOrientationMatrix`. Any mirroring is expressed as `flipV`. */
export function convertMatrixToOrientation(matrix: Matrix): Orientation {
  const flipV = getDeterminant(matrix) < 0;
  if (matrix.scaleX !== 0) return { rotation: matrix.scaleX > 0 ? 0 : 180, flipH: false, flipV };
  const sine = flipV ? -matrix.skewY : matrix.skewY;
  return { rotation: sine > 0 ? 90 : 270, flipH: false, flipV };
}

/** Converts a size between scene space and output space, in either direction. */
export function orientSize({ width, height }: Size, orientation: Orientation): Size {
  return orientation.rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Rotates the output clockwise by `degrees` as seen on screen. */
export function rotateOutput<Doc extends Orientation>(doc: Doc, degrees: 90 | -90): Doc {
  // A single flip is applied after `rotation` and reverses its direction.
  const rotation = normalizeDegrees(doc.rotation + (isMirrored(doc) ? -degrees : degrees));
  return { ...doc, rotation };
}

function flipAngle(degrees: number, orientation: Orientation): number {
  const horizontallyFlipped = orientation.flipH ? 180 - degrees : degrees;
  return orientation.flipV ? -horizontallyFlipped : horizontallyFlipped;
}

export function convertSceneAngleToOutput(degrees: number, orientation: Orientation): number {
  return normalizeDegrees(flipAngle(degrees + orientation.rotation, orientation));
}

export function convertOutputAngleToScene(degrees: number, orientation: Orientation): number {
  return normalizeDegrees(flipAngle(degrees, orientation) - orientation.rotation);
}
