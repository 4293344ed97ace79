import { useMemo } from 'react';
import { Gesture, type GestureTouchEvent, type ManualGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { runOnUIAsync, scheduleOnRN } from 'react-native-worklets';

import type { EditDoc } from '@/core/editDoc';
import { reducePointerEvent } from '@/core/interaction/reducer';
import type { InteractionEffect, PointerEvent } from '@/core/interaction/types';

import { useEditor } from '../components/EditorProvider';
import type { CanvasState } from './useCanvasState';

interface CanvasGesture {
  recognizer: ManualGesture;
  /** Ends the gesture in progress and keeps its result. Resolves after its effects have run. */
  finishGesture(): Promise<void>;
}

/**
 * Feeds raw touches to the gesture reducer on the UI thread. The built-in recognizers are not used
 * because their activation thresholds drop the start of a stroke or pinch.
 */
function createCanvasGesture(
  { context, viewport, gesture, releasedStrokes }: CanvasState,
  liveDoc: SharedValue<EditDoc>,
  runEffect: (effect: InteractionEffect) => void,
): CanvasGesture {
  function dispatchTouches(
    type: PointerEvent['type'],
    touches: GestureTouchEvent['changedTouches'],
  ): void {
    'worklet';
    const changedPointers = touches.map(({ id, x, y }) => ({ id, x, y }));
    const result = reducePointerEvent(
      { doc: liveDoc.get(), viewport: viewport.get(), gesture: gesture.get() },
      { type, changedPointers, timeMs: Date.now() },
      context.get(),
    );
    liveDoc.set(result.doc);
    viewport.set(result.viewport);
    gesture.set(result.gesture);
    for (const effect of result.effects) {
      if (effect.type === 'applyStroke')
        releasedStrokes.set([...releasedStrokes.get(), effect.stroke]);
      scheduleOnRN(runEffect, effect);
    }
  }

  const recognizer = Gesture.Manual()
    .withTestId('canvas-gesture')
    .onTouchesDown((event, stateManager) => {
      'worklet';
      dispatchTouches('down', event.changedTouches);
      stateManager.activate();
    })
    .onTouchesMove((event) => {
      'worklet';
      dispatchTouches('move', event.changedTouches);
    })
    .onTouchesUp((event, stateManager) => {
      'worklet';
      dispatchTouches('up', event.changedTouches);
      if (event.numberOfTouches === 0) stateManager.end();
    })
    .onTouchesCancelled((event, stateManager) => {
      'worklet';
      dispatchTouches('cancel', event.changedTouches);
      stateManager.fail();
    })
    .onFinalize(() => {
      'worklet';
      dispatchTouches('cancel', []);
    });

  return { recognizer, finishGesture: () => runOnUIAsync(dispatchTouches, 'cancel', []) };
}

export function useCanvasGesture(
  canvasState: CanvasState,
  runEffect: (effect: InteractionEffect) => void,
): CanvasGesture {
  const { liveDoc } = useEditor();
  return useMemo(
    () => createCanvasGesture(canvasState, liveDoc, runEffect),
    [canvasState, liveDoc, runEffect],
  );
}
