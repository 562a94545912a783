import { Platform } from 'react-native';
import {
  canScheduleExactAlarms,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';

import type { PermissionService, PermissionStatus } from '../types';
import { hasInstallationFlag, setInstallationFlag } from './installationFlags';

export async function requestCameraPermission(): Promise<
  'granted' | 'denied' | 'unavailable'
> {
  // Android delegates to the system camera app, which needs no permission.
  if (Platform.OS === 'android') {
    return 'granted';
  }
  const status = await request(PERMISSIONS.IOS.CAMERA);
  return status === 'granted' || status === 'unavailable' ? status : 'denied';
}

export async function requestNotificationPermission(): Promise<PermissionStatus> {
  const { status } = await requestNotifications(['alert', 'sound']);
  await setInstallationFlag('notificationsRequested');
  return status === 'granted' ? 'granted' : 'denied';
}

export const permissionService: PermissionService = {
  async getNotificationStatus() {
    const { status } = await checkNotifications();
    if (status === 'granted') {
      return 'granted';
    }
    // The library's "denied" means "not requested" on iOS. Android also reports
    // it after a refusal, so the flag distinguishes the two.
    const isUndetermined =
      status === 'denied' &&
      !(await hasInstallationFlag('notificationsRequested'));
    return isUndetermined ? 'undetermined' : 'denied';
  },

  openSettings: () => openSettings('application'),
  openExactAlarmSettings: () => openSettings('alarms'),

  // On iOS, the library function throws and every notification is exact.
  canScheduleExactAlarms: async () =>
    Platform.OS === 'ios' || canScheduleExactAlarms(),
};
