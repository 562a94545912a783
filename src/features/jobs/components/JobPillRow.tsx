import { useTranslation } from 'react-i18next';

import { type JobVisit, VisitStatePill } from '@/features/visits';
import { QueuedPill, useIsClient } from '@/features/workspace';
import type { Job } from '@/services/api/types';
import { Pill, PillRow } from '@/shared/components';
import type { Tone } from '@/theme';

import { useToday } from '../hooks/useToday';
import { formatInterval } from '../utils/interval';
import { getOverdueDayCount } from '../utils/jobState';
import { getDisplayedStatus, isVisitClosed } from '../utils/myJobs';
import { getRequestStage } from '../utils/requestStage';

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

interface JobPillRowProps {
  job: Job;
  /** The job's visit on this phone. Its state is newer than the job's status. */
  visit: JobVisit | undefined;
  hasInterval?: boolean;
}

export function JobPillRow({ job, visit, hasInterval }: JobPillRowProps) {
  const { t } = useTranslation();
  const today = useToday();
  const isClientRequest = useIsClient() && job.type === 'request';
  const status = getDisplayedStatus(job, visit);
  const isClosed = isVisitClosed(visit);
  const overdueDayCount = isClosed ? 0 : getOverdueDayCount(job, today);
  return (
    <PillRow>
      {overdueDayCount > 0 && (
        <Pill
          label={t('jobs.daysLate', { count: overdueDayCount })}
          tone="danger"
          icon="clock-alert-outline"
        />
      )}
      {status && (
        <Pill
          label={
            isClientRequest
              ? t(`jobs.requestStages.${getRequestStage(status)}`)
              : t(`jobs.statuses.${status}`)
          }
          tone={STATUS_TONES[status]}
        />
      )}
      {isClosed && visit && <VisitStatePill visit={visit} />}
      {!visit && <QueuedPill recordId={job.id} />}
      {job.conflict && (
        <Pill label={t('jobs.conflict')} tone="danger" icon="alert-outline" />
      )}
      {job.reworkVisit && !isClosed && (
        <Pill label={t('jobs.rework')} tone="danger" />
      )}
      {hasInterval && job.intervalCount && job.intervalUnit ? (
        <Pill
          label={formatInterval(job.intervalCount, job.intervalUnit)}
          icon="repeat"
        />
      ) : null}
      {job.type === 'request' && !isClientRequest && (
        <Pill label={t('jobs.types.request')} />
      )}
      {visit?.state === 'open' && <VisitStatePill visit={visit} />}
    </PillRow>
  );
}
