import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/colors';
import { DURATIONS_MS, SPRINGS } from '@/constants/motion';
import { SHADOWS } from '@/constants/shadows';
import { SPACING } from '@/constants/spacing';

import { AppText } from '../AppText';
import { ModalLayer } from '../overlay/ModalLayer';
import { useOverlayTransition, type OverlayPresence } from '../overlay/useOverlayTransition';

interface DialogFrameProps extends PropsWithChildren {
  presence: OverlayPresence;
  title: string;
  shape: Pick<ViewStyle, 'width' | 'maxWidth' | 'borderRadius'>;
  onDismiss(): void;
}

/** A titled card, centered in the area above the keyboard. It scrolls when it does not fit. */
export function DialogFrame({
  presence,
  title,
  shape,
  onDismiss,
  children,
}: DialogFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { opacity, progress } = useOverlayTransition(presence, DURATIONS_MS.short, SPRINGS.dialog);
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.9, 1]) }],
  }));

  return (
    <ModalLayer
      presence={presence}
      label={title}
      scrimColor="dialogScrim"
      scrimOpacity={opacity}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.content,
            { paddingTop: insets.top + SPACING.sm, paddingBottom: insets.bottom + SPACING.sm },
          ]}
        >
          <Animated.View style={[styles.card, shape, transitionStyle]}>
            <AppText variant="heading" align="center" accessibilityRole="header">
              {title}
            </AppText>
            {children}
          </Animated.View>
        </ScrollView>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  keyboardArea: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.dialog,
  },
});
