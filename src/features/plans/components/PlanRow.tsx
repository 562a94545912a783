import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatInterval } from '@/features/jobs';
import { QueuedPill } from '@/features/workspace';
import type { Plan } from '@/services/api/types';
import { useRecord } from '@/services/workspace/hooks';
import { ListRow, Pill, PillRow, RowGroup } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails, toTimeValue } from '@/shared/utils';

import { listUpcomingDates } from '../utils/planDates';

interface PlanRowProps {
  plan: Plan;
  today: string;
}

export const PlanRow = memo(function PlanRowContent({
  plan,
  today,
}: PlanRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate, formatTime } = useFormat();
  const building = useRecord('buildings', plan.buildingId);
  const assignee = useRecord('users', plan.assigneeId);
  const isActive = !plan.paused && !building?.archived;
  const isAssigneeUnavailable =
    assignee && (!assignee.active || assignee.role === 'propertyManager');
  return (
    <RowGroup>
      <ListRow
        icon={isActive ? 'repeat' : 'pause'}
        tone={isActive ? 'primary' : 'neutral'}
        title={plan.title}
        subtitle={joinDetails(
          building?.name,
          plan.assigneeId ? assignee?.fullName : t('jobs.counts.unassigned'),
        )}
        onPress={() => navigation.navigate('PlanForm', { planId: plan.id })}
      >
        <PillRow>
          <Pill label={formatInterval(plan.intervalCount, plan.intervalUnit)} />
          {isActive &&
            listUpcomingDates(plan, today, 1).map(date => (
              <Pill
                key={date}
                tone="info"
                label={t('plans.nextVisit', {
                  date: formatShortDate(date),
                  time: formatTime(toTimeValue(plan.localTime)),
                })}
              />
            ))}
          {plan.paused && <Pill label={t('plans.paused')} tone="warning" />}
          {building?.archived && (
            <Pill label={t('jobs.detail.archived')} tone="warning" />
          )}
          {isAssigneeUnavailable && (
            <Pill label={t('plans.needsAssignee')} tone="danger" />
          )}
          <QueuedPill recordId={plan.id} />
        </PillRow>
      </ListRow>
    </RowGroup>
  );
});
