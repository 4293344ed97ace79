import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import type { CropRatio } from '@/core/editDoc';

import { CROP_RATIOS } from '../../config/cropRatios';
import { ScrollRow } from './ScrollRow';

interface RatioChipsProps {
  selectedRatio: CropRatio | null;
  onSelect(ratio: CropRatio): void;
}

export function RatioChips({ selectedRatio, onSelect }: RatioChipsProps): ReactElement {
  return (
    <ScrollRow>
      {CROP_RATIOS.map(({ id, label }) => (
        <Chip
          key={id}
          label={label}
          isSelected={id === selectedRatio}
          onPress={() => onSelect(id)}
        />
      ))}
    </ScrollRow>
  );
}
