import {
  createDraft,
  getStartBlocker,
} from '@/features/visits/utils/createDraft';
import { buildJobVisits } from '@/features/visits/utils/jobVisits';

import { buildActSummary, buildEquipment } from '../../support/factories';
import {
  buildRejectedVisit,
  buildSignedDraft,
  building,
  job,
  sources,
} from './fixtures';

describe('getStartBlocker', () => {
  it.each([
    ['scheduled', null],
    ['inProgress', null],
    ['draft', 'draft'],
    ['quoted', 'quoted'],
    ['cancelled', 'cancelled'],
  ])('for a %s job returns %s', (status, expected) => {
    expect(getStartBlocker({ ...job, status }, sources)).toBe(expected);
  });

  it('refuses a checklist with more answers than the server accepts', () => {
    const equipment = Array.from({ length: 2501 }, () => buildEquipment());

    expect(getStartBlocker(job, { ...sources, building: { equipment } })).toBe(
      'tooLong',
    );
  });
});

it('prefills a rework from the rejected visit, without a signature', () => {
  const reworkVisit = buildRejectedVisit();

  const draft = createDraft(
    { ...sources, job: { ...job, reworkVisit } },
    new Date(),
  );

  expect(draft).toMatchObject({
    answers: [
      { result: null },
      { result: 'fault', readingText: '12.5', comment: 'Stuck' },
    ],
    materials: reworkVisit.materials,
    photos: reworkVisit.photos,
    workSummary: 'Read the meter',
    signature: null,
  });
});

describe('buildJobVisits', () => {
  const draft = buildSignedDraft();
  const sentItem = {
    id: draft.id,
    recordId: job.id,
    label: { action: 'closeVisit' },
    state: 'sent',
  };

  function getVisit({ drafts = [draft], items = [], jobs = [job] }) {
    const indexById = records =>
      new Map(records.map(record => [record.id, record]));
    return buildJobVisits({
      drafts: indexById(drafts),
      items,
      jobs: indexById(jobs),
      buildings: indexById([building]),
    }).get(job.id);
  }

  it('keeps an open visit whose job left the cache', () => {
    expect(getVisit({ jobs: [] })).toMatchObject({
      state: 'open',
      checkedCount: 2,
      job,
    });
  });

  it('keeps a sent visit without its draft while the job lacks the act', () => {
    expect(getVisit({ drafts: [], items: [sentItem] }).state).toBe('sent');
  });

  it('drops a sent visit once the job lists its act', () => {
    const acts = [buildActSummary({ visitId: draft.id })];

    expect(
      getVisit({ items: [sentItem], jobs: [{ ...job, acts }] }),
    ).toBeUndefined();
  });
});
