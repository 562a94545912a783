import { useMemo, useState } from 'react';

import {
  filterJobs,
  filterJobsByPeriod,
  type JobFilter,
  type JobPeriod,
} from '../utils/jobFilters';
import {
  buildJobItem,
  buildSectionedItems,
  getDaySection,
} from '../utils/jobSections';
import { useToday } from './useToday';
import { useVisibleJobs } from './useVisibleJobs';

export function useManagerJobs() {
  const jobs = useVisibleJobs();
  const today = useToday();
  const [period, setPeriod] = useState<JobPeriod>({ kind: 'today' });

  const items = useMemo(() => {
    const periodJobs = filterJobsByPeriod(jobs, period, today);
    return period.kind === 'thisWeek'
      ? buildSectionedItems(periodJobs, getDaySection)
      : periodJobs.map(job => buildJobItem(job, false));
  }, [jobs, period, today]);

  const counts = useMemo(() => {
    const countJobs = (filter: JobFilter): number =>
      filterJobs(jobs, { filter }, today).length;
    return {
      today: filterJobsByPeriod(jobs, { kind: 'today' }, today).filter(
        job => job.status !== 'cancelled',
      ).length,
      overdue: countJobs('overdue'),
      noTime: countJobs('noTime'),
      unassigned: countJobs('unassigned'),
      conflict: countJobs('conflict'),
    };
  }, [jobs, today]);

  return { period, setPeriod, items, counts, hasJobs: jobs.length > 0 };
}
