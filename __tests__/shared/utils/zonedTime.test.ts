import { toZonedTime } from '@/shared/utils';

it.each([
  ['2027-07-04T21:00:00Z', 'Europe/Tallinn', '2027-07-05', '00:00'],
  ['2027-03-28T01:30:00Z', 'Europe/Tallinn', '2027-03-28', '04:30'],
  ['2027-01-01T03:05:00Z', 'America/New_York', '2026-12-31', '22:05'],
])('reads %s in %s as %s %s', (instant, timeZone, date, time) => {
  expect(toZonedTime(instant, timeZone)).toEqual({ date, time });
});
