import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/radii';
import { SHADOWS } from '@/constants/shadows';
import { SPACING } from '@/constants/spacing';

export function NewEditButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <IconButton
      icon="plus"
      label="New edit"
      iconSize={24}
      color="textInverse"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: 64,
    height: 64,
    borderRadius: RADII.full,
    backgroundColor: COLORS.primary,
    boxShadow: SHADOWS.floatingButton,
  },
});
