import { useSessionStore } from '../stores/sessionStore';
import { callFunction } from './callableService';
import { getSyncEngine } from './session/familySession';

// The session follows `User.familyId`, so the app opens the family when the server has set it.

export function createFamily({ displayName }) {
  useSessionStore.setState({ isCreatingFamily: true });
  return callFunction('createFamily', { displayName });
}

export function joinFamily({ displayName, code }) {
  useSessionStore.setState({ isCreatingFamily: false });
  return callFunction('joinFamily', { displayName, code });
}

/** The server refuses the request when `isLastMember`, which the user confirmed, is outdated. */
export function leaveFamily({ isLastMember }) {
  return callFunction('leaveFamily', { isLastMember });
}

export function rotateFamilyCode() {
  return callFunction('rotateFamilyCode');
}

export function updateHourlyRate(family, hourlyRateJpy) {
  getSyncEngine().updateRecord('families', family, { hourlyRateJpy });
}
