import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/features/workspace';
import { EmptyState } from '@/shared/components';
import { useFormat } from '@/shared/hooks';

import { JobList } from '../components/JobList';
import { JobShortcuts } from '../components/JobShortcuts';
import { PeriodSegments } from '../components/PeriodSegments';
import { SetupSteps } from '../components/SetupSteps';
import { useManagerJobs } from '../hooks/useManagerJobs';
import type { JobFilter, JobPeriod } from '../utils/jobFilters';

function EmptyPeriodState({ period }: { period: JobPeriod }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormat();
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={
        period.kind === 'date'
          ? t('jobs.emptyPeriod.date', { date: formatLongDate(period.date) })
          : t(`jobs.emptyPeriod.${period.kind}`)
      }
      message={t('jobs.emptyPeriod.message')}
    />
  );
}

export function JobsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { period, setPeriod, items, counts, hasJobs, unsentItems } =
    useManagerJobs();
  const hasShortcuts = counts.conflict + counts.overdue + counts.noTime > 0;
  const createAction = {
    label: t('jobs.newJob'),
    onPress: () => navigation.navigate('JobForm'),
  };

  function openList(filter: JobFilter): void {
    navigation.navigate('JobList', { filter });
  }

  const headerCounts = [
    {
      label: t('common.time.today'),
      count: counts.today,
      onPress: () => setPeriod({ kind: 'today' }),
    },
    {
      label: t('jobs.counts.unassigned'),
      count: counts.unassigned,
      onPress: () => openList('unassigned'),
    },
    {
      label: t('jobs.counts.conflict', { count: counts.conflict }),
      count: counts.conflict,
      onPress: () => openList('conflict'),
    },
  ];

  return (
    <TabScreen
      title={t('workspace.tabs.JobsTab')}
      action={{
        icon: 'magnify',
        label: t('jobs.search'),
        onPress: () => navigation.navigate('JobSearch'),
      }}
      counts={hasJobs ? headerCounts : undefined}
      toolbar={
        hasJobs && <PeriodSegments period={period} onChange={setPeriod} />
      }
      fab={hasJobs ? createAction : undefined}
      isScrollable={false}
    >
      <JobList
        unsentItems={unsentItems}
        // A new period starts at the top of its list.
        key={period.kind}
        items={items}
        header={hasShortcuts ? <JobShortcuts counts={counts} /> : null}
        empty={hasJobs ? <EmptyPeriodState period={period} /> : <SetupSteps />}
      />
    </TabScreen>
  );
}
