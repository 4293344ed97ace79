import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { COLORS } from '@/constants/colors';
import {
  createRectFromSize,
  getRectCenter,
  getRectCorners,
  getShortEdge,
} from '@/core/geometry/rect';
import type { Rect } from '@/core/geometry/types';
import { getCropScreenRect } from '@/core/interaction/view';

import type { CanvasState } from '../../hooks/useCanvasState';
import { useEditor } from '../EditorProvider';
import { OverlayPath, OverlaySvg } from './OverlayPath';
import { createPolygonData, createPolylineData } from './pathData';

const FRAME_COLOR = '#FFD700';
const SURROUND_COLOR = 'rgba(0, 0, 0, 0.7)';
const HANDLE_LENGTH = 20;

function createThirdsData({ x, y, width, height }: Rect): string {
  'worklet';
  const lines = [1 / 3, 2 / 3].flatMap((fraction) => [
    [
      { x: x + width * fraction, y },
      { x: x + width * fraction, y: y + height },
    ],
    [
      { x, y: y + height * fraction },
      { x: x + width, y: y + height * fraction },
    ],
  ]);
  return lines.map((line) => createPolylineData(line)).join('');
}

/** Returns a bracket at each corner, and half of the two edge handles that face that corner. */
function createHandlesData(frame: Rect): string {
  'worklet';
  const center = getRectCenter(frame);
  const length = Math.min(HANDLE_LENGTH, getShortEdge(frame) / 4);
  const lines = getRectCorners(frame).flatMap(({ x, y }) => {
    const inwardX = Math.sign(center.x - x) * length;
    const inwardY = Math.sign(center.y - y) * length;
    return [
      [
        { x: x + inwardX, y },
        { x, y },
        { x, y: y + inwardY },
      ],
      [
        { x: center.x - inwardX / 2, y },
        { x: center.x, y },
      ],
      [
        { x, y: center.y - inwardY / 2 },
        { x, y: center.y },
      ],
    ];
  });
  return lines.map((line) => createPolylineData(line)).join('');
}

export function CropOverlay({ canvasState }: { canvasState: CanvasState }): ReactElement {
  const { view } = canvasState;
  const { liveDoc } = useEditor();
  const frame = useDerivedValue(() => getCropScreenRect(liveDoc.get(), view.get()));
  const frameData = useDerivedValue(() => createPolygonData(getRectCorners(frame.get())));
  const thirdsData = useDerivedValue(() => createThirdsData(frame.get()));
  const handlesData = useDerivedValue(() => createHandlesData(frame.get()));
  const surroundData = useDerivedValue(() => {
    const canvasRect = createRectFromSize(view.get().canvasSize);
    return createPolygonData(getRectCorners(canvasRect)) + frameData.get();
  });

  return (
    <OverlaySvg>
      <OverlayPath pathData={surroundData} fill={SURROUND_COLOR} fillRule="evenodd" />
      <OverlayPath
        pathData={thirdsData}
        stroke={COLORS.surface}
        strokeOpacity={0.7}
        strokeWidth={1}
      />
      <OverlayPath testID="crop-frame" pathData={frameData} stroke={FRAME_COLOR} strokeWidth={3} />
      <OverlayPath
        pathData={handlesData}
        stroke={FRAME_COLOR}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </OverlaySvg>
  );
}
