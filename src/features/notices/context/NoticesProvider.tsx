import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useMemo,
  useState,
} from 'react';

import { useFiredReminders, useReminderScheduler } from '@/features/reminders';
import {
  getErrorMessage,
  UnreadNoticeCountContext,
} from '@/features/workspace';
import { useRequiredContext } from '@/services/runtime/useRequiredContext';
import { useCollection, useWorkspace } from '@/services/workspace/hooks';
import { useToast } from '@/shared/components';

import { type ListedNotice, mergeNotices } from '../utils/noticeList';
import { createReadWrites, listQueuedReadIds } from '../utils/readWrites';

interface NoticesContextValue {
  notices: ListedNotice[];
  /** Shows a toast on failure and never rejects. */
  markRead(notices: ListedNotice[]): Promise<void>;
}

const NoticesContext = createContext<NoticesContextValue | null>(null);

function listIds(notices: ListedNotice[]): string[] {
  return notices.map(notice => notice.id);
}

export function NoticesProvider({ children }: PropsWithChildren) {
  const { outbox } = useWorkspace();
  const scheduler = useReminderScheduler();
  const showToast = useToast();
  const serverNotices = useCollection('notices');
  const firedReminders = useFiredReminders();
  // Bridges the time from a write's storage to the sync that reflects it.
  const [readIds, setReadIds] = useState(
    () => new Set(listQueuedReadIds(outbox.items.getValue())),
  );

  const markRead = useCallback(
    async (notices: ListedNotice[]) => {
      const unreadNotices = notices.filter(notice => !notice.read);
      const serverIds = listIds(
        unreadNotices.filter(({ isLocal }) => !isLocal),
      );
      try {
        for (const write of createReadWrites(serverIds)) {
          await outbox.enqueue(write);
        }
        setReadIds(ids => new Set([...ids, ...serverIds]));
        await scheduler.markRead(listIds(unreadNotices));
      } catch (error) {
        showToast(getErrorMessage(error), 'error');
      }
    },
    [outbox, scheduler, showToast],
  );

  const value = useMemo(
    () => ({
      notices: mergeNotices(serverNotices, firedReminders, readIds),
      markRead,
    }),
    [serverNotices, firedReminders, readIds, markRead],
  );
  const unreadCount = value.notices.filter(notice => !notice.read).length;

  return (
    <NoticesContext value={value}>
      <UnreadNoticeCountContext value={unreadCount}>
        {children}
      </UnreadNoticeCountContext>
    </NoticesContext>
  );
}

export function useNotices(): NoticesContextValue {
  return useRequiredContext(NoticesContext, 'NoticesProvider');
}
