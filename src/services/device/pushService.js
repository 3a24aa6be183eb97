import * as Notifications from 'expo-notifications';
import i18next from 'i18next';
import { Linking } from 'react-native';

const CHANNEL_ID = 'reminders';

/** Android 13 reports 'denied' before the first prompt too, so `canAskAgain` tells them apart. */
function toPermissionStatus({ granted, canAskAgain, status }) {
  if (granted) {
    return status === 'denied' ? 'denied' : 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android needs a channel before the permission prompt. On iOS this does nothing. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18next.t('common.reminders'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** The PushService of a phone: local notifications through expo-notifications. */
export function createPushService() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Without a sound, Android shows no banner.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    /** Resolves to 'granted', 'denied' or 'undetermined'. */
    async getPermissionStatus() {
      return toPermissionStatus(await Notifications.getPermissionsAsync());
    },

    /** Asks for permission, and resolves to the device's push token or null. */
    async register() {
      await createChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      if (!granted) {
        return null;
      }
      // The request fails offline and in Expo Go; local notifications work without a token.
      return Notifications.getDevicePushTokenAsync().then(
        (token) => token.data,
        () => null,
      );
    },

    async schedule({ id, title, body, at, data }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

    /** Removes delivered notifications, which name a child, from the notification tray. */
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),

    /** Opens the app's page in the system settings, where a denied permission can be granted. */
    openSettings: () => Linking.openSettings(),

    /** Calls `onOpen(data)` for a tapped notification, also for the one that started the app. */
    subscribeToOpens(onOpen) {
      const handleResponse = (response) => {
        if (response) {
          Notifications.clearLastNotificationResponse();
          onOpen(response.notification.request.content.data);
        }
      };
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
