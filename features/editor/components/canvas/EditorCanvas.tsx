import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Checkerboard } from '@/components/Checkerboard';
import type { Size } from '@/core/geometry/types';
import { useAppStatusListener } from '@/hooks/useAppStatusListener';
import { selectIsBusy } from '@/stores/editorStore';

import { useCanvasGesture } from '../../hooks/useCanvasGesture';
import { useCanvasState } from '../../hooks/useCanvasState';
import { useInteractionContext } from '../../hooks/useInteractionContext';
import { useInteractionEffects } from '../../hooks/useInteractionEffects';
import { useViewport } from '../../hooks/useViewport';
import { useEditorState } from '../EditorProvider';
import { AccessibleTargets } from './AccessibleTargets';
import { BrushOverlay } from './BrushOverlay';
import { CompareButton } from './CompareButton';
import { CropOverlay } from './CropOverlay';
import { GradientView } from './GradientView';
import { SceneCanvas } from './SceneCanvas';
import { SelectionControls } from './SelectionControls';
import { StatusLabel } from './StatusLabel';
import { TransformOverlay } from './TransformOverlay';

export interface EditorCanvasHandle {
  /** Commits the stroke or drag in progress. */
  finishGesture(): Promise<void>;
}

interface EditorCanvasProps {
  canvasSize: Size;
  ref: Ref<EditorCanvasHandle>;
}

export function EditorCanvas({ canvasSize, ref }: EditorCanvasProps): ReactElement {
  const isBusy = useEditorState(selectIsBusy);
  const context = useInteractionContext(canvasSize);
  const canvasState = useCanvasState(context);
  const { view, commitViewport } = useViewport(context, canvasState.viewport);
  const runEffect = useInteractionEffects(canvasState, commitViewport);
  const { recognizer, finishGesture } = useCanvasGesture(canvasState, runEffect);

  useImperativeHandle(ref, () => ({ finishGesture }), [finishGesture]);
  useAppStatusListener((status) => {
    if (status !== 'active') void finishGesture();
  });

  const { mode, selectedLayerId } = context;
  const { kind, gradientStops } = view.doc.background;
  return (
    <>
      <Checkerboard />
      {kind === 'gradient' && gradientStops !== null && (
        <GradientView stops={gradientStops} view={view} liveView={canvasState.view} />
      )}
      <SceneCanvas canvasState={canvasState} />
      {mode === 'brush' && <BrushOverlay canvasState={canvasState} canvasSize={canvasSize} />}
      {mode === 'crop' && <CropOverlay canvasState={canvasState} />}
      {mode !== 'brush' && mode !== 'crop' && <TransformOverlay canvasState={canvasState} />}
      <GestureDetector gesture={recognizer}>
        <View testID="canvas" collapsable={false} style={StyleSheet.absoluteFill}>
          <View
            accessible
            accessibilityRole="image"
            accessibilityLabel="Your picture"
            style={StyleSheet.absoluteFill}
          />
          <AccessibleTargets view={view} context={context} />
        </View>
      </GestureDetector>
      {mode !== 'crop' && selectedLayerId === null && (
        <CompareButton isComparing={canvasState.isComparing} />
      )}
      {selectedLayerId !== null && (
        <SelectionControls canvasState={canvasState} layerId={selectedLayerId} />
      )}
      {isBusy && <StatusLabel text="Working…" />}
    </>
  );
}
