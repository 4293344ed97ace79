import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/spacing';
import { useDrafts, useSettings } from '@/context/StoresProvider';
import { Tile } from '@/features/drafts/components/Tile';
import { PresetPicker } from '@/features/export/components/PresetPicker';
import { SizeCard } from '@/features/export/components/SizeCard';
import type { BatchOutput } from '@/services/batch/batch';

interface OutputPickerProps {
  output: BatchOutput;
  onChange(output: BatchOutput): void;
}

function CustomOutputs({ output, onChange }: OutputPickerProps): ReactElement {
  const format = useSettings((settings) => settings.defaultFormat);
  const templates = useDrafts((state) => state.items).filter(
    (draft) => draft.status === 'readable',
  );

  function selectTemplate(templateDraftId: string): void {
    onChange({ kind: 'style', templateDraftId, format });
  }

  return (
    <>
      <SizeCard
        label="As they are"
        detail="Full size, each with its own edits"
        icon="image"
        isSelected={output.kind === 'original'}
        onPress={() => onChange({ kind: 'original', format })}
      />
      {templates.length > 0 && (
        <SizeCard
          label="Style of one draft"
          detail="Copy its background, frame and text"
          icon="copy"
          isSelected={output.kind === 'style'}
          onPress={() => selectTemplate(templates[0].id)}
        />
      )}
      {output.kind === 'style' && (
        <FlatList
          horizontal
          data={templates}
          keyExtractor={({ id }) => id}
          showsHorizontalScrollIndicator={false}
          style={styles.templateList}
          contentContainerStyle={styles.templates}
          renderItem={({ item: { id, title, thumbnailPath } }) => (
            <View style={styles.template}>
              <Tile
                title={title}
                thumbnailPath={thumbnailPath}
                accessibilityRole="radio"
                isSelected={id === output.templateDraftId}
                onPress={() => selectTemplate(id)}
              />
            </View>
          )}
        />
      )}
    </>
  );
}

export function OutputPicker({ output, onChange }: OutputPickerProps): ReactElement {
  const format = useSettings((settings) => settings.defaultFormat);
  return (
    <View style={styles.picker}>
      <PresetPicker
        selectedPresetId={output.kind === 'preset' ? output.presetId : null}
        onSelect={({ id }) => onChange({ kind: 'preset', presetId: id })}
        customCategory={{
          label: 'Your own',
          content: <CustomOutputs output={output} onChange={onChange} />,
          onOpen: () => onChange({ kind: 'original', format }),
        }}
      />
      <AppText variant="small" color="textSecondary" align="center">
        Your drafts stay as they are. Shop and social sizes show the whole cutout, even if you
        cropped it. Photos are never enlarged, so a small one gives a smaller file of the same
        shape.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.md },
  templateList: { marginHorizontal: -SPACING.md },
  templates: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  template: { width: 104 },
});
