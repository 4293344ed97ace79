import type { Size } from '@/core/geometry/types';
import { createEllipseAlpha } from '@/dev/shared/ellipseAlpha';
import type { ModelRuntime } from '@/services/interfaces';

export interface FakeModelRuntime extends ModelRuntime {
  loadCount: number;
  inferenceCount: number;
  releaseCount: number;
  /** Produces the result of each inference. Defaults to a centered ellipse. */
  createAlpha: (size: Size) => Uint8Array | Promise<Uint8Array>;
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
