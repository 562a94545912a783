export { NotificationPermissionBanner } from './components/NotificationPermissionBanner';
export { ReminderReconciler } from './components/ReminderReconciler';
export {
  RemindersProvider,
  useReminderScheduler,
} from './context/RemindersProvider';
export { useFiredReminders } from './hooks/useFiredReminders';
export type { FiredReminder } from './utils/reminderLog';
