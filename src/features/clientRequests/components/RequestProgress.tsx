import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsClient } from '@/features/workspace';
import type { Job } from '@/services/api/types';
import { useRecord } from '@/services/workspace/hooks';
import {
  Avatar,
  Card,
  Icon,
  type IconName,
  ListRow,
  RowGroup,
  SectionHeader,
  Text,
} from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { useTheme } from '@/theme';

import { getRequestSteps, type RequestStep } from '../utils/requests';

function getStepIcon({ stage, state }: RequestStep): IconName {
  if (state === 'upcoming') {
    return 'circle-outline';
  }
  if (stage === 'cancelled') {
    return 'close-circle';
  }
  return state === 'complete' || stage === 'done'
    ? 'check-circle'
    : 'record-circle-outline';
}

function StepRow({ step, isLast }: { step: RequestStep; isLast: boolean }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { stage, state } = step;
  const name = t(`jobs.requestStages.${stage}`);
  const explanation = t(`clientRequests.explanations.${stage}`);
  return (
    <View
      accessible
      aria-label={t(`clientRequests.stepLabels.${state}`, {
        name,
        explanation,
      })}
      style={tw`flex-row gap-3`}
    >
      <View style={tw`items-center`}>
        <Icon
          name={getStepIcon(step)}
          size={22}
          color={state === 'upcoming' ? 'muted' : 'primary'}
        />
        {!isLast && (
          <View
            style={tw.style(
              'w-0.5 flex-1',
              state === 'complete' ? 'bg-primary' : 'bg-border',
            )}
          />
        )}
      </View>
      <View style={tw.style('flex-1', !isLast && 'pb-3')}>
        <Text
          variant={state === 'current' ? 'label' : 'body'}
          color={state === 'upcoming' ? 'muted' : 'foreground'}
        >
          {name}
        </Text>
        {state === 'current' && <Text variant="secondary">{explanation}</Text>}
      </View>
    </View>
  );
}

function ReporterRow({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const reporter = useRecord('users', job.reporterId);
  return reporter ? (
    <RowGroup>
      <ListRow
        leading={<Avatar name={reporter.fullName} />}
        title={t('clientRequests.reportedBy', { name: reporter.fullName })}
        subtitle={formatDateTime(job.createdAt)}
      />
    </RowGroup>
  ) : null;
}

/** On Job Detail, clients follow a request's steps and staff see who reported it. */
export function RequestProgress({ job }: { job: Job }) {
  const { t } = useTranslation();
  const isClient = useIsClient();
  if (!isClient) {
    return <ReporterRow job={job} />;
  }
  if (job.type !== 'request') {
    return null;
  }
  const steps = getRequestSteps(job);
  return (
    <>
      <SectionHeader title={t('clientRequests.progress')} />
      <Card>
        {steps.map((step, index) => (
          <StepRow
            key={step.stage}
            step={step}
            isLast={index === steps.length - 1}
          />
        ))}
      </Card>
    </>
  );
}
