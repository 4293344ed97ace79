import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import type { DraftState } from '@/core/draft';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { ControlRow } from '../controls/ControlRow';
import { PanelHint } from '../controls/PanelHint';
import { PanelSection } from '../controls/PanelSection';
import { useEditor, useEditorState } from '../EditorProvider';

interface Outcome {
  icon: IconName;
  iconColor: ColorName;
  title: string;
  hint: string;
}

const NOT_STARTED: Outcome = {
  icon: 'zap',
  iconColor: 'primary',
  title: 'Cut out your subject',
  hint: 'One tap. Your photo never leaves this device.',
};

const OUTCOMES: Record<DraftState, Outcome> = {
  new: NOT_STARTED,
  processing: NOT_STARTED,
  cutout: {
    icon: 'check-circle',
    iconColor: 'success',
    title: 'Background removed',
    hint: 'Tidy the edges, add a background or export it.',
  },
  failed: {
    icon: 'alert-circle',
    iconColor: 'danger',
    title: 'No subject found — try the brush',
    hint: 'You can erase the background by hand.',
  },
};

export function RemoveBackgroundPanel(): ReactElement {
  const { session, store } = useEditor();
  const { selectTool, removeBackground } = store.getState();
  const draftState = useEditorState((state) => state.state);
  const hasSmallSubject = useEditorState((state) => state.hasSmallSubject);
  const { icon, iconColor, title, hint } = OUTCOMES[draftState];
  useAnnouncement(title);

  return (
    <PanelSection>
      <View style={styles.outcome}>
        <Icon name={icon} size={24} color={iconColor} />
        <AppText weight="semibold" align="center">
          {title}
        </AppText>
        <PanelHint>{hasSmallSubject ? 'Only something very small stood out.' : hint}</PanelHint>
      </View>
      {draftState === 'new' || draftState === 'processing' ? (
        <Button label="Remove background" icon="zap" onPress={removeBackground} />
      ) : (
        <ControlRow>
          {hasSmallSubject ? (
            <Button label="Use anyway" variant="secondary" onPress={session.acceptSmallSubject} />
          ) : (
            <Button label="Try again" variant="secondary" onPress={removeBackground} />
          )}
          <Button label="Touch up" icon="edit-3" onPress={() => selectTool('brush')} />
        </ControlRow>
      )}
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: SPACING.xs },
});
