import { useTranslation } from 'react-i18next';

import { PhotoGrid } from '@/features/media';
import { getErrorMessage, useIsClient } from '@/features/workspace';
import { fetchVisit } from '@/services/api/endpoints/visits.api';
import { limits } from '@/services/api/generated/limits';
import type { Job } from '@/services/api/types';
import { useRemoteData } from '@/services/workspace/hooks';
import {
  InlineMessage,
  SectionHeader,
  SkeletonList,
  useConfirm,
} from '@/shared/components';

import { useDraft } from '../hooks/useDraft';
import { useJobPhotos } from '../hooks/useJobPhotos';
import { useJobVisits } from '../hooks/useJobVisits';
import { useStartVisit } from '../hooks/useStartVisit';
import { MaterialsEditor } from './MaterialsEditor';
import { PhotosEditor } from './PhotosEditor';
import { StorageFailureMessage } from './StorageFailureMessage';
import { VisitAttachments } from './VisitAttachments';

function JobPhotos({ job, hasVisit }: { job: Job; hasVisit: boolean }) {
  const { t } = useTranslation();
  const photos = useJobPhotos(job);
  const canAdd = photos.canAdd && !hasVisit;
  if (!canAdd && photos.remoteKeys.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('visits.photos.title')} />
      <PhotoGrid
        remoteKeys={photos.remoteKeys}
        maxCount={limits.maxJobPhotos}
        onAdd={canAdd ? photos.addPhotos : undefined}
      />
      <InlineMessage message={photos.error} />
    </>
  );
}

function DeliveredAttachments({ visitId }: { visitId: string }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useRemoteData(['visit', visitId], api =>
    fetchVisit(api, visitId),
  );
  if (data) {
    return <VisitAttachments visit={data} />;
  }
  return (
    <>
      <SectionHeader title={t('visits.steps.VisitAttachments')} />
      {error ? (
        <InlineMessage
          tone="neutral"
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: () => refetch() }}
        />
      ) : (
        <SkeletonList rowCount={1} />
      )}
    </>
  );
}

/** The photos and materials of the visit on this phone, or else of the job's latest act. */
function LatestAttachments({ job }: { job: Job }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const visit = useJobVisits().get(job.id);
  const draft = useDraft(visit?.visitId);
  const { isAssignee, blocker, start, error } = useStartVisit(job);

  async function offerStart(): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t('visits.materials.startTitle'),
      message: t('visits.materials.startMessage'),
      confirmLabel: t('visits.start'),
    });
    return isConfirmed && (await start()) !== null;
  }

  if (visit ? visit.state === 'open' : isAssignee && !blocker) {
    return (
      <>
        {draft && <SectionHeader title={t('visits.photos.visitTitle')} />}
        {draft && <PhotosEditor draft={draft} />}
        <MaterialsEditor
          draft={draft}
          initialMaterials={job.reworkVisit?.materials}
          onStartVisit={offerStart}
        />
        <InlineMessage message={error} />
        <StorageFailureMessage />
      </>
    );
  }
  const cachedVisit = draft ?? job.reworkVisit;
  if (cachedVisit) {
    return <VisitAttachments visit={cachedVisit} />;
  }
  const act = job.acts.filter(({ status }) => status !== 'dismissed').pop();
  return act && act.photoCount + act.materialCount > 0 ? (
    <DeliveredAttachments visitId={act.visitId} />
  ) : (
    <VisitAttachments visit={{ photos: [], materials: [] }} />
  );
}

/** Job Detail's Photos and Materials sections. */
export function JobVisitSections({ job }: { job: Job }) {
  const hasVisit = useJobVisits().has(job.id);
  // A client receives only approved acts, so an empty list would be misleading.
  const hasAttachments = !useIsClient() || job.acts.length > 0;
  return (
    <>
      <JobPhotos job={job} hasVisit={hasVisit} />
      {hasAttachments && <LatestAttachments job={job} />}
    </>
  );
}
