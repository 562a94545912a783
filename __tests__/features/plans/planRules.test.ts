import { listUpcomingDates } from '@/features/plans/utils/planDates';
import {
  buildPlanWrite,
  getPlanFormValues,
  parseIntervalCount,
} from '@/features/plans/utils/planForm';

it.each([
  ['2027-01-31', 1, 'month', ['2027-02-28', '2027-03-31', '2027-04-30']],
  ['2027-03-22', 1, 'week', ['2027-03-22', '2027-03-29', '2027-04-05']],
  ['2024-02-29', 2, 'year', ['2028-02-29', '2030-02-28', '2032-02-29']],
])(
  'counts from %s every %i %s',
  (startDate, intervalCount, intervalUnit, expectedDates) => {
    const recurrence = { startDate, intervalCount, intervalUnit };

    expect(listUpcomingDates(recurrence, '2027-02-01', 3)).toEqual(
      expectedDates,
    );
  },
);

it.each(['', '0', '100', '1.5', '1e1', '-1'])(
  'refuses the interval count "%s"',
  text => {
    expect(parseIntervalCount(text)).toBeNull();
  },
);

it('sends only the changed fields of an edit, in the API format', () => {
  const values = getPlanFormValues({ title: 'Round', localTime: '14:30:00' });
  const changes = { localTime: values.localTime, assigneeId: '' };

  const { request } = buildPlanWrite('plan', { values, changes, version: 3 });

  expect(request.body).toEqual({
    localTime: '14:30',
    assigneeId: null,
    version: 3,
  });
});
