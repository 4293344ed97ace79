import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { COLORS } from '@/constants/colors';
import { transformPoint } from '@/core/geometry/matrix';
import { getRectCenter } from '@/core/geometry/rect';
import { getCropRect } from '@/core/geometry/scene';
import type { Point } from '@/core/geometry/types';
import { getSceneToScreenMatrix, type CanvasView } from '@/core/geometry/viewport';
import { getSelectionCorners } from '@/core/interaction/selection';
import type { SnapState } from '@/core/interaction/types';
import { findLayer } from '@/core/layers';

import type { CanvasState } from '../../hooks/useCanvasState';
import { OverlayPath, OverlaySvg } from './OverlayPath';
import { createPolygonData, createPolylineData, EMPTY_PATH_DATA } from './pathData';

function createSnapGuideData(snap: SnapState, view: CanvasView): string {
  'worklet';
  const crop = getCropRect(view.doc.crop, view.sourceSize);
  const center = getRectCenter(crop);
  const sceneLines: Point[][] = [];
  if (snap.x)
    sceneLines.push([
      { x: center.x, y: crop.y },
      { x: center.x, y: crop.y + crop.height },
    ]);
  if (snap.y)
    sceneLines.push([
      { x: crop.x, y: center.y },
      { x: crop.x + crop.width, y: center.y },
    ]);

  const sceneToScreen = getSceneToScreenMatrix(view);
  const lines = sceneLines.map((line) =>
    createPolylineData(line.map((point) => transformPoint(sceneToScreen, point))),
  );
  return EMPTY_PATH_DATA + lines.join('');
}

/** The outline of the selected layer, and the center lines that a dragged target snaps to. */
export function TransformOverlay({ canvasState }: { canvasState: CanvasState }): ReactElement {
  const { view, gesture, context } = canvasState;

  const outlineData = useDerivedValue(() => {
    const { selectedLayerId, layerSizes } = context.get();
    const layer = findLayer(view.get().doc, selectedLayerId);
    return layer === undefined
      ? EMPTY_PATH_DATA
      : createPolygonData(getSelectionCorners(layer, layerSizes, view.get()));
  });

  const guideData = useDerivedValue(() => {
    const action = gesture.get()?.action;
    const snap = action?.kind === 'transform' ? action.snap : null;
    return snap === null ? EMPTY_PATH_DATA : createSnapGuideData(snap, view.get());
  });

  return (
    <OverlaySvg>
      <OverlayPath pathData={guideData} stroke={COLORS.decorationWarm} strokeWidth={1.5} />
      <OverlayPath
        pathData={outlineData}
        stroke={COLORS.surface}
        strokeOpacity={0.8}
        strokeWidth={4}
      />
      <OverlayPath
        testID="selection-outline"
        pathData={outlineData}
        stroke={COLORS.primary}
        strokeWidth={2}
      />
    </OverlaySvg>
  );
}
