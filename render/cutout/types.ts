import type { SkImage } from '@shopify/react-native-skia';

import type { Rect } from '@/core/geometry/types';

/** Two raster images, each at any resolution, that cover `sourceRect`. */
export interface SubjectImages {
  sourceRect: Rect;
  /** The unedited photo. */
  source: SkImage;
  /** The photo with the mask as its alpha, and the old background's color removed from edges. */
  cutout: SkImage;
}
