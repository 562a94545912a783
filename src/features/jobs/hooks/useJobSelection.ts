import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsManager, useSubmit } from '@/features/workspace';
import { buildReassignJobsRequest } from '@/services/api/endpoints/jobs.api';
import { limits } from '@/services/api/generated/limits';
import type { Job } from '@/services/api/types';
import { useCollection } from '@/services/workspace/hooks';
import type { IconAction } from '@/shared/components';

import { isJobAwaitingWork } from '../utils/jobState';

export type JobSelection = ReturnType<typeof useJobSelection>;

/** Lets a manager select jobs and reassign them at once. */
export function useJobSelection(listedJobs: readonly Job[]) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const users = useCollection('users');
  const { submit, isBusy, error, clearError } = useSubmit();
  // Null outside selection mode
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    null,
  );
  const [skippedCount, setSkippedCount] = useState(0);
  const selectableIds = useMemo(
    () =>
      listedJobs
        .filter(isJobAwaitingWork)
        .slice(0, limits.maxReassignedJobs)
        .map(job => job.id),
    [listedJobs],
  );

  const toggleJob = useCallback((jobId: string) => {
    setSelectedIds(previousIds => {
      const ids = new Set(previousIds);
      if (!ids.delete(jobId) && ids.size < limits.maxReassignedJobs) {
        ids.add(jobId);
      }
      return ids;
    });
  }, []);

  function toggleMode(): void {
    clearError();
    setSkippedCount(0);
    setSelectedIds(selectedIds ? null : new Set());
  }

  async function reassignJobs(assigneeId: string): Promise<void> {
    const jobIds = [...(selectedIds ?? [])];
    const name = users.get(assigneeId)?.fullName;
    const result = await submit(
      {
        request: buildReassignJobsRequest({ jobIds, assigneeId }),
        label: {
          action: 'reassignJobs',
          subject: t('jobs.selection.subject', { count: jobIds.length, name }),
        },
      },
      t('jobs.selection.done', { name }),
    );
    if (result) {
      setSelectedIds(null);
      setSkippedCount(
        result.status === 'sent' ? result.data.skippedJobIds.length : 0,
      );
    }
  }

  const modeAction: IconAction = {
    icon: selectedIds ? 'close' : 'checkbox-multiple-marked-outline',
    label: t(selectedIds ? 'jobs.selection.stop' : 'jobs.selection.start'),
    onPress: toggleMode,
  };
  const isAvailable =
    isManager && (selectedIds !== null || selectableIds.length > 0);

  return {
    selectedIds,
    selectableIds,
    setSelectedIds,
    toggleJob,
    reassignJobs,
    headerAction: isAvailable ? modeAction : undefined,
    isBusy,
    error:
      skippedCount > 0
        ? t('jobs.selection.skipped', { count: skippedCount })
        : error,
  };
}
