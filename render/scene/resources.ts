'worklet';

import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { SceneCatalog } from '@/core/catalog';

import type { SkiaApi } from '../skia';
import { SHARPNESS_SHADER_SOURCE } from './sharpness';
import type { SceneResources } from './types';

export function createSceneResources(
  skia: SkiaApi,
  catalog: SceneCatalog,
  fontProvider: SkTypefaceFontProvider,
): SceneResources {
  const sharpnessShader = skia.RuntimeEffect.Make(SHARPNESS_SHADER_SOURCE);
  if (sharpnessShader === null) throw new Error('SHARPNESS_SHADER_SOURCE failed to compile');
  return { catalog, fontProvider, sharpnessShader };
}
