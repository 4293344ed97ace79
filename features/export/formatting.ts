import type { Size } from '@/core/geometry/types';

export function formatPixelSize({ width, height }: Size): string {
  return `${width} × ${height} px`;
}
