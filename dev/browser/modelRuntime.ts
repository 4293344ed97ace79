import { wrap } from 'comlink';

import modelAssetId from '@/assets/model/cutleaf.onnx';
import type { Size } from '@/core/geometry/types';
import { createEllipseAlpha } from '@/dev/shared/ellipseAlpha';
import type { ModelRuntime, ModelSession } from '@/services/interfaces';

import { getAssetUrl, getVendorUrl } from './assets';
import type { Preview } from './controls';
import type { LoadModel } from './model.worker';

const SIMULATED_MODELS = {
  ellipse: createEllipseAlpha,
  empty: (size: Size) => new Uint8Array(size.width * size.height),
  failing(): never {
    throw new Error('Simulated inference failure');
  },
};

export function createBrowserModelRuntime({ controls, counters }: Preview): ModelRuntime {
  const loadWorkerModel = wrap<LoadModel>(
    new Worker(new URL('./model.worker', window.location.href)),
  );
  const runtimeUrl = getVendorUrl('ort.wasm.min.js');
  const modelUrl = getAssetUrl(modelAssetId);

  return {
    async loadModel() {
      // Loaded by the first real inference, because `controls.model` can change at any time.
      let workerSession: ModelSession | undefined;
      return {
        async runInference(rgba, size) {
          const { model, modelDelayMs } = controls;
          counters.inferenceCount += 1;
          await new Promise((resolve) => setTimeout(resolve, modelDelayMs));
          if (model !== 'real') return SIMULATED_MODELS[model](size);
          workerSession ??= await loadWorkerModel(runtimeUrl, modelUrl);
          return workerSession.runInference(rgba, size);
        },
        async release() {
          await workerSession?.release();
        },
      };
    },
  };
}
