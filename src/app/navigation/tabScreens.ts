import type { ComponentType } from 'react';

import { ApprovalsScreen, useUndecidedActCount } from '@/features/acts';
import { MenuScreen } from '@/features/more';
import { NoticesScreen } from '@/features/notices';
import { type TabName, useUnreadNoticeCount } from '@/features/workspace';

export const TAB_SCREENS: Partial<Record<TabName, ComponentType>> = {
  ApprovalsTab: ApprovalsScreen,
  NoticesTab: NoticesScreen,
  MoreTab: MenuScreen,
};

export function useTabBadgeCounts(): Partial<Record<TabName, number>> {
  return {
    ApprovalsTab: useUndecidedActCount(),
    NoticesTab: useUnreadNoticeCount(),
  };
}
