import { createStore, type StoreApi } from 'zustand';

import type { Size } from '@/core/geometry/types';
import type { BrushSettings } from '@/core/interaction/types';
import { findLayer } from '@/core/layers';
import { getImageSize } from '@/render/image';
import { coversRequirements, getRequiredEffects } from '@/render/scene/effectImages';
import type { EditorSession, EditorSnapshot } from '@/services/editor/types';
import type { Haptics } from '@/services/interfaces';

export type ToolId =
  | 'removeBackground'
  | 'brush'
  | 'background'
  | 'crop'
  | 'rotate'
  | 'adjust'
  | 'filters'
  | 'text'
  | 'stickers'
  | 'subject';

export interface EditorState extends EditorSnapshot {
  activeToolId: ToolId;
  previousToolId: ToolId;
  /** `revealing` lasts from a successful segmentation until its overlay closes. */
  segmentationPhase: 'idle' | 'running' | 'revealing';
  selectedLayerId: string | null;
  brush: BrushSettings;
  isRemovingRegion: boolean;
  /** Read when the snapshot arrives, because the image may be disposed of before React renders. */
  backgroundImageSize: Size | null;
  selectTool(toolId: ToolId): void;
  selectPreviousTool(): void;
  removeBackground(): Promise<void>;
  /** Cancels the segmentation if it is still running. */
  closeSegmentationOverlay(): void;
  /** Also opens the tool that edits the layer. */
  selectLayer(layerId: string | null): void;
  updateBrush(changes: Partial<BrushSettings>): void;
  applySnapshot(snapshot: EditorSnapshot): void;
}

export type EditorStore = StoreApi<EditorState>;

/** True while the canvas waits for pixel work that can take more than 300 ms. */
export function selectIsBusy(state: EditorState): boolean {
  const hasEffects = coversRequirements(
    state.preview.images.effects,
    getRequiredEffects(state.doc),
  );
  return (
    state.isRemovingRegion || state.isReplayingHistory || !(hasEffects || state.hasPreviewFailed)
  );
}

function getSnapshotState(
  snapshot: EditorSnapshot,
): EditorSnapshot & Pick<EditorState, 'backgroundImageSize'> {
  const { backgroundImage } = snapshot.preview.images;
  return { ...snapshot, backgroundImageSize: backgroundImage && getImageSize(backgroundImage) };
}

/** Creates the state of one Editor screen. Subscribe `applySnapshot` to `session`. */
export function createEditorStore(session: EditorSession, haptics: Haptics): EditorStore {
  return createStore<EditorState>()((set, get) => ({
    ...getSnapshotState(session.getSnapshot()),
    activeToolId: 'removeBackground',
    previousToolId: 'removeBackground',
    segmentationPhase: 'idle',
    selectedLayerId: null,
    brush: { mode: 'erase', size: 40, softness: 30 },
    isRemovingRegion: false,

    selectTool: (toolId) => {
      const { activeToolId } = get();
      if (toolId === activeToolId) return;
      set({ activeToolId: toolId, previousToolId: activeToolId, selectedLayerId: null });
    },

    selectPreviousTool: () => get().selectTool(get().previousToolId),

    removeBackground: async () => {
      if (get().segmentationPhase !== 'idle') return;
      set({ segmentationPhase: 'running' });
      const { status } = await session.removeBackground();
      // A cancelled segmentation has closed its overlay, and a newer one may have opened it again.
      if (status === 'cancelled' || get().segmentationPhase !== 'running') return;
      if (status === 'succeeded') {
        haptics.playFeedback('success');
        set({ segmentationPhase: 'revealing' });
      } else {
        // This tool's panel explains the failure.
        get().selectTool('removeBackground');
        set({ segmentationPhase: 'idle' });
      }
    },

    closeSegmentationOverlay: () => {
      session.cancelSegmentation();
      set({ segmentationPhase: 'idle' });
    },

    selectLayer: (layerId) => {
      const layer = findLayer(get().doc, layerId);
      if (layer === undefined) {
        set({ selectedLayerId: null });
        return;
      }
      set({ selectedLayerId: layer.id, activeToolId: layer.type === 'text' ? 'text' : 'stickers' });
    },

    updateBrush: (changes) => set({ brush: { ...get().brush, ...changes } }),

    applySnapshot: (snapshot) => {
      const selectedLayerId = findLayer(snapshot.doc, get().selectedLayerId)?.id ?? null;
      set({ ...getSnapshotState(snapshot), selectedLayerId });
    },
  }));
}
