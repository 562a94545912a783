import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSortedRecords } from '@/features/workspace';
import { useCollection } from '@/services/workspace/hooks';
import { filterBySearch } from '@/shared/utils';

/** Lists the matching users by name, with disabled accounts last. */
export function useUserList() {
  const { t } = useTranslation();
  const allUsers = useSortedRecords('users');
  const departments = useCollection('departments');
  const [query, setQuery] = useState('');
  const users = useMemo(() => {
    const matches = filterBySearch(allUsers, query, user => [
      user.fullName,
      user.email,
      t(`common.roles.${user.role}`),
      departments.get(user.departmentId ?? '')?.name,
    ]);
    return [
      ...matches.filter(user => user.active),
      ...matches.filter(user => !user.active),
    ];
  }, [allUsers, departments, query, t]);
  return { users, query, setQuery };
}
