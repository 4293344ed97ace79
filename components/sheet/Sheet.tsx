import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/colors';
import { MAX_CONTENT_WIDTH } from '@/constants/layout';
import { DURATIONS_MS, SPRINGS } from '@/constants/motion';
import { RADII } from '@/constants/radii';
import { SPACING } from '@/constants/spacing';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { ModalLayer } from '../overlay/ModalLayer';
import { useOverlayTransition, type OverlayPresence } from '../overlay/useOverlayTransition';
import { RowText, type RowTextProps } from '../RowText';
import { Touchable } from '../Touchable';

export interface SheetAction<ActionId extends string> extends RowTextProps {
  id: ActionId;
  icon: IconName;
  /** Set on every action of a sheet that picks one value. */
  isSelected?: boolean;
}

export interface SheetOptions<ActionId extends string> {
  title: string;
  actions: readonly SheetAction<ActionId>[];
}

interface SheetProps<ActionId extends string> extends SheetOptions<ActionId> {
  presence: OverlayPresence;
  onClose(actionId: ActionId | null): void;
}

interface SheetRowProps {
  action: SheetAction<string>;
  onPress(): void;
}

function SheetRow({ action, onPress }: SheetRowProps): ReactElement {
  const { label, icon, description, isDestructive = false, isSelected } = action;
  return (
    <Touchable
      accessibilityRole={isSelected === undefined ? 'button' : 'radio'}
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'primary'} />
      <RowText label={label} description={description} isDestructive={isDestructive} />
      {isSelected === true && <Icon name="check" color="primary" />}
    </Touchable>
  );
}

export function Sheet<ActionId extends string>({
  title,
  actions,
  presence,
  onClose,
}: SheetProps<ActionId>): ReactElement {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { opacity, progress } = useOverlayTransition(presence, DURATIONS_MS.long, SPRINGS.sheet);
  const transitionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight }],
  }));
  const dismissSheet = (): void => onClose(null);

  return (
    <ModalLayer
      presence={presence}
      label={title}
      scrimColor="sheetScrim"
      scrimOpacity={opacity}
      onDismiss={dismissSheet}
    >
      <Pressable
        aria-hidden
        onPress={dismissSheet}
        style={[styles.backdrop, { minHeight: insets.top + SPACING.xl }]}
      />
      <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom }, transitionStyle]}>
        <View style={styles.handle} />
        <AppText variant="heading" align="center" accessibilityRole="header" numberOfLines={2}>
          {title}
        </AppText>
        <ScrollView alwaysBounceVertical={false}>
          {actions.map((action) => (
            <SheetRow key={action.id} action={action} onPress={() => onClose(action.id)} />
          ))}
        </ScrollView>
        <Touchable accessibilityLabel="Cancel" onPress={dismissSheet} style={styles.cancel}>
          <AppText weight="medium" color="textSecondary" align="center">
            Cancel
          </AppText>
        </Touchable>
      </Animated.View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    backgroundColor: COLORS.surface,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginVertical: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: COLORS.track,
  },
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: COLORS.border,
  },
  cancel: { marginBottom: SPACING.sm },
});
