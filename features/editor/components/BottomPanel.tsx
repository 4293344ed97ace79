import { memo, type ComponentType, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/colors';
import { MAX_CONTENT_WIDTH } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { SPACING } from '@/constants/spacing';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { ToolId } from '@/stores/editorStore';

import { PANEL_PADDING } from './controls/ScrollRow';
import { useEditorState } from './EditorProvider';
import { AdjustPanel } from './panels/AdjustPanel';
import { BackgroundPanel } from './panels/background/BackgroundPanel';
import { BrushPanel } from './panels/BrushPanel';
import { CropPanel } from './panels/CropPanel';
import { FiltersPanel } from './panels/FiltersPanel';
import { RemoveBackgroundPanel } from './panels/RemoveBackgroundPanel';
import { RotatePanel } from './panels/RotatePanel';
import { StickersPanel } from './panels/StickersPanel';
import { SubjectPanel } from './panels/subject/SubjectPanel';
import { TextPanel } from './panels/TextPanel';
import { ToolBar } from './ToolBar';

const PANEL_HEIGHTS = { phone: 200, tablet: 240 };
const PANEL_TRANSITION = FadeIn.duration(DURATIONS_MS.long);

const PANELS: Record<ToolId, ComponentType> = {
  removeBackground: RemoveBackgroundPanel,
  brush: BrushPanel,
  background: BackgroundPanel,
  crop: CropPanel,
  rotate: RotatePanel,
  adjust: AdjustPanel,
  filters: FiltersPanel,
  text: TextPanel,
  stickers: StickersPanel,
  subject: SubjectPanel,
};

/** The active tool's panel over the tool bar. Its height is fixed, so the canvas never moves. */
export const BottomPanel = memo(function BottomPanel(): ReactElement {
  const activeToolId = useEditorState((state) => state.activeToolId);
  const insets = useSafeAreaInsets();
  const height = useIsTablet() ? PANEL_HEIGHTS.tablet : PANEL_HEIGHTS.phone;
  const Panel = PANELS[activeToolId];
  return (
    <View style={[styles.container, { paddingBottom: insets.bottom }]}>
      <Animated.View key={activeToolId} entering={PANEL_TRANSITION} style={{ height }}>
        <ScrollView
          testID="panel"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <Panel />
        </ScrollView>
      </Animated.View>
      <ToolBar />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { backgroundColor: COLORS.surface, borderTopWidth: 1, borderColor: COLORS.border },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: PANEL_PADDING,
    paddingTop: SPACING.sm,
  },
});
