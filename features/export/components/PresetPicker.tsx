import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { SPACING } from '@/constants/spacing';

import {
  EXPORT_PRESETS,
  PRESET_CATEGORIES,
  type ExportPresetRow,
  type PresetCategoryId,
} from '../config/presets';
import { formatPixelSize } from '../formatting';
import { SizeCard } from './SizeCard';

interface PresetPickerProps {
  selectedPresetId: string | null;
  onSelect(preset: ExportPresetRow): void;
  /** The first category, which shows `content` instead of presets. */
  customCategory: { label: string; content: ReactNode; onOpen(): void };
}

/** Preset cards under category chips. */
export function PresetPicker({
  selectedPresetId,
  onSelect,
  customCategory,
}: PresetPickerProps): ReactElement {
  const selectedPreset = EXPORT_PRESETS.find(({ id }) => id === selectedPresetId);
  const [categoryId, setCategoryId] = useState<PresetCategoryId | 'custom'>(
    selectedPreset?.categoryId ?? 'custom',
  );

  function openCustomCategory(): void {
    setCategoryId('custom');
    customCategory.onOpen();
  }

  return (
    <View style={styles.picker}>
      <View accessibilityRole="radiogroup" accessibilityLabel="Category" style={styles.categories}>
        <Chip
          label={customCategory.label}
          icon="image"
          shape="rounded"
          isSelected={categoryId === 'custom'}
          onPress={openCustomCategory}
        />
        {PRESET_CATEGORIES.map(({ id, label, icon }) => (
          <Chip
            key={id}
            label={label}
            icon={icon}
            shape="rounded"
            isSelected={id === categoryId}
            onPress={() => setCategoryId(id)}
          />
        ))}
      </View>
      {categoryId === 'custom' && customCategory.content}
      {EXPORT_PRESETS.filter((preset) => preset.categoryId === categoryId).map((preset) => (
        <SizeCard
          key={preset.id}
          label={preset.label}
          detail={`${formatPixelSize(preset.size)} · ${preset.description}`}
          icon={preset.icon}
          isSelected={preset === selectedPreset}
          onPress={() => onSelect(preset)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  categories: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
