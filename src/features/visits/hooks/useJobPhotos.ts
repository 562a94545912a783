import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsManager, useSubmit } from '@/features/workspace';
import { buildAddJobPhotosRequest } from '@/services/api/endpoints/visits.api';
import type { Job } from '@/services/api/types';
import { useOutboxItems, useWorkspace } from '@/services/workspace/hooks';

import { createPhotos } from '../utils/draftChanges';

/** The photos that belong to the job and to no visit, including queued ones. */
export function useJobPhotos(job: Job) {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const isManager = useIsManager();
  const { submit, error } = useSubmit();
  // Covers the time between the server's answer and the cache's update.
  const [submittingKeys, setSubmittingKeys] = useState<string[]>([]);
  const queuedKeys = useOutboxItems()
    .filter(
      ({ recordId, label, state }) =>
        recordId === job.id &&
        label.action === 'addJobPhotos' &&
        state === 'queued',
    )
    .flatMap(item => item.mediaKeys);
  const storedKeys = job.photos.map(photo => photo.remoteKey);

  async function addPhotos(remoteKeys: string[]): Promise<void> {
    setSubmittingKeys(remoteKeys);
    await submit(
      {
        request: buildAddJobPhotosRequest(job.id, createPhotos(remoteKeys)),
        recordId: job.id,
        label: { action: 'addJobPhotos', subject: job.title },
        mediaKeys: remoteKeys,
      },
      t('visits.photos.addedToJob'),
    );
    setSubmittingKeys([]);
  }

  return {
    remoteKeys: [...new Set([...storedKeys, ...queuedKeys, ...submittingKeys])],
    canAdd:
      (isManager || job.assigneeId === userId) &&
      job.status !== 'approved' &&
      job.status !== 'cancelled',
    addPhotos,
    error,
  };
}
