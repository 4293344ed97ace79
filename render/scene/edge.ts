'worklet';

import type { SkImageFilter } from '@shopify/react-native-skia';

import { createAlphaRampMatrix } from '@/core/colorMatrix';
import { getLongEdge } from '@/core/geometry/rect';
import { interpolate } from '@/core/geometry/scalar';

import { BlendMode, TileMode } from '../skia';
import { createMatrixFilter } from './colorFilter';
import type { DrawContext } from './context';

// Fractions of the source's long edge.
const MAX_EROSION = 0.006;
const MAX_FEATHER = 0.012;
const ANTIALIAS_WIDTH = 0.001;

// Alpha of a blurred straight edge, on the edge and one standard deviation inside it.
const ALPHA_AT_EDGE = 0.5;
const ALPHA_AT_ONE_SIGMA = 0.84;

/** Returns how far inside the subject the edge reaches full alpha, in source pixels. */
export function getEdgeDepth({ doc, images }: DrawContext): number {
  const depth = (doc.edge.erosion * MAX_EROSION + doc.edge.feather * MAX_FEATHER) / 100;
  return depth === 0 ? 0 : (depth + ANTIALIAS_WIDTH) * getLongEdge(images.sourceSize);
}

/**
 * Erodes and feathers inward, so the old background never returns. Blurred alpha approximates the
 * distance from the edge; a ramp over it masks the cutout. Returns null for an unchanged edge.
 */
export function createEdgeFilter(context: DrawContext): SkImageFilter | null {
  const { skia, disposeLater, doc, images } = context;
  const sigma = getEdgeDepth(context);
  if (sigma === 0) return null;

  const erosion = (doc.edge.erosion / 100) * MAX_EROSION * getLongEdge(images.sourceSize);
  const rampStart = interpolate(ALPHA_AT_EDGE, ALPHA_AT_ONE_SIGMA, erosion / sigma);
  const ramp = createMatrixFilter(context, createAlphaRampMatrix(rampStart, ALPHA_AT_ONE_SIGMA));
  const blurred = disposeLater(skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal, null));
  const edgeMask = disposeLater(skia.ImageFilter.MakeColorFilter(ramp, blurred));
  const cutout = disposeLater(skia.ImageFilter.MakeOffset(0, 0, null));
  return disposeLater(skia.ImageFilter.MakeBlend(BlendMode.DstIn, cutout, edgeMask));
}
