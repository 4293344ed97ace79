import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { getLongEdge } from '@/core/geometry/rect';
import { getOutputSize } from '@/core/geometry/scene';
import {
  DEFAULT_VIEWPORT,
  getDetailRegion,
  type CanvasView,
  type Viewport,
} from '@/core/geometry/viewport';
import type { InteractionContext } from '@/core/interaction/types';
import { getCanvasView } from '@/core/interaction/view';

import { useEditor, useEditorState } from '../components/EditorProvider';

interface CommittedViewport {
  /** The view between gestures. */
  view: CanvasView;
  commitViewport(viewport: Viewport): void;
}

/** Resets the zoom when the output's size changes, and requests the resolution that the view needs. */
export function useViewport(
  context: InteractionContext,
  liveViewport: SharedValue<Viewport>,
): CommittedViewport {
  const { session } = useEditor();
  const doc = useEditorState((state) => state.doc);
  const isFocused = useIsFocused();
  const [viewport, commitViewport] = useState(DEFAULT_VIEWPORT);
  const view = useMemo(() => getCanvasView(doc, viewport, context), [doc, viewport, context]);

  const outputSize = getOutputSize(view.doc, view.sourceSize);
  const layoutKey = [outputSize.width, outputSize.height, view.hasHandleMargin].join();
  const [previousLayoutKey, setPreviousLayoutKey] = useState(layoutKey);
  if (layoutKey !== previousLayoutKey) {
    setPreviousLayoutKey(layoutKey);
    commitViewport(DEFAULT_VIEWPORT);
  }
  useEffect(() => liveViewport.set(DEFAULT_VIEWPORT), [liveViewport, layoutKey]);

  const previewLongEdge = PixelRatio.getPixelSizeForLayoutSize(getLongEdge(context.canvasSize));
  useEffect(() => void session.setPreviewLongEdge(previewLongEdge), [session, previewLongEdge]);

  // The Export screen shares the session and requests its own region while it is focused.
  useEffect(() => {
    if (isFocused)
      session.setDetailRegion(getDetailRegion(view, PixelRatio.get(), previewLongEdge));
  }, [session, view, previewLongEdge, isFocused]);

  return { view, commitViewport };
}
