import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { SECOND_MS } from '../constants/time';

const TOAST_DURATION_MS = 5 * SECOND_MS;

// The library's own timer never hides a toast that is being touched when it fires.
let hideTimer = null;
let deferredToast = null;

function resetToastState() {
  clearTimeout(hideTimer);
  hideTimer = null;
  deferredToast = null;
}

function handleHide() {
  const toast = deferredToast;
  resetToastState();
  if (toast) {
    showToast(toast);
  }
}

/** Shows a toast for 5 s. `kind` is success, error or info; `actions` are `{ label, onPress }`. */
export function showToast({ kind = 'success', message, actions = [] }) {
  clearTimeout(hideTimer);
  hideTimer = setTimeout(() => Toast.hide(), TOAST_DURATION_MS);
  Toast.show({
    type: 'app',
    autoHide: false,
    props: { kind, message, actions },
    onHide: handleHide,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows a toast after the visible one, so that an incoming notification does not replace an Undo. */
export function showToastWhenIdle(toast) {
  if (hideTimer !== null) {
    deferredToast = toast;
  } else {
    showToast(toast);
  }
}

/** Hides the visible toast and drops a deferred one. */
export function hideToast() {
  resetToastState();
  Toast.hide();
}
