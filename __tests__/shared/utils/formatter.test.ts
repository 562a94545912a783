import { i18n } from '@/i18n';
import { createFormatter, parseDate, toDateString } from '@/shared/utils';

function buildFormatter(overrides = {}) {
  return createFormatter({
    locale: 'en-GB',
    uses24HourClock: true,
    now: new Date(2027, 2, 10, 9, 41),
    t: i18n.t,
    ...overrides,
  });
}

it.each([
  [new Date(2027, 2, 10, 10, 30), 'Today, 10:30'],
  [new Date(2027, 2, 11, 0, 5), 'Tomorrow, 00:05'],
  [new Date(2027, 2, 9, 23, 59), 'Yesterday, 23:59'],
  [new Date(2027, 2, 8, 8, 0), '8 Mar, 08:00'],
  [new Date(2026, 2, 10, 8, 0), '10 Mar 2026, 08:00'],
])('formats %s as %j', (date, expected) => {
  expect(buildFormatter().formatDateTime(date)).toBe(expected);
});

it("follows the phone's 12-hour clock", () => {
  const { formatTime } = buildFormatter({
    locale: 'en-US',
    uses24HourClock: false,
  });

  expect(formatTime(new Date(2027, 2, 10, 14, 0))).toMatch(/^2:00\sPM$/);
});

it('reads a date-only string as local midnight', () => {
  expect(parseDate('2027-08-31')).toEqual(new Date(2027, 7, 31));
});

it("takes an instant's day from the phone's time zone", () => {
  expect(toDateString('2027-07-04T21:30:00Z')).toBe('2027-07-05');
});

it.each([
  ['10:00:10', '1 min'],
  ['10:46:00', '46 min'],
  ['12:00:00', '2 h'],
  ['11:05:00', '1 h 5 min'],
])('formats the duration from 10:00 to %s as %j', (endTime, expected) => {
  expect(
    buildFormatter().formatDuration(
      '2027-03-10T10:00:00Z',
      `2027-03-10T${endTime}Z`,
    ),
  ).toBe(expected);
});

it.each([
  ['en-GB', '4266.9 m³'],
  ['fr-FR', '4266,9 m³'],
])('formats a reading without grouping in %s', (locale, expected) => {
  expect(buildFormatter({ locale }).formatDecimal('4266.900000', 'm³')).toBe(
    expected,
  );
});

it('formats money with grouping and its currency', () => {
  expect(buildFormatter().formatMoney('2480', 'EUR')).toBe('€2,480.00');
});
