// Defines the global SkiaViewApi, which `patchCanvasViews` wraps.
import '@shopify/react-native-skia';
import type { CanvasKit } from 'canvaskit-wasm';
import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { patchCanvasViews } from './canvasViews';
import { createPreview } from './controls';
import { installBackKey, installPhoneFrame, suppressClickAfterLongTouch } from './phone';
import { createBrowserServices } from './services';

export function startPreview(canvasKit: CanvasKit): void {
  const preview = createPreview(window.location.search);
  const services = createBrowserServices(canvasKit, preview);
  window.cutleaf = { ...preview, services };

  patchCanvasViews(canvasKit);
  installBackKey();
  suppressClickAfterLongTouch();
  installPhoneFrame(preview.controls);
  registerRootComponent(() => <App services={services} />);
}
