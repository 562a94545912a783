import { findReadingWarnings } from '@/features/meters/utils/readingWarnings';
import { roundUse } from '@/features/meters/utils/roundUse';

import { buildLastReading } from '../../support/factories';

const METER = {
  unit: 'm³',
  cumulative: true,
  expectedMin: null,
  expectedMax: null,
  meterReplaced: false,
};
const GAUGE = {
  ...METER,
  cumulative: false,
  expectedMin: '1',
  expectedMax: '4',
};

/** The last reading was 100.1, ten days ago, and the usual use is 3 a day. */
function findWarnings(reading, item = METER, lastReadingOverrides = {}) {
  const lastReading = buildLastReading({
    reading: '100.1',
    readAt: '2027-03-01T09:00:00Z',
    usualDailyUse: '3',
    ...lastReadingOverrides,
  });
  return findReadingWarnings(reading, {
    item,
    lastReading,
    now: new Date('2027-03-11T09:00:00Z'),
  });
}

it.each([
  ['0.9', [{ kind: 'belowRange', actual: '0.9', expected: '1' }]],
  ['1', []],
  ['4', []],
  ['10', [{ kind: 'aboveRange', actual: '10', expected: '4' }]],
])('compares the gauge reading %s with its range', (reading, expected) => {
  expect(findWarnings(reading, GAUGE)).toEqual(expected);
});

it.each([
  ['100', [{ kind: 'decreased', actual: '100', expected: '100.1' }]],
  ['100.1', []],
  ['160.1', []],
  ['161.1', [{ kind: 'highUse', actual: '6.1', expected: '3' }]],
])('compares the meter reading %s with the last one', (reading, expected) => {
  expect(findWarnings(reading)).toEqual(expected);
});

it('counts a second reading on the same day as one day of use', () => {
  expect(
    findWarnings('105', METER, { readAt: '2027-03-11T08:00:00Z' }),
  ).toEqual([]);
});

it('reports no high use before the usual use is known', () => {
  expect(findWarnings('9000', METER, { usualDailyUse: null })).toEqual([]);
});

it.each([
  ['a meter replaced during the visit', { meterReplaced: true }, {}],
  ['a meter replaced earlier', {}, { replaced: true }],
  ['a reading in another unit', {}, { unit: 'l' }],
])('does not compare with %s', (_, item, lastReading) => {
  expect(findWarnings('2', { ...METER, ...item }, lastReading)).toEqual([]);
});

it.each([
  ['0', '0'],
  ['0.04321', '0.043'],
  ['2.74', '2.7'],
  ['1284.6', '1285'],
])('rounds the use %s to %s', (use, expected) => {
  expect(roundUse(use)).toBe(expected);
});
