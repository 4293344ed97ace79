import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

import { COLORS, type ColorName } from '@/constants/colors';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the enclosing control carries the label. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={COLORS[color]} aria-hidden />;
}
