import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationEvent } from '@/core/events';

export type NotificationPermission = 'granted' | 'denied' | 'unasked';

export interface NotificationListeners {
  /** A push has come while the app is open. Return false if it was shown before. */
  claim(eventId: string): boolean;
  onTap(eventId: string): void;
}

/** The system's notifications. */
export interface Notifier {
  permission(): Promise<NotificationPermission>;
  ask(): Promise<NotificationPermission>;
  /** False if the system would not show it. */
  show(event: NotificationEvent): Promise<boolean>;
  /** Also reports the tap that started the app. Returns a way to stop. */
  listen(listeners: NotificationListeners): () => void;
  /** Null where an app cannot open its settings. */
  openSettings: (() => Promise<void>) | null;
}

/** A channel's importance is fixed once it exists, so each kind has had its own from the start. */
const CHANNELS: Record<NotificationEvent['kind'], Notifications.NotificationChannelInput> = {
  official: {
    name: 'Official warnings',
    description: 'Warnings, watches and advisories from the National Weather Service',
    importance: Notifications.AndroidImportance.MAX,
  },
  custom: {
    name: 'Custom alerts',
    description: 'The forecast has crossed one of your thresholds',
    importance: Notifications.AndroidImportance.HIGH,
  },
};

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    Object.entries(CHANNELS).map(([id, channel]) =>
      Notifications.setNotificationChannelAsync(id, channel),
    ),
  );
}

function toPermission({
  granted,
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  // Android 13 reports "denied" before it has ever asked.
  return status === 'undetermined' || canAskAgain ? 'unasked' : 'denied';
}

const eventIdOf = ({ request }: Notifications.Notification): string =>
  String(request.content.data?.eventId ?? request.identifier);

export const notifier: Notifier = {
  async permission() {
    await createChannels();
    return toPermission(await Notifications.getPermissionsAsync());
  },

  async ask() {
    // Android shows no prompt until a channel exists.
    await createChannels();
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  async show({ id, kind, title, body }) {
    if ((await notifier.permission()) !== 'granted') return false;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        data: { eventId: id, polled: true },
        interruptionLevel: kind === 'official' ? 'timeSensitive' : 'active',
      },
      trigger: Platform.OS === 'android' ? { channelId: kind } : null,
    });
    return true;
  },

  listen({ claim, onTap }) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const show =
          notification.request.content.data?.polled === true || claim(eventIdOf(notification));
        return {
          shouldShowBanner: show,
          shouldShowList: show,
          shouldPlaySound: show,
          shouldSetBadge: false,
        };
      },
    });
    const answer = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onTap(eventIdOf(response.notification));
    };
    answer(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(answer);
    return () => taps.remove();
  },

  openSettings: () => Linking.openSettings(),
};
