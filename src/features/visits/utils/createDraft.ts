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
  const checklist = buildChecklist(sources.template, sources.building);
  return canHoldAnyInput(checklist) ? null : 'tooLong';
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
export function createDraft(
  { template, ...copies }: VisitSources,
  now: Date,
): VisitDraft {
  const rejectedVisit = copies.job.reworkVisit;
  return {
    ...copies,
    id: createId(),
    startedAt: now.toISOString(),
    answers: prefillAnswers(
      buildChecklist(template, copies.building),
      rejectedVisit?.answers ?? [],
      copies.building,
      now,
    ),
    materials: (rejectedVisit?.materials ?? []).map(material => ({
      ...material,
      id: createId(),
    })),
    photos: rejectedVisit?.photos ?? [],
    workSummary: rejectedVisit?.act.workSummary ?? '',
    clientRemarks: rejectedVisit?.act.clientRemarks ?? '',
    signerName: rejectedVisit?.act.signerName ?? '',
    signature: null,
    pdfRemoteKey: null,
  };
}
