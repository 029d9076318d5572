import * as Notifications from 'expo-notifications';

import { i18n } from '../i18n';
import type { LocalPushGateway, PushMessage } from './gateway';

const channelId = 'notices';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function schedule(
  { id, title, body, path }: PushMessage,
  trigger: Notifications.NotificationTriggerInput,
) {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { path } },
    trigger,
  });
}

export const pushGateway: LocalPushGateway = {
  async register() {
    // Android 13 shows its permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(channelId, {
      name: i18n.t('inbox:channel'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  onMessage(listener) {
    function deliver(response: Notifications.NotificationResponse | null) {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener({ path });
    }
    // The tap that started the app came before anything could listen.
    deliver(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
    return () => subscription.remove();
  },

  async unregister() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  raise: (message) => schedule(message, { channelId }),

  async remind(reminders) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    await Promise.all(
      reminders.map((reminder) => schedule(reminder, { type, channelId, date: new Date(reminder.at) })),
    );
  },
};
