import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { Button } from '@/components/Button';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

import { useEditor, useEditorState } from '../EditorProvider';
import { CutoutWipe } from './CutoutWipe';
import { RisingIcons } from './RisingIcons';
import { StatusChip } from './StatusChip';

const WIPE_DURATION_MS = 600;
const MAX_WIDTH_FRACTION = 0.9;
const MAX_HEIGHT_FRACTION = 0.5;

/** Covers the editor while the model runs, then wipes from the photo to the cutout. */
export function SegmentationOverlay(): ReactElement {
  const { closeSegmentationOverlay } = useEditor().store.getState();
  const isRunning = useEditorState((state) => state.segmentationPhase === 'running');
  // The mask is applied shortly before the preview shows it.
  const canCancel = useEditorState((state) => state.state === 'processing');
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const length = Math.round(Math.min(width * MAX_WIDTH_FRACTION, height * MAX_HEIGHT_FRACTION));
  const wipeProgress = useSharedValue(0);

  useEffect(() => {
    if (isRunning) return;
    wipeProgress.set(
      withTiming(1, { duration: WIPE_DURATION_MS }, (isFinished) => {
        if (isFinished) scheduleOnRN(closeSegmentationOverlay);
      }),
    );
  }, [isRunning, wipeProgress, closeSegmentationOverlay]);

  return (
    <View
      role="dialog"
      aria-modal
      onAccessibilityEscape={closeSegmentationOverlay}
      style={[
        styles.overlay,
        {
          paddingTop: Math.max(SPACING.xxxl, insets.top + SPACING.md),
          paddingBottom: insets.bottom + SPACING.xl,
        },
      ]}
    >
      <StatusChip text={isRunning ? 'Removing background…' : 'Your cutout is ready'} />
      <CutoutWipe length={length} progress={wipeProgress}>
        {isRunning && <RisingIcons height={length} />}
      </CutoutWipe>
      <Button
        label="Cancel"
        variant="secondary"
        size="large"
        isDisabled={!canCancel}
        onPress={closeSegmentationOverlay}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: COLORS.darkScrim,
  },
});
