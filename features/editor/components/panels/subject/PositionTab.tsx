import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useServices } from '@/context/ServicesProvider';
import { getDisplayedCropRatio, selectCropRatio } from '@/core/cropEditing';
import type { CropRatio, EditDoc } from '@/core/editDoc';
import {
  DEFAULT_FILL,
  fitSubject,
  getCurrentFrameOptions,
  resetFraming,
  trimToSubject,
  type Composition,
} from '@/core/framing';
import { measureComposition } from '@/render/scene/composition';

import { ControlRow } from '../../controls/ControlRow';
import { DocSlider } from '../../controls/DocSlider';
import { RatioChips } from '../../controls/RatioChips';
import { useEditor, useEditorState } from '../../EditorProvider';

const MIN_FILL_PERCENT = 30;

export function PositionTab(): ReactElement {
  const { skia } = useServices();
  const { session, store } = useEditor();
  const displayedRatio = useEditorState(({ doc, sourceSize }) =>
    getDisplayedCropRatio(doc, sourceSize),
  );
  const [fillPercent, setFillPercent] = useState(DEFAULT_FILL * 100);
  const { sourceSize } = store.getState();

  function measureDoc(doc: EditDoc): Composition {
    const { resources, images } = store.getState().preview;
    return measureComposition(skia, resources, doc, images);
  }

  function fitAtFill(doc: EditDoc, percent: number): EditDoc {
    return fitSubject(measureDoc(doc), getCurrentFrameOptions(doc, sourceSize, percent / 100));
  }

  function fitInRatio(ratio: CropRatio): void {
    session.updateDoc((doc) =>
      fitAtFill(selectCropRatio({ ...doc, crop: null }, sourceSize, ratio), fillPercent),
    );
  }

  return (
    <>
      <ControlRow>
        <Button
          label="Fit"
          size="small"
          icon="minimize"
          onPress={() => session.updateDoc((doc) => fitAtFill(doc, fillPercent))}
        />
        <Button
          label="Trim"
          size="small"
          icon="crop"
          variant="secondary"
          onPress={() => session.updateDoc((doc) => trimToSubject(measureDoc(doc)))}
        />
        <Button
          label="Reset"
          size="small"
          variant="secondary"
          onPress={() => session.updateDoc((doc) => resetFraming(doc, sourceSize))}
        />
      </ControlRow>
      <RatioChips selectedRatio={displayedRatio} onSelect={fitInRatio} />
      <DocSlider
        label="Fill"
        unit="%"
        value={fillPercent}
        minimumValue={MIN_FILL_PERCENT}
        applyValue={fitAtFill}
        onValueCommit={setFillPercent}
      />
    </>
  );
}
