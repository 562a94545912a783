import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectSheet } from '@/shared/components';

import { useAssigneeOptions } from '../hooks/useAssigneeOptions';
import type { JobAssignment } from '../hooks/useJobAssignment';

function AssigneeSelectSheet({ assignment }: { assignment: JobAssignment }) {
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

/** Mounts on first use, because its options need every user and shift. */
export function AssigneeSheet({ assignment }: { assignment: JobAssignment }) {
  const [wasOpened, setWasOpened] = useState(false);
  if (assignment.job !== null && !wasOpened) {
    setWasOpened(true);
  }
  return wasOpened ? <AssigneeSelectSheet assignment={assignment} /> : null;
}
