import type { ComponentProps, ReactElement } from 'react';

import { SliderRow } from '@/components/sliderRow/SliderRow';
import type { EditDoc } from '@/core/editDoc';

import { useEditor } from '../EditorProvider';

type SliderRowProps = ComponentProps<typeof SliderRow>;

interface DocSliderProps extends Partial<SliderRowProps> {
  label: string;
  value: number;
  applyValue(doc: EditDoc, value: number): EditDoc;
}

/** A compact 0 to 100 slider that previews while dragged and adds one history entry on release. */
export function DocSlider({
  applyValue,
  onValueCommit,
  ...sliderProps
}: DocSliderProps): ReactElement {
  const { session, previewDoc } = useEditor();

  function commitValue(value: number): void {
    session.updateDoc((doc) => applyValue(doc, value));
    onValueCommit?.(value);
  }

  return (
    <SliderRow
      minimumValue={0}
      maximumValue={100}
      isCompact
      {...sliderProps}
      onValueChange={(value) => previewDoc((doc) => applyValue(doc, value))}
      onValueCommit={commitValue}
    />
  );
}
