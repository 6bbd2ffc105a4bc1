import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@/services/notifications';
import { createPressRelay } from '@/services/pressRelay';
import { colors } from '@/theme';

const CHANNEL = {
  id: 'expiry-alerts',
  name: 'Expiry alerts',
  description: 'Supplies that expire soon or today',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const ANDROID_12_API_LEVEL = 31;
const ANDROID_13_API_LEVEL = 33;

function isAndroidAtLeast(apiLevel: number): boolean {
  return Platform.OS === 'android' && Platform.Version >= apiLevel;
}

async function getPermission(
  status: AuthorizationStatus,
): Promise<NotificationPermission> {
  if (status === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (status === AuthorizationStatus.DENIED) {
    // Android 13 reports DENIED before the first prompt too.
    return isAndroidAtLeast(ANDROID_13_API_LEVEL) ? 'undetermined' : 'denied';
  }
  return (await notifee.isChannelBlocked(CHANNEL.id)) ? 'denied' : 'granted';
}

function convertToHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/\n/g, '<br>');
}

function buildNotification({
  id,
  title,
  body,
}: LocalNotification): Notification {
  if (Platform.OS === 'ios') {
    return { id, title, body, ios: { sound: 'default' } };
  }
  // Notifee parses the text of an Android notification as HTML.
  const htmlBody = convertToHtml(body);
  return {
    id,
    title: convertToHtml(title),
    body: htmlBody,
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      color: colors.primary,
      // Without a pressAction, a press does not open the app.
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: htmlBody },
    },
  };
}

/** Call at module level: Android delivers background events before React mounts. */
export function createNativeNotifications(): Notifications {
  const pressRelay = createPressRelay();
  let lastPressedId: string | undefined;

  // One press can arrive as an event and as the initial notification. A press
  // dismisses its notification, so a repeated id is always a duplicate.
  function reportPress(id: string | undefined): void {
    if (id !== undefined && id !== lastPressedId) {
      lastPressedId = id;
      pressRelay.publish(id);
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      reportPress(detail.notification?.id);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    async getSettings() {
      const { authorizationStatus, android } =
        await notifee.getNotificationSettings();
      return {
        permission: await getPermission(authorizationStatus),
        isExact: android.alarm !== AndroidNotificationSetting.DISABLED,
        hasDeliveryRestrictions: isAndroidAtLeast(ANDROID_12_API_LEVEL),
      };
    },
    async requestPermission() {
      await notifee.requestPermission({ badge: false, carPlay: false });
    },
    getPendingIds: () => notifee.getTriggerNotificationIds(),
    async schedule(notification, isExact) {
      // Creating an existing channel keeps the user's settings for it.
      await notifee.createChannel(CHANNEL);
      await notifee.createTriggerNotification(buildNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.timestamp,
        // The default WorkManager trigger is late under Doze.
        alarmManager: {
          type: isExact
            ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
            : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
        },
      });
    },
    cancelPending: ids => notifee.cancelTriggerNotifications(ids),
    dismissDelivered: () => notifee.cancelDisplayedNotifications(),
    openExactAlarmSettings: () =>
      notifee.openAlarmPermissionSettings().catch(console.warn),
    subscribeToPress(listener) {
      // Read here because Android takes it from the activity, which exists by now.
      notifee
        .getInitialNotification()
        .then(initial => reportPress(initial?.notification.id))
        .catch(console.warn);
      return pressRelay.subscribe(listener);
    },
  };
}
