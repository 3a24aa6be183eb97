import pLimit from 'p-limit';
import { describeReminder } from '../i18n/vaccineText';
import { selectRecord, selectRecords } from '../stores/familyDataSelectors';
import { useFamilyDataStore } from '../stores/familyDataStore';
import { useLocalStateStore } from '../stores/localStateStore';
import { useNotificationStore } from '../stores/notificationStore';
import { usePreferencesStore } from '../stores/preferencesStore';
import { useSessionStore } from '../stores/sessionStore';
import { planVaccineReminders } from '../utils/vaccineReminders';
import { logError } from './errorService';
import { getServices } from './serviceRegistry';
import { getSyncEngine } from './session/familySession';

const runExclusively = pLimit(1);

/** Returns the kinds of reminder that the preferences enable. */
export function selectReminderKinds(preferences) {
  return [
    preferences.isVaccineAdvanceReminderEnabled && 'advance',
    preferences.isVaccineDueReminderEnabled && 'due',
  ].filter(Boolean);
}

async function refreshPermissionStatus() {
  const permissionStatus = await getServices().push.getPermissionStatus();
  useNotificationStore.setState({ permissionStatus });
  return permissionStatus;
}

function listNotifications() {
  const state = useFamilyDataStore.getState();
  const reminders = planVaccineReminders({
    children: selectRecords(state, 'children'),
    vaccineRecords: selectRecords(state, 'vaccineRecords'),
    kinds: selectReminderKinds(usePreferencesStore.getState()),
    now: Date.now(),
  });
  return reminders.map((reminder) => ({
    id: `vaccines-${reminder.date}`,
    at: reminder.at,
    data: { type: 'vaccines', childId: reminder.notices[0].child.id },
    ...describeReminder(reminder),
  }));
}

async function replaceNotifications() {
  const { push } = getServices();
  const engine = getSyncEngine();
  const isSessionOpen = () => engine !== undefined && getSyncEngine() === engine;
  const isGranted = (await refreshPermissionStatus()) === 'granted';
  if (!isSessionOpen()) {
    return;
  }
  const notifications = isGranted ? listNotifications() : [];
  await push.cancelAll();
  for (const notification of notifications) {
    if (isSessionOpen()) {
      await push.schedule(notification).catch(logError);
    }
  }
  if (!isSessionOpen()) {
    // The last `schedule` call may have finished after the session's own `cancelAll`.
    await push.cancelAll();
  }
}

/** Replaces the scheduled reminders with those that the stores call for, one run at a time. */
export function rescheduleVaccineReminders() {
  // A run that has not started yet will read the same state.
  if (runExclusively.pendingCount === 0) {
    runExclusively(replaceNotifications).catch(logError);
  }
}

/** Stores this phone's push token in the profile. It prompts only if permission is undetermined. */
export async function registerPushToken() {
  const engine = getSyncEngine();
  const pushToken = await getServices().push.register();
  const { uid } = useSessionStore.getState();
  const me = selectRecord(useFamilyDataStore.getState(), 'users', uid);
  if (pushToken && me && getSyncEngine() === engine) {
    engine.updateRecord('users', me, { pushToken });
  }
}

/** Shows the system's permission prompt. */
export async function requestReminderPermission() {
  const engine = getSyncEngine();
  await registerPushToken().catch(logError);
  if (getSyncEngine() === engine) {
    useLocalStateStore.setState({ hasRequestedReminderPermission: true });
    rescheduleVaccineReminders();
  }
}

export function openNotificationSettings() {
  return getServices().push.openSettings().catch(logError);
}
