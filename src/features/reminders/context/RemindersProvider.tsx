import {
  createContext,
  type PropsWithChildren,
  useEffect,
  useState,
} from 'react';

import { useDevice } from '@/services/device/DeviceContext';
import { systemClock } from '@/services/runtime/clock';
import { logFailure } from '@/services/runtime/logFailure';
import { useRequiredContext } from '@/services/runtime/useRequiredContext';
import { useSession } from '@/services/session/SessionProvider';

import { ReminderScheduler } from '../utils/ReminderScheduler';

const SchedulerContext = createContext<ReminderScheduler | null>(null);

/** Outlives a session, so that any kind of sign-out cancels its reminders. */
export function RemindersProvider({ children }: PropsWithChildren) {
  const device = useDevice();
  const { status } = useSession().state;
  const [scheduler] = useState(
    () => new ReminderScheduler(device, () => systemClock.getNow()),
  );

  useEffect(() => {
    if (status === 'signedOut') {
      scheduler.removeAll().catch(logFailure('reminder removal'));
    }
  }, [status, scheduler]);

  return <SchedulerContext value={scheduler}>{children}</SchedulerContext>;
}

export function useReminderScheduler(): ReminderScheduler {
  return useRequiredContext(SchedulerContext, 'RemindersProvider');
}
