import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { CanvasKit } from 'canvaskit-wasm';

import { CAPTION_FONT_ASSETS } from '@/assets/fonts';
import { FALLBACK_FONTS } from '@/dev/shared/fallbackFonts';
import { INERT_SERVICES } from '@/dev/shared/inertServices';
import { createInlinePixelWorker } from '@/dev/shared/pixelWorker';
import { createSkiaApi } from '@/dev/shared/skia';
import { createFontProvider } from '@/services/fontProvider';
import type { Services } from '@/services/interfaces';

import { fetchBytes, getAssetUrl, getVendorUrl } from './assets';
import { createBrowserCodec } from './codec';
import type { Preview } from './controls';
import { createBrowserFileStorage } from './fileStorage';
import { createBrowserModelRuntime } from './modelRuntime';
import { installOffscreenSurfaces } from './offscreenSurfaces';
import { PAGE_VISIBILITY_APP_STATE } from './phone';
import { createBrowserGallery, createBrowserPicker, downloadFile } from './photoLibrary';

/** Unlike a timer, a message is not throttled in a hidden tab, where the app still saves. */
function yieldToEventLoop(): Promise<void> {
  const { port1, port2 } = new MessageChannel();
  port2.postMessage(null);
  return new Promise((resolve) => (port1.onmessage = resolve)).then(() => port1.close());
}

export function createBrowserServices(canvasKit: CanvasKit, preview: Preview): Services {
  const fallbackFontBytes: Record<string, Uint8Array> = {};
  const skia = createSkiaApi(canvasKit, (modulePath) => fallbackFontBytes[modulePath]);
  installOffscreenSurfaces(skia, canvasKit);
  const files = createBrowserFileStorage(preview.controls);

  async function loadCaptionFonts(): Promise<SkTypefaceFontProvider> {
    const captionFonts = Object.entries(CAPTION_FONT_ASSETS).map(async ([family, assetModule]) => ({
      family,
      bytes: await fetchBytes(getAssetUrl(assetModule)),
    }));
    // Paragraphs are built synchronously, so the fallback fonts must be in memory beforehand.
    const fallbackFetches = FALLBACK_FONTS.map(async ({ modulePath }) => {
      fallbackFontBytes[modulePath] = await fetchBytes(getVendorUrl(modulePath));
    });
    const [fonts] = await Promise.all([Promise.all(captionFonts), ...fallbackFetches]);
    return createFontProvider(skia, fonts);
  }

  return {
    ...INERT_SERVICES,
    skia,
    files,
    keyValueStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    picker: createBrowserPicker(files, preview.controls),
    codec: createBrowserCodec(skia, files),
    gallery: createBrowserGallery(files, preview.controls),
    shareSheet: { shareImage: (path) => downloadFile(files, path) },
    appState: PAGE_VISIBILITY_APP_STATE,
    modelRuntime: createBrowserModelRuntime(preview),
    pixelWorker: createInlinePixelWorker(skia, yieldToEventLoop),
    loadCaptionFonts,
    async openSystemSettings() {
      preview.counters.systemSettingsOpenCount += 1;
    },
    createUuid: () => crypto.randomUUID(),
  };
}
