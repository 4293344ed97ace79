import type { IconName } from '@/components/Icon';

export interface ExportSize {
  label: string;
  icon: IconName;
  /** A ceiling: a smaller picture is not upscaled. */
  maxLongEdge: number | null;
}

export const EXPORT_SIZES: readonly ExportSize[] = [
  { label: 'Original', icon: 'maximize', maxLongEdge: null },
  { label: '2048 px', icon: 'monitor', maxLongEdge: 2048 },
  { label: '1080 px', icon: 'smartphone', maxLongEdge: 1080 },
];
