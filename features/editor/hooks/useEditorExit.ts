import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { useOverlays } from '@/context/OverlayProvider';
import { useAndroidBack } from '@/hooks/useAndroidBack';

import { useEditor } from '../components/EditorProvider';

interface EditorExitOptions {
  finishGesture(): Promise<void>;
  discardUnsavedEditsOnClose(): void;
}

/** Handles Android Back, and returns the function that saves and leaves the Editor. */
export function useEditorExit({
  finishGesture,
  discardUnsavedEditsOnClose,
}: EditorExitOptions): () => Promise<void> {
  const { session, store } = useEditor();
  const navigation = useNavigation();
  const overlays = useOverlays();
  const isExitingRef = useRef(false);

  /** Resolves to false if saving fails and the user stays in the Editor. */
  async function saveBeforeExit(): Promise<boolean> {
    if (await session.save()) return true;
    const actionId = await overlays.showDialog({
      title: "Couldn't save",
      message:
        'Your device may be out of space. If you go and free some, your changes are kept while Cutleaf stays open.',
      actions: [
        { id: 'retry', label: 'Try again' },
        { id: 'keep', label: 'Go and free space', variant: 'secondary' },
        { id: 'discard', label: 'Discard changes', variant: 'destructive' },
      ],
    });
    if (actionId === 'retry') return saveBeforeExit();
    if (actionId === 'discard') discardUnsavedEditsOnClose();
    return actionId !== null;
  }

  async function exitEditor(): Promise<void> {
    if (isExitingRef.current) return;
    isExitingRef.current = true;
    await finishGesture();
    if (await saveBeforeExit()) navigation.goBack();
    else isExitingRef.current = false;
  }

  useAndroidBack(() => {
    const state = store.getState();
    if (state.segmentationPhase !== 'idle') state.closeSegmentationOverlay();
    else if (state.activeToolId === 'crop') state.selectPreviousTool();
    else if (state.selectedLayerId !== null) state.selectLayer(null);
    else void exitEditor();
    return true;
  });

  return exitEditor;
}
