import type { IconName } from '@/components/Icon';
import type { ColorName } from '@/constants/colors';
import type { DraftState } from '@/core/draft';

export interface Badge {
  label: string;
  icon: IconName;
  fill: ColorName;
  content: ColorName;
  /** For the usual state, so that it covers little of the thumbnail. */
  isIconOnly?: boolean;
}

const NEUTRAL = { fill: 'surface', content: 'textPrimary' } as const;
const SUCCESS = { fill: 'primaryDark', content: 'textInverse' } as const;
const WARNING = { fill: 'warning', content: 'textPrimary' } as const;
const FAILURE = { fill: 'danger', content: 'textInverse', icon: 'alert-circle' } as const;

export const BADGES = {
  waiting: { ...NEUTRAL, label: 'Waiting', icon: 'clock' },
  processing: { ...NEUTRAL, label: 'Working', icon: 'zap' },
  cutout: { ...SUCCESS, label: 'Cut out', icon: 'scissors', isIconOnly: true },
  saved: { ...SUCCESS, label: 'Saved', icon: 'check' },
  lowConfidence: { ...WARNING, label: 'Check', icon: 'eye' },
  segmentationFailed: { ...FAILURE, label: 'No subject' },
  importFailed: { ...FAILURE, label: "Can't open" },
  exportFailed: { ...FAILURE, label: 'Not saved' },
  skipped: { ...FAILURE, label: 'Skipped' },
} as const satisfies Record<string, Badge>;

export type BadgeId = keyof typeof BADGES;

export const BADGE_IDS_BY_DRAFT_STATE: Record<DraftState, BadgeId | null> = {
  new: null,
  processing: 'processing',
  cutout: 'cutout',
  failed: 'segmentationFailed',
};
