import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

export interface RowTextProps {
  label: string;
  description?: string;
  isDestructive?: boolean;
}

/** The text of a list row. It takes the row's remaining width. */
export function RowText({ label, description, isDestructive = false }: RowTextProps): ReactElement {
  return (
    <View style={styles.text}>
      <AppText weight="semibold" color={isDestructive ? 'danger' : 'textPrimary'}>
        {label}
      </AppText>
      {description !== undefined && (
        <AppText variant="small" color="textSecondary">
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});
