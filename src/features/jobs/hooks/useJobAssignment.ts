import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditableRecord, useSubmit } from '@/features/workspace';
import { buildUpdateJobRequest } from '@/services/api/endpoints/jobs.api';
import type { Job } from '@/services/api/types';

export type JobAssignment = ReturnType<typeof useJobAssignment>;

/** The state of an `AssigneeSheet`, which assigns a job without its form. */
export function useJobAssignment() {
  const { t } = useTranslation();
  const { submit, error } = useSubmit();
  const [jobId, setJobId] = useState<string>();
  // A queued assignment counts, so that it can be undone offline.
  const job = useEditableRecord('jobs', jobId);
  const openSheet = useCallback(({ id }: Job) => setJobId(id), []);
  const closeSheet = useCallback(() => setJobId(undefined), []);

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

  return { job, error, openSheet, closeSheet, assignJob };
}
