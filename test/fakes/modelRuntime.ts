import type { Size } from '@/core/geometry/types';
import type { ModelRuntime } from '@/services/interfaces';

/** Each radius of the ellipse, as a fraction of the image's side. */
export const ELLIPSE_RADIUS_RATIO = 0.3;

export interface FakeModelRuntime extends ModelRuntime {
  loadCount: number;
  inferenceCount: number;
  releaseCount: number;
  /** Produces the result of each inference. Defaults to a centered ellipse. */
  createAlpha: (size: Size) => Uint8Array | Promise<Uint8Array>;
}

export function createEllipseAlpha({ width, height }: Size): Uint8Array {
  return new Uint8Array(width * height).map((_, index) => {
    const offsetX = ((index % width) + 0.5) / width - 0.5;
    const offsetY = (Math.floor(index / width) + 0.5) / height - 0.5;
    return Math.hypot(offsetX, offsetY) <= ELLIPSE_RADIUS_RATIO ? 255 : 0;
  });
}

export function createFakeModelRuntime(): FakeModelRuntime {
  const runtime: FakeModelRuntime = {
    loadCount: 0,
    inferenceCount: 0,
    releaseCount: 0,
    createAlpha: createEllipseAlpha,
    async loadModel() {
      runtime.loadCount += 1;
      return {
        async runInference(_rgba, size) {
          runtime.inferenceCount += 1;
          return runtime.createAlpha(size);
        },
        async release() {
          runtime.releaseCount += 1;
        },
      };
    },
  };
  return runtime;
}
