import type { Role } from '@/services/api/types';
import type { TabParamList } from '@/shared/navigation/routes';

export type TabName = keyof TabParamList;

const MANAGER_TABS: TabName[] = [
  'JobsTab',
  'BuildingsTab',
  'ApprovalsTab',
  'ScheduleTab',
  'MoreTab',
];

export const TABS_BY_ROLE: Record<Role, TabName[]> = {
  technician: [
    'MyJobsTab',
    'MyTableTab',
    'ScheduleTab',
    'NoticesTab',
    'MoreTab',
  ],
  manager: MANAGER_TABS,
  admin: MANAGER_TABS,
  propertyManager: ['QuotesTab', 'MyTableTab', 'MoreTab'],
};

export const MANAGER_ROLES: Role[] = ['manager', 'admin'];
