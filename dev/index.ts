// Installs the loader for the dynamic import below.
import 'expo';
import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import { getVendorUrl } from './browser/assets';

// The Skia package reads the global CanvasKit at import, so the app must load after it.
LoadSkiaWeb({ locateFile: getVendorUrl })
  .then(() => import('./browser/startPreview'))
  .then(({ startPreview }) => startPreview(globalThis.CanvasKit));
