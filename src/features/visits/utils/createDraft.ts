import type { Building, Company, Job, Template } from '@/services/api/types';
import type { DraftAnswer, VisitDraft } from '@/services/drafts/types';
import { createId } from '@/services/runtime/createId';

import { type Answer, buildChecklist, getAnswerKey } from './checklist';
import { addWarnings } from './readings';
import { canHoldAnyInput } from './visitSize';

export interface VisitSources {
  job: Job;
  building: Building;
  template: Template | undefined;
  company: Company;
  technicianName: string;
}

export type StartBlocker =
  | Exclude<Job['status'], 'scheduled' | 'inProgress' | 'rejected'>
  | 'archived'
  | 'notDownloaded'
  | 'tooLong';

/** `sources` is null while a record that the visit needs is not cached. */
export function getStartBlocker(
  { status }: Job,
  sources: VisitSources | null,
): StartBlocker | null {
  if (
    status !== 'scheduled' &&
    status !== 'inProgress' &&
    status !== 'rejected'
  ) {
    return status;
  }
  if (!sources) {
    return 'notDownloaded';
  }
  if (sources.building.archived) {
    return 'archived';
  }
  return canHoldAnyInput(createBlankDraft(sources, new Date()))
    ? null
    : 'tooLong';
}

function createBlankDraft(
  { template, job, ...copies }: VisitSources,
  now: Date,
): VisitDraft {
  // The rejected answers would double the size of the draft.
  const reworkVisit = job.reworkVisit && { ...job.reworkVisit, answers: [] };
  return {
    ...copies,
    job: { ...job, reworkVisit },
    id: createId(),
    startedAt: now.toISOString(),
    answers: buildChecklist(template, copies.building),
    materials: [],
    photos: [],
    workSummary: '',
    clientRemarks: '',
    signerName: '',
    signature: null,
    pdfRemoteKey: null,
  };
}

function prefillAnswers(
  checklist: DraftAnswer[],
  rejectedAnswers: Answer[],
  building: Building,
  now: Date,
): DraftAnswer[] {
  const answersByKey = new Map(
    rejectedAnswers.map(answer => [getAnswerKey(answer), answer]),
  );
  return checklist.map(answer => {
    const rejectedAnswer = answersByKey.get(getAnswerKey(answer));
    if (!rejectedAnswer) {
      return answer;
    }
    const { result, comment, photoKeys, reading, meterReplaced, unit } =
      rejectedAnswer;
    const readingText = unit === answer.unit ? (reading ?? '') : '';
    return addWarnings(
      { ...answer, result, comment, photoKeys, readingText, meterReplaced },
      building,
      now,
    );
  });
}

/** A rework starts from the rejected visit's content, without its signature. */
export function createDraft(sources: VisitSources, now: Date): VisitDraft {
  const draft = createBlankDraft(sources, now);
  if (!sources.job.reworkVisit) {
    return draft;
  }
  const { answers, materials, photos, act } = sources.job.reworkVisit;
  return {
    ...draft,
    answers: prefillAnswers(draft.answers, answers, draft.building, now),
    materials: materials.map(material => ({ ...material, id: createId() })),
    photos,
    workSummary: act.workSummary,
    clientRemarks: act.clientRemarks,
    signerName: act.signerName,
  };
}
