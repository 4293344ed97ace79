import { InferenceSession, Tensor } from 'onnxruntime-node';

import { createModelSession } from '@/dev/shared/modelSession';
import type { ModelRuntime } from '@/services/interfaces';

import { MODEL_PATH } from './paths';

/** A `threadCount` of 0 lets ONNX Runtime use one thread per physical core. */
export function createNodeModelRuntime(threadCount = 0): ModelRuntime {
  return {
    async loadModel() {
      const session = await InferenceSession.create(MODEL_PATH, { intraOpNumThreads: threadCount });
      return createModelSession(session, Tensor);
    },
  };
}
