import { memo, type ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { PictureCanvas } from '@/components/PictureCanvas';
import { COLORS } from '@/constants/colors';
import { useServices } from '@/context/ServicesProvider';
import { drawEditorCanvas } from '@/render/canvas/drawEditorCanvas';
import { recordPicture } from '@/render/canvas/picture';

import type { CanvasState } from '../../hooks/useCanvasState';
import { useEditor, useEditorState } from '../EditorProvider';

const REMOVED_AREA_OPACITY = 0.35;
const SURROUND_COLOR = COLORS.surfaceMuted;

export const SceneCanvas = memo(function SceneCanvas({
  canvasState,
}: {
  canvasState: CanvasState;
}): ReactElement {
  const { skia } = useServices();
  const { previewImages } = useEditor();
  const resources = useEditorState((state) => state.preview.resources);
  const { context, view, brushInput, releasedStrokes, isComparing } = canvasState;
  const pixelRatio = PixelRatio.get();

  const originalOpacity = useDerivedValue(() => {
    const { mode, brush } = context.get();
    if (isComparing.get()) return 1;
    return mode === 'brush' && brush.mode === 'restore' ? REMOVED_AREA_OPACITY : 0;
  });

  const picture = useDerivedValue(() =>
    recordPicture(skia, view.get().canvasSize, (canvas) => {
      const images = previewImages.get();
      if (images === null) return;
      const currentBrushInput = brushInput.get();
      const pendingStrokes = [...images.pendingStrokes, ...releasedStrokes.get()];
      if (currentBrushInput !== null) pendingStrokes.push(currentBrushInput.stroke);
      drawEditorCanvas(skia, canvas, {
        view: view.get(),
        images: { ...images, pendingStrokes },
        resources,
        pixelRatio,
        surroundColor: SURROUND_COLOR,
        originalOpacity: originalOpacity.get(),
        loupeTarget: currentBrushInput?.pointer ?? null,
      });
    }),
  );

  return <PictureCanvas picture={picture} />;
});
