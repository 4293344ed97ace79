import { Canvas, Picture, useCanvasRef, type SkPicture } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import { useAppStatusListener } from '@/hooks/useAppStatusListener';

/** Fills its parent with `picture`, and draws a frame only when the picture changes. */
export function PictureCanvas({ picture }: { picture: DerivedValue<SkPicture> }): ReactElement {
  const canvasRef = useCanvasRef();

  // iOS drops the frames that are drawn in the background.
  useAppStatusListener((status) => {
    if (status === 'active') canvasRef.current?.redraw();
  });

  return (
    <Canvas ref={canvasRef} colorSpace="srgb" style={styles.canvas} aria-hidden>
      <Picture picture={picture} />
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
