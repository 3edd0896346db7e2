import * as Haptics from 'expo-haptics';

export const haptics = {
  notifySuccess() {
    // A phone without a vibration motor rejects, and the action has succeeded all the same.
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => {});
  },
};
