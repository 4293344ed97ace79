import { useCallback } from 'react';

import { useOverlays } from '@/context/OverlayProvider';
import { useServices } from '@/context/ServicesProvider';
import type { EditDoc, Layer } from '@/core/editDoc';
import { moveLayerInsideCrop } from '@/core/framing';
import { appendLayer, deleteLayer, findLayer, updateLayer } from '@/core/layers';
import { measureComposition } from '@/render/scene/composition';

import { useEditor } from '../components/EditorProvider';
import { MAX_CAPTION_LENGTH } from '../config/captionStyle';

function getCaptionErrorMessage(text: string): string | null {
  if (text.trim() === '') return 'Type some text first.';
  return text.length > MAX_CAPTION_LENGTH ? `Use at most ${MAX_CAPTION_LENGTH} characters.` : null;
}

/** Returns a function that opens the text dialog for a caption, which need not be in the doc yet. */
export function useCaptionEditor(): (layer: Layer) => Promise<void> {
  const { session, store } = useEditor();
  const { skia, appState } = useServices();
  const overlays = useOverlays();

  return useCallback(
    async (layer) => {
      const initialText = layer.text ?? '';
      let typedText = initialText;

      function addCaption(doc: EditDoc, text: string): EditDoc {
        const { resources, images } = store.getState().preview;
        const caption = { ...layer, text };
        const composition = measureComposition(skia, resources, appendLayer(doc, caption), images);
        return appendLayer(doc, moveLayerInsideCrop(caption, composition));
      }

      function commitText(untrimmedText: string): void {
        const text = untrimmedText.trim();
        session.updateDoc((doc) => {
          if (text === '') return deleteLayer(doc, layer.id);
          const isNew = findLayer(doc, layer.id) === undefined;
          return isNew ? addCaption(doc, text) : updateLayer(doc, layer.id, { text });
        });
      }

      // The process can be terminated in the background while the dialog is still open.
      const unsubscribe = appState.subscribe((status) => {
        if (status !== 'active' && getCaptionErrorMessage(typedText) === null)
          commitText(typedText);
      });
      const confirmedText = await overlays.showInputDialog({
        title: initialText === '' ? 'New text' : 'Edit text',
        label: 'Your text',
        confirmLabel: 'Done',
        initialValue: initialText,
        isMultiline: true,
        getErrorMessage: getCaptionErrorMessage,
        onChangeText: (text) => {
          typedText = text;
        },
      });
      unsubscribe();

      commitText(confirmedText ?? initialText);
      store.getState().selectLayer(layer.id);
    },
    [session, store, skia, appState, overlays],
  );
}
