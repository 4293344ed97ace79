import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import type { CanvasKit } from 'canvaskit-wasm';

import type { SkiaApi } from '@/render/skia';

import { matchNativeBehavior } from './canvasKit';
import { installFallbackFonts, type ReadFallbackFont } from './fallbackFonts';

export function createSkiaApi(canvasKit: CanvasKit, readFallbackFont: ReadFallbackFont): SkiaApi {
  matchNativeBehavior(canvasKit);
  // The package declares the same types once per build, and TypeScript treats their enums as distinct.
  const skia = JsiSkApi(canvasKit) as unknown as SkiaApi;
  // The web version leaks one WebGL context per call, and Chromium drops the oldest after 16.
  skia.Surface.MakeOffscreen = (width, height) => skia.Surface.Make(width, height);
  installFallbackFonts(skia, readFallbackFont);
  return skia;
}
