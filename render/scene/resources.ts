'worklet';

import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { SceneCatalog } from '@/core/catalog';

import { compileShader } from '../mask/shading';
import type { SkiaApi } from '../skia';
import { DOWNSCALE_SHADER_SOURCE } from './downscale';
import { SHARPNESS_SHADER_SOURCE } from './sharpness';
import type { SceneResources } from './types';

export function createSceneResources(
  skia: SkiaApi,
  catalog: SceneCatalog,
  fontProvider: SkTypefaceFontProvider,
): SceneResources {
  const sharpnessShader = compileShader(skia, SHARPNESS_SHADER_SOURCE);
  const downscaleShader = compileShader(skia, DOWNSCALE_SHADER_SOURCE);
  return { catalog, fontProvider, sharpnessShader, downscaleShader };
}
