import * as Notifications from 'expo-notifications';
import i18next from 'i18next';

const CHANNEL_ID = 'reminders';

function toPermissionStatus({ granted, canAskAgain, status }) {
  if (granted) {
    return 'granted';
  }
  return status === 'undetermined' && canAskAgain ? 'undetermined' : 'denied';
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
      shouldPlaySound: false,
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
        content: { title, body, data },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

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
