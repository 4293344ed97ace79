import type { SkImage } from '@shopify/react-native-skia';

import type { DocUpdate } from '@/core/editDoc';
import type { Point } from '@/core/geometry/types';
import type { EditorSession } from '@/services/editor/types';
import { getPixel, readSkiaImage } from '@/test/support/images';

export const LARGE_SIZE = { width: 800, height: 400 };
export const DETAIL_REGION = { sourceRect: { x: 40, y: 30, width: 20, height: 20 }, scale: 1 };

export const enableOutline: DocUpdate = (doc) => ({
  ...doc,
  outline: { ...doc.outline, isEnabled: true },
});

export function getImages(session: EditorSession) {
  return session.getSnapshot().preview.images;
}

export function getAlpha(image: SkImage, point: Point) {
  return getPixel(readSkiaImage(image), point)[3];
}
