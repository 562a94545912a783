import { quoteFormSchema } from '@/features/quotes/utils/quoteForm';
import { groupQuotes } from '@/features/quotes/utils/quoteLists';
import { getWorkTime, workTimeSchema } from '@/features/quotes/utils/workTime';

import { buildJob, buildQuote } from '../../support/factories';

const TIME_ZONE = 'Europe/Tallinn';

it.each([
  ['2027-03-10T10:00+02:00', 'summer', '2027-08-31'],
  ['2027-03-01T00:30+02:00', 'winter', '2028-02-29'],
  ['2027-05-31T23:30+03:00', 'spring', '2027-05-31'],
])('at %s, %s has the deadline %s', (now, season, deadline) => {
  const values = { mode: 'season', season, agreedTime: '' };

  expect(getWorkTime(values, new Date(now), TIME_ZONE)).toEqual({
    season,
    deadline,
  });
});

it("takes a slot's day from the company's time zone, not the phone's", () => {
  const agreedTime = '2027-07-04T21:30:00Z';
  const values = { mode: 'slot', season: 'summer', agreedTime };

  expect(getWorkTime(values, new Date(), 'America/New_York')).toEqual({
    agreedTime,
    deadline: '2027-07-04',
  });
});

it.each([
  ['season', '', 'Choose a season.'],
  ['slot', '2020-01-01T09:00:00Z', 'Choose a time in the future.'],
])('refuses the mode %s with the time "%s"', (mode, agreedTime, message) => {
  expect(() =>
    workTimeSchema.validateSync({ mode, season: '', agreedTime }),
  ).toThrow(message);
});

it.each(['1,234', '1,200', '0', '-5', ''])(
  'refuses the amount "%s"',
  amount => {
    expect(quoteFormSchema.isValidSync({ amount, text: 'Labour' })).toBe(false);
  },
);

it('lists waiting quotes oldest first, and decided ones newest first', () => {
  const quotes = [
    buildQuote({ text: 'newer', createdAt: '2027-01-06T08:00:00Z' }),
    buildQuote({ text: 'older', createdAt: '2027-01-05T08:00:00Z' }),
    buildQuote({
      text: 'rejected',
      status: 'rejected',
      decidedAt: '2027-01-07T08:00:00Z',
    }),
    buildQuote({
      text: 'approved',
      status: 'approved',
      decidedAt: '2027-01-08T08:00:00Z',
    }),
  ];

  const { waiting, decided } = groupQuotes(
    quotes.map(quote => buildJob({ quotes: [quote] })),
  );

  expect(waiting.map(({ quote }) => quote.text)).toEqual(['older', 'newer']);
  expect(decided.map(({ quote }) => quote.text)).toEqual([
    'approved',
    'rejected',
  ]);
});
