import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export interface Push {
  /** `none`: this host has no pushes, and the inbox is all there is. */
  permission(options: { ask: boolean }): Promise<'granted' | 'denied' | 'undetermined' | 'none'>;
  token(): Promise<string>;
  /** Also for the tap that launched the app. Returns a function that stops listening. */
  listen(handlers: { onTap(data: unknown): void; onArrive(): void }): () => void;
}

export const push: Push = {
  async permission({ ask }) {
    // Android 13 shows its dialog only once a channel exists.
    if (ask && Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync('default', {
        name: 'Wine Events',
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    return (await (ask ? Notifications.requestPermissionsAsync() : Notifications.getPermissionsAsync()))
      .status;
  },
  token: async () => (await Notifications.getExpoPushTokenAsync()).data,
  listen({ onTap, onArrive }) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    const open = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data);
    };
    open(Notifications.getLastNotificationResponse());
    const listeners = [
      Notifications.addNotificationResponseReceivedListener(open),
      Notifications.addNotificationReceivedListener(onArrive),
    ];
    return () => {
      for (const listener of listeners) listener.remove();
    };
  },
};
