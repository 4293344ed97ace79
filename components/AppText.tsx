import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { COLORS, type ColorName } from '@/constants/colors';
import { TABLET_SCALE } from '@/constants/layout';
import {
  COMPACT_MAX_FONT_SCALE,
  FONT_FAMILIES,
  TEXT_VARIANTS,
  type FontWeightName,
  type TextVariant,
} from '@/constants/typography';
import { useIsTablet } from '@/hooks/useIsTablet';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeightName;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** For labels in fixed-size controls: one line, with a limit on system text scaling. */
  isCompact?: boolean;
}

export function AppText({
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  color = 'textPrimary',
  align,
  isCompact = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const scale = useIsTablet() ? TABLET_SCALE : 1;
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const variantStyle: TextStyle = {
    fontFamily: FONT_FAMILIES[weight],
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    color: COLORS[color],
    textAlign: align,
  };
  return (
    <Text
      numberOfLines={isCompact ? 1 : undefined}
      maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : undefined}
      {...textProps}
      style={[variantStyle, style]}
    />
  );
}
