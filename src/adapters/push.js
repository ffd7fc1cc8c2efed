import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../i18n';

function getLink(response) {
  return response.notification.request.content.data?.link;
}

export const devicePush = {
  /** Resolves to 'granted', 'denied' or 'undetermined', as does `requestPermission`. */
  getPermission: async () => (await Notifications.getPermissionsAsync()).status,

  async requestPermission() {
    // Android 13 shows its prompt only once the app has a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync('default', {
        name: i18n.t('notifications.title'),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return (await Notifications.requestPermissionsAsync()).status;
  },

  /** Resolves to null in Expo Go on Android and in a build without push credentials. */
  async getToken() {
    try {
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      return { platform: type, token: data };
    } catch {
      return null;
    }
  },

  /** `onOpen(link)` is also called for the tap that started the app. */
  subscribe({ onOpen, onReceive }) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      onOpen(getLink(response));
    }
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(handleResponse),
      Notifications.addNotificationReceivedListener(onReceive),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
