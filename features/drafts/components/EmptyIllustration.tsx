import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { COLORS } from '@/constants/colors';

const LEAVES_PATH =
  'M0-12C-17-26-14-50 0-64C14-50 17-26 0-12ZM-3 4C-27 6-42-10-42-32C-20-32-3-20-3 4ZM3 4C27 6 42-10 42-32C20-32 3-20 3 4Z';
const STEMS_PATH = 'M0 16V-40M0 10L-24-16M0 10L24-16';
const POT_PATH = 'M-23 26H23L18 55Q17 60 12 60H-12Q-17 60-18 55Z';
const RIM_PATH = 'M-23 15H23Q27 15 27 19V24Q27 28 23 28H-23Q-27 28-27 24V19Q-27 15-23 15Z';
const CONTOUR_PATH =
  'M0-75C12-64 20-52 20-37Q34-41 50-40C52-16 44-1 31 8Q37 14 35 28L31 36L26 58Q24 68 13 68H-13Q-24 68-26 58L-31 36L-35 28Q-37 14-31 8C-44-1-52-16-50-40Q-34-41-20-37C-20-52-12-64 0-75Z';
const SPARKLE_PATH = 'M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10Z';

/** A potted plant lifted out of its photo. */
export function EmptyIllustration(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={240} height={170} viewBox="0 0 240 170">
        <G fill="none" strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          <G transform="translate(76 88) rotate(-8)" stroke={COLORS.illustration}>
            <Rect x={-56} y={-68} width={112} height={136} rx={12} fill={COLORS.surface} />
            <Circle cx={-35} cy={-48} r={7} />
            <Path d="M-56 36H56" />
            <Path
              d={CONTOUR_PATH}
              transform="translate(0 8) scale(0.68)"
              fill={COLORS.background}
              strokeWidth={3.5}
              strokeDasharray="7 9"
            />
          </G>
          <G transform="translate(164 88) rotate(8)" stroke={COLORS.primaryDark}>
            <Path d={CONTOUR_PATH} fill={COLORS.surface} stroke={COLORS.border} />
            <Path d={LEAVES_PATH} fill={COLORS.primaryLight} />
            <Path d={STEMS_PATH} />
            <Path d={POT_PATH} fill={COLORS.decorationWarm} />
            <Path d={RIM_PATH} fill={COLORS.surface} />
          </G>
          <Path d={SPARKLE_PATH} transform="translate(214 24)" fill={COLORS.decorationWarm} />
          <Path
            d={SPARKLE_PATH}
            transform="translate(216 128) scale(0.7)"
            fill={COLORS.decorationCool}
          />
        </G>
      </Svg>
    </View>
  );
}
