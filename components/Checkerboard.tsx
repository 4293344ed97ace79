import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';

import { COLORS } from '@/constants/colors';

const CHECKERBOARD_SQUARE_SIZE = 12;

interface CheckerboardProps {
  squareSize?: number;
}

/** Fills its parent with the transparency pattern. */
export function Checkerboard({
  squareSize = CHECKERBOARD_SQUARE_SIZE,
}: CheckerboardProps): ReactElement {
  const patternId = useId();
  const square = { width: squareSize, height: squareSize, fill: COLORS.track };
  return (
    <View style={styles.checkerboard} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            patternUnits="userSpaceOnUse"
            width={2 * squareSize}
            height={2 * squareSize}
          >
            <Rect {...square} x={squareSize} y={0} />
            <Rect {...square} x={0} y={squareSize} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  checkerboard: {
    position: 'absolute',
    inset: 0,
    backgroundColor: COLORS.surface,
    pointerEvents: 'none',
  },
});
