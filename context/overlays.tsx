import { Dialog, type DialogOptions } from '@/components/dialog/Dialog';
import { InputDialog, type InputDialogOptions } from '@/components/inputDialog/InputDialog';
import { LoadingOverlay } from '@/components/loading/LoadingOverlay';
import { Sheet, type SheetOptions } from '@/components/sheet/Sheet';
import { Toast, type ToastTone } from '@/components/toast/Toast';
import type { Services } from '@/services/interfaces';

import { findTopmostModal, type CloseOverlay, type OverlayStack } from './overlayStack';

export interface UserMessage {
  title: string;
  message: string;
}

interface ConfirmOptions extends UserMessage {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Each `show` promise resolves to null when the user dismisses the overlay. */
export interface Overlays {
  showDialog<const ActionId extends string>(
    options: DialogOptions<ActionId>,
  ): Promise<ActionId | null>;
  showInputDialog(options: InputDialogOptions): Promise<string | null>;
  showSheet<const ActionId extends string>(
    options: SheetOptions<ActionId>,
  ): Promise<ActionId | null>;
  /** A dialog with one button. */
  showMessage(message: UserMessage): Promise<void>;
  /** Explains a denied permission, with a button that opens the system settings. */
  showPermissionDialog(message: UserMessage): Promise<void>;
  /** Resolves to whether the user confirmed. */
  confirmAction(options: ConfirmOptions): Promise<boolean>;
  /** Replaces the visible toast. */
  showToast(message: string, tone?: ToastTone): void;
  /** Mounts the loading overlay, runs `task`, and closes the overlay when `task` settles. */
  runWithLoading<Result>(message: string, task: () => Promise<Result>): Promise<Result>;
  /** Handles Android Back. Returns false when no modal overlay is open. */
  dismissTopOverlay(): boolean;
}

export function createOverlays(
  { store, openOverlay }: OverlayStack,
  services: Pick<Services, 'openSystemSettings'>,
): Overlays {
  let toastController: AbortController | undefined;

  const overlays: Overlays = {
    showDialog: (options) =>
      openOverlay({
        isModal: true,
        render: (presence, close) => <Dialog {...options} presence={presence} onClose={close} />,
      }),

    showSheet: (options) =>
      openOverlay({
        isModal: true,
        render: (presence, close) => <Sheet {...options} presence={presence} onClose={close} />,
      }),

    showInputDialog(options) {
      let typedText = options.initialValue;

      function handleChangeText(text: string): void {
        typedText = text;
        options.onChangeText?.(text);
      }

      async function dismissDialog(close: CloseOverlay<string>): Promise<void> {
        const canClose =
          typedText === options.initialValue ||
          (await overlays.confirmAction({
            title: 'Discard what you typed?',
            message: 'Your changes to the text will be lost.',
            cancelLabel: 'Keep typing',
            confirmLabel: 'Discard',
            isDestructive: true,
          }));
        if (canClose) close(null);
      }

      return openOverlay<string>({
        isModal: true,
        onDismiss: (close) => void dismissDialog(close),
        render: (presence, close) => (
          <InputDialog
            {...options}
            presence={presence}
            onChangeText={handleChangeText}
            onClose={close}
            onDismiss={() => void dismissDialog(close)}
          />
        ),
      });
    },

    async showMessage(message) {
      await overlays.showDialog({ ...message, actions: [{ id: 'ok', label: 'OK' }] });
    },

    async showPermissionDialog(message) {
      const options = { ...message, cancelLabel: 'Not now', confirmLabel: 'Open settings' };
      if (await overlays.confirmAction(options)) await services.openSystemSettings();
    },

    async confirmAction({ confirmLabel, cancelLabel = 'Cancel', isDestructive, ...message }) {
      const actionId = await overlays.showDialog({
        ...message,
        actions: [
          { id: 'cancel', label: cancelLabel, variant: 'text' },
          {
            id: 'confirm',
            label: confirmLabel,
            variant: isDestructive ? 'destructive' : 'primary',
          },
        ],
      });
      return actionId === 'confirm';
    },

    showToast(message, tone = 'info') {
      toastController?.abort();
      toastController = new AbortController();
      void openOverlay({
        isModal: false,
        signal: toastController.signal,
        render: (presence, close) => (
          <Toast message={message} tone={tone} presence={presence} onClose={close} />
        ),
      });
    },

    async runWithLoading(message, task) {
      const controller = new AbortController();
      await new Promise<void>((resolve) => {
        void openOverlay({
          isModal: true,
          signal: controller.signal,
          // `task` cannot be cancelled, so Android Back is consumed without effect.
          onDismiss: () => undefined,
          render: (presence) => (
            <LoadingOverlay message={message} presence={presence} onMount={resolve} />
          ),
        });
      });
      try {
        return await task();
      } finally {
        controller.abort();
      }
    },

    dismissTopOverlay() {
      const topmostModal = findTopmostModal(store.getState().entries);
      topmostModal?.dismiss();
      return topmostModal !== undefined;
    },
  };
  return overlays;
}
