import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { Button, type ButtonVariant } from '../Button';

/** The longest label that fits half of a dialog's width at the default text size. */
const MAX_ROW_LABEL_LENGTH = 8;

export interface DialogAction<ActionId extends string> {
  id: ActionId;
  label: string;
  /** `text` for the action that cancels, `destructive` for one that loses data. */
  variant?: ButtonVariant;
}

interface DialogActionsProps<ActionId extends string> {
  actions: readonly DialogAction<ActionId>[];
  onSelect(actionId: ActionId): void;
}

/** Equal buttons in a row, or a column with the last action on top when they do not fit. */
export function DialogActions<ActionId extends string>({
  actions,
  onSelect,
}: DialogActionsProps<ActionId>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isRow =
    actions.length <= 2 &&
    actions.every(({ label }) => label.length * fontScale <= MAX_ROW_LABEL_LENGTH);
  const orderedActions = isRow ? actions : [...actions].reverse();
  return (
    <View style={[styles.actions, isRow && styles.row]}>
      {orderedActions.map(({ id, label, variant }) => (
        <Button
          key={id}
          label={label}
          variant={variant}
          onPress={() => onSelect(id)}
          style={isRow && styles.rowButton}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
  row: { flexDirection: 'row' },
  rowButton: { flex: 1 },
});
