import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ErrorLayout } from '@/components/ErrorLayout';
import { Header } from '@/components/Header';
import { LoadingIndicator } from '@/components/loading/LoadingIndicator';
import { Screen } from '@/components/Screen';

import { useDraftSession, type DraftSession } from '../hooks/useDraftSession';

interface DraftSessionGateProps {
  draftId: string;
  children(draftSession: DraftSession): ReactElement;
}

/** Renders `children` once the draft is open, and the loading or error screen until then. */
export function DraftSessionGate({ draftId, children }: DraftSessionGateProps): ReactElement {
  const navigation = useNavigation();
  const draftSession = useDraftSession(draftId);
  if (draftSession !== 'opening' && draftSession !== 'failed') return children(draftSession);

  return (
    <Screen>
      <Header onBack={() => navigation.goBack()} />
      {draftSession === 'opening' ? (
        <LoadingIndicator message="Opening…" />
      ) : (
        <ErrorLayout
          title="This draft can't be opened"
          message="Its files couldn't be read. Nothing has been deleted."
          primaryAction={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
