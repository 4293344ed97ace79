import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { ScrollPage } from '@/components/ScrollPage';
import { useDrafts, useSettings } from '@/context/StoresProvider';
import { formatCount } from '@/features/drafts/formatting';
import { SettingsGroup } from '@/features/settings/components/SettingsGroup';
import { SettingsRow } from '@/features/settings/components/SettingsRow';
import { useSettingsActions } from '@/features/settings/hooks/useSettingsActions';
import type { RootNavigation } from '@/navigation/types';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { defaultFormat, autoRemove } = useSettings((settings) => settings);
  const draftCount = useDrafts((state) => state.totalCount);
  const actions = useSettingsActions();

  return (
    <Screen>
      <Header title="Settings" />
      <ScrollPage>
        <SettingsGroup title="Editing" icon="sliders">
          <SettingsRow
            icon="download"
            label="Default export format"
            description="Selected when Export opens"
            value={defaultFormat.toUpperCase()}
            onPress={actions.selectDefaultFormat}
          />
          <SettingsRow
            icon="zap"
            label="Auto-remove background"
            description="Right after you pick a photo"
            isChecked={autoRemove}
            onPress={actions.toggleAutoRemove}
          />
        </SettingsGroup>
        <SettingsGroup title="App" icon="smartphone">
          <SettingsRow
            icon="info"
            label="About"
            description="Privacy, credits and licences"
            onPress={() => navigation.navigate('About')}
          />
          <SettingsRow
            icon="trash-2"
            label="Clear all drafts"
            description={`${formatCount(draftCount, 'draft')} on this device`}
            isDestructive
            onPress={actions.clearAllDrafts}
          />
        </SettingsGroup>
      </ScrollPage>
    </Screen>
  );
}
