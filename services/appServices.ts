import type { SceneCatalog } from '@/core/catalog';
import { createSceneResources } from '@/render/scene/resources';
import type { SceneResources } from '@/render/scene/types';

import { createDraftLibrary } from './drafts/draftLibrary';
import type { DraftLibrary } from './drafts/types';
import type { Services } from './interfaces';
import type { Segmenter } from './segmentation/types';

/** What editing and exporting a draft depend on. */
export interface EditingServices extends Services {
  segmenter: Segmenter;
  /** Loads the fonts and shaders on the first call. */
  getSceneResources(): Promise<SceneResources>;
}

export interface AppServices extends EditingServices {
  draftLibrary: DraftLibrary;
}

/** Builds the platform-independent services on top of the injected `services`. */
export function createAppServices(
  services: Services,
  segmenter: Segmenter,
  catalog: SceneCatalog,
): AppServices {
  let sceneResources: Promise<SceneResources> | undefined;

  async function loadSceneResources(): Promise<SceneResources> {
    return createSceneResources(services.skia, catalog, await services.loadCaptionFonts());
  }

  function getSceneResources(): Promise<SceneResources> {
    sceneResources ??= loadSceneResources().catch((error: unknown) => {
      sceneResources = undefined;
      throw error;
    });
    return sceneResources;
  }

  const editingServices = { ...services, segmenter, getSceneResources };
  return { ...editingServices, draftLibrary: createDraftLibrary(editingServices) };
}
