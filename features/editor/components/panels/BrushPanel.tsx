import type { ReactElement } from 'react';

import { SegmentedControl, type SegmentOption } from '@/components/SegmentedControl';
import { SliderRow } from '@/components/sliderRow/SliderRow';
import type { BrushSettings } from '@/core/interaction/types';
import { MAX_BRUSH_SIZE, MIN_BRUSH_SIZE } from '@/core/stroke';

import { PanelHint } from '../controls/PanelHint';
import { PanelSection } from '../controls/PanelSection';
import { useEditor, useEditorState } from '../EditorProvider';

const MODE_OPTIONS: readonly SegmentOption<BrushSettings['mode']>[] = [
  { value: 'erase', label: 'Erase' },
  { value: 'restore', label: 'Restore' },
  { value: 'removeRegion', label: 'Tap to remove' },
];

export function BrushPanel(): ReactElement {
  const { store, previewBrushSize } = useEditor();
  const { updateBrush } = store.getState();
  const brush = useEditorState((state) => state.brush);

  function commitSize(size: number): void {
    previewBrushSize.set(null);
    updateBrush({ size });
  }

  return (
    <>
      <SegmentedControl
        label="Brush mode"
        options={MODE_OPTIONS}
        value={brush.mode}
        onChange={(mode) => updateBrush({ mode })}
      />
      {brush.mode === 'removeRegion' ? (
        <PanelSection>
          <PanelHint>
            Tap a stray piece, or an area of one colour such as the gap in a handle, to clear it.
          </PanelHint>
        </PanelSection>
      ) : (
        <PanelSection>
          <SliderRow
            label="Size"
            unit=" px"
            isCompact
            value={brush.size}
            minimumValue={MIN_BRUSH_SIZE}
            maximumValue={MAX_BRUSH_SIZE}
            onValueChange={(size) => previewBrushSize.set(size)}
            onValueCommit={commitSize}
          />
          <SliderRow
            label="Softness"
            isCompact
            value={brush.softness}
            minimumValue={0}
            maximumValue={100}
            onValueCommit={(softness) => updateBrush({ softness })}
          />
        </PanelSection>
      )}
    </>
  );
}
