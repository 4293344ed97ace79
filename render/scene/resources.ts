'worklet';

import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { SceneCatalog } from '@/core/catalog';

import { compileShader } from '../shading';
import type { SkiaApi } from '../skia';
import { DOWNSCALE_SKSL } from './downscale';
import { SHARPNESS_SKSL } from './sharpness';
import type { SceneResources } from './types';

export function createSceneResources(
  skia: SkiaApi,
  catalog: SceneCatalog,
  fontProvider: SkTypefaceFontProvider,
): SceneResources {
  const sharpnessShader = compileShader(skia, SHARPNESS_SKSL);
  const downscaleShader = compileShader(skia, DOWNSCALE_SKSL);
  return { catalog, fontProvider, sharpnessShader, downscaleShader };
}
