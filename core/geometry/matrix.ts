'worklet';

import { getBoundingRect, getRectCorners } from './rect';
import { convertDegreesToRadians } from './scalar';
import type { Matrix, Point, Rect } from './types';

export function createTranslationMatrix(translateX: number, translateY: number): Matrix {
  return { scaleX: 1, skewX: 0, translateX, skewY: 0, scaleY: 1, translateY };
}

export function createScaleMatrix(scaleX: number, scaleY: number): Matrix {
  return { scaleX, skewX: 0, translateX: 0, skewY: 0, scaleY, translateY: 0 };
}

/** Rotates clockwise. Multiples of 90 degrees are exact, so they never resample pixels. */
export function createRotationMatrix(degrees: number): Matrix {
  const radians = convertDegreesToRadians(degrees);
  const isRightAngle = degrees % 90 === 0;
  const cosine = isRightAngle ? Math.round(Math.cos(radians)) : Math.cos(radians);
  const sine = isRightAngle ? Math.round(Math.sin(radians)) : Math.sin(radians);
  return {
    scaleX: cosine,
    skewX: -sine,
    translateX: 0,
    skewY: sine,
    scaleY: cosine,
    translateY: 0,
  };
}

/** Applies `matrix` without its translation. */
export function transformVector(matrix: Matrix, vector: Point): Point {
  return {
    x: matrix.scaleX * vector.x + matrix.skewX * vector.y,
    y: matrix.skewY * vector.x + matrix.scaleY * vector.y,
  };
}

export function transformPoint(matrix: Matrix, point: Point): Point {
  const vector = transformVector(matrix, point);
  return { x: vector.x + matrix.translateX, y: vector.y + matrix.translateY };
}

/** Returns the axis-aligned bounds of the transformed `rect`. */
export function transformRect(matrix: Matrix, rect: Rect): Rect {
  return getBoundingRect(getRectCorners(rect).map((corner) => transformPoint(matrix, corner)));
}

/** Returns the matrix that applies each of `matrices` in order, first to last. */
export function composeMatrices(...matrices: Matrix[]): Matrix {
  return matrices.reduce((previous, next) => {
    const xAxis = transformVector(next, { x: previous.scaleX, y: previous.skewY });
    const yAxis = transformVector(next, { x: previous.skewX, y: previous.scaleY });
    const origin = transformPoint(next, { x: previous.translateX, y: previous.translateY });
    return {
      scaleX: xAxis.x,
      skewX: yAxis.x,
      translateX: origin.x,
      skewY: xAxis.y,
      scaleY: yAxis.y,
      translateY: origin.y,
    };
  });
}

/** Negative when `matrix` mirrors. */
export function getDeterminant(matrix: Matrix): number {
  return matrix.scaleX * matrix.scaleY - matrix.skewX * matrix.skewY;
}

export function invertMatrix(matrix: Matrix): Matrix {
  const determinant = getDeterminant(matrix);
  return composeMatrices(createTranslationMatrix(-matrix.translateX, -matrix.translateY), {
    scaleX: matrix.scaleY / determinant,
    skewX: -matrix.skewX / determinant,
    translateX: 0,
    skewY: -matrix.skewY / determinant,
    scaleY: matrix.scaleX / determinant,
    translateY: 0,
  });
}

/** Returns the factor by which a uniformly scaling `matrix` multiplies lengths. */
export function getMatrixScale(matrix: Matrix): number {
  return Math.sqrt(Math.abs(getDeterminant(matrix)));
}

/** Returns the row-major 3×3 form that Skia's `canvas.concat` and `Skia.Matrix` accept. */
export function convertMatrixToArray(matrix: Matrix): number[] {
  const { scaleX, skewX, translateX, skewY, scaleY, translateY } = matrix;
  return [scaleX, skewX, translateX, skewY, scaleY, translateY, 0, 0, 1];
}
