import * as Notifications from 'expo-notifications';
import { i18n } from '@/lang';

/** Shown on the lock screen, so it says that something happened and never what or to whom. */
export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

const CHANNEL = 'cases';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: true,
  }),
});

export async function askToNotify(): Promise<boolean> {
  // Android 13 shows its question only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('shell.alertChannel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function notify({ id, title, body, path }: LocalNotification): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { path } },
    trigger: { channelId: CHANNEL },
  });
}

export async function setBadge(count: number): Promise<void> {
  await Notifications.setBadgeCountAsync(count);
}

export async function clearNotifications(): Promise<void> {
  await Promise.all([Notifications.dismissAllNotificationsAsync(), setBadge(0)]);
}

/** Also reports the tap that started the app. */
export function watchNotificationTaps(open: (path: string) => void): () => void {
  const handle = (response: Notifications.NotificationResponse | null): void => {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    Notifications.clearLastNotificationResponse();
    open(path);
  };
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
