'worklet';

import type { SkColorFilter } from '@shopify/react-native-skia';

import { createAdjustMatrix, scaleColorMatrix, type ColorMatrix } from '@/core/colorMatrix';

import type { DrawContext } from './context';

export function createMatrixFilter(
  { skia, disposeLater }: Pick<DrawContext, 'skia' | 'disposeLater'>,
  matrix: ColorMatrix,
): SkColorFilter {
  return disposeLater(skia.ColorFilter.MakeMatrix([...matrix]));
}

function createAdjustFilter(context: DrawContext): SkColorFilter | null {
  const { brightness, contrast, saturation, warmth } = context.doc.adjust;
  if (brightness === 0 && contrast === 0 && saturation === 0 && warmth === 0) return null;
  return createMatrixFilter(context, createAdjustMatrix(context.doc.adjust));
}

function createPresetFilter(context: DrawContext): SkColorFilter | null {
  const { filter } = context.doc;
  if (filter === null || filter.intensity === 0) return null;
  const preset = context.resources.catalog.filters.find(({ id }) => id === filter.presetId);
  if (preset === undefined) return null;
  return createMatrixFilter(context, scaleColorMatrix(preset.colorMatrix, filter.intensity / 100));
}

/** Returns the doc's adjustments followed by its filter, or null when both are neutral. */
export function createSubjectColorFilter(context: DrawContext): SkColorFilter | null {
  const adjustFilter = createAdjustFilter(context);
  const presetFilter = createPresetFilter(context);
  if (adjustFilter === null || presetFilter === null) return adjustFilter ?? presetFilter;
  return context.disposeLater(context.skia.ColorFilter.MakeCompose(presetFilter, adjustFilter));
}
