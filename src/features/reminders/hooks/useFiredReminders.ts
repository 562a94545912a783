import { useObservable } from '@/services/runtime/useObservable';
import { useWorkspace } from '@/services/workspace/hooks';

import { useReminderScheduler } from '../context/RemindersProvider';
import type { FiredReminder } from '../utils/reminderLog';

const NO_REMINDERS: FiredReminder[] = [];

export function useFiredReminders(): FiredReminder[] {
  const { userId } = useWorkspace();
  const log = useObservable(useReminderScheduler().log);
  return log?.userId === userId ? log.fired : NO_REMINDERS;
}
