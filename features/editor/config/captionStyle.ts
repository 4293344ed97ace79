import type { SegmentOption } from '@/components/SegmentedControl';
import type { Layer } from '@/core/editDoc';
import type { TextLayerContent } from '@/core/layers';

import { FONTS } from './fonts';

export type CaptionStyle = Omit<TextLayerContent, 'id' | 'text'>;
export type CaptionColorField = 'color' | 'outlineColor' | 'plateColor';

export const MAX_CAPTION_LENGTH = 500;

export const DEFAULT_CAPTION_STYLE: CaptionStyle = {
  fontId: FONTS[0].id,
  color: '#FFFFFF',
  align: 'center',
  // White text with a dark outline is legible on every photo and background.
  outlineColor: '#000000',
  plateColor: null,
  isBehindSubject: false,
};

export const ALIGNMENT_OPTIONS: readonly SegmentOption<NonNullable<Layer['align']>>[] = [
  { value: 'left', label: 'Left' },
  { value: 'center', label: 'Centre' },
  { value: 'right', label: 'Right' },
];

export const CAPTION_COLOR_FIELDS: readonly { field: CaptionColorField; label: string }[] = [
  { field: 'color', label: 'Colour' },
  { field: 'outlineColor', label: 'Outline' },
  { field: 'plateColor', label: 'Plate' },
];
