import { buildCloseWrite } from '@/features/visits/utils/closing';
import {
  canHoldAnyInput,
  getMaxCommentLength,
  MAX_TOTAL_COMMENT_LENGTH,
} from '@/features/visits/utils/visitSize';
import { limits } from '@/services/api/generated/limits';

import { createDraft } from '@/features/visits/utils/createDraft';
import { buildSignedDraft, sources } from './fixtures';

const LONGEST_READING = '999999999999.999999';
const [, blankAnswer] = createDraft(sources, new Date()).answers;

/** Each character takes 3 bytes. */
function buildText(length: number) {
  return '№'.repeat(length);
}

function buildChecklist(answerCount: number, textLength: number) {
  return Array(answerCount).fill({
    ...blankAnswer,
    text: buildText(textLength),
  });
}

function findLongestAcceptedChecklist() {
  let checklist = buildChecklist(
    limits.maxVisitAnswers,
    limits.maxItemTextLength,
  );
  while (!canHoldAnyInput(checklist)) {
    checklist = checklist.slice(Math.ceil(checklist.length / 50));
  }
  return checklist;
}

it('accepts the most answers that the server does, at a usual text length', () => {
  expect(canHoldAnyInput(buildChecklist(limits.maxVisitAnswers, 60))).toBe(
    true,
  );
});

it('keeps the fullest visit that can start within the body limit', () => {
  const checklist = findLongestAcceptedChecklist();
  const warning = {
    kind: 'aboveRange',
    actual: LONGEST_READING,
    expected: LONGEST_READING,
  };
  const draft = buildSignedDraft({
    answers: checklist.map(answer => ({
      ...answer,
      result: 'fault',
      readingText: LONGEST_READING,
      warnings: [warning, warning],
      comment: buildText(MAX_TOTAL_COMMENT_LENGTH / checklist.length),
    })),
    materials: Array(limits.maxVisitMaterials).fill({
      name: buildText(limits.maxNameLength),
      quantity: '999999999999.999',
      unit: buildText(limits.maxUnitLength),
    }),
    workSummary: buildText(limits.maxLongTextLength),
    clientRemarks: buildText(limits.maxLongTextLength),
    signature: { png: 'A'.repeat(limits.maxSignatureLength), signedAt: '' },
    pdfRemoteKey: 'act.pdf',
  });

  const json = JSON.stringify(buildCloseWrite(draft).request.body);

  expect(Buffer.byteLength(json)).toBeLessThanOrEqual(limits.maxJsonBodyBytes);
});

it.each([
  [0, limits.maxCommentLength],
  [MAX_TOTAL_COMMENT_LENGTH - 5, 5],
  [MAX_TOTAL_COMMENT_LENGTH + 5, 0],
])(
  'with %i characters in other comments, a comment takes %i',
  (otherLength, expected) => {
    const answers = [{ comment: 'Own' }, { comment: buildText(otherLength) }];

    expect(getMaxCommentLength(answers, 0)).toBe(expected);
  },
);
