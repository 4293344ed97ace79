'worklet';

import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { createRectFromSize, inflateRect } from '@/core/geometry/rect';
import type { Rect, Size } from '@/core/geometry/types';
import { getTileRuns, readMaskRect } from '@/core/mask/bitmap';
import { convertRectToImage, getPixelRect } from '@/core/mask/pixelRect';
import { getTileBounds, getTileIndices, getTileRect, groupTilesByBlock } from '@/core/mask/tiles';
import type { PartialMask } from '@/core/mask/types';

import { runInDisposalScope } from '../disposal';
import { createImageShader, getImageSize, renderRasterImage } from '../image';
import { compileShader, createBitmapShader, createShaderPaint } from '../shading';
import { BlendMode, ClipOp, FilterMode, type SkiaApi } from '../skia';
import { BLUR_FUSION_SKSL } from './blurFusionShader';
import { getColorFieldRadius, renderColorFields } from './colorFields';
import { resampleImage, retainRasterImage } from './sourceImage';
import type { SubjectImages } from './types';

interface CutoutInputs {
  source: SkImage;
  mask: PartialMask;
  /** `sourceRect` of `source`, at the cutout's size. */
  scaledSource: SkImage;
  sourceRect: Rect;
}

/**
 * Returns how far, in source pixels, downscaling to `size` spreads a pixel. It is a power of two,
 * which keeps the mipmaps of adjacent blocks aligned.
 */
function getSamplingRadius(sourceRect: Rect, size: Size): number {
  const downscaleFactor = Math.max(sourceRect.width / size.width, sourceRect.height / size.height);
  return downscaleFactor > 1 ? 2 ** (Math.ceil(Math.log2(downscaleFactor)) + 1) : 0;
}

/** Returns the distance, in source pixels, beyond which a mask value does not affect the cutout. */
export function getMaskInfluenceRadius(sourceSize: Size, sourceRect: Rect, size: Size): number {
  return getColorFieldRadius(sourceSize) + getSamplingRadius(sourceRect, size);
}

/** Returns the cutout's pixels that `rect`, in source space, overlaps. */
function getCutoutRect({ scaledSource, sourceRect }: CutoutInputs, rect: Rect): Rect {
  const size = getImageSize(scaledSource);
  return getPixelRect(convertRectToImage(rect, sourceRect, size), size);
}

function drawOpaqueTiles(
  skia: SkiaApi,
  canvas: SkCanvas,
  inputs: CutoutInputs,
  tileIndices: number[],
): void {
  runInDisposalScope((disposeLater) => {
    const paint = disposeLater(skia.Paint());
    paint.setAntiAlias(false);
    paint.setBlendMode(BlendMode.Src);
    for (const run of getTileRuns(inputs.mask, tileIndices)) {
      const rect = getCutoutRect(inputs, run.rect);
      canvas.drawImageRect(inputs.scaledSource, rect, rect, paint);
    }
  });
}

function drawEdgeTiles(
  skia: SkiaApi,
  canvas: SkCanvas,
  inputs: CutoutInputs,
  tileIndices: number[],
): void {
  const { source, mask, scaledSource, sourceRect } = inputs;
  const size = getImageSize(scaledSource);
  const influenceRadius = getMaskInfluenceRadius(mask, sourceRect, size);
  const fieldRect = inflateRect(getTileBounds(mask, tileIndices), influenceRadius);
  runInDisposalScope((disposeLater) => {
    const effect = disposeLater(compileShader(skia, BLUR_FUSION_SKSL));
    const fields = renderColorFields(skia, effect, source, mask, getPixelRect(fieldRect, mask));
    const fieldArea = convertRectToImage(fields.sourceRect, sourceRect, size);
    const colorShaders = [
      createImageShader(skia, scaledSource, createRectFromSize(size), FilterMode.Nearest),
      createImageShader(skia, disposeLater(fields.foreground), fieldArea, FilterMode.Linear),
      createImageShader(skia, disposeLater(fields.background), fieldArea, FilterMode.Linear),
    ].map(disposeLater);

    for (const block of groupTilesByBlock(mask, tileIndices)) {
      const rect = getPixelRect(inflateRect(block.rect, getSamplingRadius(sourceRect, size)), mask);
      const area = convertRectToImage(rect, sourceRect, size);
      const maskShader = disposeLater(createBitmapShader(skia, readMaskRect(mask, rect), area));
      const shader = disposeLater(effect.makeShaderWithChildren([], [...colorShaders, maskShader]));
      const paint = disposeLater(createShaderPaint(skia, shader));
      for (const tileIndex of block.tileIndices) {
        canvas.drawRect(getCutoutRect(inputs, getTileRect(mask, tileIndex)), paint);
      }
    }
  });
}

/** Draws the cutout's pixels that overlap `rect`, in source space, on a transparent canvas. */
function drawCutout(skia: SkiaApi, canvas: SkCanvas, inputs: CutoutInputs, rect: Rect): void {
  const { mask, scaledSource, sourceRect } = inputs;
  const samplingRadius = getSamplingRadius(sourceRect, getImageSize(scaledSource));
  const visibleTiles = getTileIndices(mask, inflateRect(rect, samplingRadius)).filter(
    (tileIndex) => mask.tiles[tileIndex] !== 0,
  );
  const opaqueTiles = visibleTiles.filter((tileIndex) => mask.tiles[tileIndex] === 255);
  const edgeTiles = visibleTiles.filter((tileIndex) => mask.tiles[tileIndex] !== 255);
  drawOpaqueTiles(skia, canvas, inputs, opaqueTiles);
  if (edgeTiles.length > 0) drawEdgeTiles(skia, canvas, inputs, edgeTiles);
}

/** `mask` must hold the tiles within `getMaskInfluenceRadius` of `sourceRect`. */
export function renderSubjectImages(
  skia: SkiaApi,
  source: SkImage,
  mask: PartialMask | null,
  sourceRect: Rect,
  size: Size,
): SubjectImages {
  const scaledSource = resampleImage(skia, source, sourceRect, size);
  try {
    const cutout =
      mask === null
        ? retainRasterImage(scaledSource)
        : renderRasterImage(skia, size, (canvas) =>
            drawCutout(skia, canvas, { source, mask, scaledSource, sourceRect }, sourceRect),
          );
    return { sourceRect, source: scaledSource, cutout };
  } catch (error) {
    scaledSource.dispose();
    throw error;
  }
}

/**
 * Returns a copy of `previousImages` with `dirtyRect`, in source space, drawn again. `mask` must
 * hold the tiles within `getMaskInfluenceRadius` of `dirtyRect`.
 */
export function redrawSubjectImages(
  skia: SkiaApi,
  previousImages: SubjectImages,
  source: SkImage,
  mask: PartialMask,
  dirtyRect: Rect,
): SubjectImages {
  const { sourceRect, source: scaledSource } = previousImages;
  const inputs = { source, mask, scaledSource, sourceRect };
  const cutout = renderRasterImage(skia, getImageSize(scaledSource), (canvas) => {
    canvas.drawImage(previousImages.cutout, 0, 0);
    canvas.clipRect(getCutoutRect(inputs, dirtyRect), ClipOp.Intersect, false);
    canvas.clear(skia.Color('transparent'));
    drawCutout(skia, canvas, inputs, dirtyRect);
  });
  return { sourceRect, source: retainRasterImage(scaledSource), cutout };
}

/** Returns the same pixels with a lifetime of their own. */
export function retainSubjectImages(_skia: SkiaApi, images: SubjectImages): SubjectImages {
  return {
    sourceRect: images.sourceRect,
    source: retainRasterImage(images.source),
    cutout: retainRasterImage(images.cutout),
  };
}
