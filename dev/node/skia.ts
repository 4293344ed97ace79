import initializeCanvasKit from 'canvaskit-wasm/full';

import { createSkiaApi } from '@/dev/shared/skia';
import type { SkiaApi } from '@/render/skia';

let skiaPromise: Promise<SkiaApi> | undefined;

export function loadNodeSkia(): Promise<SkiaApi> {
  skiaPromise ??= initializeCanvasKit().then((canvasKit) => createSkiaApi(canvasKit));
  return skiaPromise;
}
