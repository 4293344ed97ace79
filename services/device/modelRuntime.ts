import modelAssetId from '@/assets/model/cutleaf.onnx';

import type { ModelRuntime } from '../interfaces';

import { getAssetFileUri } from './bundledAssets';

/** The package loads its native library on import, so a static import would delay start-up. */
function loadOnnxRuntime(): typeof import('onnxruntime-react-native') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('onnxruntime-react-native');
}

/** The native module rejects with strings. */
function throwAsError(reason: unknown): never {
  throw reason instanceof Error ? reason : new Error(String(reason));
}

export const modelRuntime: ModelRuntime = {
  async loadModel() {
    const { InferenceSession, Tensor } = loadOnnxRuntime();
    // The native module strips the `file://` prefix but does not percent-decode.
    const modelUri = decodeURIComponent(await getAssetFileUri(modelAssetId));
    const session = await InferenceSession.create(modelUri).catch(throwAsError);

    return {
      async runInference(rgba, { width, height }) {
        // Copied because the native module ignores `rgba.byteOffset`.
        const input = new Tensor('uint8', rgba.slice(), [height, width, 4]);
        const { alpha } = await session.run({ rgba: input }).catch(throwAsError);
        return alpha.data as Uint8Array;
      },
      release: () => session.release(),
    };
  },
};
