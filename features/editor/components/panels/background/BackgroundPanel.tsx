import type { ComponentType, ReactElement } from 'react';

import { Button } from '@/components/Button';
import { SegmentedControl, type SegmentOption } from '@/components/SegmentedControl';
import { updateBackground, type Background } from '@/core/editDoc';

import { GRADIENT_PRESETS, SWATCHES } from '../../../config/swatches';
import { useBackgroundImagePicker } from '../../../hooks/useBackgroundImagePicker';
import { DocSlider } from '../../controls/DocSlider';
import { PanelHint } from '../../controls/PanelHint';
import { PanelSection } from '../../controls/PanelSection';
import { useEditor, useEditorState } from '../../EditorProvider';
import { ColorTab } from './ColorTab';
import { GradientTab } from './GradientTab';
import { ImageTab } from './ImageTab';

const KIND_OPTIONS: readonly SegmentOption<Background['kind']>[] = [
  { value: 'none', label: 'None' },
  { value: 'color', label: 'Colour' },
  { value: 'gradient', label: 'Gradient' },
  { value: 'image', label: 'Image' },
  { value: 'blur', label: 'Blur' },
];

function NoneTab(): ReactElement {
  return <PanelHint>The checkerboard is transparent, and stays that way in a saved PNG.</PanelHint>;
}

function BlurTab(): ReactElement {
  const strength = useEditorState((state) => state.doc.background.blurStrength);
  return (
    <>
      <PanelHint>Keeps the original background, out of focus.</PanelHint>
      <DocSlider
        label="Strength"
        value={strength}
        applyValue={(doc, blurStrength) => updateBackground(doc, { blurStrength })}
      />
    </>
  );
}

const TABS: Record<Background['kind'], ComponentType> = {
  none: NoneTab,
  color: ColorTab,
  gradient: GradientTab,
  image: ImageTab,
  blur: BlurTab,
};

export function BackgroundPanel(): ReactElement {
  const { session, store } = useEditor();
  const background = useEditorState((state) => state.doc.background);
  const hasMask = useEditorState((state) => state.hasMask);
  const { pickBackgroundImage } = useBackgroundImagePicker();
  const Tab = TABS[background.kind];

  function selectKind(kind: Background['kind']): void {
    if (kind === background.kind) return;
    if (kind === 'image' && background.imagePath === null) {
      void pickBackgroundImage();
      return;
    }
    const color = background.color ?? SWATCHES[0].color;
    const gradientStops = background.gradientStops ?? GRADIENT_PRESETS[0].stops;
    session.updateDoc((doc) => updateBackground(doc, { kind, color, gradientStops }));
  }

  return (
    <>
      <SegmentedControl
        label="Background type"
        options={KIND_OPTIONS}
        value={background.kind}
        onChange={selectKind}
      />
      <PanelSection>
        {!hasMask && (
          <Button
            label="Remove BG to see a new background"
            variant="tinted"
            size="small"
            icon="zap"
            onPress={store.getState().removeBackground}
          />
        )}
        <Tab />
      </PanelSection>
    </>
  );
}
