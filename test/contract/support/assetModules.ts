// Fakes of expo-asset and onnxruntime-react-native, over the real files and onnxruntime-node.

import fs from 'node:fs';
import path from 'node:path';

import type { Tensor } from 'onnxruntime-node';

import { CACHE_DIRECTORY, convertPathToUri } from './nativeFileSystem';

const FONT_DIRECTORY = 'assets/fonts';

/** In these fakes, an asset id is the file's path. */
export const captionFontAssets = Object.fromEntries(
  fs
    .readdirSync(FONT_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ttf'))
    .map((fileName) => [path.parse(fileName).name, path.join(FONT_DIRECTORY, fileName)]),
);

export const expoAsset = {
  Asset: {
    fromModule: (assetPath: string) => ({
      async downloadAsync() {
        const copyPath = path.join(CACHE_DIRECTORY, `ExponentAsset-${path.basename(assetPath)}`);
        fs.copyFileSync(assetPath, copyPath);
        return { localUri: convertPathToUri(copyPath) };
      },
    }),
  },
};

function rejectWithString(error: Error) {
  return Promise.reject(error.message);
}

export function createOnnxRuntime() {
  const runtime: typeof import('onnxruntime-node') = require('onnxruntime-node');

  async function create(modelUri: string) {
    const modelPath = modelUri.replace('file://', '');
    const session = await runtime.InferenceSession.create(modelPath).catch(rejectWithString);
    return {
      run({ rgba }: Record<string, Tensor>) {
        // The native module reads from the start of the buffer, whatever the view's `byteOffset`.
        const bytes = new Uint8Array((rgba.data as Uint8Array).buffer, 0, rgba.size);
        const input = new runtime.Tensor('uint8', bytes, rgba.dims);
        return session.run({ rgba: input }).catch(rejectWithString);
      },
      release: () => session.release(),
    };
  }

  return { Tensor: runtime.Tensor, InferenceSession: { create } };
}
