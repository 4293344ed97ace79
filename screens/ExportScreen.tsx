import type { ReactElement } from 'react';

import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { DraftSessionGate } from '@/features/editor/components/DraftSessionGate';
import { ExportForm } from '@/features/export/components/ExportForm';
import type { RootScreenProps } from '@/navigation/types';

export function ExportScreen({ route, navigation }: RootScreenProps<'Export'>): ReactElement {
  return (
    <DraftSessionGate draftId={route.params.draftId}>
      {({ session }) => (
        <Screen>
          <Header title="Export" onBack={() => navigation.goBack()} />
          <ExportForm session={session} />
        </Screen>
      )}
    </DraftSessionGate>
  );
}
