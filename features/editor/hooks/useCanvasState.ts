import { useEffect, useMemo } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { DEFAULT_VIEWPORT, type CanvasView, type Viewport } from '@/core/geometry/viewport';
import type { Gesture, InteractionContext, Pointer } from '@/core/interaction/types';
import { getCanvasView } from '@/core/interaction/view';
import type { Stroke } from '@/core/stroke';

import { useEditor } from '../components/EditorProvider';

/** The canvas's state on the UI thread. Gestures change it without rendering a component. */
export interface CanvasState {
  context: SharedValue<InteractionContext>;
  viewport: SharedValue<Viewport>;
  view: DerivedValue<CanvasView>;
  gesture: SharedValue<Gesture | null>;
  /** The stroke in progress and the pointer that paints it. */
  brushInput: DerivedValue<{ stroke: Stroke; pointer: Pointer } | null>;
  /** Finished strokes that the JS thread has not received yet, oldest first. */
  releasedStrokes: SharedValue<readonly Stroke[]>;
  isComparing: SharedValue<boolean>;
}

/** The returned object keeps its identity. */
export function useCanvasState(interactionContext: InteractionContext): CanvasState {
  const { liveDoc } = useEditor();
  const context = useSharedValue(interactionContext);
  const viewport = useSharedValue(DEFAULT_VIEWPORT);
  const gesture = useSharedValue<Gesture | null>(null);
  const releasedStrokes = useSharedValue<readonly Stroke[]>([]);
  const isComparing = useSharedValue(false);
  const view = useDerivedValue(() => getCanvasView(liveDoc.get(), viewport.get(), context.get()));
  const brushInput = useDerivedValue(() => {
    const activeGesture = gesture.get();
    return activeGesture?.action.kind === 'paint'
      ? { stroke: activeGesture.action.stroke, pointer: activeGesture.pointers[0] }
      : null;
  });

  useEffect(() => context.set(interactionContext), [context, interactionContext]);

  return useMemo(
    () => ({ context, viewport, view, gesture, brushInput, releasedStrokes, isComparing }),
    [context, viewport, view, gesture, brushInput, releasedStrokes, isComparing],
  );
}
