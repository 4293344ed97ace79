import type { Size } from '@/core/geometry/types';

/** Each radius of the ellipse, as a fraction of the image's side. */
const ELLIPSE_RADIUS_RATIO = 0.3;

export function createEllipseAlpha({ width, height }: Size): Uint8Array {
  return new Uint8Array(width * height).map((_, index) => {
    const offsetX = ((index % width) + 0.5) / width - 0.5;
    const offsetY = (Math.floor(index / width) + 0.5) / height - 0.5;
    return Math.hypot(offsetX, offsetY) <= ELLIPSE_RADIUS_RATIO ? 255 : 0;
  });
}
