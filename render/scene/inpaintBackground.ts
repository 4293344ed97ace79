'worklet';

import type { SkImage } from '@shopify/react-native-skia';

import { createAlphaRampMatrix } from '@/core/colorMatrix';
import { createRectFromSize, getLongEdge, scaleSize } from '@/core/geometry/rect';

import type { SubjectImages } from '../cutout/types';
import { runInDisposalScope } from '../disposal';
import { drawImageInRect, getImageSize, renderRasterImage } from '../image';
import { BlendMode, TileMode, type SkiaApi } from '../skia';
import { createMatrixFilter } from './colorFilter';

const IMAGE_LONG_EDGE = 320;

/** The subject is removed with this margin in pixels, because its edge pixels carry its color. */
const SUBJECT_MARGIN = 2;
/** Cutout alpha from which a pixel is removed entirely. */
const SUBJECT_ALPHA = 0.1;
/** Blurred alpha from which a filled pixel becomes opaque. */
const FILL_ALPHA = 0.15;
const FILL_SIGMAS = [3, 9, 27, 81];

function renderWithoutSubject(skia: SkiaApi, subject: SubjectImages): SkImage {
  const size = scaleSize(subject.sourceRect, IMAGE_LONG_EDGE / getLongEdge(subject.sourceRect));
  return runInDisposalScope((disposeLater) => {
    const ramp = createAlphaRampMatrix(0, SUBJECT_ALPHA);
    const dilation = skia.ImageFilter.MakeDilate(SUBJECT_MARGIN, SUBJECT_MARGIN, null);
    const erasePaint = disposeLater(skia.Paint());
    erasePaint.setColorFilter(createMatrixFilter({ skia, disposeLater }, ramp));
    erasePaint.setImageFilter(disposeLater(dilation));
    erasePaint.setBlendMode(BlendMode.DstOut);
    return renderRasterImage(skia, size, (canvas) => {
      drawImageInRect(canvas, subject.source, createRectFromSize(size), null);
      canvas.saveLayer(erasePaint);
      drawImageInRect(canvas, subject.cutout, createRectFromSize(size), null);
      canvas.restore();
    });
  });
}

/** Extends the opaque pixels of `image` into its transparent ones by about `sigma` pixels. */
function growOpaqueRegion(skia: SkiaApi, image: SkImage, sigma: number): SkImage {
  return runInDisposalScope((disposeLater) => {
    const ramp = createMatrixFilter({ skia, disposeLater }, createAlphaRampMatrix(0, FILL_ALPHA));
    const blur = disposeLater(skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp, null));
    const fillPaint = disposeLater(skia.Paint());
    fillPaint.setImageFilter(disposeLater(skia.ImageFilter.MakeColorFilter(ramp, blur)));
    return renderRasterImage(skia, getImageSize(image), (canvas) => {
      canvas.drawImage(image, 0, 0, fillPaint);
      canvas.drawImage(image, 0, 0);
    });
  });
}

/** Replaces the subject with its surroundings, so that blurring causes no color bleeding. */
export function inpaintBackground(skia: SkiaApi, subject: SubjectImages): SkImage {
  return runInDisposalScope((disposeLater) => {
    let image = disposeLater(renderWithoutSubject(skia, subject));
    for (const sigma of FILL_SIGMAS) image = disposeLater(growOpaqueRegion(skia, image, sigma));
    return renderRasterImage(skia, getImageSize(image), (canvas) => {
      // Gray remains only where the photo has no background within reach of the largest sigma.
      canvas.clear(skia.Color('gray'));
      canvas.drawImage(image, 0, 0);
    });
  });
}
