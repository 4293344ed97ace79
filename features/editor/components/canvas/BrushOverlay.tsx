import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { COLORS } from '@/constants/colors';
import { getMatrixScale } from '@/core/geometry/matrix';
import { createRectFromSize, getRectCenter } from '@/core/geometry/rect';
import { getSourceToScreenMatrix } from '@/core/geometry/viewport';
import { getLoupeCenter, LOUPE_MAGNIFICATION, LOUPE_RADIUS } from '@/core/interaction/brush';

import type { CanvasState } from '../../hooks/useCanvasState';
import { useEditor } from '../EditorProvider';
import { OverlayPath, OverlaySvg } from './OverlayPath';
import { createCircleData, EMPTY_PATH_DATA } from './pathData';

/** The brush cursor at its true size, and the ring of the loupe. */
export function BrushOverlay({ canvasState }: { canvasState: CanvasState }): ReactElement {
  const { view, gesture, context } = canvasState;
  const { previewBrushSize } = useEditor();

  const paintingPointer = useDerivedValue(() => {
    const current = gesture.get();
    return current?.action.kind === 'paint' ? current.pointers[0] : null;
  });

  const cursorData = useDerivedValue(() => {
    const { canvasSize } = view.get();
    const pointer = paintingPointer.get();
    const previewSize = previewBrushSize.get();
    const size = previewSize ?? context.get().brush.size;
    const radius = (size / 2) * getMatrixScale(getSourceToScreenMatrix(view.get()));
    if (pointer === null) {
      const canvasCenter = getRectCenter(createRectFromSize(canvasSize));
      return previewSize === null ? EMPTY_PATH_DATA : createCircleData(canvasCenter, radius);
    }
    const magnifiedRadius = Math.min(radius * LOUPE_MAGNIFICATION, LOUPE_RADIUS);
    return (
      createCircleData(pointer, radius) +
      createCircleData(getLoupeCenter(pointer, canvasSize), magnifiedRadius)
    );
  });

  const ringData = useDerivedValue(() => {
    const pointer = paintingPointer.get();
    if (pointer === null) return EMPTY_PATH_DATA;
    return createCircleData(getLoupeCenter(pointer, view.get().canvasSize), LOUPE_RADIUS);
  });

  return (
    <OverlaySvg>
      <OverlayPath pathData={cursorData} stroke={COLORS.dialogScrim} strokeWidth={3} />
      <OverlayPath
        testID="brush-cursor"
        pathData={cursorData}
        stroke={COLORS.surface}
        strokeWidth={1.5}
      />
      <OverlayPath
        pathData={ringData}
        stroke={COLORS.surfaceInverse}
        strokeOpacity={0.25}
        strokeWidth={5}
      />
      <OverlayPath
        testID="loupe-ring"
        pathData={ringData}
        stroke={COLORS.surface}
        strokeWidth={3}
      />
    </OverlaySvg>
  );
}
