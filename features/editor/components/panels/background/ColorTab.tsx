import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/radii';
import { SPACING } from '@/constants/spacing';
import { updateBackground } from '@/core/editDoc';

import { useHexColorDialog } from '../../../hooks/useHexColorDialog';
import { SwatchTiles } from '../../controls/ColorRow';
import { ScrollRow } from '../../controls/ScrollRow';
import { useEditor, useEditorState } from '../../EditorProvider';

export function ColorTab(): ReactElement {
  const { session } = useEditor();
  const currentColor = useEditorState((state) => state.doc.background.color);

  function setColor(color: string): void {
    session.updateDoc((doc) => updateBackground(doc, { color }));
  }
  const openHexColorDialog = useHexColorDialog(currentColor, setColor);

  return (
    <>
      <ScrollRow>
        <SwatchTiles size="large" color={currentColor} onChange={setColor} />
      </ScrollRow>
      <Touchable
        accessibilityLabel={`Hex colour, ${currentColor}`}
        onPress={openHexColorDialog}
        style={styles.hexField}
      >
        <AppText variant="label" color="textSecondary" isCompact>
          Hex
        </AppText>
        <AppText weight="semibold" isCompact style={styles.hexValue}>
          {currentColor}
        </AppText>
        <Icon name="edit-2" size={16} color="primaryDark" />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  hexField: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: COLORS.track,
    borderRadius: RADII.md,
  },
  hexValue: { flex: 1 },
});
