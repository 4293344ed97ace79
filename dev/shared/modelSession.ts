import type { InferenceSession, Tensor } from 'onnxruntime-web';

import type { ModelSession } from '@/services/interfaces';

/** onnxruntime-node and onnxruntime-web share this API. */
export function createModelSession(
  session: InferenceSession,
  TensorClass: typeof Tensor,
): ModelSession {
  return {
    async runInference(rgba, { width, height }) {
      const { alpha } = await session.run({
        rgba: new TensorClass('uint8', rgba, [height, width, 4]),
      });
      return alpha.data as Uint8Array;
    },
    release: () => session.release(),
  };
}
