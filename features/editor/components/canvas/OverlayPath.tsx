import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** An SVG in screen space that covers the canvas and ignores touches. */
export function OverlaySvg({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.overlay} aria-hidden>
      <Svg width="100%" height="100%">
        {children}
      </Svg>
    </View>
  );
}

interface OverlayPathProps extends Omit<PathProps, 'd'> {
  pathData: DerivedValue<string>;
}

/** A path that follows `pathData` on the UI thread. */
export function OverlayPath({ pathData, ...pathProps }: OverlayPathProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: pathData.get() }));
  return <AnimatedPath fill="none" {...pathProps} animatedProps={animatedProps} />;
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
