import type { SkCanvas } from '@shopify/react-native-skia';

import type { DisposeLater } from '../disposal';
import type { SkiaApi } from '../skia';
import type { Scene, SceneOptions } from './types';

/** What each step of one `drawScene` call works with. */
export interface DrawContext extends Scene, SceneOptions {
  skia: SkiaApi;
  canvas: SkCanvas;
  disposeLater: DisposeLater;
}
