import type { SkPicture } from '@shopify/react-native-skia';
import type { ISkiaViewApiWeb } from '@shopify/react-native-skia/lib/module/specs/NativeSkiaModule.web';
import type { CanvasKit, Surface } from 'canvaskit-wasm';

import { createGpuContext, type GpuContext } from './gpuContext';

declare const SkiaViewApi: ISkiaViewApiWeb;

interface GpuResources extends GpuContext {
  surface: Surface | null;
}

/** Calls `callback` after each change to the document's tree. */
function observeDocument(callback: () => void): void {
  new MutationObserver(callback).observe(document.body, { childList: true, subtree: true });
}

/** The view labels its sRGB pixels as Display P3, which oversaturates them. */
function keepDrawingBuffersSrgb(): void {
  Object.defineProperty(WebGL2RenderingContext.prototype, 'drawingBufferColorSpace', { set() {} });
}

/** The view records one picture per frame and frees none, and a picture retains its images. */
function installPictureCleanup(viewApi: ISkiaViewApiWeb): void {
  const setViewProperty = viewApi.setJsiProperty.bind(viewApi);
  const picturesByViewId = new Map<number, SkPicture>();

  /** A view stays registered after it unmounts, but no longer reports a position. */
  function isUnmounted(viewId: number): boolean {
    let hasPosition = false;
    viewApi.views[viewId]?.measureInWindow(() => (hasPosition = true));
    return viewId in viewApi.views && !hasPosition;
  }

  viewApi.setJsiProperty = (viewId, name, value) => {
    if (name === 'picture') {
      delete viewApi.deferedPictures[viewId];
      picturesByViewId.get(viewId)?.dispose();
      picturesByViewId.set(viewId, value as SkPicture);
    }
    setViewProperty(viewId, name, value);
  };
  observeDocument(() => {
    for (const [viewId, picture] of picturesByViewId) {
      if (!isUnmounted(viewId)) continue;
      picture.dispose();
      picturesByViewId.delete(viewId);
    }
  });
}

/** The view creates a GPU context with its own texture cache on each layout, and frees none. */
function installGpuContextReuse(canvasKit: CanvasKit): void {
  const resourcesByCanvas = new Map<HTMLCanvasElement, GpuResources>();

  canvasKit.MakeWebGLCanvasSurface = (canvas: HTMLCanvasElement) => {
    const resources = resourcesByCanvas.get(canvas) ?? {
      ...createGpuContext(canvasKit, canvas),
      surface: null,
    };
    resourcesByCanvas.set(canvas, resources);
    resources.surface?.delete();
    // A screen under another one has a size of 0, for which Skia creates no surface.
    resources.surface = canvasKit.MakeOnScreenGLSurface(
      resources.context,
      Math.max(canvas.width, 1),
      Math.max(canvas.height, 1),
      canvasKit.ColorSpace.SRGB,
    );
    return resources.surface;
  };
  observeDocument(() => {
    for (const [canvas, { context, contextHandle }] of resourcesByCanvas) {
      // The view deletes its surface and loses its context when it unmounts.
      if (canvas.isConnected || !canvas.getContext('webgl2')?.isContextLost()) continue;
      context.releaseResourcesAndAbandonContext();
      context.delete();
      canvasKit.deleteContext(contextHandle);
      resourcesByCanvas.delete(canvas);
    }
  });
}

/** Corrects the web version of Skia's `<Canvas>`. The Skia package must be loaded first. */
export function patchCanvasViews(canvasKit: CanvasKit): void {
  keepDrawingBuffersSrgb();
  installPictureCleanup(SkiaViewApi);
  installGpuContextReuse(canvasKit);
}
