import type { PropsWithChildren, ReactElement } from 'react';

import { Icon } from '@/components/Icon';

import { SWATCHES } from '../../config/swatches';
import { useHexColorDialog } from '../../hooks/useHexColorDialog';
import { ScrollRow } from './ScrollRow';
import { SelectableTile, type TileSize } from './SelectableTile';

interface SwatchTilesProps {
  size: TileSize;
  color: string | null;
  onChange(color: string): void;
}

/** The swatches, preceded by `color` when it is not one of them. */
export function SwatchTiles({ size, color, onChange }: SwatchTilesProps): ReactElement {
  const isCustom = color !== null && SWATCHES.every((swatch) => swatch.color !== color);
  const swatches = isCustom ? [{ label: color, color }, ...SWATCHES] : SWATCHES;
  return (
    <>
      {swatches.map((swatch) => (
        <SelectableTile
          {...swatch}
          key={swatch.color}
          size={size}
          isSelected={swatch.color === color}
          onPress={() => onChange(swatch.color)}
        />
      ))}
    </>
  );
}

/** One row of small tiles: `children`, a tile that asks for a hex color, and the swatches. */
export function ColorRow({
  color,
  onChange,
  children,
}: PropsWithChildren<Omit<SwatchTilesProps, 'size'>>): ReactElement {
  const openHexColorDialog = useHexColorDialog(color, onChange);
  return (
    <ScrollRow>
      {children}
      <SelectableTile
        label="Hex colour"
        size="small"
        isSelected={false}
        onPress={openHexColorDialog}
      >
        <Icon name="hash" size={18} />
      </SelectableTile>
      <SwatchTiles size="small" color={color} onChange={onChange} />
    </ScrollRow>
  );
}

export function NoColorTile({
  isSelected,
  onPress,
}: {
  isSelected: boolean;
  onPress(): void;
}): ReactElement {
  return (
    <SelectableTile label="None" size="small" isSelected={isSelected} onPress={onPress}>
      <Icon name="slash" size={18} color="textSecondary" />
    </SelectableTile>
  );
}
