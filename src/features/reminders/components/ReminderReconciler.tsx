import { useReminderReconciliation } from '../hooks/useReminderReconciliation';

/** Renders nothing, so that its frequent updates leave the screens alone. */
export function ReminderReconciler() {
  useReminderReconciliation();
  return null;
}
