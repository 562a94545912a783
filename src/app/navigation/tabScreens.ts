import type { ComponentType } from 'react';

import { ApprovalsScreen, useUndecidedActCount } from '@/features/acts';
import { BuildingsScreen, MyTableScreen } from '@/features/buildings';
import { JobsScreen, MyJobsScreen } from '@/features/jobs';
import { MenuScreen } from '@/features/more';
import { NoticesScreen } from '@/features/notices';
import { QuotesScreen, useWaitingQuoteCount } from '@/features/quotes';
import { ScheduleScreen, usePendingRequestCount } from '@/features/schedule';
import { type TabName, useUnreadNoticeCount } from '@/features/workspace';

/** Functions, so that a tab's modules load when it first opens. */
export const TAB_SCREENS: Record<TabName, () => ComponentType> = {
  ApprovalsTab: () => ApprovalsScreen,
  NoticesTab: () => NoticesScreen,
  JobsTab: () => JobsScreen,
  MyJobsTab: () => MyJobsScreen,
  BuildingsTab: () => BuildingsScreen,
  MyTableTab: () => MyTableScreen,
  ScheduleTab: () => ScheduleScreen,
  QuotesTab: () => QuotesScreen,
  MoreTab: () => MenuScreen,
};

export function useTabBadgeCounts(): Partial<Record<TabName, number>> {
  return {
    ApprovalsTab: useUndecidedActCount(),
    ScheduleTab: usePendingRequestCount(),
    NoticesTab: useUnreadNoticeCount(),
    QuotesTab: useWaitingQuoteCount(),
  };
}
