import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmit } from '@/features/workspace';
import { buildUpdateJobRequest } from '@/services/api/endpoints/jobs.api';
import type { Job } from '@/services/api/types';

export type JobAssignment = ReturnType<typeof useJobAssignment>;

/** The state of an `AssigneeSheet`, which assigns a job without its form. */
export function useJobAssignment() {
  const { t } = useTranslation();
  const { submit, error } = useSubmit();
  const [job, setJob] = useState<Job | null>(null);
  const closeSheet = useCallback(() => setJob(null), []);

  async function assignJob(assigneeId: string): Promise<void> {
    if (!job || job.version === undefined || job.assigneeId === assigneeId) {
      return;
    }
    const body = { assigneeId, version: job.version };
    await submit(
      {
        request: buildUpdateJobRequest(job.id, body),
        recordId: job.id,
        label: { action: 'updateJob', subject: job.title },
      },
      t('jobs.assigned'),
    );
  }

  return { job, error, openSheet: setJob, closeSheet, assignJob };
}
