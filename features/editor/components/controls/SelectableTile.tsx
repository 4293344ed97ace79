import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckmarkBadge } from '@/components/CheckmarkBadge';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/radii';

const TILE_LENGTHS = { small: 44, large: 64 };
const BADGE_SIZES = { small: 16, large: 20 };

export type TileSize = keyof typeof TILE_LENGTHS;

interface SelectableTileProps extends PropsWithChildren {
  label: string;
  size: TileSize;
  isSelected: boolean;
  color?: string;
  onPress(): void;
}

export function SelectableTile({
  label,
  size,
  isSelected,
  color = COLORS.background,
  onPress,
  children,
}: SelectableTileProps): ReactElement {
  const length = TILE_LENGTHS[size];
  return (
    <Touchable
      accessibilityRole="radio"
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.tile,
          { width: length, height: length, backgroundColor: color },
          isSelected && styles.selected,
        ]}
      >
        {children}
        {isSelected && <CheckmarkBadge size={BADGE_SIZES[size]} style={styles.badge} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: 2 },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: COLORS.track,
    overflow: 'hidden',
  },
  selected: { borderWidth: 2, borderColor: COLORS.primary, transform: [{ scale: 1.05 }] },
  badge: { position: 'absolute', right: 2, bottom: 2 },
});
