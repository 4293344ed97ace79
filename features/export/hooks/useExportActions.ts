import { useRef, useState } from 'react';

import { useOverlays } from '@/context/OverlayProvider';
import { useServices } from '@/context/ServicesProvider';
import type { ExportTarget } from '@/core/export/types';
import { useGalleryPermission } from '@/hooks/useGalleryPermission';
import type { EditorSession } from '@/services/editor/types';
import { exportImage, saveToGallery } from '@/services/export/exportImage';

type ExportAction = 'save' | 'share';

const FAILURE_TITLES: Record<ExportAction, string> = {
  save: "Couldn't save the picture",
  share: "Couldn't share the picture",
};

interface ExportActions {
  runningAction: ExportAction | null;
  runAction(action: ExportAction): Promise<void>;
}

export function useExportActions(session: EditorSession, target: ExportTarget): ExportActions {
  const services = useServices();
  const overlays = useOverlays();
  const ensureGalleryPermission = useGalleryPermission();
  const [runningAction, setRunningAction] = useState<ExportAction | null>(null);
  // A second tap can arrive before the render that disables the buttons.
  const isRunningRef = useRef(false);

  async function saveImage(): Promise<void> {
    if (!(await ensureGalleryPermission())) return;
    await session.readContent((content) => saveToGallery(services, content, target));
    services.haptics.playFeedback('success');
    overlays.showToast('Saved', 'success');
  }

  async function shareImage(): Promise<void> {
    const { path, format } = await session.readContent((content) =>
      exportImage(services, content, target),
    );
    await services.shareSheet.shareImage(path, format);
  }

  async function runAction(action: ExportAction): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningAction(action);
    try {
      await (action === 'save' ? saveImage() : shareImage());
    } catch {
      void overlays.showMessage({
        title: FAILURE_TITLES[action],
        message:
          'Your device may be out of space. Free some or choose a smaller size, then try again.',
      });
    } finally {
      isRunningRef.current = false;
      setRunningAction(null);
    }
  }

  return { runningAction, runAction };
}
