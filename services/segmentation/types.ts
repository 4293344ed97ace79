import type { StoragePath } from '../interfaces';

export interface Segmenter {
  /**
   * Resolves to the path of a gray PNG at the image's size, under `cache/`. The caller owns the
   * file. Rejects as soon as `signal` aborts.
   */
  segment(imagePath: StoragePath, signal: AbortSignal): Promise<StoragePath>;
  /** Frees the model once any running inference ends. The next `segment` call loads it again. */
  releaseModel(): Promise<void>;
}
