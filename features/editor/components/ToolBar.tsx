import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { TAB_ROLE } from '@/constants/accessibility';
import { COLORS } from '@/constants/colors';
import { TABLET_SCALE } from '@/constants/layout';
import { RADII } from '@/constants/radii';
import { SPACING } from '@/constants/spacing';
import { useIsTablet } from '@/hooks/useIsTablet';

import { TOOLS, type Tool } from '../config/tools';
import { useEditor, useEditorState } from './EditorProvider';

const TOOL_BAR_HEIGHT = 80;
const MIN_ITEM_WIDTH = 76;

/** Returns the width at which half of the last visible item shows, as a hint that the bar scrolls. */
function getItemWidth(barWidth: number, minItemWidth: number): number {
  if (barWidth >= TOOLS.length * minItemWidth) return barWidth / TOOLS.length;
  return barWidth / (Math.floor(barWidth / minItemWidth - 0.5) + 0.5);
}

export function ToolBar(): ReactElement {
  const { store } = useEditor();
  const activeToolId = useEditorState((state) => state.activeToolId);
  const barWidth = useWindowDimensions().width;
  const itemWidth = getItemWidth(barWidth, MIN_ITEM_WIDTH * (useIsTablet() ? TABLET_SCALE : 1));
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    const activeIndex = TOOLS.findIndex(({ id }) => id === activeToolId);
    const x = Math.max(0, (activeIndex + 0.5) * itemWidth - barWidth / 2);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [activeToolId, itemWidth, barWidth, isMotionReduced]);

  function handleToolPress(tool: Tool): void {
    const { state, selectTool, removeBackground } = store.getState();
    selectTool(tool.id);
    // An existing cutout may hold brush work, so replacing it takes a tap in the panel.
    if (tool.id === 'removeBackground' && state === 'new') void removeBackground();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      accessibilityRole="tablist"
      style={styles.bar}
    >
      {TOOLS.map((tool) => {
        const isActive = tool.id === activeToolId;
        return (
          <Touchable
            key={tool.id}
            accessibilityRole={TAB_ROLE}
            accessibilityLabel={tool.label}
            aria-selected={isActive}
            onPress={() => handleToolPress(tool)}
            style={[styles.item, { width: itemWidth }]}
          >
            <View style={[styles.circle, isActive && styles.activeCircle]}>
              <Icon name={tool.icon} color={isActive ? 'textInverse' : 'textSecondary'} />
            </View>
            <AppText
              variant={isActive ? 'small' : 'tiny'}
              weight={isActive ? 'bold' : 'medium'}
              color={isActive ? 'primaryDark' : 'textSecondary'}
              isCompact
              adjustsFontSizeToFit
            >
              {tool.label}
            </AppText>
            {isActive && <View style={styles.underline} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { height: TOOL_BAR_HEIGHT, flexGrow: 0, borderTopWidth: 1, borderColor: COLORS.border },
  item: { alignItems: 'center', justifyContent: 'flex-start', gap: SPACING.xs, paddingTop: 10 },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: COLORS.surfaceMuted,
  },
  activeCircle: { backgroundColor: COLORS.primary },
  underline: {
    position: 'absolute',
    bottom: 0,
    width: '50%',
    height: 3,
    borderRadius: RADII.full,
    backgroundColor: COLORS.primary,
  },
});
