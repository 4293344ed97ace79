'worklet';

import { dragCrop } from '../cropEditing';
import { getMatrixScale, invertMatrix, transformPoint } from '../geometry/matrix';
import { subtractPoints } from '../geometry/point';
import { getSceneToScreenMatrix, moveViewport, type CanvasView } from '../geometry/viewport';
import { appendStrokePoint } from './brush';
import { applyMotion, copyTargetTransform, getPointerMotion, getTargetCenter } from './motion';
import { applySnappedMotion, hasNewSnap } from './snapping';
import type {
  Gesture,
  GestureAction,
  InteractionContext,
  InteractionResult,
  InteractionState,
} from './types';
import { getCanvasView } from './view';

function advanceTransform(
  state: InteractionState,
  gesture: Gesture,
  action: Extract<GestureAction, { kind: 'transform' }>,
  view: CanvasView,
  context: InteractionContext,
): InteractionResult {
  const { target } = action;
  const sceneToScreen = getSceneToScreenMatrix(view);
  const screenToScene = invertMatrix(sceneToScreen);
  // Dragging the handle equals a pinch whose other pointer rests on the target's center.
  const fixedPoints = action.usesHandle ? [getTargetCenter(gesture.startDoc, target, context)] : [];
  const motion = getPointerMotion(
    [
      ...fixedPoints,
      ...gesture.startPointers.map((pointer) => transformPoint(screenToScene, pointer)),
    ],
    [...fixedPoints, ...gesture.pointers.map((pointer) => transformPoint(screenToScene, pointer))],
  );

  if (target.kind === 'backgroundImage') {
    const movedDoc = applyMotion(gesture.startDoc, target, motion, context);
    return {
      ...state,
      doc: copyTargetTransform(state.doc, target, movedDoc),
      gesture,
      effects: [],
    };
  }
  const { doc, snap } = applySnappedMotion(
    gesture.startDoc,
    target,
    motion,
    context,
    getMatrixScale(sceneToScreen),
  );
  return {
    ...state,
    doc: copyTargetTransform(state.doc, target, doc),
    gesture: { ...gesture, action: { ...action, snap } },
    effects: hasNewSnap(action.snap, snap) ? [{ type: 'playSnapFeedback' }] : [],
  };
}

/** Applies the movement from `gesture.startPointers` to `gesture.pointers`. */
export function advanceGesture(
  state: InteractionState,
  gesture: Gesture,
  context: InteractionContext,
): InteractionResult {
  const { action, startPointers, pointers } = gesture;
  const view = getCanvasView(gesture.startDoc, gesture.startViewport, context);
  switch (action.kind) {
    case 'viewport': {
      const { start, end, scale } = getPointerMotion(startPointers, pointers);
      return { ...state, viewport: moveViewport(view, start, end, scale), gesture, effects: [] };
    }
    case 'paint': {
      const stroke = appendStrokePoint(action.stroke, pointers[0], view);
      return { ...state, gesture: { ...gesture, action: { ...action, stroke } }, effects: [] };
    }
    case 'crop': {
      const scale = getMatrixScale(getSceneToScreenMatrix(view));
      const { x, y } = subtractPoints(pointers[0], startPointers[0]);
      const { crop } = dragCrop(gesture.startDoc, context.sourceSize, action.handle, {
        x: x / scale,
        y: y / scale,
      });
      return { ...state, doc: { ...state.doc, crop }, gesture, effects: [] };
    }
    case 'transform':
      return advanceTransform(state, gesture, action, view, context);
  }
}
