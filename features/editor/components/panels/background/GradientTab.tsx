import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { updateBackground } from '@/core/editDoc';
import { convertOutputAngleToScene, convertSceneAngleToOutput } from '@/core/geometry/orientation';

import { GRADIENT_PRESETS } from '../../../config/swatches';
import { ColorRow } from '../../controls/ColorRow';
import { DocSlider } from '../../controls/DocSlider';
import { ScrollRow } from '../../controls/ScrollRow';
import { SelectableTile } from '../../controls/SelectableTile';
import { useEditor, useEditorState } from '../../EditorProvider';

export function GradientTab(): ReactElement {
  const { session } = useEditor();
  const [startColor, endColor] = useEditorState(
    (state) => state.doc.background.gradientStops ?? GRADIENT_PRESETS[0].stops,
  );
  const angle = useEditorState(({ doc }) =>
    convertSceneAngleToOutput(doc.background.gradientAngle, doc),
  );
  const [selectedStop, setSelectedStop] = useState<'start' | 'end'>('start');
  const editsStart = selectedStop === 'start';

  function setStops(gradientStops: [string, string]): void {
    session.updateDoc((doc) => updateBackground(doc, { gradientStops }));
  }

  return (
    <>
      <ScrollRow>
        <SelectableTile
          label="Start colour"
          size="small"
          color={startColor}
          isSelected={editsStart}
          onPress={() => setSelectedStop('start')}
        />
        <Icon name="arrow-right" size={14} color="textSecondary" />
        <SelectableTile
          label="End colour"
          size="small"
          color={endColor}
          isSelected={!editsStart}
          onPress={() => setSelectedStop('end')}
        />
        <View style={styles.divider} />
        {GRADIENT_PRESETS.map(({ label, stops }) => (
          <SelectableTile
            key={label}
            label={label}
            size="small"
            isSelected={stops[0] === startColor && stops[1] === endColor}
            onPress={() => setStops(stops)}
          >
            <LinearGradient colors={stops} style={StyleSheet.absoluteFill} />
          </SelectableTile>
        ))}
      </ScrollRow>
      <ColorRow
        color={editsStart ? startColor : endColor}
        onChange={(color) => setStops(editsStart ? [color, endColor] : [startColor, color])}
      />
      <DocSlider
        label="Angle"
        unit="°"
        value={angle}
        maximumValue={359}
        snapInterval={45}
        accessibilityStep={15}
        applyValue={(doc, value) =>
          updateBackground(doc, { gradientAngle: convertOutputAngleToScene(value, doc) })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  divider: { width: 1, height: 32, marginHorizontal: SPACING.xs, backgroundColor: COLORS.track },
});
