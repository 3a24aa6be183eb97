import { useDialogStore } from '../stores/dialogStore';

export function cancelDialog() {
  useDialogStore.getState().request?.onAnswer(false);
}

/**
 * Shows a dialog, and resolves to true when the user confirms. `options` are `title`, `message`,
 * `confirmLabel`, and optionally `cancelLabel` and `isDestructive` (true by default).
 */
export function requestConfirmation(options) {
  cancelDialog();
  return new Promise((resolve) => {
    const onAnswer = (isConfirmed) => {
      useDialogStore.setState({ request: null });
      resolve(isConfirmed);
    };
    useDialogStore.setState({ request: { isDestructive: true, ...options, onAnswer } });
  });
}
