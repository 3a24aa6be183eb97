import { useLocalStateStore } from '../stores/localStateStore';
import { useSessionStore } from '../stores/sessionStore';
import { getSyncEngine } from './session/familySession';

/** `refId` and `subject` identify the record that the thank-you is for. Returns the new record. */
export function createThankYou({ toId, note, refId = null, subject = null }) {
  const fromId = useSessionStore.getState().uid;
  const fields = { fromId, toId, note, at: Date.now(), refId, subject };
  return getSyncEngine().createRecord('thankYous', fields);
}

export function updateThankYouNote(thankYou, note) {
  getSyncEngine().updateRecord('thankYous', thankYou, { note });
}

export function deleteThankYou(thankYou) {
  getSyncEngine().deleteRecord('thankYous', thankYou);
}

/**
 * Stores `getStatus(thankYou)`, 'announced' or 'read', for each recently received thank-you on this
 * phone. It replaces the earlier statuses, which keeps the stored value small.
 */
export function setThankYouStatuses(thankYous, getStatus) {
  const entries = thankYous.map((thankYou) => [thankYou.id, getStatus(thankYou)]);
  useLocalStateStore.setState({ thankYouStatuses: Object.fromEntries(entries) });
}
