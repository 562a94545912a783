import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  canScheduleExactAlarms,
  checkNotifications,
  openSettings,
  requestNotifications,
} from 'react-native-permissions';

import {
  permissionService,
  requestNotificationPermission,
} from '@/services/device/native/permissionService';

import { setPlatform } from './support/platform';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(async () => {
  setPlatform('ios');
  await createAsyncStorage('installation').clear();
});

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
] as const)(
  'before any request, the library status %s is %s',
  async (status, expected) => {
    jest.mocked(checkNotifications).mockResolvedValue({ status, settings: {} });

    expect(await permissionService.getNotificationStatus()).toBe(expected);
  },
);

test('after a refused request, the Android status "denied" is denied', async () => {
  const response = { status: 'denied', settings: {} } as const;
  jest.mocked(requestNotifications).mockResolvedValue(response);
  jest.mocked(checkNotifications).mockResolvedValue(response);

  await requestNotificationPermission();

  expect(await permissionService.getNotificationStatus()).toBe('denied');
});

test('iOS schedules exact alarms although the library function throws', async () => {
  jest
    .mocked(canScheduleExactAlarms)
    .mockRejectedValue(new Error('Only supported by Android 12 and above'));

  expect(await permissionService.canScheduleExactAlarms()).toBe(true);
});

test('Android reports a missing exact alarm permission', async () => {
  setPlatform('android');
  jest.mocked(canScheduleExactAlarms).mockResolvedValue(false);

  expect(await permissionService.canScheduleExactAlarms()).toBe(false);
});

test.each([
  ['openSettings', 'application'],
  ['openExactAlarmSettings', 'alarms'],
] as const)('%s opens the %s settings', async (methodName, expected) => {
  await permissionService[methodName]();

  expect(openSettings).toHaveBeenLastCalledWith(expected);
});
