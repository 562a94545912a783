import type { ComponentType } from 'react';

import { MenuScreen } from '@/features/more';
import { type TabName, useUnreadNoticeCount } from '@/features/workspace';

export const TAB_SCREENS: Partial<Record<TabName, ComponentType>> = {
  MoreTab: MenuScreen,
};

export function useTabBadgeCounts(): Partial<Record<TabName, number>> {
  return {
    NoticesTab: useUnreadNoticeCount(),
  };
}
