import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL = 'schedule';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Local notifications only: no push service is involved. */
export const push = {
  async ask() {
    // Android asks for the permission only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: 'Schedule changes',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    await Notifications.requestPermissionsAsync();
  },

  async show(content) {
    const { granted } = await Notifications.getPermissionsAsync();
    if (granted)
      await Notifications.scheduleNotificationAsync({
        content,
        trigger: { channelId: CHANNEL },
      });
  },

  clear: () => Notifications.dismissAllNotificationsAsync(),
};
