import { toAnswer } from '@/features/visits/utils/closing';
import { createDraft } from '@/features/visits/utils/createDraft';
import {
  addAnswerPhotos,
  addPhotos,
  markUnansweredOk,
  removePhoto,
  updateAnswer,
} from '@/features/visits/utils/draftChanges';

import { buildFault } from '../../support/factories';
import { building, meter, sealItem, sources } from './fixtures';

const draft = createDraft(sources, new Date());

it("links only the photos that fit in the visit's limit", () => {
  const keys = Array.from({ length: 19 }, (_, index) => `${index}.jpg`);

  const { photos, answers } = addAnswerPhotos(0, ['a.jpg', 'b.jpg'])(
    addPhotos(keys)(draft),
  );

  expect(photos).toHaveLength(20);
  expect(answers[0].photoKeys).toEqual(['a.jpg']);
});

it('unlinks a photo that is removed from the visit', () => {
  const { answers } = removePhoto('a.jpg')(
    addAnswerPhotos(0, ['a.jpg'])(draft),
  );

  expect(answers[0].photoKeys).toEqual([]);
});

it('leaves an item with an open fault out of "Rest OK"', () => {
  const openFaults = [
    buildFault({ equipmentId: meter.id, itemId: sealItem.id }),
  ];

  const { answers } = markUnansweredOk(
    0,
    2,
  )({ ...draft, building: { ...building, openFaults } });

  expect(answers.map(answer => answer.result)).toEqual([null, 'ok']);
});

it('completes an answer that has a warning, and keeps the warning', () => {
  const { answers } = updateAnswer(1, { result: 'ok', readingText: '12,5' })(
    draft,
  );

  expect(toAnswer(answers[1]).warnings).toEqual([
    { kind: 'decreased', actual: '12.5', expected: '4182.6' },
  ]);
});

it('has no warning on an N/A answer', () => {
  const { answers } = updateAnswer(1, { result: 'na', readingText: '0' })(
    draft,
  );

  expect(answers[1].warnings).toEqual([]);
});
