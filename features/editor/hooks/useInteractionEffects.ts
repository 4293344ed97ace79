import { useCallback } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { useOverlays } from '@/context/OverlayProvider';
import { useServices } from '@/context/ServicesProvider';
import type { Point } from '@/core/geometry/types';
import type { Viewport } from '@/core/geometry/viewport';
import { copyTargetTransform } from '@/core/interaction/motion';
import type { InteractionEffect } from '@/core/interaction/types';
import { findLayer } from '@/core/layers';

import { useEditor } from '../components/EditorProvider';
import type { CanvasState } from './useCanvasState';
import { useCaptionEditor } from './useCaptionEditor';

/** Returns the function that runs the gesture reducer's effects on the JS thread. */
export function useInteractionEffects(
  { releasedStrokes }: CanvasState,
  commitViewport: (viewport: Viewport) => void,
): (effect: InteractionEffect) => void {
  const { session, store } = useEditor();
  const { haptics } = useServices();
  const overlays = useOverlays();
  const editCaption = useCaptionEditor();

  const removeRegion = useCallback(
    async (sourcePoint: Point) => {
      store.setState({ isRemovingRegion: true });
      try {
        if (await session.removeRegion(sourcePoint)) haptics.playFeedback('light');
        else overlays.showToast('Nothing to remove there');
      } catch {
        overlays.showToast("Couldn't remove that area", 'error');
      } finally {
        store.setState({ isRemovingRegion: false });
      }
    },
    [session, store, haptics, overlays],
  );

  return useCallback(
    (effect) => {
      switch (effect.type) {
        case 'applyStroke':
          // The preview now draws the stroke as pending. Both updates reach the same frame.
          session.applyStroke(effect.stroke);
          return scheduleOnUI(() => releasedStrokes.set(releasedStrokes.get().slice(1)));
        case 'removeRegion':
          return void removeRegion(effect.sourcePoint);
        case 'commitTransform':
          return session.updateDoc((doc) => copyTargetTransform(doc, effect.target, effect.doc));
        case 'commitViewport':
          return commitViewport(effect.viewport);
        case 'selectLayer':
          return store.getState().selectLayer(effect.layerId);
        case 'editCaption': {
          const layer = findLayer(store.getState().doc, effect.layerId);
          return layer && void editCaption(layer);
        }
        case 'playSnapFeedback':
          return haptics.playFeedback('selection');
      }
    },
    [session, store, haptics, releasedStrokes, removeRegion, commitViewport, editCaption],
  );
}
