'worklet';

import { getDistance } from '../geometry/point';
import { advanceGesture } from './advanceGesture';
import { convertScreenPointToSource, overlapsSource } from './brush';
import { selectAction } from './selectAction';
import { findLayerAtPoint } from './selection';
import type {
  Gesture,
  GestureAction,
  InteractionContext,
  InteractionEffect,
  InteractionResult,
  InteractionState,
  Pointer,
  PointerEvent,
} from './types';
import { getCanvasView } from './view';

const TOUCH_SLOP_DP = 6;

/** A second pointer that lands within this time belongs to a pinch, not to the end of a stroke. */
const PINCH_START_TIMEOUT_MS = 150;

function startGesture(
  state: InteractionState,
  action: GestureAction,
  pointers: readonly Pointer[],
  startTimeMs: number,
): Gesture {
  return {
    action,
    pointers,
    startPointers: pointers,
    startDoc: state.doc,
    startViewport: state.viewport,
    startTimeMs,
    isTap: state.gesture === null && pointers.length === 1,
  };
}

function getCommitEffects(
  state: InteractionState,
  gesture: Gesture,
  context: InteractionContext,
): InteractionEffect[] {
  const { action, isTap } = gesture;
  if (action.kind === 'paint') {
    const { stroke } = action;
    return overlapsSource(stroke, context.sourceSize) ? [{ type: 'applyStroke', stroke }] : [];
  }
  if (isTap || action.kind === 'crop') return [];
  if (action.kind === 'viewport') return [{ type: 'commitViewport', viewport: state.viewport }];
  return [{ type: 'commitTransform', target: action.target, doc: state.doc }];
}

function getTapEffects(
  state: InteractionState,
  gesture: Gesture,
  context: InteractionContext,
): InteractionEffect[] {
  const { action } = gesture;
  if (context.mode === 'crop' || action.kind === 'paint') return [];
  if (action.kind === 'transform' && action.usesHandle) return [];

  const view = getCanvasView(state.doc, state.viewport, context);
  const [pointer] = gesture.startPointers;
  if (context.mode === 'brush') {
    return [{ type: 'removeRegion', sourcePoint: convertScreenPointToSource(pointer, view) }];
  }
  const layer = findLayerAtPoint(pointer, context.layerSizes, view);
  return layer?.type === 'text' && layer.id === context.selectedLayerId
    ? [{ type: 'editCaption', layerId: layer.id }]
    : [{ type: 'selectLayer', layerId: layer?.id ?? null }];
}

function reducePointerDown(
  state: InteractionState,
  event: PointerEvent,
  context: InteractionContext,
): InteractionResult {
  const { gesture } = state;
  const pointers = [...(gesture?.pointers ?? []), ...event.changedPointers];
  const isDragging = gesture !== null && !gesture.isTap;

  const continuesTransform = isDragging && gesture.action.kind === 'transform';
  const action = continuesTransform ? gesture.action : selectAction(pointers, state, context);
  const startsPinch =
    gesture?.action.kind === 'paint' && event.timeMs - gesture.startTimeMs < PINCH_START_TIMEOUT_MS;
  const commitsPreviousAction = isDragging && !continuesTransform && !startsPinch;
  return {
    ...state,
    gesture: startGesture(state, action, pointers, event.timeMs),
    effects: commitsPreviousAction ? getCommitEffects(state, gesture, context) : [],
  };
}

function reducePointerMove(
  state: InteractionState,
  gesture: Gesture,
  event: PointerEvent,
  context: InteractionContext,
): InteractionResult {
  const { action } = gesture;
  const pointers = gesture.pointers.map(
    (pointer) => event.changedPointers.find(({ id }) => id === pointer.id) ?? pointer,
  );
  const isTap =
    gesture.isTap && getDistance(gesture.startPointers[0], pointers[0]) <= TOUCH_SLOP_DP;
  const movedGesture = { ...gesture, pointers, isTap };
  if (isTap && action.kind !== 'paint') return { ...state, gesture: movedGesture, effects: [] };

  const result = advanceGesture(state, movedGesture, context);
  if (gesture.isTap && action.kind === 'transform' && action.target.kind === 'layer') {
    return { ...result, effects: [{ type: 'selectLayer', layerId: action.target.layerId }] };
  }
  return result;
}

function reducePointerUp(
  state: InteractionState,
  gesture: Gesture,
  event: PointerEvent,
  context: InteractionContext,
): InteractionResult {
  const pointers = gesture.pointers.filter(
    (pointer) => !event.changedPointers.some(({ id }) => id === pointer.id),
  );
  if (pointers.length > 0) {
    return {
      ...state,
      gesture: startGesture(state, gesture.action, pointers, event.timeMs),
      effects: [],
    };
  }
  const tapEffects = gesture.isTap ? getTapEffects(state, gesture, context) : [];
  return {
    ...state,
    gesture: null,
    effects: [...getCommitEffects(state, gesture, context), ...tapEffects],
  };
}

/** Interprets raw touches on the canvas. A cancelled gesture keeps what it has done. */
export function reducePointerEvent(
  state: InteractionState,
  event: PointerEvent,
  context: InteractionContext,
): InteractionResult {
  if (event.type === 'down') return reducePointerDown(state, event, context);
  const { gesture } = state;
  if (gesture === null) return { ...state, effects: [] };
  switch (event.type) {
    case 'move':
      return reducePointerMove(state, gesture, event, context);
    case 'up':
      return reducePointerUp(state, gesture, event, context);
    case 'cancel':
      return { ...state, gesture: null, effects: getCommitEffects(state, gesture, context) };
  }
}
