import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCollection } from '@/services/workspace/hooks';
import type { SelectOption } from '@/shared/components';
import { joinDetails } from '@/shared/utils';

/** Active staff, technicians first. The current assignee stays listed when disabled. */
export function useAssigneeOptions(
  currentAssigneeId: string | null | undefined,
): SelectOption[] {
  const { t } = useTranslation();
  const users = useCollection('users');
  const departments = useCollection('departments');
  return useMemo(
    () =>
      [...users.values()]
        .filter(
          user =>
            user.id === currentAssigneeId ||
            (user.active && user.role !== 'propertyManager'),
        )
        .sort(
          (first, second) =>
            Number(second.role === 'technician') -
              Number(first.role === 'technician') ||
            first.fullName.localeCompare(second.fullName),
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
        })),
    [users, departments, currentAssigneeId, t],
  );
}
