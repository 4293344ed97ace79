import type { ReactElement } from 'react';

import { DraftSessionGate } from '@/features/editor/components/DraftSessionGate';
import { EditorLayout } from '@/features/editor/components/EditorLayout';
import { EditorProvider } from '@/features/editor/components/EditorProvider';
import type { RootScreenProps } from '@/navigation/types';

export function EditorScreen({ route, navigation }: RootScreenProps<'Editor'>): ReactElement {
  const { draftId, autoRemove = false, pendingBackgroundPhoto } = route.params;
  return (
    <DraftSessionGate key={draftId} draftId={draftId}>
      {({ session, discardUnsavedEditsOnClose }) => (
        <EditorProvider session={session}>
          <EditorLayout
            autoRemove={autoRemove}
            pendingBackgroundPhoto={pendingBackgroundPhoto}
            discardUnsavedEditsOnClose={discardUnsavedEditsOnClose}
            onExport={() => navigation.navigate('Export', { draftId })}
          />
        </EditorProvider>
      )}
    </DraftSessionGate>
  );
}
