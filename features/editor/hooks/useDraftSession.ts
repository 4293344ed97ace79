import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesProvider';
import type { EditorSession } from '@/services/editor/types';

export interface DraftSession {
  session: EditorSession;
  /** Makes the session drop its unsaved edits when the screen unmounts. */
  discardUnsavedEditsOnClose(): void;
}

/** Holds a reference to the draft's session while the component is mounted. */
export function useDraftSession(draftId: string): DraftSession | 'opening' | 'failed' {
  const { draftLibrary } = useServices();
  const [result, setResult] = useState<DraftSession | 'opening' | 'failed'>('opening');
  const discardsEditsRef = useRef(false);

  useEffect(() => {
    const opening = draftLibrary.openDraft(draftId).catch(() => null);

    function discardUnsavedEditsOnClose(): void {
      discardsEditsRef.current = true;
    }

    async function closeSession(): Promise<void> {
      const session = await opening;
      await (discardsEditsRef.current ? session?.closeWithoutSaving() : session?.close());
    }

    void opening.then((session) =>
      setResult(session === null ? 'failed' : { session, discardUnsavedEditsOnClose }),
    );
    return () => void closeSession();
  }, [draftLibrary, draftId]);

  return result;
}
