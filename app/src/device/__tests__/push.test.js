import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { push } from '../push';

const MESSAGE = { title: 'New job', body: 'Mill Lane Depot' };

test('Android gets its channel before the permission is asked for', async () => {
  const steps = [];
  Notifications.setNotificationChannelAsync.mockImplementation(() =>
    steps.push('channel'),
  );
  Notifications.requestPermissionsAsync.mockImplementation(() =>
    steps.push('permission'),
  );

  await push.ask();

  expect(steps).toEqual(
    Platform.select({
      android: ['channel', 'permission'],
      ios: ['permission'],
    }),
  );
});

test('a message shows at once', async () => {
  await push.show(MESSAGE);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: MESSAGE,
    trigger: { channelId: 'schedule' },
  });
});

test('without the permission, a message is dropped', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await push.show(MESSAGE);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});
