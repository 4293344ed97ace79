import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useServices } from '@/context/ServicesProvider';
import { createTextLayer, findLayer, updateLayer } from '@/core/layers';
import { useCaptionFonts } from '@/hooks/useCaptionFonts';

import {
  ALIGNMENT_OPTIONS,
  CAPTION_COLOR_FIELDS,
  DEFAULT_CAPTION_STYLE,
  type CaptionColorField,
  type CaptionStyle,
} from '../../config/captionStyle';
import { FONTS } from '../../config/fonts';
import { useCaptionEditor } from '../../hooks/useCaptionEditor';
import { ColorRow, NoColorTile } from '../controls/ColorRow';
import { ControlRow } from '../controls/ControlRow';
import { PanelSection } from '../controls/PanelSection';
import { ScrollRow } from '../controls/ScrollRow';
import { useEditor, useEditorState } from '../EditorProvider';

/** The controls change the selected caption, and the style that the next new caption gets. */
export function TextPanel(): ReactElement {
  const { session, store } = useEditor();
  const { createUuid } = useServices();
  const editCaption = useCaptionEditor();
  const areFontsLoaded = useCaptionFonts();
  const selectedLayer = useEditorState((state) => findLayer(state.doc, state.selectedLayerId));
  const [newCaptionStyle, setNewCaptionStyle] = useState(DEFAULT_CAPTION_STYLE);
  const [colorField, setColorField] = useState<CaptionColorField>('color');
  const style = selectedLayer ?? newCaptionStyle;

  function changeStyle(changes: Partial<CaptionStyle>): void {
    setNewCaptionStyle({ ...newCaptionStyle, ...changes });
    if (selectedLayer !== undefined)
      session.updateDoc((doc) => updateLayer(doc, selectedLayer.id, changes));
  }

  function addCaption(): void {
    const { doc, sourceSize } = store.getState();
    void editCaption(
      createTextLayer(doc, sourceSize, { ...newCaptionStyle, id: createUuid(), text: '' }),
    );
  }

  return (
    <>
      <ControlRow>
        <Button label="Add text" icon="plus" onPress={addCaption} />
        <SegmentedControl
          label="Alignment"
          options={ALIGNMENT_OPTIONS}
          value={style.align ?? 'center'}
          onChange={(align) => changeStyle({ align })}
        />
      </ControlRow>
      <PanelSection>
        <ScrollRow>
          {FONTS.map(({ id, label }) => (
            <Chip
              key={id}
              label={label}
              accessibilityLabel={`${label} font`}
              fontFamily={areFontsLoaded ? id : undefined}
              isSelected={id === style.fontId}
              onPress={() => changeStyle({ fontId: id })}
            />
          ))}
        </ScrollRow>
        <ScrollRow>
          {CAPTION_COLOR_FIELDS.map(({ field, label }) => (
            <Chip
              key={field}
              label={label}
              shape="rounded"
              isSelected={field === colorField}
              onPress={() => setColorField(field)}
            />
          ))}
          <Chip
            label="Behind subject"
            accessibilityRole="checkbox"
            shape="rounded"
            icon={style.isBehindSubject ? 'check-square' : 'square'}
            isSelected={style.isBehindSubject}
            onPress={() => changeStyle({ isBehindSubject: !style.isBehindSubject })}
          />
        </ScrollRow>
        <ColorRow
          color={style[colorField]}
          onChange={(color) => changeStyle({ [colorField]: color })}
        >
          {colorField !== 'color' && (
            <NoColorTile
              isSelected={style[colorField] === null}
              onPress={() => changeStyle({ [colorField]: null })}
            />
          )}
        </ColorRow>
      </PanelSection>
    </>
  );
}
