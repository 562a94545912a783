import { resetModulesForPlatform } from './support/platform';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const NOW = new Date('2027-03-10T08:00:00Z');
const REMINDER_DATE = new Date('2027-03-10T09:30:00Z');
const FOREGROUND_EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';
const EVENT_TYPES = { dismissed: 0, press: 1, delivered: 3 };

const payload = {
  title: 'Job in 1 hour',
  body: 'Boiler <2> & pump',
  link: 'plantroom://jobs/1',
};
const notification = { id: 'job-1', data: payload };
const pressMessage = { id: 'job-1', event: 'pressed', payload };

jest.useFakeTimers({ now: NOW });

/** Notifee's JavaScript, with its validators, runs above a mocked native module. */
function createService(os: 'ios' | 'android') {
  resetModulesForPlatform(os);
  const { DeviceEventEmitter, NativeModules } = require('react-native');
  const native = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(null),
    createTriggerNotification: jest.fn().mockResolvedValue(null),
    cancelTriggerNotification: jest.fn().mockResolvedValue(null),
    cancelAllNotificationsWithIds: jest.fn().mockResolvedValue(null),
    getTriggerNotificationIds: jest.fn().mockResolvedValue(['job-1']),
    getInitialNotification: jest.fn().mockResolvedValue(null),
  };
  NativeModules.NotifeeApiModule = native;

  return {
    native,
    permissions: require('react-native-permissions'),
    push: require('@/services/device/native/pushService').createPushService(),
    emitEvent(type: keyof typeof EVENT_TYPES, eventName = FOREGROUND_EVENT) {
      DeviceEventEmitter.emit(eventName, {
        type: EVENT_TYPES[type],
        detail: { notification },
      });
    },
    async scheduleReminder(date = REMINDER_DATE) {
      await this.push.scheduleLocal('job-1', date, payload);
      const [content, trigger] = native.createTriggerNotification.mock.lastCall;
      return { content, trigger };
    },
    subscribe() {
      const listener = jest.fn();
      return { listener, unsubscribe: this.push.onMessage(listener) };
    },
  };
}

describe('register', () => {
  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'denied'],
  ])('the library status %s is %s', async (status, expected) => {
    const { push, permissions } = createService('ios');
    permissions.requestNotifications.mockResolvedValue({
      status,
      settings: {},
    });

    expect(await push.register()).toBe(expected);
  });

  test('creates the Android channel with a translated name', async () => {
    const { push, native } = createService('android');

    await push.register();

    expect(native.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'reminders', name: 'Reminders' }),
    );
  });
});

describe('scheduling', () => {
  test.each(['ios', 'android'] as const)(
    '%s schedules the payload at the given date',
    async os => {
      const { content, trigger } = await createService(os).scheduleReminder();

      expect(content).toMatchObject(notification);
      expect(trigger.timestamp).toBe(REMINDER_DATE.getTime());
    },
  );

  test.each([
    ['ios', 'Boiler <2> & pump'],
    ['android', 'Boiler &lt;2> &amp; pump'],
  ] as const)('%s displays markup characters as text', async (os, expected) => {
    const { content } = await createService(os).scheduleReminder();

    expect(content.body).toBe(expected);
  });

  test('a press on Android launches the app', async () => {
    const { content } = await createService('android').scheduleReminder();

    expect(content.android.pressAction.launchActivity).toBe('default');
  });

  test.each([true, false])(
    'alarmManager follows the exact alarm permission: %s',
    async isGranted => {
      const service = createService('android');
      service.permissions.canScheduleExactAlarms.mockResolvedValue(isGranted);

      const { trigger } = await service.scheduleReminder();

      expect('alarmManager' in trigger).toBe(isGranted);
    },
  );

  test('a past date is scheduled one second from now', async () => {
    const { trigger } = await createService('ios').scheduleReminder(
      new Date(0),
    );

    expect(trigger.timestamp).toBe(NOW.getTime() + 1000);
  });

  test('a native error rejects', async () => {
    const service = createService('ios');
    service.native.createTriggerNotification.mockRejectedValue(
      new Error('Source is not authorized'),
    );

    await expect(service.scheduleReminder()).rejects.toThrow('not authorized');
  });

  test('cancelLocal cancels the pending notification', async () => {
    const { push, native } = createService('ios');

    await push.cancelLocal('job-1');

    expect(native.cancelTriggerNotification).toHaveBeenCalledWith('job-1');
  });

  test('getScheduledIds returns the pending IDs', async () => {
    expect(await createService('ios').push.getScheduledIds()).toEqual([
      'job-1',
    ]);
  });
});

describe('onMessage', () => {
  test.each([FOREGROUND_EVENT, BACKGROUND_EVENT])(
    'reports a press from %s',
    eventName => {
      const service = createService('ios');
      const { listener } = service.subscribe();

      service.emitEvent('press', eventName);

      expect(listener.mock.calls).toEqual([[pressMessage]]);
    },
  );

  test('reports a delivery', () => {
    const service = createService('ios');
    const { listener } = service.subscribe();

    service.emitEvent('delivered');

    expect(listener).toHaveBeenCalledWith({
      ...pressMessage,
      event: 'delivered',
    });
  });

  test('ignores a dismissal', () => {
    const service = createService('ios');
    const { listener } = service.subscribe();

    service.emitEvent('dismissed');

    expect(listener).not.toHaveBeenCalled();
  });

  test('replays an earlier press to the first listener only', () => {
    const service = createService('ios');
    service.emitEvent('press');

    expect(service.subscribe().listener.mock.calls).toEqual([[pressMessage]]);
    expect(service.subscribe().listener).not.toHaveBeenCalled();
  });

  test('reports the press that launched the Android app once', async () => {
    const service = createService('android');
    service.native.getInitialNotification.mockResolvedValue({ notification });

    const { listener } = service.subscribe();
    await jest.advanceTimersByTimeAsync(0);
    expect(listener.mock.calls).toEqual([[pressMessage]]);

    service.emitEvent('press');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not repeat the launch press when a later sign-in subscribes', async () => {
    const service = createService('android');
    service.native.getInitialNotification.mockResolvedValue({ notification });
    const { listener } = service.subscribe();
    await jest.advanceTimersByTimeAsync(0);
    await service.scheduleReminder();

    service.subscribe();
    await jest.advanceTimersByTimeAsync(0);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports another press after the ID is scheduled again', async () => {
    const service = createService('ios');
    const { listener } = service.subscribe();
    service.emitEvent('press');

    await service.scheduleReminder();
    service.emitEvent('press');

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('reports nothing after unsubscribe', () => {
    const service = createService('ios');
    const { listener, unsubscribe } = service.subscribe();

    unsubscribe();
    service.emitEvent('delivered');

    expect(listener).not.toHaveBeenCalled();
  });
});
