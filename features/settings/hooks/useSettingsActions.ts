import { useOverlays } from '@/context/OverlayProvider';
import { useServices } from '@/context/ServicesProvider';
import { useSettings } from '@/context/StoresProvider';
import type { Settings } from '@/core/settings';
import { useBatchQueue } from '@/features/batch/components/BatchProvider';

const FORMAT_OPTIONS = [
  { id: 'png', label: 'PNG', icon: 'grid', description: 'Best quality, keeps transparency' },
  {
    id: 'jpeg',
    label: 'JPEG',
    icon: 'image',
    description: 'Smaller files. Pictures with no background still use PNG',
  },
] as const;

interface SettingsActions {
  selectDefaultFormat(): Promise<void>;
  toggleAutoRemove(): Promise<void>;
  clearAllDrafts(): Promise<void>;
}

export function useSettingsActions(): SettingsActions {
  const { draftLibrary } = useServices();
  const overlays = useOverlays();
  const batchQueue = useBatchQueue();
  const { defaultFormat, autoRemove, updateSettings } = useSettings((settings) => settings);

  function saveSettings(changes: Partial<Settings>): Promise<void> {
    return updateSettings(changes).catch(() =>
      overlays.showToast("Couldn't save this setting", 'error'),
    );
  }

  return {
    async selectDefaultFormat() {
      const format = await overlays.showSheet({
        title: 'Default export format',
        actions: FORMAT_OPTIONS.map((option) => ({
          ...option,
          isSelected: option.id === defaultFormat,
        })),
      });
      if (format !== null) await saveSettings({ defaultFormat: format });
    },

    toggleAutoRemove: () => saveSettings({ autoRemove: !autoRemove }),

    async clearAllDrafts() {
      const isConfirmed = await overlays.confirmAction({
        title: 'Clear all drafts?',
        message: "Every draft will be deleted for good. Photos in your gallery aren't affected.",
        confirmLabel: 'Clear all',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      try {
        await overlays.runWithLoading('Clearing drafts…', async () => {
          // A running batch would create drafts after the deletion.
          await batchQueue.discard();
          await draftLibrary.deleteAllDrafts();
        });
        overlays.showToast('All drafts cleared', 'success');
      } catch {
        overlays.showToast("Couldn't clear every draft. Try again.", 'error');
      }
    },
  };
}
