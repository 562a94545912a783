import { useTranslation } from 'react-i18next';

import type { Job } from '@/services/api/types';
import { Pill } from '@/shared/components';
import { useNow } from '@/shared/hooks';
import type { Tone } from '@/theme';

import { getOverdueDayCount } from '../utils/jobState';

const STATUS_TONES: Record<Job['status'], Tone> = {
  draft: 'neutral',
  quoted: 'warning',
  scheduled: 'info',
  inProgress: 'primary',
  submitted: 'review',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

interface JobPillProps {
  job: Job;
}

export function JobStatusPill({ job }: JobPillProps) {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`jobs.statuses.${job.status}`)}
      tone={STATUS_TONES[job.status]}
    />
  );
}

export function OverduePill({ job }: JobPillProps) {
  const { t } = useTranslation();
  const dayCount = getOverdueDayCount(job, useNow());
  return dayCount > 0 ? (
    <Pill
      label={t('jobs.daysLate', { count: dayCount })}
      tone="danger"
      icon="clock-alert-outline"
    />
  ) : null;
}

/** The pills that follow the status: conflict, rework and request. */
export function JobFlagPills({ job }: JobPillProps) {
  const { t } = useTranslation();
  return (
    <>
      {job.conflict && (
        <Pill label={t('jobs.conflict')} tone="danger" icon="alert-outline" />
      )}
      {job.reworkVisit && <Pill label={t('jobs.rework')} tone="danger" />}
      {job.type === 'request' && <Pill label={t('jobs.types.request')} />}
    </>
  );
}
