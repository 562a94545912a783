import notifee, {
  AlarmType,
  AndroidImportance,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';
import { lightColors } from '@/theme';

import type { PushService } from '../types';
import { observeNotificationEvents } from './notificationEvents';
import {
  permissionService,
  requestNotificationPermission,
} from './permissionService';

const CHANNEL_ID = 'reminders';
/** A drawable in android/app/src/main/res. */
const SMALL_ICON_NAME = 'ic_valve';
/** Notifee throws for a timestamp that is not in the future. */
const MIN_TRIGGER_DELAY_MS = 1000;

/** On Android, Notifee parses the title and the body as HTML. */
function escapeAndroidHtml(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

/** For an existing channel, this updates its name to the current language. */
async function ensureChannel(): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('device.reminderChannelName'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

/** Registers Notifee's background handler, so call it while the bundle loads. */
export function createPushService(): PushService {
  const events = observeNotificationEvents();

  return {
    onMessage: events.subscribe,
    cancelLocal: id => notifee.cancelTriggerNotification(id),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),

    async register() {
      await ensureChannel();
      return requestNotificationPermission();
    },

    async scheduleLocal(id, date, { title, body, link }) {
      await ensureChannel();
      // Without the permission, Notifee drops an alarmManager trigger silently.
      const alarmManager = (await permissionService.canScheduleExactAlarms())
        ? { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE }
        : undefined;

      events.resetPress(id);
      await notifee.createTriggerNotification(
        {
          id,
          title: escapeAndroidHtml(title),
          body: escapeAndroidHtml(body),
          data: { title, body, link },
          android: {
            channelId: CHANNEL_ID,
            smallIcon: SMALL_ICON_NAME,
            color: lightColors.primary,
            pressAction: { id: 'default' },
          },
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: Math.max(
            date.getTime(),
            Date.now() + MIN_TRIGGER_DELAY_MS,
          ),
          alarmManager,
        },
      );
    },
  };
}
