import type { DraftListItem } from '@/services/drafts/types';

import type { TileContent } from './components/Tile';
import { BADGE_IDS_BY_DRAFT_STATE } from './config/badges';
import { UNAVAILABLE_DRAFT_TEXTS } from './config/unavailableDrafts';

export function getDraftTileContent(draft: DraftListItem): TileContent {
  if (draft.status !== 'readable') {
    const { title, detail, placeholderIcon } = UNAVAILABLE_DRAFT_TEXTS[draft.status];
    return { title, detail, placeholderIcon };
  }
  const { title, thumbnailPath, state } = draft;
  return { title, thumbnailPath, badgeId: BADGE_IDS_BY_DRAFT_STATE[state] };
}
