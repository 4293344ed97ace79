import { useNavigation } from '@react-navigation/native';

import { useOverlays } from '@/context/OverlayProvider';
import { useServices } from '@/context/ServicesProvider';
import { useBatchQueue } from '@/features/batch/components/BatchProvider';
import { useLowStorageWarning } from '@/hooks/useLowStorageWarning';
import type { RootNavigation } from '@/navigation/types';
import type { DraftListItem, DraftSummary } from '@/services/drafts/types';

import { UNAVAILABLE_DRAFT_TEXTS } from '../config/unavailableDrafts';
import { SAVE_FAILED_MESSAGE } from '../importErrorMessage';
import { getDraftTileContent } from '../tileContent';

const MAX_TYPED_TITLE_LENGTH = 80;

const READABLE_DRAFT_ACTIONS = [
  { id: 'duplicate', label: 'Duplicate', icon: 'copy' },
  { id: 'rename', label: 'Rename', icon: 'edit-2' },
] as const;

const COMMON_ACTIONS = [
  { id: 'select', label: 'Select', icon: 'check-circle' },
  { id: 'delete', label: 'Delete', icon: 'trash-2', isDestructive: true },
] as const;

interface DraftActions {
  openDraft(draft: DraftListItem): void;
  showActionSheet(draft: DraftListItem, onSelect: () => void): Promise<void>;
  /** Asks for confirmation first. Resolves to whether the drafts were deleted. */
  deleteDrafts(drafts: readonly DraftListItem[]): Promise<boolean>;
}

export function useDraftActions(): DraftActions {
  const { draftLibrary } = useServices();
  const overlays = useOverlays();
  const batchQueue = useBatchQueue();
  const navigation = useNavigation<RootNavigation>();
  const confirmLowStorage = useLowStorageWarning();

  function openDraft(draft: DraftListItem): void {
    if (draft.status === 'readable') navigation.navigate('Editor', { draftId: draft.id });
    else void overlays.showMessage(UNAVAILABLE_DRAFT_TEXTS[draft.status].explanation);
  }

  async function duplicateDraft({ id }: DraftSummary): Promise<void> {
    if (!(await confirmLowStorage())) return;
    await overlays.runWithLoading('Duplicating…', () => draftLibrary.duplicateDraft(id));
  }

  async function renameDraft({ id, title }: DraftSummary): Promise<void> {
    const newTitle = await overlays.showInputDialog({
      title: 'Rename draft',
      label: 'Name',
      confirmLabel: 'Rename',
      initialValue: title,
      maxLength: Math.max(MAX_TYPED_TITLE_LENGTH, title.length),
      getErrorMessage: (text) => (text.trim() === '' ? 'Enter a name for this draft.' : null),
    });
    if (newTitle !== null) await draftLibrary.renameDraft(id, newTitle.trim());
  }

  async function deleteDrafts(drafts: readonly DraftListItem[]): Promise<boolean> {
    const isConfirmed = await overlays.confirmAction({
      title: drafts.length === 1 ? 'Delete this draft?' : `Delete ${drafts.length} drafts?`,
      message: "This can't be undone. Photos in your gallery aren't affected.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    try {
      await overlays.runWithLoading('Deleting…', () =>
        batchQueue.deleteDrafts(drafts.map(({ id }) => id)),
      );
      return true;
    } catch {
      overlays.showToast("Couldn't delete. Try again.", 'error');
      return false;
    }
  }

  async function showActionSheet(draft: DraftListItem, onSelect: () => void): Promise<void> {
    const isReadable = draft.status === 'readable';
    const actionId = await overlays.showSheet({
      title: getDraftTileContent(draft).title,
      actions: isReadable ? [...READABLE_DRAFT_ACTIONS, ...COMMON_ACTIONS] : COMMON_ACTIONS,
    });
    if (actionId === 'select') onSelect();
    if (actionId === 'delete') await deleteDrafts([draft]);
    if (!isReadable) return;
    try {
      if (actionId === 'duplicate') await duplicateDraft(draft);
      if (actionId === 'rename') await renameDraft(draft);
    } catch {
      await overlays.showMessage(SAVE_FAILED_MESSAGE);
    }
  }

  return { openDraft, showActionSheet, deleteDrafts };
}
