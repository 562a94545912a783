import {
  getOnTimePercent,
  toHours,
  toMegabytes,
} from '@/features/reports/utils/figures';
import { getMonth, listMonths } from '@/features/reports/utils/months';

it.each([
  ['Europe/Tallinn', '2027-07-01'],
  ['America/New_York', '2027-06-01'],
])('takes the month from the time zone %s', (timeZone, expectedMonth) => {
  expect(getMonth(new Date('2027-06-30T21:30Z'), timeZone)).toBe(expectedMonth);
});

it('lists months backwards across a year boundary', () => {
  expect(listMonths('2027-01-01', 2)).toEqual(['2027-01-01', '2026-12-01']);
});

it('never rounds a share with a late job up to 100', () => {
  expect(getOnTimePercent({ doneJobCount: 500, onTimeJobCount: 499 })).toBe(99);
});

it('has no on-time share without done jobs', () => {
  expect(getOnTimePercent({ doneJobCount: 0, onTimeJobCount: 0 })).toBeNull();
});

it('rounds hours to one decimal place', () => {
  expect(toHours(46 * 60)).toBe('0.8');
});

it('never gives a small file a size of zero', () => {
  expect(toMegabytes(900)).toBe('0.1');
});
