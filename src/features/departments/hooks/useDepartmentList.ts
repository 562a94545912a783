import { useMemo, useState } from 'react';

import { useEditableRecord, useSortedRecords } from '@/features/workspace';
import type { Department } from '@/services/api/types';
import { useCollection } from '@/services/workspace/hooks';
import { useDisclosure } from '@/shared/hooks';

export function useDepartmentList() {
  const departments = useSortedRecords('departments');
  const users = useCollection('users');
  const sheet = useDisclosure();
  const [selection, setSelection] = useState<Department>();
  // A deleted department stays selected, or its sheet would turn into a create form.
  const selectedDepartment =
    useEditableRecord('departments', selection?.id) ?? selection;

  const memberCounts = useMemo(() => {
    const counts = new Map<string, number>();
    for (const { departmentId } of users.values()) {
      if (departmentId) {
        counts.set(departmentId, (counts.get(departmentId) ?? 0) + 1);
      }
    }
    return counts;
  }, [users]);

  function openForm(department?: Department): void {
    setSelection(department);
    sheet.open();
  }

  return { departments, memberCounts, selectedDepartment, sheet, openForm };
}
