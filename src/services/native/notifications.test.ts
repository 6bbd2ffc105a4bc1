import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNativeNotifications } from './notifications';

jest.mock('@notifee/react-native', () => {
  const libraryMock = jest.requireActual('@notifee/react-native/jest-mock');
  return {
    ...libraryMock,
    __esModule: true,
    // The library's mock omits this method.
    default: { ...libraryMock.default, openAlarmPermissionSettings: jest.fn() },
  };
});

const library = jest.mocked(notifee);

const alert = {
  id: 'expiry-2027-04-01',
  timestamp: 1_806_570_000_000,
  title: 'Salt & <pepper> expires today',
  body: 'Salt: today\nRice: tomorrow',
};

const pressEvent: Event = {
  type: EventType.PRESS,
  detail: { notification: { id: alert.id } },
};

function mockPlatform(os: 'ios' | 'android', version: string | number): void {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function mockSettings(
  authorizationStatus: AuthorizationStatus,
  alarm = AndroidNotificationSetting.ENABLED,
): void {
  library.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm },
  } as NotificationSettings);
}

function mockInitialNotification(): void {
  library.getInitialNotification.mockResolvedValue({
    notification: { id: alert.id },
    pressAction: { id: 'default' },
  });
}

function emitForegroundEvent(event: Event): void {
  library.onForegroundEvent.mock.lastCall?.[0](event);
}

function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

beforeEach(() => {
  jest.clearAllMocks();
  library.getInitialNotification.mockResolvedValue(null);
  library.isChannelBlocked.mockResolvedValue(false);
});

describe('on iOS', () => {
  beforeEach(() => mockPlatform('ios', '18.0'));

  it.each([
    [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
    [AuthorizationStatus.DENIED, 'denied'],
    [AuthorizationStatus.AUTHORIZED, 'granted'],
    [AuthorizationStatus.PROVISIONAL, 'granted'],
  ])('maps authorizationStatus %d to %s', async (status, permission) => {
    mockSettings(status);

    expect(await createNativeNotifications().getSettings()).toEqual({
      permission,
      isExact: true,
      hasDeliveryRestrictions: false,
    });
  });

  it('schedules plain text with a sound', async () => {
    await createNativeNotifications().schedule(alert, true);

    expect(library.createTriggerNotification.mock.lastCall?.[0]).toEqual({
      id: 'expiry-2027-04-01',
      title: 'Salt & <pepper> expires today',
      body: 'Salt: today\nRice: tomorrow',
      ios: { sound: 'default' },
    });
  });
});

describe('on Android', () => {
  beforeEach(() => mockPlatform('android', 34));

  it.each([
    [32, 'denied'],
    [33, 'undetermined'],
  ])('maps DENIED on API level %d to %s', async (apiLevel, permission) => {
    mockPlatform('android', apiLevel);
    mockSettings(AuthorizationStatus.DENIED);

    expect(await createNativeNotifications().getSettings()).toMatchObject({
      permission,
    });
  });

  it('counts a blocked channel as denied', async () => {
    mockSettings(AuthorizationStatus.AUTHORIZED);
    library.isChannelBlocked.mockResolvedValue(true);

    expect(await createNativeNotifications().getSettings()).toMatchObject({
      permission: 'denied',
    });
  });

  it('reports a missing exact alarm permission', async () => {
    mockSettings(
      AuthorizationStatus.AUTHORIZED,
      AndroidNotificationSetting.DISABLED,
    );

    expect(await createNativeNotifications().getSettings()).toMatchObject({
      isExact: false,
    });
  });

  it.each([
    [30, false],
    [31, true],
  ])(
    'on API level %d, hasDeliveryRestrictions is %s',
    async (apiLevel, hasDeliveryRestrictions) => {
      mockPlatform('android', apiLevel);
      mockSettings(AuthorizationStatus.AUTHORIZED);

      expect(await createNativeNotifications().getSettings()).toMatchObject({
        hasDeliveryRestrictions,
      });
    },
  );

  it('creates the channel', async () => {
    await createNativeNotifications().schedule(alert, true);

    expect(library.createChannel.mock.lastCall?.[0].id).toBe('expiry-alerts');
  });

  it('sets the channel, the small icon and a pressAction', async () => {
    await createNativeNotifications().schedule(alert, true);

    expect(
      library.createTriggerNotification.mock.lastCall?.[0].android,
    ).toMatchObject({
      channelId: 'expiry-alerts',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    });
  });

  it('converts the text to HTML', async () => {
    await createNativeNotifications().schedule(alert, true);

    expect(library.createTriggerNotification.mock.lastCall?.[0]).toMatchObject({
      title: 'Salt &amp; &lt;pepper> expires today',
      body: 'Salt: today<br>Rice: tomorrow',
    });
  });

  it.each([
    [true, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    [false, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('when isExact is %s, uses alarm type %d', async (isExact, type) => {
    await createNativeNotifications().schedule(alert, isExact);

    expect(library.createTriggerNotification.mock.lastCall?.[1]).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: 1_806_570_000_000,
      alarmManager: { type },
    });
  });

  it('resolves when the exact alarm page does not open', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    library.openAlarmPermissionSettings.mockRejectedValue(
      new Error('No activity'),
    );

    await expect(
      createNativeNotifications().openExactAlarmSettings(),
    ).resolves.toBeUndefined();
  });
});

describe.each([
  ['ios', '18.0'],
  ['android', 34],
] as const)('on both platforms (%s)', (os, version) => {
  const listener = jest.fn();

  beforeEach(() => mockPlatform(os, version));

  it('cancels only the given pending ids', async () => {
    await createNativeNotifications().cancelPending([alert.id]);

    expect(library.cancelTriggerNotifications.mock.calls).toEqual([
      [['expiry-2027-04-01']],
    ]);
  });

  it('reports a foreground press', () => {
    createNativeNotifications().subscribeToPress(listener);

    emitForegroundEvent(pressEvent);

    expect(listener.mock.calls).toEqual([['expiry-2027-04-01']]);
  });

  it('ignores a dismissal', () => {
    createNativeNotifications().subscribeToPress(listener);

    emitForegroundEvent({ ...pressEvent, type: EventType.DISMISSED });

    expect(listener).not.toHaveBeenCalled();
  });

  it('buffers a background press until a listener subscribes', async () => {
    const notifications = createNativeNotifications();
    await library.onBackgroundEvent.mock.lastCall?.[0](pressEvent);

    notifications.subscribeToPress(listener);

    expect(listener.mock.calls).toEqual([['expiry-2027-04-01']]);
  });

  it('reports the notification that launched the app', async () => {
    mockInitialNotification();

    createNativeNotifications().subscribeToPress(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([['expiry-2027-04-01']]);
  });

  it('reports a press once when it arrives twice', async () => {
    mockInitialNotification();

    createNativeNotifications().subscribeToPress(listener);
    await flushPromises();
    emitForegroundEvent(pressEvent);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not replay a press to a later listener', () => {
    const notifications = createNativeNotifications();
    emitForegroundEvent(pressEvent);
    const unsubscribe = notifications.subscribeToPress(() => {});
    unsubscribe();

    notifications.subscribeToPress(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});
