import {
  buildChecklist,
  isAnswerComplete,
} from '@/features/visits/utils/checklist';
import {
  markUnansweredOk,
  sanitizeText,
  signDraft,
} from '@/features/visits/utils/draftChanges';

import {
  buildBuilding,
  buildEquipment,
  buildTemplate,
  buildTemplateItem,
} from '../../support/factories';
import { buildSignedDraft, building } from './fixtures';

it('repeats an item for each unit, and lists it once for a kind with none', () => {
  const template = buildTemplate({
    items: [
      buildTemplateItem({ equipmentKind: 'valve', text: 'Opens' }),
      buildTemplateItem({ equipmentKind: 'pump', text: 'Runs' }),
    ],
  });
  const equipment = ['P-1', 'P-2'].map(label =>
    buildEquipment({ kind: 'pump', label }),
  );

  const answers = buildChecklist(template, buildBuilding({ equipment }));

  expect(answers.map(answer => [answer.equipmentLabel, answer.text])).toEqual([
    ['P-1', 'Runs'],
    ['P-2', 'Runs'],
    [null, 'Opens'],
  ]);
});

it('builds an empty checklist without a template', () => {
  expect(buildChecklist(undefined, building)).toEqual([]);
});

it.each([
  ['ok', '0', true],
  ['ok', '12,5', true],
  ['na', '', false],
  ['ok', '-1', false],
  ['ok', '12abc', false],
  [null, '12', false],
])(
  'treats result %s with reading "%s" as complete: %s',
  (result, readingText, expected) => {
    expect(isAnswerComplete({ needsReading: true, result, readingText })).toBe(
      expected,
    );
  },
);

it('marks only the unanswered items of one range OK', () => {
  const answers = [null, 'fault', null, null].map(result => ({ result }));

  const draft = markUnansweredOk(1, 3)({ answers, building: buildBuilding() });

  expect(draft.answers.map(({ result }) => result)).toEqual([
    null,
    'fault',
    'ok',
    null,
  ]);
});

it('removes NUL and a lone surrogate, and keeps newlines and emoji', () => {
  expect(sanitizeText('a\0b\n😀\ud83d')).toBe('ab\n😀');
});

it('never dates a signature before the start of its visit', () => {
  const draft = buildSignedDraft();

  const { signature } = signDraft('png', new Date('2020-01-01'))(draft);

  expect(signature.signedAt).toBe(draft.startedAt);
});
