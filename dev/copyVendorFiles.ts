import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { NODE_MODULES_DIRECTORY } from './node/paths';
import { FALLBACK_FONTS } from './shared/fallbackFonts';

const VENDOR_DIRECTORY = path.join(__dirname, 'public/vendor');

/** Files that the preview loads by URL, because Metro cannot bundle them. */
const MODULE_PATHS = [
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'onnxruntime-web/dist/ort.wasm.min.js',
  'onnxruntime-web/dist/ort-wasm-simd-threaded.mjs',
  'onnxruntime-web/dist/ort-wasm-simd-threaded.wasm',
  ...FALLBACK_FONTS.map((font) => font.modulePath),
];

mkdirSync(VENDOR_DIRECTORY, { recursive: true });
for (const modulePath of MODULE_PATHS) {
  copyFileSync(
    path.join(NODE_MODULES_DIRECTORY, modulePath),
    path.join(VENDOR_DIRECTORY, path.basename(modulePath)),
  );
}
