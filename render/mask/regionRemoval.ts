'worklet';

import type { SkImage } from '@shopify/react-native-skia';

import { createRectFromSize } from '@/core/geometry/rect';
import type { Point, Rect } from '@/core/geometry/types';
import { getSampledArea, getScanStep, sampleMask } from '@/core/mask/bitmap';
import { COLOR_TOLERANCE, selectFloodFillRegion } from '@/core/mask/floodFill';
import { selectStrayComponent } from '@/core/mask/strayComponent';
import { createTile, getTileRect } from '@/core/mask/tiles';
import type { Bitmap, Mask, MaskTile, TileRecord } from '@/core/mask/types';

import { drawImageRegion } from '../cutout/sourceImage';
import { runInDisposalScope } from '../disposal';
import { createImageShader, getImageSize } from '../image';
import { createImageFromBytes, renderPixelBytes } from '../pixels';
import { compileShader, createBitmapShader } from '../shading';
import { BlendMode, FilterMode, type SkiaApi } from '../skia';
import { drawTiles } from './drawTiles';
import { renderUpscaledMask } from './tiling';

/** Covers each full-size pixel near the region's border by how much of the local color it holds. */
const FLOOD_FILL_EDGE_SKSL = `
uniform shader source;
uniform shader localColors;
uniform shader contrast;
uniform float tolerance;

half4 main(float2 point) {
  float4 localColor = unpremul(localColors.eval(point));
  float reach = saturate(2.0 * localColor.a);
  float colorDistance = distance(source.eval(point).rgb, localColor.rgb);
  float opaqueDistance = max(contrast.eval(point).a - 0.5 * tolerance, 1.5 * tolerance);
  return half4(reach * saturate((opaqueDistance - colorDistance) / (opaqueDistance - tolerance)));
}`;

function renderFloodFillCoverage(
  skia: SkiaApi,
  source: SkImage,
  samples: Bitmap,
  sampledArea: Rect,
  seed: Point,
): Mask {
  const sourceRect = createRectFromSize(getImageSize(source));
  const rgba = renderPixelBytes(skia, samples, 'rgba', (canvas) =>
    drawImageRegion(canvas, source, sampledArea, samples),
  );
  const { coverage, localColors, contrast } = selectFloodFillRegion(samples, rgba, seed);
  return runInDisposalScope((disposeLater) => {
    const effect = disposeLater(compileShader(skia, FLOOD_FILL_EDGE_SKSL));
    const colorImage = disposeLater(createImageFromBytes(skia, localColors, samples, 'rgba'));
    const children = [
      disposeLater(createImageShader(skia, source, sourceRect, FilterMode.Nearest)),
      disposeLater(createImageShader(skia, colorImage, sampledArea, FilterMode.Linear)),
      disposeLater(createBitmapShader(skia, contrast, sampledArea)),
    ];
    const shader = effect.makeShaderWithChildren([COLOR_TOLERANCE / 255], children);
    return renderUpscaledMask(skia, sourceRect, coverage, sampledArea, disposeLater(shader));
  });
}

/** Returns the full-size coverage of what a tap at `sourcePoint` removes. */
function renderTapCoverage(
  skia: SkiaApi,
  mask: Mask,
  source: SkImage,
  sourcePoint: Point,
): Mask | null {
  const step = getScanStep(mask);
  const samples = sampleMask(mask);
  const sampledArea = getSampledArea(createRectFromSize(mask), step);
  const seed = {
    x: Math.min(Math.floor((sourcePoint.x - sampledArea.x) / step), samples.width - 1),
    y: Math.min(Math.floor((sourcePoint.y - sampledArea.y) / step), samples.height - 1),
  };

  const strayCoverage = selectStrayComponent(samples, seed);
  if (strayCoverage !== null) {
    return runInDisposalScope((disposeLater) => {
      const shader = disposeLater(createBitmapShader(skia, strayCoverage, sampledArea));
      return renderUpscaledMask(skia, mask, strayCoverage, sampledArea, shader);
    });
  }
  if (samples.values[seed.y * samples.width + seed.x] === 0) return null;
  return renderFloodFillCoverage(skia, source, samples, sampledArea, seed);
}

function subtractTile(skia: SkiaApi, mask: Mask, coverage: Mask, tileIndex: number): MaskTile {
  if (coverage.tiles[tileIndex] === 255) return 0;
  const rect = getTileRect(mask, tileIndex);
  const values = renderPixelBytes(skia, rect, 'alpha', (canvas) => {
    canvas.translate(-rect.x, -rect.y);
    drawTiles(skia, canvas, mask, [tileIndex], BlendMode.SrcOver);
    drawTiles(skia, canvas, coverage, [tileIndex], BlendMode.DstOut);
  });
  return createTile(values);
}

/** Returns the tiles that a tap at `sourcePoint`, which lies inside the mask, changes. */
export function removeRegionTiles(
  skia: SkiaApi,
  mask: Mask,
  source: SkImage,
  sourcePoint: Point,
): TileRecord {
  const coverage = renderTapCoverage(skia, mask, source, sourcePoint);
  const changedTiles: Record<number, MaskTile> = {};
  coverage?.tiles.forEach((coverageTile, tileIndex) => {
    if (coverageTile === 0 || mask.tiles[tileIndex] === 0) return;
    changedTiles[tileIndex] = subtractTile(skia, mask, coverage, tileIndex);
  });
  return changedTiles;
}
