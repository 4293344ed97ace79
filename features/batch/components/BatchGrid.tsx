import type { ReactElement } from 'react';

import { useOverlays } from '@/context/OverlayProvider';
import { useDrafts } from '@/context/StoresProvider';
import { Tile } from '@/features/drafts/components/Tile';
import { TileGrid } from '@/features/drafts/components/TileGrid';
import { useDraftActions } from '@/features/drafts/hooks/useDraftActions';
import { getImportFailureMessage } from '@/features/drafts/importErrorMessage';
import { getDraftTileContent } from '@/features/drafts/tileContent';
import type { BatchItem } from '@/services/batch/batch';

import { getQueueBadgeId, getResultBadgeId } from '../batchBadges';
import { useBatchState } from './BatchProvider';

const SKIPPED_MESSAGE = {
  title: 'This photo was skipped',
  message: 'Cutleaf closed twice while opening it. Try a smaller copy.',
};

export function BatchGrid({ header }: { header: ReactElement }): ReactElement {
  const overlays = useOverlays();
  const batchState = useBatchState();
  const drafts = useDrafts((state) => state.items);
  const { openDraft } = useDraftActions();

  function explainFailure({ status, importFailureReason }: BatchItem): void {
    void overlays.showMessage(
      status === 'skipped' ? SKIPPED_MESSAGE : getImportFailureMessage(importFailureReason),
    );
  }

  function renderTile(item: BatchItem): ReactElement {
    const badgeId = getQueueBadgeId(batchState, item) ?? getResultBadgeId(item);
    const draft = drafts.find(({ id }) => id === item.draftId);
    if (draft === undefined) {
      const isWaiting = item.status === 'awaitingImport';
      return (
        <Tile
          title={item.fileName ?? 'Photo'}
          badgeId={badgeId}
          onPress={isWaiting ? undefined : () => explainFailure(item)}
        />
      );
    }
    const content = getDraftTileContent(draft);
    // `cover` would clip parts of the cutout that the user has to review.
    const thumbnailFit = content.badgeId === 'cutout' ? 'contain' : 'cover';
    return (
      <Tile
        {...content}
        badgeId={badgeId ?? content.badgeId}
        thumbnailFit={thumbnailFit}
        onPress={() => openDraft(draft)}
      />
    );
  }

  return <TileGrid items={batchState.batch.items} renderTile={renderTile} header={header} />;
}
