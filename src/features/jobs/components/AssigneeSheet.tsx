import { useTranslation } from 'react-i18next';

import { SelectSheet } from '@/shared/components';

import { useAssigneeOptions } from '../hooks/useAssigneeOptions';
import type { JobAssignment } from '../hooks/useJobAssignment';

export function AssigneeSheet({ assignment }: { assignment: JobAssignment }) {
  const { t } = useTranslation();
  const assigneeId = assignment.job?.assigneeId;
  return (
    <SelectSheet
      isOpen={assignment.job !== undefined}
      onClose={assignment.closeSheet}
      title={t('jobs.fields.assignee')}
      options={useAssigneeOptions(assigneeId, assignment.job?.agreedTime)}
      selectedValues={assigneeId ? [assigneeId] : []}
      emptyMessage={t('jobs.form.noAssignees')}
      onSelect={assignment.assignJob}
    />
  );
}
