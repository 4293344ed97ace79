import { useEffect, useState, type ReactElement } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { finalizeCrop, getDisplayedCropRatio, selectCropRatio } from '@/core/cropEditing';

import { ActionTile } from '../controls/ActionTile';
import { ControlRow } from '../controls/ControlRow';
import { PanelSection } from '../controls/PanelSection';
import { RatioChips } from '../controls/RatioChips';
import { useEditor } from '../EditorProvider';

/** The frame lives in `liveDoc` until Apply. Closing the panel any other way discards it. */
export function CropPanel(): ReactElement {
  const { session, store, liveDoc, resetLiveDoc } = useEditor();
  const { doc: initialDoc, sourceSize, selectPreviousTool } = store.getState();
  const [displayedRatio, setDisplayedRatio] = useState(
    getDisplayedCropRatio(initialDoc, sourceSize),
  );

  useAnimatedReaction(
    () => getDisplayedCropRatio(liveDoc.get(), sourceSize),
    (ratio, previousRatio) => {
      if (ratio !== previousRatio) scheduleOnRN(setDisplayedRatio, ratio);
    },
  );
  useEffect(() => resetLiveDoc, [resetLiveDoc]);

  function applyCrop(): void {
    const crop = finalizeCrop(liveDoc.get().crop, sourceSize);
    session.updateDoc((doc) => ({ ...doc, crop }));
    selectPreviousTool();
  }

  return (
    <PanelSection>
      <RatioChips
        selectedRatio={displayedRatio}
        onSelect={(ratio) => liveDoc.set(selectCropRatio(liveDoc.get(), sourceSize, ratio))}
      />
      <ControlRow>
        <ActionTile label="Cancel" icon="x" onPress={selectPreviousTool} />
        <ActionTile
          label="Reset"
          icon="maximize"
          onPress={() => liveDoc.set({ ...liveDoc.get(), crop: null })}
        />
        <ActionTile label="Apply" icon="check" isPrimary onPress={applyCrop} />
      </ControlRow>
    </PanelSection>
  );
}
