import type { SkImage } from '@shopify/react-native-skia';

import type { Point } from '@/core/geometry/types';
import { getTileRowIndices } from '@/core/mask/bounds';
import { computeConvexHull, simplifyHull } from '@/core/mask/convexHull';
import {
  createMask,
  createOpaqueMask,
  findChangedTiles,
  getTileGridSize,
  selectTiles,
} from '@/core/mask/tiles';
import type { Mask, SubjectBounds } from '@/core/mask/types';
import { getImageSize } from '@/render/image';
import { runHullTask } from '@/render/mask/measurement';
import { convertImageToMask } from '@/render/mask/tiling';
import { AlphaType } from '@/render/skia';

import type { PixelWorker } from '../interfaces';

const MAX_HULL_VERTEX_COUNT = 96;

export interface MaskedSource {
  source: SkImage;
  /** Null means opaque. */
  mask: Mask | null;
}

interface Measurement {
  sourceAlpha: Mask;
  mask: Mask;
  hullsByTileRow: Record<number, Point[]>;
}

/** The last measurement of each source, so that a stroke costs only the tile rows it changed. */
const lastMeasurements = new WeakMap<SkImage, Measurement>();

async function createEmptyMeasurement(
  pixelWorker: PixelWorker,
  source: SkImage,
): Promise<Measurement> {
  const size = getImageSize(source);
  const sourceAlpha =
    source.getImageInfo().alphaType === AlphaType.Opaque
      ? createOpaqueMask(size)
      : await pixelWorker.runTask(convertImageToMask, source, 'alpha');
  return { sourceAlpha, mask: createMask(size, () => 0), hullsByTileRow: {} };
}

/** Respects the source's own alpha, includes soft edges and ignores near-invisible haze. */
export async function findSubjectBounds(
  pixelWorker: PixelWorker,
  subject: MaskedSource,
): Promise<SubjectBounds> {
  const { source } = subject;
  const previous =
    lastMeasurements.get(source) ?? (await createEmptyMeasurement(pixelWorker, source));
  const { sourceAlpha } = previous;
  const mask = subject.mask ?? createOpaqueMask(sourceAlpha);

  const columnCount = getTileGridSize(mask).width;
  const changedTiles = findChangedTiles(previous.mask, mask);
  const tileRows = [
    ...new Set(changedTiles.map((tileIndex) => Math.floor(tileIndex / columnCount))),
  ];
  const tileIndices = tileRows.flatMap((tileRow) => getTileRowIndices(mask, tileRow));
  const changedHulls = await pixelWorker.runTask(
    runHullTask,
    selectTiles(mask, tileIndices),
    selectTiles(sourceAlpha, tileIndices),
    tileRows,
  );

  const hullsByTileRow = { ...previous.hullsByTileRow, ...changedHulls };
  lastMeasurements.set(source, { sourceAlpha, mask, hullsByTileRow });
  const hull = computeConvexHull(Object.values(hullsByTileRow).flat());
  return hull.length > 0 ? simplifyHull(hull, MAX_HULL_VERTEX_COUNT) : null;
}
