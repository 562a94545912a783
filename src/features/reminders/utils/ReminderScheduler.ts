import { Mutex } from 'async-mutex';

import type { DeviceServices, PushPayload } from '@/services/device/types';
import { Observable } from '@/services/runtime/Observable';

import {
  type Reminder,
  REMINDER_ID_PREFIX,
  selectUpcomingReminders,
} from './departureReminders';
import {
  advanceLog,
  listValidNotificationIds,
  markFiredAsRead,
  type ReminderLog,
} from './reminderLog';

const LOG_KEY = 'reminderLog';

interface ReconcileOptions {
  userId: string;
  reminders: Reminder[];
  createPayload(reminder: Reminder): PushPayload;
}

/** Keeps the phone's pending notifications equal to the user's reminders. */
export class ReminderScheduler {
  readonly log = new Observable<ReminderLog | null>(null);
  // Empty after a start, because a force stop drops alarms without a trace.
  private readonly scheduledFingerprints = new Map<string, string>();
  private readonly pressedIds = new Set<string>();
  private readonly mutex = new Mutex();

  constructor(
    private readonly device: Pick<
      DeviceServices,
      'push' | 'permissions' | 'storage'
    >,
    private readonly getNow: () => Date,
  ) {}

  reconcile({
    userId,
    reminders,
    createPayload,
  }: ReconcileOptions): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const previousLog = await this.loadLog(userId);
      const now = this.getNow();
      const upcomingReminders = selectUpcomingReminders(reminders, now);
      const log = markFiredAsRead(
        advanceLog(previousLog, upcomingReminders, now),
        ({ id }) => this.pressedIds.has(id),
      );
      this.pressedIds.clear();
      await this.cancelAllExcept(listValidNotificationIds(log, reminders, now));
      try {
        await this.storeLog(log);
      } finally {
        // Full storage must not prevent the notification itself.
        await this.scheduleChanged(upcomingReminders, createPayload);
      }
    });
  }

  /**
   * The next `reconcile` marks the reminder as read, because a press that starts
   * the app precedes the loading of the log.
   */
  recordPress(notificationId: string): void {
    this.pressedIds.add(notificationId);
  }

  markRead(noticeIds: string[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const log = this.log.getValue();
      if (log) {
        await this.storeLog(
          markFiredAsRead(log, ({ noticeId }) => noticeIds.includes(noticeId)),
        );
      }
    });
  }

  removeAll(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.cancelAllExcept([]);
      this.log.setValue(null);
      await this.device.storage.removeMany([LOG_KEY]);
    });
  }

  private async loadLog(userId: string): Promise<ReminderLog> {
    if (this.log.getValue() === null) {
      const { [LOG_KEY]: json } = await this.device.storage.getMany([LOG_KEY]);
      this.log.setValue(json ? JSON.parse(json) : null);
    }
    const log = this.log.getValue();
    return log?.userId === userId ? log : { userId, scheduled: [], fired: [] };
  }

  private async storeLog(log: ReminderLog): Promise<void> {
    const json = JSON.stringify(log);
    if (json !== JSON.stringify(this.log.getValue())) {
      await this.device.storage.setMany({ [LOG_KEY]: json });
      this.log.setValue(log);
    }
  }

  private async cancelAllExcept(validIds: string[]): Promise<void> {
    const { push } = this.device;
    for (const id of await push.getScheduledIds()) {
      if (id.startsWith(REMINDER_ID_PREFIX) && !validIds.includes(id)) {
        await push.cancelLocal(id);
      }
    }
  }

  private async scheduleChanged(
    reminders: Reminder[],
    createPayload: ReconcileOptions['createPayload'],
  ): Promise<void> {
    const { push, permissions } = this.device;
    const pendingIds = await push.getScheduledIds();
    // A notification keeps the permissions under which it was scheduled.
    const permissionState = [
      await permissions.getNotificationStatus(),
      await permissions.canScheduleExactAlarms(),
    ];
    const previousFingerprints = new Map(this.scheduledFingerprints);
    this.scheduledFingerprints.clear();
    for (const reminder of reminders) {
      const { id, fireAt } = reminder;
      const payload = createPayload(reminder);
      const fingerprint = JSON.stringify([fireAt, payload, permissionState]);
      if (
        !pendingIds.includes(id) ||
        previousFingerprints.get(id) !== fingerprint
      ) {
        await push.scheduleLocal(id, new Date(fireAt), payload);
      }
      this.scheduledFingerprints.set(id, fingerprint);
    }
  }
}
