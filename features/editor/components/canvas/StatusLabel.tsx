import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/radii';
import { SPACING } from '@/constants/spacing';

/** A dark label at the top of the canvas. */
export function StatusLabel({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.label}>
      <AppText variant="caption" color="textInverse" isCompact>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: SPACING.sm,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: COLORS.darkScrim,
    pointerEvents: 'none',
  },
});
