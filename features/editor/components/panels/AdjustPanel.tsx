import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/radii';

import { ADJUSTMENTS, type Adjustment } from '../../config/adjustments';
import { DocSlider } from '../controls/DocSlider';
import { PanelSection } from '../controls/PanelSection';
import { useEditorState } from '../EditorProvider';

interface AdjustmentButtonProps {
  adjustment: Adjustment;
  value: number;
  isSelected: boolean;
  onPress(): void;
}

function AdjustmentButton({
  adjustment,
  value,
  isSelected,
  onPress,
}: AdjustmentButtonProps): ReactElement {
  const signedValue = value > 0 ? `+${value}` : `${value}`;
  return (
    <Touchable
      accessibilityRole="radio"
      accessibilityLabel={adjustment.label}
      aria-valuetext={signedValue}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.circle, value !== 0 && styles.changedCircle]}>
          {value === 0 ? (
            <Icon name={adjustment.icon} size={18} />
          ) : (
            <AppText
              variant="small"
              weight="semibold"
              color="textInverse"
              isCompact
              adjustsFontSizeToFit
            >
              {signedValue}
            </AppText>
          )}
        </View>
      </View>
      <AppText
        variant="tiny"
        color={isSelected ? 'primaryDark' : 'textSecondary'}
        isCompact
        adjustsFontSizeToFit
      >
        {adjustment.label}
      </AppText>
    </Touchable>
  );
}

export function AdjustPanel(): ReactElement {
  const adjust = useEditorState((state) => state.doc.adjust);
  const [selectedAdjustment, setSelectedAdjustment] = useState(ADJUSTMENTS[0]);
  return (
    <PanelSection>
      <View style={styles.row}>
        {ADJUSTMENTS.map((adjustment) => (
          <AdjustmentButton
            key={adjustment.id}
            adjustment={adjustment}
            value={adjust[adjustment.id]}
            isSelected={adjustment === selectedAdjustment}
            onPress={() => setSelectedAdjustment(adjustment)}
          />
        ))}
      </View>
      <DocSlider
        key={selectedAdjustment.id}
        label={selectedAdjustment.label}
        value={adjust[selectedAdjustment.id]}
        minimumValue={-100}
        resetValue={0}
        isCompact={false}
        applyValue={(doc, value) => ({
          ...doc,
          adjust: { ...doc.adjust, [selectedAdjustment.id]: value },
        })}
      />
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: { flex: 1, alignItems: 'center', gap: 2 },
  ring: { padding: 2, borderRadius: RADII.full, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: COLORS.primary },
  circle: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: COLORS.surfaceMuted,
  },
  changedCircle: { backgroundColor: COLORS.primaryDark },
});
