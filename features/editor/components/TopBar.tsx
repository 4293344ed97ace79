import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/radii';
import { SPACING } from '@/constants/spacing';

import { useEditor, useEditorState } from './EditorProvider';

interface TopBarProps {
  onBack(): void;
  onExport(): void;
}

export function TopBar({ onBack, onExport }: TopBarProps): ReactElement {
  const { session } = useEditor();
  const canUndo = useEditorState((state) => state.canUndo);
  const canRedo = useEditorState((state) => state.canRedo);
  const exportButton = (
    <Touchable accessibilityLabel="Export" onPress={onExport} style={styles.exportButton}>
      <AppText weight="semibold" color="primaryDark" isCompact>
        Export
      </AppText>
    </Touchable>
  );
  return (
    <Header onBack={onBack} trailing={exportButton}>
      <View style={styles.buttonGroup}>
        <IconButton
          icon="corner-up-left"
          label="Undo"
          iconSize={18}
          color={canUndo ? 'textPrimary' : 'iconIdle'}
          isDisabled={!canUndo}
          onPress={() => session.undo()}
        />
        <View style={styles.divider} />
        <IconButton
          icon="corner-up-right"
          label="Redo"
          iconSize={18}
          color={canRedo ? 'textPrimary' : 'iconIdle'}
          isDisabled={!canRedo}
          onPress={() => session.redo()}
        />
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  buttonGroup: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: COLORS.track,
    borderRadius: RADII.md,
  },
  divider: { width: 1, backgroundColor: COLORS.track },
  exportButton: { paddingHorizontal: SPACING.md },
});
