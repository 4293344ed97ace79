import type { FilterPreset } from '@/core/catalog';
import { createColorMatrix } from '@/core/colorMatrix';

type Rgb = readonly [red: number, green: number, blue: number];

/** Applied in order: saturation, contrast around mid-gray, then the output range. */
interface ColorGrade {
  saturation?: number;
  lumaWeights?: Rgb;
  contrast?: number;
  /** The output for black. */
  shadows?: Rgb;
  /** The output for white. */
  highlights?: Rgb;
}

function createFilter(id: string, label: string, grade: ColorGrade): FilterPreset {
  const { saturation = 1, lumaWeights, contrast = 1 } = grade;
  const { shadows = [0, 0, 0], highlights = [1, 1, 1] } = grade;
  const ranges = shadows.map((shadow, channel) => highlights[channel] - shadow);
  const gains = ranges.map((range) => range * contrast);
  const offsets = ranges.map((range, channel) => shadows[channel] + (range * (1 - contrast)) / 2);
  return { id, label, colorMatrix: createColorMatrix({ saturation, lumaWeights, gains, offsets }) };
}

/** Drafts store each `id`, so it never changes. */
export const FILTERS: readonly FilterPreset[] = [
  createFilter('studio', 'Studio', {
    saturation: 1.06,
    contrast: 1.05,
    shadows: [0.02, 0.02, 0.02],
    highlights: [1.13, 1.13, 1.15],
  }),
  createFilter('vivid', 'Vivid', { saturation: 1.42, contrast: 1.1 }),
  createFilter('golden', 'Golden', {
    saturation: 1.08,
    shadows: [0.04, 0.02, 0],
    highlights: [1.1, 1.02, 0.82],
  }),
  createFilter('frost', 'Frost', {
    saturation: 0.85,
    shadows: [0, 0.03, 0.07],
    highlights: [0.93, 1.02, 1.13],
  }),
  createFilter('pastel', 'Pastel', {
    saturation: 0.88,
    shadows: [0.2, 0.2, 0.23],
    highlights: [1.05, 1.04, 1.04],
  }),
  createFilter('blush', 'Blush', {
    saturation: 0.9,
    shadows: [0.11, 0.04, 0.09],
    highlights: [1.08, 0.96, 1],
  }),
  createFilter('cinema', 'Cinema', {
    saturation: 0.95,
    contrast: 1.16,
    shadows: [-0.04, 0.07, 0.13],
    highlights: [1.05, 0.97, 0.87],
  }),
  createFilter('retro', 'Retro', {
    saturation: 0.7,
    shadows: [0.14, 0.09, 0.13],
    highlights: [1, 0.95, 0.74],
  }),
  createFilter('moss', 'Moss', {
    saturation: 0.72,
    shadows: [0.03, 0.08, 0.05],
    highlights: [0.92, 0.98, 0.88],
  }),
  createFilter('dusk', 'Dusk', {
    saturation: 0.85,
    contrast: 1.05,
    shadows: [0.07, 0.02, 0.19],
    highlights: [0.98, 0.87, 0.92],
  }),
  createFilter('drama', 'Drama', { saturation: 0.55, contrast: 1.32, highlights: [0.98, 0.98, 1] }),
  createFilter('sepia', 'Sepia', {
    saturation: 0,
    contrast: 1.05,
    shadows: [0.14, 0.07, 0.02],
    highlights: [1.06, 0.98, 0.84],
  }),
  createFilter('silver', 'Silver', {
    saturation: 0,
    shadows: [0.09, 0.09, 0.1],
    highlights: [1.03, 1.04, 1.06],
  }),
  createFilter('noir', 'Noir', { saturation: 0, lumaWeights: [0.4, 0.5, 0.1], contrast: 1.3 }),
];
