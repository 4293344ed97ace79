import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { MIN_TOUCH_TARGET } from '@/constants/layout';
import { useServices } from '@/context/ServicesProvider';
import { getSelectionControlPoint, type SelectionControl } from '@/core/interaction/selection';
import { bringLayerToFront, deleteLayer, duplicateLayer, findLayer } from '@/core/layers';

import type { CanvasState } from '../../hooks/useCanvasState';
import { useEditor } from '../EditorProvider';
import { CanvasButton } from './CanvasButton';
import { CanvasIcon } from './CanvasIcon';

interface SelectionControlsProps {
  canvasState: CanvasState;
  layerId: string;
}

/** Positions `children` at the corner of the selection that holds `control`. */
function SelectionCorner({
  canvasState,
  layerId,
  control,
  children,
}: PropsWithChildren<SelectionControlsProps & { control: SelectionControl }>): ReactElement {
  const { view, context } = canvasState;
  const positionStyle = useAnimatedStyle(() => {
    const layer = findLayer(view.get().doc, layerId);
    if (layer === undefined) return { opacity: 0 };
    const { x, y } = getSelectionControlPoint(control, layer, context.get().layerSizes, view.get());
    return { opacity: 1, transform: [{ translateX: x }, { translateY: y }] };
  });
  // The canvas gesture handles the transform control, so touches pass through it.
  return (
    <Animated.View
      testID={`${control}-control`}
      style={[styles.corner, control === 'transform' && styles.passive, positionStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SelectionControls(props: SelectionControlsProps): ReactElement {
  const { layerId } = props;
  const { session, store } = useEditor();
  const { createUuid } = useServices();

  function duplicateSelectedLayer(): void {
    const duplicateId = createUuid();
    session.updateDoc((doc) => duplicateLayer(doc, layerId, duplicateId));
    store.getState().selectLayer(duplicateId);
  }

  return (
    <>
      <SelectionCorner {...props} control="bringToFront">
        <CanvasButton
          icon="layers"
          accessibilityLabel="Bring forward"
          onPress={() => session.updateDoc((doc) => bringLayerToFront(doc, layerId))}
        />
      </SelectionCorner>
      <SelectionCorner {...props} control="duplicate">
        <CanvasButton icon="copy" accessibilityLabel="Duplicate" onPress={duplicateSelectedLayer} />
      </SelectionCorner>
      <SelectionCorner {...props} control="delete">
        <CanvasButton
          icon="trash-2"
          color="danger"
          accessibilityLabel="Delete"
          onPress={() => session.updateDoc((doc) => deleteLayer(doc, layerId))}
        />
      </SelectionCorner>
      <SelectionCorner {...props} control="transform">
        <CanvasIcon icon="refresh-cw" color="primaryDark" />
      </SelectionCorner>
    </>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: -MIN_TOUCH_TARGET / 2,
    left: -MIN_TOUCH_TARGET / 2,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
  passive: { pointerEvents: 'none' },
});
