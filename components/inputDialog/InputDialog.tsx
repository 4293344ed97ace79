import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, type TextInputProps } from 'react-native';

import { RADII } from '@/constants/radii';
import { useIsTablet } from '@/hooks/useIsTablet';

import { DialogActions } from '../dialog/DialogActions';
import { DialogFrame } from '../dialog/DialogFrame';
import type { OverlayPresence } from '../overlay/useOverlayTransition';
import { TextField } from '../TextField';

type ForwardedInputProps = Pick<
  TextInputProps,
  'placeholder' | 'maxLength' | 'autoCapitalize' | 'autoCorrect' | 'onChangeText'
>;

export interface InputDialogOptions extends ForwardedInputProps {
  title: string;
  /** The field's label. */
  label: string;
  confirmLabel: string;
  initialValue: string;
  isMultiline?: boolean;
  /** Runs on confirm. Returns the message to show beside the field, or null for valid `text`. */
  getErrorMessage?(text: string): string | null;
}

interface InputDialogProps extends InputDialogOptions {
  presence: OverlayPresence;
  onClose(text: string | null): void;
  onDismiss(): void;
}

export function InputDialog({
  title,
  confirmLabel,
  initialValue,
  isMultiline = false,
  getErrorMessage,
  onChangeText,
  presence,
  onClose,
  onDismiss,
  ...fieldProps
}: InputDialogProps): ReactElement {
  const [text, setText] = useState(initialValue);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const maxWidth = useIsTablet() ? 450 : 340;

  useEffect(() => {
    if (!presence.isTopmost) Keyboard.dismiss();
  }, [presence.isTopmost]);

  function handleChangeText(changedText: string): void {
    setText(changedText);
    setErrorMessage(null);
    onChangeText?.(changedText);
  }

  function submitText(): void {
    const message = getErrorMessage?.(text) ?? null;
    setErrorMessage(message);
    if (message === null) onClose(text);
  }

  return (
    <DialogFrame
      presence={presence}
      title={title}
      shape={{ width: '85%', maxWidth, borderRadius: RADII.xl }}
      onDismiss={onDismiss}
    >
      <TextField
        {...fieldProps}
        value={text}
        errorMessage={errorMessage}
        autoFocus
        multiline={isMultiline}
        selectTextOnFocus={!isMultiline}
        returnKeyType={isMultiline ? 'default' : 'done'}
        submitBehavior={isMultiline ? 'newline' : 'submit'}
        onChangeText={handleChangeText}
        onSubmitEditing={submitText}
      />
      <DialogActions
        actions={[
          { id: 'cancel', label: 'Cancel', variant: 'text' },
          { id: 'confirm', label: confirmLabel },
        ]}
        onSelect={(actionId) => (actionId === 'confirm' ? submitText() : onClose(null))}
      />
    </DialogFrame>
  );
}
