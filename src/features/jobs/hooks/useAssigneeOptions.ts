import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAvailability } from '@/features/schedule';
import { useSortedRecords } from '@/features/workspace';
import { useCollection } from '@/services/workspace/hooks';
import type { SelectOption } from '@/shared/components';
import { joinDetails, parseDate } from '@/shared/utils';

import { countJobsByAssignee } from '../utils/workload';
import { useVisibleJobs } from './useVisibleJobs';

/**
 * Active staff, technicians first, with their availability at `agreedTime`. The
 * current assignee stays listed when disabled.
 */
export function useAssigneeOptions(
  currentAssigneeId: string | null | undefined,
  agreedTime: string | null | undefined,
): SelectOption[] {
  const { t } = useTranslation();
  const users = useSortedRecords('users');
  const departments = useCollection('departments');
  const jobs = useVisibleJobs();
  const availability = useAvailability(agreedTime);
  const jobCounts = useMemo(
    () =>
      agreedTime ? countJobsByAssignee(jobs, parseDate(agreedTime)) : null,
    [jobs, agreedTime],
  );
  return useMemo(
    () =>
      users
        .filter(
          user =>
            user.id === currentAssigneeId ||
            (user.active && user.role !== 'propertyManager'),
        )
        .sort(
          (first, second) =>
            Number(second.role === 'technician') -
            Number(first.role === 'technician'),
        )
        .map(user => ({
          value: user.id,
          label: user.fullName,
          description: joinDetails(
            t(`common.roles.${user.role}`),
            user.departmentId && departments.get(user.departmentId)?.name,
            !user.active && t('jobs.detail.inactiveAssignee'),
          ),
          hasAvatar: true,
          pills: [
            availability.get(user.id),
            jobCounts && {
              label: t('jobs.form.jobsThatDay', {
                count: jobCounts.get(user.id) ?? 0,
              }),
            },
          ].filter(pill => pill !== undefined && pill !== null),
        })),
    [users, departments, currentAssigneeId, availability, jobCounts, t],
  );
}
