'worklet';

import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import { createRectFromSize } from '@/core/geometry/rect';
import type { Size } from '@/core/geometry/types';

import { runInDisposalScope } from '../disposal';
import type { SkiaApi } from '../skia';

/** Records the commands of `draw` without touching any pixel. */
export function recordPicture(
  skia: SkiaApi,
  size: Size,
  draw: (canvas: SkCanvas) => void,
): SkPicture {
  return runInDisposalScope((disposeLater) => {
    const recorder = disposeLater(skia.PictureRecorder());
    draw(recorder.beginRecording(createRectFromSize(size)));
    return recorder.finishRecordingAsPicture();
  });
}
