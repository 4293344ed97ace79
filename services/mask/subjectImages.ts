import type { SkImage } from '@shopify/react-native-skia';

import {
  createRectFromSize,
  inflateRect,
  intersectRects,
  limitLongEdge,
  scaleSize,
} from '@/core/geometry/rect';
import type { Rect } from '@/core/geometry/types';
import { getPixelRect } from '@/core/mask/pixelRect';
import {
  createOpaqueMask,
  findChangedTiles,
  getTileBounds,
  getTileIndices,
  selectTiles,
} from '@/core/mask/tiles';
import type { Mask, PartialMask } from '@/core/mask/types';
import {
  getMaskInfluenceRadius,
  redrawSubjectImages,
  renderSubjectImages,
  retainSubjectImages,
} from '@/render/cutout/cutoutImage';
import { decodeRasterImage, resampleImage } from '@/render/cutout/sourceImage';
import type { SubjectImages } from '@/render/cutout/types';
import { getImageSize } from '@/render/image';

import type { PixelWorker } from '../interfaces';
import type { MaskedSource } from './subjectBounds';

interface CreateSubjectImagesRequest extends MaskedSource {
  /** The result's `sourceRect` is this rect rounded outward to whole pixels inside the source. */
  sourceRect: Rect;
  /** Output pixels per source pixel. A value above 1 counts as 1. */
  scale: number;
}

interface UpdateSubjectImagesRequest extends MaskedSource {
  previousImages: SubjectImages;
  /** The mask that `previousImages` shows. */
  previousMask: Mask | null;
}

/** The caller owns the returned raster image. */
export function decodeImage(pixelWorker: PixelWorker, bytes: Uint8Array): Promise<SkImage> {
  return pixelWorker.runTask(decodeRasterImage, bytes);
}

/** Never upscales. The caller owns the returned image, also when its size is unchanged. */
export async function downscaleImage(
  pixelWorker: PixelWorker,
  image: SkImage,
  maxLongEdge: number,
): Promise<SkImage> {
  const rect = createRectFromSize(getImageSize(image));
  return pixelWorker.runTask(resampleImage, image, rect, limitLongEdge(rect, maxLongEdge));
}

function selectTilesNear(mask: Mask, rect: Rect, radius: number): PartialMask {
  return selectTiles(mask, getTileIndices(mask, inflateRect(rect, radius)));
}

export async function createSubjectImages(
  pixelWorker: PixelWorker,
  { source, mask, sourceRect, scale }: CreateSubjectImagesRequest,
): Promise<SubjectImages> {
  const sourceSize = getImageSize(source);
  const rect = getPixelRect(sourceRect, sourceSize);
  const size = scaleSize(rect, Math.min(scale, 1));
  const radius = getMaskInfluenceRadius(sourceSize, rect, size);
  const nearbyMask = mask && selectTilesNear(mask, rect, radius);
  return pixelWorker.runTask(renderSubjectImages, source, nearbyMask, rect, size);
}

/** Draws only the surroundings of the changed tiles again. `previousImages` stays valid. */
export async function updateSubjectImages(
  pixelWorker: PixelWorker,
  { previousImages, source, previousMask, mask }: UpdateSubjectImagesRequest,
): Promise<SubjectImages> {
  const sourceSize = getImageSize(source);
  const nextMask = mask ?? createOpaqueMask(sourceSize);
  const changedTiles = findChangedTiles(previousMask ?? createOpaqueMask(sourceSize), nextMask);
  const { sourceRect, cutout } = previousImages;
  const radius = getMaskInfluenceRadius(sourceSize, sourceRect, getImageSize(cutout));
  const dirtyRect =
    changedTiles.length > 0
      ? intersectRects(inflateRect(getTileBounds(sourceSize, changedTiles), radius), sourceRect)
      : null;
  if (dirtyRect === null) return pixelWorker.runTask(retainSubjectImages, previousImages);
  const nearbyMask = selectTilesNear(nextMask, dirtyRect, radius);
  return pixelWorker.runTask(redrawSubjectImages, previousImages, source, nearbyMask, dirtyRect);
}

export function disposeSubjectImages(images: SubjectImages): void {
  images.source.dispose();
  images.cutout.dispose();
}
