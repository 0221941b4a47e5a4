import * as Notifications from 'expo-notifications';

import type { NotificationPermission, NotificationTap, SystemNotifier } from '../../types/push';
import { getSubjectKey } from '../../utils/notifications/pushSubject';

const CHANNEL_ID = 'alerts';

// Without a handler, a notification that is posted as the app comes to the foreground is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows its permission prompt only once a channel exists. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Trips, tanks and messages',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const nativeNotifier: SystemNotifier = {
  async getPermission(): Promise<NotificationPermission> {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'requestable' : 'blocked';
  },

  // A refusal is `blocked` whatever `canAskAgain` says: Android 12 and older have no prompt at all.
  async requestPermission(): Promise<NotificationPermission> {
    await createChannel();
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? 'granted' : 'blocked';
  },

  async show(message, userId): Promise<void> {
    const { type, subjectId, title, body } = message;
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: getSubjectKey(message),
      content: {
        title,
        body,
        sound: true,
        data: { type, subjectId, userId } satisfies NotificationTap,
      },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  subscribeToTaps(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      // Otherwise the next subscriber would open the same subject again.
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data as unknown as NotificationTap);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
