import { useState } from 'react';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import type { DraftListItem } from '@/services/drafts/types';

export interface DraftSelection {
  isActive: boolean;
  selectedDrafts: readonly DraftListItem[];
  isSelected(draftId: string): boolean;
  /** Starts the selection mode if it is not active. */
  toggleDraft(draftId: string): void;
  selectAll(): void;
  endSelection(): void;
}

export function useDraftSelection(drafts: readonly DraftListItem[]): DraftSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isActive = selectedIds !== null;
  const isSelected = (draftId: string): boolean => selectedIds?.has(draftId) ?? false;
  const endSelection = (): void => setSelectedIds(null);

  // Clear all drafts can empty the list from the Settings tab.
  if (isActive && drafts.length === 0) endSelection();

  useAndroidBack(() => {
    endSelection();
    return isActive;
  });

  function toggleDraft(draftId: string): void {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(draftId)) nextIds.add(draftId);
      return nextIds;
    });
  }

  return {
    isActive,
    selectedDrafts: drafts.filter(({ id }) => isSelected(id)),
    isSelected,
    toggleDraft,
    selectAll: () => setSelectedIds(new Set(drafts.map(({ id }) => id))),
    endSelection,
  };
}
