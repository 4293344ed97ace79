import type { IconName } from '@/components/Icon';
import type { Adjust } from '@/core/editDoc';

export interface Adjustment {
  id: keyof Adjust;
  label: string;
  icon: IconName;
}

export const ADJUSTMENTS: readonly Adjustment[] = [
  { id: 'brightness', label: 'Brightness', icon: 'sun' },
  { id: 'contrast', label: 'Contrast', icon: 'aperture' },
  { id: 'saturation', label: 'Saturation', icon: 'droplet' },
  { id: 'warmth', label: 'Warmth', icon: 'thermometer' },
  { id: 'sharpness', label: 'Sharpness', icon: 'triangle' },
];
