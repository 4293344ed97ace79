/**
 * Coordinate spaces, each with y pointing down:
 * - source: pixels of the stored photo and of its mask.
 * - scene: a plane of the source's size that holds the subject, the layers and the crop.
 *   It equals source space until `subjectTransform` changes.
 * - output: pixels of the cropped, rotated and flipped scene at Original size.
 * - screen: dp from the top left corner of the canvas view.
 */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

/** Affine matrix: x' = scaleX·x + skewX·y + translateX, y' = skewY·x + scaleY·y + translateY. */
export interface Matrix {
  scaleX: number;
  skewX: number;
  translateX: number;
  skewY: number;
  scaleY: number;
  translateY: number;
}
