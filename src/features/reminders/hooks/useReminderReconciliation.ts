import { useEffect, useMemo, useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/services/device/DeviceContext';
import { logFailure } from '@/services/runtime/logFailure';
import {
  useCollection,
  useOutboxItems,
  useSyncStatus,
  useWorkspace,
} from '@/services/workspace/hooks';
import { useFormat, useNow } from '@/shared/hooks';
import { createJobLink } from '@/shared/navigation/links';
import { joinDetails } from '@/shared/utils';

import { useReminderScheduler } from '../context/RemindersProvider';
import {
  isDue,
  listReminders,
  type Reminder,
} from '../utils/departureReminders';
import { useNotificationPermission } from './useNotificationPermission';

function useReminders(): Reminder[] {
  const { userId } = useWorkspace();
  const jobs = useCollection('jobs');
  const buildings = useCollection('buildings');
  const outboxItems = useOutboxItems();
  return useMemo(() => {
    const locallyClosedJobIds = new Set(
      outboxItems
        .filter(
          item => item.label.action === 'closeVisit' && item.state !== 'sent',
        )
        .map(item => item.recordId),
    );
    return listReminders({ jobs, buildings, userId, locallyClosedJobIds });
  }, [jobs, buildings, userId, outboxItems]);
}

/**
 * Reconciles on start, sync, foreground, delivery, language change and each
 * minute. It asks for the permission when there first is a reminder to deliver.
 */
export function useReminderReconciliation(): void {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { push } = useDevice();
  const { userId } = useWorkspace();
  const scheduler = useReminderScheduler();
  const reminders = useReminders();
  const lastSyncTimeMs = useSyncStatus().lastSyncAt?.getTime();
  const {
    data: permission,
    dataUpdatedAt: permissionReadTimeMs,
    refetch: refetchPermission,
  } = useNotificationPermission();
  const [messageCount, countMessage] = useReducer(count => count + 1, 0);

  useEffect(() => push.onMessage(() => countMessage()), [push]);

  useEffect(() => {
    scheduler
      .reconcile({
        userId,
        reminders,
        createPayload: ({ jobId, jobTitle, buildingName, agreedTime }) => ({
          title: t('reminders.title', { jobTitle }),
          body: joinDetails(
            buildingName,
            t('reminders.agreedTime', { time: format.formatTime(agreedTime) }),
          ),
          link: createJobLink(jobId),
        }),
      })
      .catch(logFailure('reminder reconciliation'));
  }, [
    scheduler,
    userId,
    reminders,
    t,
    format,
    lastSyncTimeMs,
    permissionReadTimeMs,
    messageCount,
  ]);

  const needsPermission =
    permission?.status === 'undetermined' &&
    reminders.some(reminder => !isDue(reminder, now));

  useEffect(() => {
    if (needsPermission) {
      push
        .register()
        .then(() => refetchPermission())
        .catch(logFailure('notification permission request'));
    }
  }, [needsPermission, push, refetchPermission]);
}
