import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { ScrollPage } from '@/components/ScrollPage';
import { useSettings } from '@/context/StoresProvider';
import { useBatchQueue, useBatchState } from '@/features/batch/components/BatchProvider';
import { OutputPicker } from '@/features/batch/components/OutputPicker';
import { useBatchActions } from '@/features/batch/hooks/useBatchActions';
import { formatCount } from '@/features/drafts/formatting';
import type { RootScreenProps } from '@/navigation/types';
import { isExportable, type BatchOutput } from '@/services/batch/batch';

export function BatchExportScreen({
  route,
  navigation,
}: RootScreenProps<'BatchExport'>): ReactElement {
  const { discardsBatchOnExit } = route.params;
  const batchQueue = useBatchQueue();
  const { batch } = useBatchState();
  const { saveAll } = useBatchActions();
  const format = useSettings((settings) => settings.defaultFormat);
  const [output, setOutput] = useState<BatchOutput>(batch.output ?? { kind: 'original', format });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const wasExportStarted = batchQueue.store.getState().batch.output !== null;
        if (discardsBatchOnExit && !wasExportStarted) void batchQueue.discard();
      }),
    [navigation, batchQueue, discardsBatchOnExit],
  );

  async function startSaving(): Promise<void> {
    // Replaces this screen when the stack has no Batch screen.
    if (await saveAll(output)) navigation.popTo('Batch');
  }

  return (
    <Screen>
      <Header
        title={`Export ${formatCount(batch.items.filter(isExportable).length, 'photo')}`}
        onBack={navigation.goBack}
      />
      <ScrollPage>
        <OutputPicker output={output} onChange={setOutput} />
      </ScrollPage>
      <Footer>
        <Button label="Save all" icon="download" size="large" onPress={startSaving} />
      </Footer>
    </Screen>
  );
}
