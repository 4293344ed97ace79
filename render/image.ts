'worklet';

import type { SkCanvas, SkImage, SkPaint, SkShader, SkSurface } from '@shopify/react-native-skia';

import {
  composeMatrices,
  convertMatrixToArray,
  createScaleMatrix,
  createTranslationMatrix,
} from '@/core/geometry/matrix';
import type { Matrix, Rect, Size } from '@/core/geometry/types';

import { runInDisposalScope } from './disposal';
import { FilterMode, MipmapMode, TileMode, type SkiaApi } from './skia';

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Runs `draw` with `matrix` applied to `canvas`. */
export function drawTransformed(canvas: SkCanvas, matrix: Matrix, draw: () => void): void {
  canvas.save();
  canvas.concat(convertMatrixToArray(matrix));
  draw();
  canvas.restore();
}

function drawSnapshot(
  skia: SkiaApi,
  surface: SkSurface,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const canvas = surface.getCanvas();
  canvas.clear(skia.Color('transparent'));
  draw(canvas);
  surface.flush();
  return surface.makeImageSnapshot();
}

function requireSurface(surface: SkSurface | null, size: Size): SkSurface {
  if (surface === null) {
    throw new Error(`Surface allocation failed (width ${size.width}, height ${size.height})`);
  }
  return surface;
}

/** Draws on a transparent CPU surface. The caller owns the returned raster image. */
export function renderRasterImage(
  skia: SkiaApi,
  size: Size,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  return runInDisposalScope((disposeLater) => {
    const surface = requireSurface(skia.Surface.Make(size.width, size.height), size);
    return drawSnapshot(skia, disposeLater(surface), draw);
  });
}

/** Like `renderRasterImage`, but draws on the GPU, which iOS forbids in the background. */
export function renderImageOnGpu(
  skia: SkiaApi,
  size: Size,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  return runInDisposalScope((disposeLater) => {
    const surface = requireSurface(skia.Surface.MakeOffscreen(size.width, size.height), size);
    const texture = disposeLater(drawSnapshot(skia, disposeLater(surface), draw));
    const image = texture.makeNonTextureImage();
    if (image === null) {
      throw new Error(`GPU readback failed (width ${size.width}, height ${size.height})`);
    }
    return image;
  });
}

/** Maps the pixels of an image of `imageSize` onto `rect`. */
export function getImageToRectMatrix(imageSize: Size, rect: Rect): Matrix {
  return composeMatrices(
    createScaleMatrix(rect.width / imageSize.width, rect.height / imageSize.height),
    createTranslationMatrix(rect.x, rect.y),
  );
}

/** Draws `image` with mipmapped sampling, which the native `drawImageRectOptions` disables. */
export function drawImageInRect(
  canvas: SkCanvas,
  image: SkImage,
  rect: Rect,
  paint: SkPaint | null,
): void {
  drawTransformed(canvas, getImageToRectMatrix(getImageSize(image), rect), () => {
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear, paint);
  });
}

/** Returns a shader that maps `image` onto `rect` and extends its border pixels beyond it. */
export function createImageShader(
  skia: SkiaApi,
  image: SkImage,
  rect: Rect,
  filterMode: FilterMode,
): SkShader {
  return runInDisposalScope((disposeLater) => {
    const imageToRect = getImageToRectMatrix(getImageSize(image), rect);
    const matrix = disposeLater(skia.Matrix(convertMatrixToArray(imageToRect)));
    return image.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      filterMode,
      MipmapMode.Linear,
      matrix,
    );
  });
}
