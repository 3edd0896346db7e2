import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// The server names this channel in every FCM message.
const ANDROID_CHANNEL_ID = 'default';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: Platform.OS === 'android',
    shouldSetBadge: false,
  }),
});

function getStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Claims, budgets and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/**
 * Android pauses the app for a request even when the permission is already granted. The app
 * registers on each return to the foreground, so an unconditional request would never stop.
 */
async function ensurePermission() {
  if ((await Notifications.getPermissionsAsync()).granted) return true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

export const pushGateway = {
  /** @returns {Promise<'granted' | 'denied' | 'undetermined'>} 'undetermined' if it can be asked for. */
  getPermission: async () => getStatus(await Notifications.getPermissionsAsync()),

  /** Asks for permission if needed. Returns the APNs or FCM token, or null when refused. */
  async register() {
    // Android 13 shows its permission prompt only once a channel exists.
    await createAndroidChannel();
    const isGranted = await ensurePermission();
    return isGranted ? (await Notifications.getDevicePushTokenAsync()).data : null;
  },

  /**
   * Calls `listener` with {data, isTapped} when a notification arrives in the foreground or is
   * tapped, including the tap that launched the app. Returns the unsubscribe function.
   */
  onMessage(listener) {
    function handleTap(response) {
      Notifications.clearLastNotificationResponse();
      listener({ data: response.notification.request.content.data ?? {}, isTapped: true });
    }

    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        listener({ data: notification.request.content.data ?? {}, isTapped: false }),
      ),
      Notifications.addNotificationResponseReceivedListener(handleTap),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleTap(launchResponse);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  /** Removes the app's notifications from the notification centre, and any undelivered tap. */
  async dismissAll() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
  },
};
