import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import type { Edge, EditDoc, Outline, Shadow } from '@/core/editDoc';

import { ColorRow, NoColorTile } from '../../controls/ColorRow';
import { ControlRow } from '../../controls/ControlRow';
import { DocSlider } from '../../controls/DocSlider';
import { useEditor, useEditorState } from '../../EditorProvider';

const MIN_OUTLINE_WIDTH = 5;

const SHADOW_KINDS: readonly { kind: Shadow['kind']; label: string }[] = [
  { kind: 'none', label: 'None' },
  { kind: 'drop', label: 'Drop' },
  { kind: 'ground', label: 'Ground' },
];

function updateShadow(doc: EditDoc, changes: Partial<Shadow>): EditDoc {
  return { ...doc, shadow: { ...doc.shadow, ...changes } };
}

function updateOutline(doc: EditDoc, changes: Partial<Outline>): EditDoc {
  return { ...doc, outline: { ...doc.outline, ...changes } };
}

function updateEdge(doc: EditDoc, changes: Partial<Edge>): EditDoc {
  return { ...doc, edge: { ...doc.edge, ...changes } };
}

export function ShadowTab(): ReactElement {
  const { session } = useEditor();
  const shadow = useEditorState((state) => state.doc.shadow);
  const isDisabled = shadow.kind === 'none';
  return (
    <>
      <ControlRow>
        {SHADOW_KINDS.map(({ kind, label }) => (
          <Chip
            key={kind}
            label={label}
            isSelected={kind === shadow.kind}
            onPress={() => session.updateDoc((doc) => updateShadow(doc, { kind }))}
          />
        ))}
      </ControlRow>
      <DocSlider
        label="Strength"
        value={shadow.strength}
        isDisabled={isDisabled}
        applyValue={(doc, strength) => updateShadow(doc, { strength })}
      />
      <DocSlider
        label="Softness"
        value={shadow.softness}
        isDisabled={isDisabled}
        applyValue={(doc, softness) => updateShadow(doc, { softness })}
      />
    </>
  );
}

export function OutlineTab(): ReactElement {
  const { session } = useEditor();
  const outline = useEditorState((state) => state.doc.outline);
  return (
    <>
      <ColorRow
        color={outline.isEnabled ? outline.color : null}
        onChange={(color) =>
          session.updateDoc((doc) => updateOutline(doc, { isEnabled: true, color }))
        }
      >
        <NoColorTile
          isSelected={!outline.isEnabled}
          onPress={() => session.updateDoc((doc) => updateOutline(doc, { isEnabled: false }))}
        />
      </ColorRow>
      <DocSlider
        label="Width"
        value={outline.width}
        minimumValue={MIN_OUTLINE_WIDTH}
        isDisabled={!outline.isEnabled}
        applyValue={(doc, width) => updateOutline(doc, { width })}
      />
    </>
  );
}

export function EdgeTab(): ReactElement {
  const edge = useEditorState((state) => state.doc.edge);
  return (
    <>
      <DocSlider
        label="Shrink"
        value={edge.erosion}
        applyValue={(doc, erosion) => updateEdge(doc, { erosion })}
      />
      <DocSlider
        label="Feather"
        value={edge.feather}
        applyValue={(doc, feather) => updateEdge(doc, { feather })}
      />
    </>
  );
}
