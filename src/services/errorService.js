import i18next from 'i18next';
import { showToast } from './toastService';

const NETWORK_ERROR_CODES = [
  'auth/network-request-failed',
  'functions/deadline-exceeded',
  // The callable client reports a failed fetch as 'internal'.
  'functions/internal',
  'functions/unavailable',
  'unavailable',
];

/** Records a failure that the user cannot act on. */
export function logError(error) {
  console.warn(error);
}

/** Returns the sentence that explains `error` to the user. */
export function getErrorMessage(error) {
  const fallbackKey = NETWORK_ERROR_CODES.includes(error.code)
    ? 'errors.network'
    : 'errors.unknown';
  return i18next.t([`errors.${error.details?.reason}`, fallbackKey]);
}

export function showErrorToast(error) {
  showToast({ kind: 'error', message: getErrorMessage(error) });
}
