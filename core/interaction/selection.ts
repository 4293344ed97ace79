'worklet';

import type { Layer } from '../editDoc';
import { getLayerContentRect, getLayerToSceneMatrix, type LayerSizes } from '../geometry/layer';
import { composeMatrices, getMatrixScale, invertMatrix, transformPoint } from '../geometry/matrix';
import { containsPoint, getRectCorners } from '../geometry/rect';
import { clamp } from '../geometry/scalar';
import type { Matrix, Point, Rect } from '../geometry/types';
import { getSceneToScreenMatrix, HANDLE_MARGIN, type CanvasView } from '../geometry/viewport';
import { sortLayersByDrawOrder } from '../layers';

// Lengths are in dp.
const MIN_TOUCH_LENGTH = 44;
/** Keeps the corner controls of a small layer from covering it. */
const MIN_SELECTION_LENGTH = 76;
const SELECTION_PADDING = 6;

function getLayerToScreenMatrix(layer: Layer, view: CanvasView): Matrix {
  return composeMatrices(
    getLayerToSceneMatrix(layer, view.doc, view.sourceSize),
    getSceneToScreenMatrix(view),
  );
}

/** Returns the padded content rect in layer space, with sides of at least `minLength` dp. */
function getPaddedRect(
  layer: Layer,
  layerSizes: LayerSizes,
  view: CanvasView,
  minLength: number,
): Rect {
  const scale = getMatrixScale(getLayerToScreenMatrix(layer, view));
  const { width, height } = layerSizes[layer.id] ?? { width: 0, height: 0 };
  return getLayerContentRect({
    width: Math.max(width + (2 * SELECTION_PADDING) / scale, minLength / scale),
    height: Math.max(height + (2 * SELECTION_PADDING) / scale, minLength / scale),
  });
}

export function isPointOnLayer(
  screenPoint: Point,
  layer: Layer,
  layerSizes: LayerSizes,
  view: CanvasView,
): boolean {
  const layerPoint = transformPoint(invertMatrix(getLayerToScreenMatrix(layer, view)), screenPoint);
  return containsPoint(getPaddedRect(layer, layerSizes, view, MIN_TOUCH_LENGTH), layerPoint);
}

/** Returns the frontmost layer at `screenPoint`. */
export function findLayerAtPoint(
  screenPoint: Point,
  layerSizes: LayerSizes,
  view: CanvasView,
): Layer | undefined {
  return sortLayersByDrawOrder(view.doc.layers)
    .reverse()
    .find((layer) => isPointOnLayer(screenPoint, layer, layerSizes, view));
}

/** Returns the screen corners of the selection outline, clockwise from the content's top left. */
export function getSelectionCorners(
  layer: Layer,
  layerSizes: LayerSizes,
  view: CanvasView,
): Point[] {
  const layerToScreen = getLayerToScreenMatrix(layer, view);
  const rect = getPaddedRect(layer, layerSizes, view, MIN_SELECTION_LENGTH);
  return getRectCorners(rect).map((corner) => transformPoint(layerToScreen, corner));
}

export type SelectionControl = 'delete' | 'duplicate' | 'transform' | 'bringToFront';

const CONTROL_CORNER_INDEXES: Record<SelectionControl, number> = {
  delete: 0,
  duplicate: 1,
  transform: 2,
  bringToFront: 3,
};

/** Returns the corner of the selection that holds `control`, moved inside the canvas. */
export function getSelectionControlPoint(
  control: SelectionControl,
  layer: Layer,
  layerSizes: LayerSizes,
  view: CanvasView,
): Point {
  const corner = getSelectionCorners(layer, layerSizes, view)[CONTROL_CORNER_INDEXES[control]];
  const { width, height } = view.canvasSize;
  return {
    x: clamp(corner.x, HANDLE_MARGIN.x, width - HANDLE_MARGIN.x),
    y: clamp(corner.y, HANDLE_MARGIN.y, height - HANDLE_MARGIN.y),
  };
}
