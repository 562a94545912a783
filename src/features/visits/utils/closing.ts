import { READING_RULES } from '@/features/workspace';
import { buildCloseVisitRequest } from '@/services/api/endpoints/visits.api';
import {
  type DraftAnswer,
  getDraftMediaKeys,
  type VisitDraft,
} from '@/services/drafts/types';
import type { Write } from '@/services/outbox/types';
import { joinDetails, parseDecimal } from '@/shared/utils';

import { type Answer, getAnswerKey, isAnswerComplete } from './checklist';

export type CloseBlocker =
  | { kind: 'answer'; answerIndex: number }
  | { kind: 'signerName' | 'signature' };

/** Returns the first unmet requirement, in the order in which the user meets them. */
export function findCloseBlocker(draft: VisitDraft): CloseBlocker | null {
  const answerIndex = draft.answers.findIndex(
    answer => !isAnswerComplete(answer),
  );
  if (answerIndex >= 0) {
    return { kind: 'answer', answerIndex };
  }
  if (draft.signerName.trim() === '') {
    return { kind: 'signerName' };
  }
  return draft.signature ? null : { kind: 'signature' };
}

/** `1042-7F3A`. The server derives the same number. */
export function getActNumber({ id, job }: VisitDraft): string {
  return `${job.number}-${id.slice(0, 4).toUpperCase()}`;
}

/** Throws for an incomplete answer. */
export function toAnswer(draftAnswer: DraftAnswer): Answer {
  const {
    readingText,
    result,
    comment,
    expectedMin,
    expectedMax,
    ...snapshot
  } = draftAnswer;
  if (result === null || !isAnswerComplete(draftAnswer)) {
    throw new Error(`answer ${getAnswerKey(draftAnswer)} is incomplete`);
  }
  const reading = snapshot.needsReading
    ? parseDecimal(readingText, READING_RULES).value
    : null;
  return { ...snapshot, result, reading, comment: comment.trim() };
}

export function buildCloseWrite(draft: VisitDraft): Write {
  const { job, building, signature, pdfRemoteKey } = draft;
  if (!signature || !pdfRemoteKey) {
    throw new Error(`visit ${draft.id} has no signature or no pdfRemoteKey`);
  }
  const mediaKeys = getDraftMediaKeys(draft);
  return {
    request: buildCloseVisitRequest({
      id: draft.id,
      jobId: job.id,
      startedAt: draft.startedAt,
      closedAt: signature.signedAt,
      answers: draft.answers.map(toAnswer),
      materials: draft.materials.map(({ id, ...material }) => material),
      photos: draft.photos,
      act: {
        signerName: draft.signerName.trim(),
        signaturePng: signature.png,
        pdfRemoteKey,
        workSummary: draft.workSummary.trim(),
        clientRemarks: draft.clientRemarks.trim(),
      },
    }),
    recordId: job.id,
    label: {
      action: 'closeVisit',
      subject: joinDetails(job.title, building.name),
    },
    mediaKeys,
    uploadedMediaKeys: mediaKeys.filter(key =>
      job.reworkVisit?.photos.some(photo => photo.remoteKey === key),
    ),
    isRetained: true,
  };
}
