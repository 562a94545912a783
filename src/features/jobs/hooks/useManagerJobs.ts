import { useMemo, useState } from 'react';

import { useUnsentItems } from '@/features/workspace';

import {
  filterJobs,
  filterJobsByDay,
  filterJobsByPeriod,
  type JobFilter,
  type JobPeriod,
} from '../utils/jobFilters';
import {
  buildJobItem,
  buildSectionedItems,
  getDaySection,
} from '../utils/jobSections';
import { sortJobs } from '../utils/jobState';
import { useToday } from './useToday';
import { useVisibleJobs } from './useVisibleJobs';

export function useManagerJobs() {
  const jobs = useVisibleJobs();
  const today = useToday();
  const unsentItems = useUnsentItems('createJob');
  const [period, setPeriod] = useState<JobPeriod>({ kind: 'today' });

  const todayJobs = useMemo(() => filterJobsByDay(jobs, today), [jobs, today]);

  const items = useMemo(() => {
    const periodJobs = sortJobs(
      period.kind === 'today'
        ? todayJobs
        : filterJobsByPeriod(jobs, period, today),
    );
    return period.kind === 'thisWeek'
      ? buildSectionedItems(periodJobs, getDaySection)
      : periodJobs.map(job => buildJobItem(job, false));
  }, [jobs, todayJobs, period, today]);

  const counts = useMemo(() => {
    const countJobs = (filter: JobFilter): number =>
      filterJobs(jobs, { filter }, today).length;
    return {
      today: todayJobs.filter(job => job.status !== 'cancelled').length,
      overdue: countJobs('overdue'),
      noTime: countJobs('noTime'),
      unassigned: countJobs('unassigned'),
      conflict: countJobs('conflict'),
    };
  }, [jobs, todayJobs, today]);

  const hasJobs = jobs.length + unsentItems.length > 0;
  return { period, setPeriod, items, counts, hasJobs, unsentItems };
}
