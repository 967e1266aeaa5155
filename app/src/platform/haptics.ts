import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export function buzz(kind: keyof typeof NotificationFeedbackType): void {
  notificationAsync(NotificationFeedbackType[kind]).catch(() => {});
}
