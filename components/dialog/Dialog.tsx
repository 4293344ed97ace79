import type { ReactElement } from 'react';

import { RADII } from '@/constants/radii';
import { useIsTablet } from '@/hooks/useIsTablet';

import { AppText } from '../AppText';
import type { OverlayPresence } from '../overlay/useOverlayTransition';
import { DialogActions, type DialogAction } from './DialogActions';
import { DialogFrame } from './DialogFrame';

export interface DialogOptions<ActionId extends string> {
  title: string;
  message: string;
  /** One to three, from the least to the most prominent. */
  actions: readonly DialogAction<ActionId>[];
}

interface DialogProps<ActionId extends string> extends DialogOptions<ActionId> {
  presence: OverlayPresence;
  onClose(actionId: ActionId | null): void;
}

export function Dialog<ActionId extends string>({
  title,
  message,
  actions,
  presence,
  onClose,
}: DialogProps<ActionId>): ReactElement {
  const maxWidth = useIsTablet() ? 400 : 320;
  return (
    <DialogFrame
      presence={presence}
      title={title}
      shape={{ width: '80%', maxWidth, borderRadius: RADII.lg }}
      onDismiss={() => onClose(null)}
    >
      <AppText variant="subtitle" color="textSecondary" align="center">
        {message}
      </AppText>
      <DialogActions<ActionId> actions={actions} onSelect={onClose} />
    </DialogFrame>
  );
}
