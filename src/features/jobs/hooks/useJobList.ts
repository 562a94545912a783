import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCollection } from '@/services/workspace/hooks';

import { filterJobs, type JobListParams } from '../utils/jobFilters';
import { buildJobItem } from '../utils/jobSections';
import { moveDraftsFirst, sortJobs } from '../utils/jobState';
import { useJobSearch } from './useJobSearch';
import { useJobSelection } from './useJobSelection';
import { useToday } from './useToday';
import { useVisibleJobs } from './useVisibleJobs';

export function useJobList(params: JobListParams) {
  const { t } = useTranslation();
  const visibleJobs = useVisibleJobs();
  const users = useCollection('users');
  const buildings = useCollection('buildings');
  const today = useToday();
  const jobs = useMemo(
    () => moveDraftsFirst(sortJobs(filterJobs(visibleJobs, params, today))),
    [visibleJobs, params, today],
  );
  const { query, setQuery, matchingJobs } = useJobSearch(jobs);
  const items = useMemo(
    () => matchingJobs.map(job => buildJobItem(job, true)),
    [matchingJobs],
  );
  const selection = useJobSelection(matchingJobs);
  const filter = 'filter' in params ? params.filter : 'open';
  const ownerName =
    ('assigneeId' in params && users.get(params.assigneeId)?.fullName) ||
    ('buildingId' in params && buildings.get(params.buildingId)?.name);

  return {
    title: ownerName
      ? t('jobs.list.ownerTitle', { name: ownerName })
      : t(`jobs.list.titles.${filter}`),
    emptyMessage: t(`jobs.list.emptyMessages.${filter}`),
    hasJobs: jobs.length > 0,
    items,
    query,
    setQuery,
    selection,
  };
}
