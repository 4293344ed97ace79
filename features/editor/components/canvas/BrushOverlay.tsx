import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { COLORS } from '@/constants/colors';
import { getMatrixScale } from '@/core/geometry/matrix';
import { subtractPoints } from '@/core/geometry/point';
import { createRectFromSize, getRectCenter } from '@/core/geometry/rect';
import type { Point, Size } from '@/core/geometry/types';
import { getSourceToScreenMatrix } from '@/core/geometry/viewport';
import { getLoupeCenter, LOUPE_MAGNIFICATION, LOUPE_RADIUS } from '@/core/interaction/brush';

import type { CanvasState } from '../../hooks/useCanvasState';
import { useEditor } from '../EditorProvider';
import { OverlayPath, OverlaySvg } from './OverlayPath';
import { createCircleData } from './pathData';

interface MovingOverlayProps extends PropsWithChildren {
  /** The point of the SVG that is moved to `position`. */
  anchor: Point;
  /** Null hides the overlay. */
  position: DerivedValue<Point | null>;
}

/** Moves an SVG with a transform, because Android rasterizes it again whenever a path changes. */
function MovingOverlay({ anchor, position, children }: MovingOverlayProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const point = position.get();
    const { x, y } = subtractPoints(point ?? anchor, anchor);
    return { opacity: point === null ? 0 : 1, transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View style={[styles.overlay, positionStyle]}>
      <OverlaySvg>{children}</OverlaySvg>
    </Animated.View>
  );
}

function Cursor({
  pathData,
  testID,
}: {
  pathData: DerivedValue<string>;
  testID: string;
}): ReactElement {
  return (
    <>
      <OverlayPath pathData={pathData} stroke={COLORS.dialogScrim} strokeWidth={3} />
      <OverlayPath testID={testID} pathData={pathData} stroke={COLORS.surface} strokeWidth={1.5} />
    </>
  );
}

interface BrushOverlayProps {
  canvasState: CanvasState;
  canvasSize: Size;
}

/** The brush cursor at its true size, and the ring of the loupe. */
export function BrushOverlay({ canvasState, canvasSize }: BrushOverlayProps): ReactElement {
  const { view, brushInput, context } = canvasState;
  const { previewBrushSize } = useEditor();
  const center = getRectCenter(createRectFromSize(canvasSize));
  const ringProps = { cx: center.x, cy: center.y, r: LOUPE_RADIUS, fill: 'none' };

  const radius = useDerivedValue(() => {
    const size = previewBrushSize.get() ?? context.get().brush.size;
    return (size / 2) * getMatrixScale(getSourceToScreenMatrix(view.get()));
  });
  const cursorData = useDerivedValue(() => createCircleData(center, radius.get()));
  const magnifiedCursorData = useDerivedValue(() =>
    createCircleData(center, Math.min(radius.get() * LOUPE_MAGNIFICATION, LOUPE_RADIUS)),
  );

  const cursorPosition = useDerivedValue(
    () => brushInput.get()?.pointer ?? (previewBrushSize.get() === null ? null : center),
  );
  const loupePosition = useDerivedValue(() => {
    const pointer = brushInput.get()?.pointer;
    return pointer === undefined ? null : getLoupeCenter(pointer, canvasSize);
  });

  return (
    <>
      <MovingOverlay anchor={center} position={cursorPosition}>
        <Cursor testID="brush-cursor" pathData={cursorData} />
      </MovingOverlay>
      <MovingOverlay anchor={center} position={loupePosition}>
        <Cursor testID="loupe-cursor" pathData={magnifiedCursorData} />
        <Circle
          {...ringProps}
          stroke={COLORS.surfaceInverse}
          strokeOpacity={0.25}
          strokeWidth={5}
        />
        <Circle {...ringProps} stroke={COLORS.surface} strokeWidth={3} />
      </MovingOverlay>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
