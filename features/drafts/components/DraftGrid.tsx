import type { ReactElement } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { getQueueBadgeId } from '@/features/batch/batchBadges';
import { BatchBanner } from '@/features/batch/components/BatchBanner';
import { useBatchState } from '@/features/batch/components/BatchProvider';
import type { DraftListItem } from '@/services/drafts/types';

import { formatRelativeTime } from '../formatting';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useDraftActions } from '../hooks/useDraftActions';
import type { DraftSelection } from '../hooks/useDraftSelection';
import { getDraftTileContent } from '../tileContent';
import { Tile, type TileContent } from './Tile';
import { TileGrid } from './TileGrid';

/** Lets the last row scroll clear of the floating button. */
const BOTTOM_CLEARANCE = 100;

interface DraftGridProps {
  drafts: readonly DraftListItem[];
  selection: DraftSelection;
}

export function DraftGrid({ drafts, selection }: DraftGridProps): ReactElement {
  const { haptics } = useServices();
  const actions = useDraftActions();
  const batchState = useBatchState();
  const now = useCurrentTime();

  function getTileContent(draft: DraftListItem): TileContent {
    const content = getDraftTileContent(draft);
    if (draft.status !== 'readable') return content;
    const batchItem = batchState.batch.items.find(({ draftId }) => draftId === draft.id);
    const queueBadgeId = batchItem === undefined ? null : getQueueBadgeId(batchState, batchItem);
    const detail = formatRelativeTime(draft.updatedAt, now);
    return { ...content, detail, badgeId: queueBadgeId ?? content.badgeId };
  }

  function showActions(draft: DraftListItem): void {
    haptics.playFeedback('light');
    void actions.showActionSheet(draft, () => selection.toggleDraft(draft.id));
  }

  function renderTile(draft: DraftListItem): ReactElement {
    return selection.isActive ? (
      <Tile
        {...getTileContent(draft)}
        accessibilityRole="checkbox"
        isSelected={selection.isSelected(draft.id)}
        onPress={() => selection.toggleDraft(draft.id)}
      />
    ) : (
      <Tile
        {...getTileContent(draft)}
        onPress={() => actions.openDraft(draft)}
        onLongPress={() => showActions(draft)}
      />
    );
  }

  return (
    <TileGrid
      items={drafts}
      renderTile={renderTile}
      header={<BatchBanner />}
      paddingBottom={BOTTOM_CLEARANCE}
    />
  );
}
