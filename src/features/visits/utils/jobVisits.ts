import type { Building, Job } from '@/services/api/types';
import type { VisitDraft } from '@/services/drafts/types';
import type { OutboxItem } from '@/services/outbox/types';

import { countCompleteAnswers } from './checklist';

/** A job's visit on this phone, until the cached job lists its act. */
export interface JobVisit {
  visitId: string;
  state: 'open' | OutboxItem['state'];
  isSigned: boolean;
  checkedCount: number;
  totalCount: number;
  job: Job;
  building: Building;
}

interface JobVisitSources {
  drafts: ReadonlyMap<string, VisitDraft>;
  items: readonly OutboxItem[];
  jobs: ReadonlyMap<string, Job>;
  buildings: ReadonlyMap<string, Building>;
}

/** Returns the visits by job ID. */
export function buildJobVisits({
  drafts,
  items,
  jobs,
  buildings,
}: JobVisitSources): Map<string, JobVisit> {
  const visits: JobVisit[] = [];
  // A delivered visit loses its draft, possibly before the job lists its act.
  for (const { id, recordId, label, state } of items) {
    const job = jobs.get(recordId);
    const building = job && buildings.get(job.buildingId);
    if (label.action === 'closeVisit' && !drafts.has(id) && job && building) {
      const progress = { isSigned: true, checkedCount: 0, totalCount: 0 };
      visits.push({ visitId: id, state, job, building, ...progress });
    }
  }
  for (const { id, job, building, answers, signature } of drafts.values()) {
    visits.push({
      visitId: id,
      state: items.find(item => item.id === id)?.state ?? 'open',
      isSigned: signature !== null,
      checkedCount: countCompleteAnswers(answers),
      totalCount: answers.length,
      job,
      building,
    });
  }
  // A listed act proves delivery, even if the response to the upload was lost.
  const isDelivered = ({ visitId, state, job }: JobVisit): boolean =>
    (state === 'sent' || state === 'queued') &&
    (jobs.get(job.id)?.acts.some(act => act.visitId === visitId) ?? false);
  return new Map(
    visits
      .filter(visit => !isDelivered(visit))
      .map(visit => [visit.job.id, visit]),
  );
}
