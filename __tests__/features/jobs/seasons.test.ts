import { calculateSeasonDeadline } from '@/features/jobs/utils/seasons';

it.each([
  ['summer', '2027-03-10T10:00Z', 'Europe/Tallinn', '2027-08-31'],
  ['autumn', '2027-12-01T10:00Z', 'Europe/Tallinn', '2028-11-30'],
  ['winter', '2027-01-15T10:00Z', 'Europe/Tallinn', '2027-02-28'],
  ['winter', '2027-03-01T10:00Z', 'Europe/Tallinn', '2028-02-29'],
  ['spring', '2027-05-31T20:59Z', 'Europe/Tallinn', '2027-05-31'],
  ['spring', '2027-05-31T21:00Z', 'Europe/Tallinn', '2028-05-31'],
  ['spring', '2027-06-01T03:00Z', 'America/New_York', '2027-05-31'],
])('%s chosen at %s in %s ends on %s', (season, now, timeZone, expected) => {
  expect(calculateSeasonDeadline(season, new Date(now), timeZone)).toBe(
    expected,
  );
});
