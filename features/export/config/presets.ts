import type { IconName } from '@/components/Icon';
import type { ExportPreset } from '@/core/export/types';
import { DEFAULT_FILL } from '@/core/framing';

export type PresetCategoryId = 'marketplace' | 'social';

export interface PresetCategory {
  id: PresetCategoryId;
  label: string;
  icon: IconName;
}

export interface ExportPresetRow extends ExportPreset {
  categoryId: PresetCategoryId;
  icon: IconName;
  description: string;
}

const BYTES_PER_MEGABYTE = 1_000_000;

export const PRESET_CATEGORIES: readonly PresetCategory[] = [
  { id: 'marketplace', label: 'Shops', icon: 'shopping-bag' },
  { id: 'social', label: 'Social', icon: 'heart' },
];

const MARKETPLACE_DEFAULTS = {
  categoryId: 'marketplace',
  ratio: '1:1',
  fill: DEFAULT_FILL,
  anchorsCroppedSubject: false,
  maxFileSizeBytes: null,
} as const;

const SOCIAL_DEFAULTS = {
  categoryId: 'social',
  fill: DEFAULT_FILL,
  anchorsCroppedSubject: true,
  background: 'opaque',
  maxFileSizeBytes: null,
} as const;

export const EXPORT_PRESETS: readonly ExportPresetRow[] = [
  {
    ...MARKETPLACE_DEFAULTS,
    id: 'amazon',
    label: 'Amazon',
    description: 'Pure white, 85% fill',
    icon: 'package',
    size: { width: 2000, height: 2000 },
    background: 'white',
  },
  {
    ...MARKETPLACE_DEFAULTS,
    id: 'ebay',
    label: 'eBay',
    description: 'White',
    icon: 'tag',
    size: { width: 1600, height: 1600 },
    background: 'white',
  },
  {
    ...MARKETPLACE_DEFAULTS,
    id: 'etsy',
    label: 'Etsy',
    description: 'Under 1 MB',
    icon: 'gift',
    size: { width: 2000, height: 2000 },
    background: 'opaque',
    maxFileSizeBytes: BYTES_PER_MEGABYTE,
  },
  {
    ...MARKETPLACE_DEFAULTS,
    id: 'shopify',
    label: 'Shopify',
    description: 'Your background',
    icon: 'shopping-cart',
    size: { width: 2048, height: 2048 },
    background: 'unchanged',
  },
  {
    ...SOCIAL_DEFAULTS,
    id: 'instagram-post',
    label: 'Instagram post',
    description: 'Portrait',
    icon: 'image',
    size: { width: 1080, height: 1350 },
    ratio: '4:5',
  },
  {
    ...SOCIAL_DEFAULTS,
    id: 'instagram-story',
    label: 'Instagram story',
    description: 'Full screen',
    icon: 'smartphone',
    size: { width: 1080, height: 1920 },
    ratio: '9:16',
  },
  {
    ...SOCIAL_DEFAULTS,
    id: 'youtube-thumbnail',
    label: 'YouTube thumbnail',
    description: 'Under 2 MB',
    icon: 'monitor',
    size: { width: 1920, height: 1080 },
    ratio: '16:9',
    maxFileSizeBytes: 2 * BYTES_PER_MEGABYTE,
  },
  {
    ...SOCIAL_DEFAULTS,
    id: 'sticker',
    label: 'Sticker',
    description: 'White outline',
    icon: 'smile',
    size: { width: 512, height: 512 },
    ratio: '1:1',
    fill: 0.93,
    anchorsCroppedSubject: false,
    background: 'sticker',
  },
];
