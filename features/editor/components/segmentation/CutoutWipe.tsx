import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { Checkerboard } from '@/components/Checkerboard';
import { PictureCanvas } from '@/components/PictureCanvas';
import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/radii';
import { SPACING } from '@/constants/spacing';
import { useServices } from '@/context/ServicesProvider';
import { drawCutoutWipe } from '@/render/canvas/drawCutoutWipe';
import { recordPicture } from '@/render/canvas/picture';

import { useEditor } from '../EditorProvider';

const LINE_WIDTH = 3;
const MATTE_COLOR = COLORS.surfaceInverse;

interface CutoutWipeProps extends PropsWithChildren {
  /** The side of the square, in dp. */
  length: number;
  /** 0 shows the photo, 1 the cutout. */
  progress: SharedValue<number>;
}

export function CutoutWipe({ length, progress, children }: CutoutWipeProps): ReactElement {
  const { skia } = useServices();
  const { previewImages } = useEditor();

  const picture = useDerivedValue(() => {
    const size = { width: length, height: length };
    return recordPicture(skia, size, (canvas) => {
      const images = previewImages.get();
      if (images === null) return;
      drawCutoutWipe(skia, canvas, images.subject, {
        size,
        progress: progress.get(),
        matteColor: MATTE_COLOR,
      });
    });
  });
  const lineStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: length * progress.get() }],
  }));
  const barStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: length * (progress.get() - 1) }],
  }));

  return (
    <View style={[styles.container, { width: length }]} aria-hidden>
      <View style={[styles.square, { height: length }]}>
        <Checkerboard />
        <PictureCanvas picture={picture} />
        {children}
        <Animated.View style={[styles.line, lineStyle]} />
      </View>
      <View style={styles.track}>
        <Animated.View style={[styles.bar, barStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  square: { borderRadius: RADII.xl, overflow: 'hidden' },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -LINE_WIDTH,
    width: LINE_WIDTH,
    backgroundColor: COLORS.surface,
  },
  track: {
    height: 8,
    borderRadius: RADII.full,
    backgroundColor: COLORS.textSecondary,
    overflow: 'hidden',
  },
  bar: { flex: 1, borderRadius: RADII.full, backgroundColor: COLORS.primaryLight },
});
