'worklet';

import { findCropHandle } from '../geometry/crop';
import { getDistance, getMidpoint } from '../geometry/point';
import type { CanvasView } from '../geometry/viewport';
import { findLayer } from '../layers';
import { appendStrokePoint } from './brush';
import { findLayerAtPoint, getSelectionControlPoint, isPointOnLayer } from './selection';
import type {
  GestureAction,
  InteractionContext,
  InteractionState,
  MotionTarget,
  Pointer,
} from './types';
import { getCanvasView, getCropScreenRect } from './view';

const HANDLE_TOUCH_RADIUS_DP = 24;

const VIEWPORT_ACTION: GestureAction = { kind: 'viewport' };

function createTransformAction(target: MotionTarget, usesHandle: boolean): GestureAction {
  return { kind: 'transform', target, usesHandle, snap: null };
}

function selectLayerAction(
  pointers: readonly Pointer[],
  view: CanvasView,
  context: InteractionContext,
): GestureAction {
  const { layerSizes } = context;
  const isPinch = pointers.length > 1;
  const selectedLayer = findLayer(view.doc, context.selectedLayerId);
  if (selectedLayer !== undefined) {
    const handlePoint = getSelectionControlPoint('transform', selectedLayer, layerSizes, view);
    const usesHandle = !isPinch && getDistance(pointers[0], handlePoint) <= HANDLE_TOUCH_RADIUS_DP;
    // The midpoint counts, because two pointers do not fit on a small layer.
    const points = isPinch ? [...pointers, getMidpoint(pointers[0], pointers[1])] : pointers;
    if (
      usesHandle ||
      points.some((point) => isPointOnLayer(point, selectedLayer, layerSizes, view))
    ) {
      return createTransformAction({ kind: 'layer', layerId: selectedLayer.id }, usesHandle);
    }
  }
  const layer = isPinch ? undefined : findLayerAtPoint(pointers[0], layerSizes, view);
  return layer === undefined
    ? VIEWPORT_ACTION
    : createTransformAction({ kind: 'layer', layerId: layer.id }, false);
}

/** Decides what a gesture that starts with `pointers` manipulates. */
export function selectAction(
  pointers: readonly Pointer[],
  state: InteractionState,
  context: InteractionContext,
): GestureAction {
  const view = getCanvasView(state.doc, state.viewport, context);
  const isPinch = pointers.length > 1;
  switch (context.mode) {
    case 'layers':
      return selectLayerAction(pointers, view, context);
    case 'subject':
    case 'backgroundImage':
      return createTransformAction({ kind: context.mode }, false);
    case 'crop': {
      const handle = findCropHandle(
        getCropScreenRect(state.doc, view),
        pointers[0],
        HANDLE_TOUCH_RADIUS_DP,
      );
      return isPinch || handle === null ? VIEWPORT_ACTION : { kind: 'crop', handle };
    }
    case 'brush': {
      const { mode, size, softness } = context.brush;
      if (isPinch || mode === 'removeRegion') return VIEWPORT_ACTION;
      return {
        kind: 'paint',
        stroke: appendStrokePoint({ mode, size, softness, points: [] }, pointers[0], view),
      };
    }
  }
}
