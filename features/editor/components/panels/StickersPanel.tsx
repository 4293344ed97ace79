import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Chip } from '@/components/Chip';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/radii';
import { useServices } from '@/context/ServicesProvider';
import type { Sticker } from '@/core/catalog';
import { addStickerLayer } from '@/core/layers';

import { STICKER_GROUPS } from '../../config/stickers';
import { PanelSection } from '../controls/PanelSection';
import { ROW_GAP, ScrollRow } from '../controls/ScrollRow';
import { useEditor } from '../EditorProvider';

function StickerImage({ sticker }: { sticker: Sticker }): ReactElement {
  return (
    <Svg width={52} height={52} viewBox="0 0 100 100">
      {sticker.shapes.map(({ path, fill = 'none', stroke, strokeWidth }, index) => (
        <Path
          key={index}
          d={path}
          fill={fill}
          stroke={stroke}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

export function StickersPanel(): ReactElement {
  const { session, store } = useEditor();
  const { createUuid } = useServices();
  const [selectedGroup, setSelectedGroup] = useState(STICKER_GROUPS[0]);

  function addSticker({ id: stickerId, hasLettering }: Sticker): void {
    const { sourceSize, selectLayer } = store.getState();
    const id = createUuid();
    session.updateDoc((doc) => addStickerLayer(doc, sourceSize, { id, stickerId, hasLettering }));
    selectLayer(id);
  }

  return (
    <>
      <ScrollRow>
        {STICKER_GROUPS.map((group) => (
          <Chip
            key={group.id}
            label={group.label}
            shape="rounded"
            isSelected={group === selectedGroup}
            onPress={() => setSelectedGroup(group)}
          />
        ))}
      </ScrollRow>
      <PanelSection>
        <View style={styles.grid}>
          {selectedGroup.stickers.map((sticker) => (
            <Touchable
              key={sticker.id}
              accessibilityLabel={sticker.label}
              onPress={() => addSticker(sticker)}
              style={styles.tile}
            >
              <StickerImage sticker={sticker} />
            </Touchable>
          ))}
        </View>
      </PanelSection>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: ROW_GAP },
  tile: {
    width: 64,
    height: 64,
    alignItems: 'center',
    borderRadius: RADII.md,
    backgroundColor: COLORS.surfaceMuted,
  },
});
