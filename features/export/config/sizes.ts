import type { IconName } from '@/components/Icon';

export interface ExportSize {
  label: string;
  icon: IconName;
  /** Null keeps the original size. A smaller output is not upscaled. */
  maxLongEdge: number | null;
}

export const EXPORT_SIZES: readonly ExportSize[] = [
  { label: 'Original', icon: 'maximize', maxLongEdge: null },
  { label: '2048 px', icon: 'monitor', maxLongEdge: 2048 },
  { label: '1080 px', icon: 'smartphone', maxLongEdge: 1080 },
];
