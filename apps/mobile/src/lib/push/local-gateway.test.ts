import * as Notifications from 'expo-notifications';

import { pushGateway } from './local-gateway';

const message = { id: 'expiring-1', title: 'About to expire', body: 'Volvo FH', path: '/my-ads' };
const tap = (path) => ({ notification: { request: { content: { data: { path } } } } });

beforeEach(() => jest.clearAllMocks());

test('reminders replace the waiting ones and are scheduled for their time', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  await pushGateway.remind([{ ...message, at: '2027-02-01T09:00:00Z' }]);
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'expiring-1',
    content: { title: 'About to expire', body: 'Volvo FH', data: { path: '/my-ads' } },
    trigger: { type: 'date', channelId: 'notices', date: new Date('2027-02-01T09:00:00Z') },
  });
});

test('nothing is raised without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  await pushGateway.raise(message);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a listener hears the tap that started the app, then later ones', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(tap('/ads/1'));
  pushGateway.onMessage(listener);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](tap('/my-ads'));
  expect(listener.mock.calls).toEqual([[{ path: '/ads/1' }], [{ path: '/my-ads' }]]);
});

test.each([
  [{ status: 'granted', granted: true }, true],
  [{ status: 'denied', granted: false, canAskAgain: false }, false],
])('registering makes the channel before it asks, and %j gives %s', async (answer, isAllowed) => {
  const { requestPermissionsAsync: ask, setNotificationChannelAsync: makeChannel } = Notifications;
  ask.mockResolvedValue(answer);
  expect(await pushGateway.register()).toBe(isAllowed);
  expect(makeChannel.mock.invocationCallOrder[0]).toBeLessThan(ask.mock.invocationCallOrder[0]);
});

test('signing out takes away both the waiting and the shown notifications', async () => {
  await pushGateway.unregister();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
