import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/spacing';

import type { Credit } from '../config/credits';
import { LICENSES } from '../config/licenses';

export function CreditRow({ name, notice, licenseId }: Credit): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText variant="label" weight="semibold">
        {name}
      </AppText>
      <AppText variant="caption" weight="regular" color="textSecondary">
        {notice}
      </AppText>
      {licenseId !== undefined && (
        <AppText variant="small" color="textSecondary">
          {LICENSES[licenseId].name}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: 12 },
});
