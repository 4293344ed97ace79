import { SCENE_CATALOG } from '@/features/editor/config/sceneCatalog';
import { createAppServices, type AppServices } from '@/services/appServices';
import { createModelSegmenter } from '@/services/segmentation/modelSegmenter';

import { createNodeServices, type NodeServicesOptions } from './services';

/** Builds the services that `App` builds, on the Node adapters and with the real model. */
export async function createNodeAppServices(options: NodeServicesOptions): Promise<AppServices> {
  const services = await createNodeServices(options);
  return createAppServices(services, createModelSegmenter(services), SCENE_CATALOG);
}
