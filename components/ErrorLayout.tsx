import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface ErrorAction {
  label: string;
  onPress(): void;
}

interface ErrorLayoutProps {
  icon?: IconName;
  title: string;
  message: string;
  primaryAction: ErrorAction;
  secondaryAction?: ErrorAction;
}

/** Fills the rest of a screen with what went wrong and what to do next. */
export function ErrorLayout({
  icon = 'alert-circle',
  title,
  message,
  primaryAction,
  secondaryAction,
}: ErrorLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.xl + insets.bottom }]}
    >
      <Icon name={icon} size={48} color="danger" />
      <View style={styles.text}>
        <AppText variant="heading" align="center" accessibilityRole="header">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button {...primaryAction} size="large" />
        {secondaryAction !== undefined && <Button {...secondaryAction} variant="text" />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  text: { maxWidth: 520, gap: SPACING.sm, marginTop: SPACING.lg, marginBottom: SPACING.xl },
  actions: { gap: SPACING.sm },
});
