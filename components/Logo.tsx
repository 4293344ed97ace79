import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { COLORS } from '@/constants/colors';
import { LOGO_DASH_ARRAY, LOGO_PATHS, LOGO_STROKE_WIDTH } from '@/constants/logo';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <G
        fill="none"
        stroke={COLORS.primary}
        strokeWidth={LOGO_STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={LOGO_PATHS.solidHalf} fill={COLORS.primary} />
        <Path d={LOGO_PATHS.dashedHalf} strokeDasharray={LOGO_DASH_ARRAY} />
        <Path d={LOGO_PATHS.stem} />
      </G>
    </Svg>
  );
}
