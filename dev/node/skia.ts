import { readFileSync } from 'node:fs';
import path from 'node:path';
import { TextDecoder } from 'node:util';

import type { CanvasKit } from 'canvaskit-wasm';
import initializeCanvasKit from 'canvaskit-wasm/full';

import { createSkiaApi } from '@/dev/shared/skia';
import type { SkiaApi } from '@/render/skia';

import { NODE_MODULES_DIRECTORY } from './paths';

let skiaPromise: Promise<SkiaApi> | undefined;

function readFallbackFont(modulePath: string): Uint8Array {
  return readFileSync(path.join(NODE_MODULES_DIRECTORY, modulePath));
}

/** CanvasKit creates a UTF-16 decoder as it starts, which jest-expo's `TextDecoder` rejects. */
function loadCanvasKit(): Promise<CanvasKit> {
  const globalTextDecoder = globalThis.TextDecoder;
  Object.assign(globalThis, { TextDecoder });
  const canvasKit = initializeCanvasKit();
  globalThis.TextDecoder = globalTextDecoder;
  return canvasKit;
}

export function loadNodeSkia(): Promise<SkiaApi> {
  skiaPromise ??= loadCanvasKit().then((canvasKit) => createSkiaApi(canvasKit, readFallbackFont));
  return skiaPromise;
}
