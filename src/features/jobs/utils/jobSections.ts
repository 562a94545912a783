import type { Job } from '@/services/api/types';
import { toDateString } from '@/shared/utils';

export type JobSection =
  { kind: 'overdue' | 'submitted' | 'noTime' } | { kind: 'day'; date: string };

export type JobListItem =
  | { type: 'section'; key: string; section: JobSection }
  | { type: 'job'; key: string; job: Job; hasDate: boolean };

const SECTION_ORDER: JobSection['kind'][] = [
  'overdue',
  'day',
  'submitted',
  'noTime',
];

export function getDaySection(job: Job): JobSection {
  return job.agreedTime
    ? { kind: 'day', date: toDateString(job.agreedTime) }
    : { kind: 'noTime' };
}

export function buildJobItem(job: Job, hasDate: boolean): JobListItem {
  return { type: 'job', key: job.id, job, hasDate };
}

/** Puts a header before each section. `sortedJobs` keep their order within it. */
export function buildSectionedItems(
  sortedJobs: readonly Job[],
  getSection: (job: Job) => JobSection,
): JobListItem[] {
  const groups = new Map<string, { section: JobSection; jobs: Job[] }>();
  for (const job of sortedJobs) {
    const section = getSection(job);
    const key = section.kind === 'day' ? section.date : section.kind;
    const group = groups.get(key) ?? { section, jobs: [] };
    group.jobs.push(job);
    groups.set(key, group);
  }
  return SECTION_ORDER.flatMap(kind =>
    [...groups].filter(([, group]) => group.section.kind === kind),
  ).flatMap(([key, { section, jobs }]): JobListItem[] => [
    { type: 'section', key, section },
    ...jobs.map(job => buildJobItem(job, section.kind !== 'day')),
  ]);
}
