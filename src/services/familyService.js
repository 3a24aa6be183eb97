import { useSessionStore } from '../stores/sessionStore';
import { callFunction } from './callableService';

// The session follows `User.familyId`, so the app opens the family when the server has set it.

export function createFamily({ displayName }) {
  useSessionStore.setState({ isCreatingFamily: true });
  return callFunction('createFamily', { displayName });
}

export function joinFamily({ displayName, code }) {
  useSessionStore.setState({ isCreatingFamily: false });
  return callFunction('joinFamily', { displayName, code });
}
