import { useEffect } from 'react';
import { requestReminderPermission, selectReminderKinds } from '../services/vaccineReminderService';
import { useLocalStateStore } from '../stores/localStateStore';
import { useNotificationStore } from '../stores/notificationStore';
import { usePreferencesStore } from '../stores/preferencesStore';

/** Returns `{ permissionStatus, isEnabled, hasRequested }` for the vaccine reminders. */
export function useReminderPermission() {
  return {
    permissionStatus: useNotificationStore((state) => state.permissionStatus),
    isEnabled: usePreferencesStore((state) => selectReminderKinds(state).length > 0),
    hasRequested: useLocalStateStore((state) => state.hasRequestedReminderPermission === true),
  };
}

/** Shows the system's prompt once, as soon as there is a dose to remind of. */
export function useReminderPrompt(hasUpcomingDose) {
  const { permissionStatus, isEnabled, hasRequested } = useReminderPermission();
  const shouldPrompt =
    hasUpcomingDose && isEnabled && !hasRequested && permissionStatus === 'undetermined';

  useEffect(() => {
    if (shouldPrompt) {
      requestReminderPermission();
    }
  }, [shouldPrompt]);
}
