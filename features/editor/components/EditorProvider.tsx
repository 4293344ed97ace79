import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesProvider';
import { useRequiredContext } from '@/context/useRequiredContext';
import type { DocUpdate, EditDoc } from '@/core/editDoc';
import type { SceneImages } from '@/render/scene/types';
import type { EditorSession } from '@/services/editor/types';
import { createEditorStore, type EditorState, type EditorStore } from '@/stores/editorStore';

import { usePreviewImages } from '../hooks/usePreviewImages';

export interface Editor {
  session: EditorSession;
  store: EditorStore;
  /** The doc that the canvas draws: the stored doc plus the gesture in progress. */
  liveDoc: SharedValue<EditDoc>;
  previewImages: SharedValue<SceneImages | null>;
  /** The brush size while its slider is dragged, which the canvas shows as a cursor. */
  previewBrushSize: SharedValue<number | null>;
  /** Shows `update` of the stored doc on the canvas, without a render or a history entry. */
  previewDoc(update: DocUpdate): void;
  /** Shows the stored doc again. */
  resetLiveDoc(): void;
}

const EditorContext = createContext<Editor | null>(null);

export function EditorProvider({
  session,
  children,
}: PropsWithChildren<{ session: EditorSession }>): ReactElement {
  const { haptics } = useServices();
  const [store] = useState(() => createEditorStore(session, haptics));
  const liveDoc = useSharedValue(store.getInitialState().doc);
  const previewImages = usePreviewImages(session);
  const previewBrushSize = useSharedValue<number | null>(null);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.doc !== previousState.doc) liveDoc.set(state.doc);
      }),
    [store, liveDoc],
  );

  useEffect(() => {
    const { applySnapshot } = store.getState();
    applySnapshot(session.getSnapshot());
    return session.subscribe(applySnapshot);
  }, [session, store]);

  const editor = useMemo<Editor>(
    () => ({
      session,
      store,
      liveDoc,
      previewImages,
      previewBrushSize,
      previewDoc: (update) => liveDoc.set(update(store.getState().doc)),
      resetLiveDoc: () => liveDoc.set(store.getState().doc),
    }),
    [session, store, liveDoc, previewImages, previewBrushSize],
  );

  return <EditorContext value={editor}>{children}</EditorContext>;
}

/** The returned object keeps its identity. */
export function useEditor(): Editor {
  return useRequiredContext(EditorContext, 'EditorProvider');
}

export function useEditorState<Selection>(selector: (state: EditorState) => Selection): Selection {
  return useStore(useEditor().store, selector);
}
