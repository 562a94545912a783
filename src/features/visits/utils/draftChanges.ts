import { max } from 'date-fns/max';

import { findOpenFault } from '@/features/faults';
import { limits } from '@/services/api/generated/limits';
import type {
  DraftAnswer,
  DraftMaterial,
  DraftPhoto,
  VisitDraft,
} from '@/services/drafts/types';

import { addWarnings } from './readings';

export type DraftChange = (draft: VisitDraft) => VisitDraft;

// eslint-disable-next-line no-control-regex -- It matches control characters on purpose.
const UNSTORABLE_CHARACTER = /^[\0-\x08\v\f\x0e-\x1f\x7f-\x9f\ud800-\udfff]$/;

/**
 * Removes what the server can refuse: control characters, halves of surrogate
 * pairs and text past `maxLength`, which iOS does not apply to composed input.
 */
export function sanitizeText(text: string, maxLength = Infinity): string {
  return Array.from(text.slice(0, maxLength))
    .filter(character => !UNSTORABLE_CHARACTER.test(character))
    .join('');
}

export function createPhotos(remoteKeys: string[]): DraftPhoto[] {
  const takenAt = new Date().toISOString();
  return remoteKeys.map(remoteKey => ({ remoteKey, takenAt }));
}

export function updateAnswer(
  answerIndex: number,
  changes: Partial<DraftAnswer>,
): DraftChange {
  return draft => ({
    ...draft,
    answers: draft.answers.map((answer, index) =>
      index === answerIndex
        ? addWarnings({ ...answer, ...changes }, draft.building, new Date())
        : answer,
    ),
  });
}

/** An OK closes an open fault, so that item needs a tap of its own. */
export function canMarkOk(draft: VisitDraft, answer: DraftAnswer): boolean {
  return answer.result === null && !findOpenFault(draft.building, answer);
}

/** `endIndex` is exclusive. */
export function markUnansweredOk(
  startIndex: number,
  endIndex: number,
): DraftChange {
  return draft => ({
    ...draft,
    answers: draft.answers.map((answer, index) =>
      index >= startIndex && index < endIndex && canMarkOk(draft, answer)
        ? { ...answer, result: 'ok' }
        : answer,
    ),
  });
}

/** Two pickers can be at work together, so the limit is applied again here. */
export function addPhotos(remoteKeys: string[]): DraftChange {
  return draft => ({
    ...draft,
    photos: [...draft.photos, ...createPhotos(remoteKeys)].slice(
      0,
      limits.maxVisitPhotos,
    ),
  });
}

/** The photos belong to the visit too, and count toward its limit. */
export function addAnswerPhotos(
  answerIndex: number,
  remoteKeys: string[],
): DraftChange {
  return draft => {
    const nextDraft = addPhotos(remoteKeys)(draft);
    const photoKeys = [
      ...(draft.answers[answerIndex]?.photoKeys ?? []),
      ...nextDraft.photos
        .slice(draft.photos.length)
        .map(photo => photo.remoteKey),
    ];
    return updateAnswer(answerIndex, { photoKeys })(nextDraft);
  };
}

export function removePhoto(remoteKey: string): DraftChange {
  return draft => ({
    ...draft,
    photos: draft.photos.filter(photo => photo.remoteKey !== remoteKey),
    answers: draft.answers.map(answer =>
      answer.photoKeys.includes(remoteKey)
        ? {
            ...answer,
            photoKeys: answer.photoKeys.filter(key => key !== remoteKey),
          }
        : answer,
    ),
  });
}

/** Replaces the material that has the same ID, or else appends `material`. */
export function saveMaterial(material: DraftMaterial): DraftChange {
  return draft => ({
    ...draft,
    materials: draft.materials.some(({ id }) => id === material.id)
      ? draft.materials.map(item => (item.id === material.id ? material : item))
      : [...draft.materials, material],
  });
}

export function removeMaterial(materialId: string): DraftChange {
  return draft => ({
    ...draft,
    materials: draft.materials.filter(({ id }) => id !== materialId),
  });
}

/** The closing time never precedes the start, even after the phone's clock is set back. */
export function signDraft(png: string, now: Date): DraftChange {
  return draft => ({
    ...draft,
    signature: { png, signedAt: max([now, draft.startedAt]).toISOString() },
    pdfRemoteKey: null,
  });
}
