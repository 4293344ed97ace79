import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MeasuredView } from '@/components/MeasuredView';
import { Screen } from '@/components/Screen';
import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/radii';
import { SPACING } from '@/constants/spacing';
import { useOverlays } from '@/context/OverlayProvider';
import { useServices } from '@/context/ServicesProvider';
import type { PickedPhoto } from '@/services/interfaces';

import { useBackgroundImagePicker } from '../hooks/useBackgroundImagePicker';
import { useEditorExit } from '../hooks/useEditorExit';
import { BottomPanel } from './BottomPanel';
import { EditorCanvas, type EditorCanvasHandle } from './canvas/EditorCanvas';
import { useEditor, useEditorState } from './EditorProvider';
import { SegmentationOverlay } from './segmentation/SegmentationOverlay';
import { TopBar } from './TopBar';

interface EditorLayoutProps {
  /** Starts segmentation on mount. */
  autoRemove: boolean;
  /** Imported on mount. */
  pendingBackgroundPhoto: PickedPhoto | undefined;
  discardUnsavedEditsOnClose(): void;
  onExport(): void;
}

export function EditorLayout({
  autoRemove,
  pendingBackgroundPhoto,
  discardUnsavedEditsOnClose,
  onExport,
}: EditorLayoutProps): ReactElement {
  const { store } = useEditor();
  const { segmenter } = useServices();
  const overlays = useOverlays();
  const isSegmenting = useEditorState((state) => state.segmentationPhase !== 'idle');
  const saveFailureCount = useEditorState((state) => state.saveFailureCount);
  const hasPreviewFailed = useEditorState((state) => state.hasPreviewFailed);
  const canvasRef = useRef<EditorCanvasHandle>(null);

  async function finishGesture(): Promise<void> {
    await canvasRef.current?.finishGesture();
  }
  const exitEditor = useEditorExit({ finishGesture, discardUnsavedEditsOnClose });

  const { importBackgroundImage } = useBackgroundImagePicker();
  const runInitialAction = useEffectEvent(() => {
    if (autoRemove) void store.getState().removeBackground();
    if (pendingBackgroundPhoto) void importBackgroundImage(async () => [pendingBackgroundPhoto]);
  });
  useEffect(() => runInitialAction(), []);

  useEffect(() => () => void segmenter.releaseModel(), [segmenter]);

  useEffect(() => {
    if (saveFailureCount > 0) overlays.showToast("Couldn't save", 'error');
  }, [saveFailureCount, overlays]);

  useEffect(() => {
    if (hasPreviewFailed) overlays.showToast("Couldn't show your last change", 'error');
  }, [hasPreviewFailed, overlays]);

  return (
    <Screen>
      <View aria-hidden={isSegmenting} collapsable={false} style={styles.content}>
        <TopBar onBack={exitEditor} onExport={onExport} />
        <MeasuredView testID="canvas-container" style={styles.canvas}>
          {(canvasSize) => <EditorCanvas ref={canvasRef} canvasSize={canvasSize} />}
        </MeasuredView>
        <BottomPanel />
      </View>
      {isSegmenting && <SegmentationOverlay />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  canvas: {
    flex: 1,
    margin: SPACING.sm,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surfaceMuted,
    overflow: 'hidden',
  },
});
