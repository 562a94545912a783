// A draft is one storage value, and so is its outbox item. A visit starts only
// if that value has room for the largest input that its fields accept.
import { limits } from '@/services/api/generated/limits';
import type { DraftAnswer, VisitDraft } from '@/services/drafts/types';
import {
  fitsStorageValue,
  MAX_BYTES_PER_UNIT,
} from '@/services/storage/UserStorage';

export const MAX_SIGNATURE_LENGTH = Math.min(
  limits.maxSignatureLength,
  400_000,
);
export const MAX_READING_TEXT_LENGTH = 30;
export const MAX_TOTAL_COMMENT_LENGTH = 100_000;

const MAX_TEXT_LENGTH =
  MAX_TOTAL_COMMENT_LENGTH +
  2 * limits.maxLongTextLength +
  limits.maxVisitMaterials * (limits.maxNameLength + limits.maxUnitLength);
// The JSON around the text: one material; one reading with its two warnings.
const MATERIAL_BYTES = 120;
const READING_BYTES = MAX_READING_TEXT_LENGTH * MAX_BYTES_PER_UNIT + 170;
// Results, the signer's name, file keys and the outbox item's own fields.
const OTHER_BYTES = 30_000;

/** `blankDraft` has no input yet. */
export function canHoldAnyInput(blankDraft: VisitDraft): boolean {
  const { answers } = blankDraft;
  const reservedBytes =
    MAX_SIGNATURE_LENGTH +
    MAX_TEXT_LENGTH * MAX_BYTES_PER_UNIT +
    limits.maxVisitMaterials * MATERIAL_BYTES +
    answers.filter(answer => answer.needsReading).length * READING_BYTES +
    OTHER_BYTES;
  return (
    answers.length <= limits.maxVisitAnswers &&
    fitsStorageValue(JSON.stringify(blankDraft), reservedBytes)
  );
}

/** The comments of one visit share `MAX_TOTAL_COMMENT_LENGTH`. */
export function getMaxCommentLength(
  answers: DraftAnswer[],
  answerIndex: number,
): number {
  const otherLength = answers.reduce(
    (sum, { comment }, index) =>
      index === answerIndex ? sum : sum + comment.length,
    0,
  );
  const availableLength = Math.max(0, MAX_TOTAL_COMMENT_LENGTH - otherLength);
  return Math.min(limits.maxCommentLength, availableLength);
}
