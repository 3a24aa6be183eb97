import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { SECOND_MS } from '../constants/time';

const TOAST_DURATION_MS = 5 * SECOND_MS;

let isToastVisible = false;
let deferredToast = null;

function handleHide() {
  const toast = deferredToast;
  isToastVisible = false;
  deferredToast = null;
  if (toast) {
    showToast(toast);
  }
}

/** Shows a toast for 5 s. `kind` is success, error or info; `actions` are `{ label, onPress }`. */
export function showToast({ kind = 'success', message, actions = [] }) {
  isToastVisible = true;
  Toast.show({
    type: 'app',
    visibilityTime: TOAST_DURATION_MS,
    props: { kind, message, actions },
    onHide: handleHide,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows a toast after the visible one, so that news does not replace an Undo. */
export function showToastWhenIdle(toast) {
  if (isToastVisible) {
    deferredToast = toast;
  } else {
    showToast(toast);
  }
}

/** Hides the visible toast and drops a deferred one. */
export function hideToast() {
  isToastVisible = false;
  deferredToast = null;
  Toast.hide();
}
