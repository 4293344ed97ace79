import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { updateBackground } from '@/core/editDoc';
import { getGradientLine } from '@/core/geometry/background';
import { normalizePoint } from '@/core/geometry/point';
import { getContainedRect } from '@/core/geometry/rect';
import { getOutputSize } from '@/core/geometry/scene';
import { getOutputScreenRect, type CanvasView } from '@/core/geometry/viewport';

interface GradientViewProps {
  stops: [string, string];
  view: CanvasView;
  liveView: DerivedValue<CanvasView>;
}

/** The gradient background under the canvas. It alone renders while the angle slider moves. */
export function GradientView({ stops, view, liveView }: GradientViewProps): ReactElement {
  const { doc, sourceSize, canvasSize } = view;
  const [gradientAngle, setGradientAngle] = useState(doc.background.gradientAngle);
  useAnimatedReaction(
    () => liveView.get().doc.background.gradientAngle,
    (angle, previousAngle) => {
      if (angle !== previousAngle) scheduleOnRN(setGradientAngle, angle);
    },
  );

  // Zooming scales the view, because iOS redraws the gradient's bitmap whenever its size changes.
  const { width, height } = getContainedRect(getOutputSize(doc, sourceSize), canvasSize);
  const transformStyle = useAnimatedStyle(() => {
    const rect = getOutputScreenRect(liveView.get());
    return {
      transform: [
        { translateX: rect.x + (rect.width - width) / 2 },
        { translateY: rect.y + (rect.height - height) / 2 },
        { scaleX: rect.width / width },
        { scaleY: rect.height / height },
      ],
    };
  });

  const size = { width, height };
  const { start, end } = getGradientLine(updateBackground(doc, { gradientAngle }), size);
  return (
    <Animated.View style={[styles.container, size, transformStyle]}>
      <LinearGradient
        colors={stops}
        start={normalizePoint(start, size)}
        end={normalizePoint(end, size)}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
