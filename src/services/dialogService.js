import { useDialogStore } from '../stores/dialogStore';

/**
 * Shows a dialog, and resolves to true when the user confirms. `options` are `title`, `message`,
 * `confirmLabel`, and optionally `cancelLabel` and `isDestructive` (true by default).
 */
export function requestConfirmation(options) {
  useDialogStore.getState().request?.answer(false);
  return new Promise((resolve) => {
    const answer = (isConfirmed) => {
      useDialogStore.setState({ request: null });
      resolve(isConfirmed);
    };
    useDialogStore.setState({ request: { isDestructive: true, ...options, answer } });
  });
}
