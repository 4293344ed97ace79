import { createRectFromSize } from '@/core/geometry/rect';
import { clamp } from '@/core/geometry/scalar';
import type { Point, Size } from '@/core/geometry/types';
import { readMaskRect } from '@/core/mask/bitmap';
import { createMask, createTile } from '@/core/mask/tiles';
import type { Mask } from '@/core/mask/types';
import type { Stroke } from '@/core/stroke';
import { loadNodeSkia } from '@/dev/node/skia';
import { createStrictPixelWorker } from '@/test/fakes/pixelWorker';

export const skia = await loadNodeSkia();
export const pixelWorker = createStrictPixelWorker(skia);

export function createTestMask(size: Size, getValue: (x: number, y: number) => number) {
  return createMask(size, ({ x, y, width, height }) =>
    createTile(
      new Uint8Array(width * height).map((_, index) =>
        Math.round(getValue(x + (index % width), y + Math.floor(index / width))),
      ),
    ),
  );
}

export function readMaskValues(mask: Mask) {
  return readMaskRect(mask, createRectFromSize(mask)).values;
}

/** Returns the coverage, in [0, 1], of a disk whose edge is a ramp of `edgeWidth` pixels. */
export function createDisk(center: Point, radius: number, edgeWidth = 1) {
  return (x: number, y: number) =>
    clamp((radius - Math.hypot(x + 0.5 - center.x, y + 0.5 - center.y)) / edgeWidth + 0.5, 0, 1);
}

export function mixColors(
  background: readonly number[],
  foreground: readonly number[],
  alpha: number,
) {
  const [red, green, blue] = background.map((level, channel) =>
    Math.round(level + (foreground[channel] - level) * alpha),
  );
  return [red, green, blue, 255] as const;
}

export function createStroke(overrides: Partial<Stroke>): Stroke {
  return { mode: 'erase', size: 40, softness: 0, points: [[100, 100]], ...overrides };
}
