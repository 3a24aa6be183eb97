import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { SECOND_MS } from '../constants/time';

const TOAST_DURATION_MS = 5 * SECOND_MS;

/** Shows a toast for 5 s. `kind` is success, error or info; `actions` are `{ label, onPress }`. */
export function showToast({ kind = 'success', message, actions = [] }) {
  Toast.show({ type: 'app', visibilityTime: TOAST_DURATION_MS, props: { kind, message, actions } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  Toast.hide();
}
