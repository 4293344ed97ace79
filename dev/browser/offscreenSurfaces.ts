import type { SkSurface } from '@shopify/react-native-skia';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/commonjs/skia/web/JsiSkSurface';
import type { CanvasKit, GrDirectContext } from 'canvaskit-wasm';

import { createImageFromBytes } from '@/render/pixels';
import { AlphaType, ColorType, type SkiaApi } from '@/render/skia';

import { createGpuContext } from './gpuContext';

/** Shares one WebGL context. The web version leaks one per surface, and Chromium allows only 16. */
export function installOffscreenSurfaces(skia: SkiaApi, canvasKit: CanvasKit): void {
  let context: GrDirectContext | undefined;

  function createOffscreenSurface(width: number, height: number): SkSurface | null {
    context ??= createGpuContext(canvasKit, document.createElement('canvas')).context;
    const renderTarget = canvasKit.MakeRenderTarget(context, width, height);
    if (renderTarget === null) return null;

    const surface = new JsiSkSurface(canvasKit, renderTarget) as unknown as SkSurface;
    // The shared `makeNonTextureImage` expects a raster image, so the snapshot reads the pixels.
    surface.makeImageSnapshot = () => {
      const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
      const bytes = surface.getCanvas().readPixels(0, 0, info) as Uint8Array;
      return createImageFromBytes(skia, bytes, info, 'rgba');
    };
    return surface;
  }

  skia.Surface.MakeOffscreen = createOffscreenSurface;
}
