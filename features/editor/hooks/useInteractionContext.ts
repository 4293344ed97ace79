import { useMemo } from 'react';

import { useServices } from '@/context/ServicesProvider';
import type { Size } from '@/core/geometry/types';
import type { CanvasMode, InteractionContext } from '@/core/interaction/types';
import { measureLayers } from '@/render/scene/drawLayer';
import type { EditorState } from '@/stores/editorStore';

import { useEditorState } from '../components/EditorProvider';

function selectCanvasMode({ activeToolId, doc }: EditorState): CanvasMode {
  if (activeToolId === 'brush' || activeToolId === 'crop' || activeToolId === 'subject')
    return activeToolId;
  return activeToolId === 'background' && doc.background.kind === 'image'
    ? 'backgroundImage'
    : 'layers';
}

/** Collects what the gesture reducer needs to know about the editor. */
export function useInteractionContext(canvasSize: Size): InteractionContext {
  const { skia } = useServices();
  const mode = useEditorState(selectCanvasMode);
  const sourceSize = useEditorState((state) => state.sourceSize);
  const brush = useEditorState((state) => state.brush);
  const selectedLayerId = useEditorState((state) => state.selectedLayerId);
  const layers = useEditorState((state) => state.doc.layers);
  const resources = useEditorState((state) => state.preview.resources);
  const subjectBounds = useEditorState((state) =>
    mode === 'subject' ? state.preview.images.subjectBounds : null,
  );
  const backgroundImageSize = useEditorState((state) => state.backgroundImageSize);
  const layerSizes = useMemo(
    () => measureLayers(skia, resources, layers),
    [skia, resources, layers],
  );

  return useMemo(
    () => ({
      mode,
      canvasSize,
      sourceSize,
      brush,
      selectedLayerId,
      layerSizes,
      subjectBounds,
      backgroundImageSize,
    }),
    [
      mode,
      canvasSize,
      sourceSize,
      brush,
      selectedLayerId,
      layerSizes,
      subjectBounds,
      backgroundImageSize,
    ],
  );
}
