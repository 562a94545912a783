// A visit starts only if one request body has room for the largest input that
// its fields accept, so that a signed visit is never refused for its size.
import { limits } from '@/services/api/generated/limits';
import type { DraftAnswer } from '@/services/drafts/types';

export const MAX_READING_TEXT_LENGTH = 30;
export const MAX_TOTAL_COMMENT_LENGTH = 700_000;

const MAX_TEXT_LENGTH =
  MAX_TOTAL_COMMENT_LENGTH +
  2 * limits.maxLongTextLength +
  limits.maxVisitMaterials * (limits.maxNameLength + limits.maxUnitLength);
const MAX_BYTES_PER_UTF16_UNIT = 3;
// The JSON of one reading with its two warnings.
const READING_BYTES = 200;
// Quantities, file keys, the signer's name and the body's own fields.
const OTHER_BYTES = 50_000;

/** `checklist` has no input yet. */
export function canHoldAnyInput(checklist: DraftAnswer[]): boolean {
  if (checklist.length > limits.maxVisitAnswers) {
    return false;
  }
  const inputBytes =
    limits.maxSignatureLength +
    MAX_TEXT_LENGTH * MAX_BYTES_PER_UTF16_UNIT +
    checklist.filter(answer => answer.needsReading).length * READING_BYTES +
    OTHER_BYTES;
  const checklistBytes = new Blob([JSON.stringify(checklist)]).size;
  return checklistBytes + inputBytes <= limits.maxJsonBodyBytes;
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
