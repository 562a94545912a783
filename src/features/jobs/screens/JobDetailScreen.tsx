import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JobFaults } from '@/features/faults';
import {
  type JobVisit,
  JobVisitFooter,
  JobVisitSections,
  MissingJobScreen,
} from '@/features/visits';
import {
  CacheGate,
  LoadingPlaceholder,
  StackScreen,
  useIsClient,
} from '@/features/workspace';
import type { Building, Job } from '@/services/api/types';
import { useWorkspace } from '@/services/workspace/hooks';
import {
  ActionMenu,
  Button,
  Card,
  InlineMessage,
  Text,
} from '@/shared/components';
import { useDisclosure } from '@/shared/hooks';
import type { ScreenProps } from '@/shared/navigation/routes';

import { AssigneeSheet } from '../components/AssigneeSheet';
import { JobActs } from '../components/JobActs';
import { JobAlerts } from '../components/JobAlerts';
import { JobFacts } from '../components/JobFacts';
import { JobHistoryLink } from '../components/JobHistoryLink';
import { JobPillRow } from '../components/JobPillRow';
import { JobTimeTiles } from '../components/JobTimeTiles';
import { useJobActions } from '../hooks/useJobActions';
import { useJobDetail } from '../hooks/useJobDetail';
import { useManagerAction } from '../hooks/useManagerAction';
import { isJobAwaitingWork } from '../utils/jobState';

interface JobDetailProps {
  job: Job;
  building: Building | undefined;
  visit: JobVisit | undefined;
  isReassigned: boolean;
  sections: ReactNode;
}

function JobDetail({
  job,
  building,
  visit,
  isReassigned,
  sections,
}: JobDetailProps) {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const { actions, assignment, onAssign, error } = useJobActions(job);
  const managerAction = useManagerAction(job);
  const isClient = useIsClient();
  const menu = useDisclosure();
  const title = t('jobs.jobWithNumber', { number: job.number });
  const hasVisitFooter =
    visit !== undefined ||
    (job.assigneeId === userId && isJobAwaitingWork(job));
  return (
    <StackScreen
      title={title}
      action={
        actions.length > 0
          ? {
              icon: 'dots-horizontal',
              label: t('common.moreActions'),
              onPress: menu.open,
            }
          : undefined
      }
      error={error}
      footer={
        (managerAction || hasVisitFooter) && (
          <>
            {hasVisitFooter && <JobVisitFooter job={job} />}
            {managerAction && <Button {...managerAction} />}
          </>
        )
      }
    >
      <JobPillRow job={job} visit={visit} hasInterval />
      <Text role="heading" variant="title">
        {job.title}
      </Text>
      {/* A client's quotes and progress push the building's row out of view. */}
      {isClient && building && <Text color="muted">{building.name}</Text>}
      {isReassigned && (
        <InlineMessage tone="warning" message={t('jobs.detail.reassigned')} />
      )}
      <JobAlerts job={job} />
      <JobTimeTiles job={job} />
      {job.description !== '' && (
        <Card>
          <Text variant="secondary">{t('jobs.fields.description')}</Text>
          <Text selectable>{job.description}</Text>
        </Card>
      )}
      {sections}
      <JobFacts job={job} building={building} onAssign={onAssign} />
      <JobFaults job={job} />
      <JobActs acts={job.acts} />
      <JobVisitSections job={job} />
      <JobHistoryLink job={job} />
      <ActionMenu
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={title}
        actions={actions}
      />
      <AssigneeSheet assignment={assignment} />
    </StackScreen>
  );
}

interface JobDetailScreenProps extends ScreenProps<'JobDetail'> {
  /** Other features' content, which follows the job's times. */
  renderSections(job: Job): ReactNode;
}

export function JobDetailScreen({
  route,
  renderSections,
}: JobDetailScreenProps) {
  const { t } = useTranslation();
  const { job, isGone, error, retry, ...detail } = useJobDetail(
    route.params.jobId,
  );
  if (job) {
    return <JobDetail job={job} sections={renderSections(job)} {...detail} />;
  }
  if (isGone) {
    return <MissingJobScreen jobId={route.params.jobId} />;
  }
  return (
    <StackScreen title={t('jobs.types.job')}>
      <CacheGate>
        <LoadingPlaceholder error={error} onRetry={retry} />
      </CacheGate>
    </StackScreen>
  );
}
