import type { SceneCatalog } from '@/core/catalog';

import { FILTERS } from './filters';
import { STICKER_GROUPS } from './stickers';

export const SCENE_CATALOG: SceneCatalog = {
  filters: FILTERS,
  stickers: STICKER_GROUPS.flatMap((group) => group.stickers),
};
