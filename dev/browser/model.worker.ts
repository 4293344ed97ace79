import { expose, proxy, type ProxyMarked } from 'comlink';

import { createModelSession } from '@/dev/shared/modelSession';
import type { ModelSession } from '@/services/interfaces';

declare function importScripts(url: string): void;
/** The global that the runtime's script defines. Metro cannot bundle onnxruntime-web. */
declare const ort: typeof import('onnxruntime-web');

async function loadModel(
  runtimeUrl: string,
  modelUrl: string,
): Promise<ModelSession & ProxyMarked> {
  if (!('ort' in globalThis)) {
    importScripts(runtimeUrl);
    ort.env.wasm.wasmPaths = new URL('.', runtimeUrl).href;
    // More threads would need cross-origin isolation headers.
    ort.env.wasm.numThreads = 1;
  }
  return proxy(createModelSession(await ort.InferenceSession.create(modelUrl), ort.Tensor));
}

export type LoadModel = typeof loadModel;

expose(loadModel);
