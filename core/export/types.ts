import type { CropRatio, EditDoc } from '../editDoc';
import type { Size } from '../geometry/types';
import type { ImageFormat } from '../settings';

export interface ExportPreset {
  id: string;
  label: string;
  /** Output size when the subject has enough pixels. Its proportions equal `ratio`. */
  size: Size;
  ratio: Exclude<CropRatio, 'free'>;
  /** Fraction of the output's width or height that the subject spans. */
  fill: number;
  anchorsCroppedSubject: boolean;
  /**
   * - `white`: a JPEG on pure white.
   * - `opaque`: a JPEG on the draft's background, or on white when it has none.
   * - `unchanged`: the draft's background, as a PNG when it has none and a JPEG otherwise.
   * - `sticker`: a transparent PNG with a white outline.
   */
  background: 'white' | 'opaque' | 'unchanged' | 'sticker';
  maxFileSizeBytes: number | null;
}

export interface CustomExportTarget {
  kind: 'custom';
  format: ImageFormat;
  maxLongEdge: number | null;
}

export type ExportTarget = CustomExportTarget | { kind: 'preset'; preset: ExportPreset };

/** What an export draws and how it is encoded. */
export interface ExportPlan {
  doc: EditDoc;
  size: Size;
  format: ImageFormat;
  maxFileSizeBytes: number | null;
}
