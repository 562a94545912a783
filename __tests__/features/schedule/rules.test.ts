import { countJobsByAssignee } from '@/features/jobs/utils/workload';
import { getDateRangeError } from '@/features/schedule/utils/forms';
import {
  abbreviateName,
  buildGridRows,
} from '@/features/schedule/utils/gridRows';
import {
  formatCellLines,
  formatDateRange,
} from '@/features/schedule/utils/scheduleFormat';
import {
  filterShiftsByDates,
  findCollision,
  findShiftAt,
  getUserSchedule,
  groupSchedulesByUser,
} from '@/features/schedule/utils/userSchedule';
import { i18n } from '@/i18n';
import { createFormatter } from '@/shared/utils';

import { buildJob, buildUser } from '../../support/factories';
import {
  buildHoliday,
  buildRequest,
  buildShift,
  colleague,
  heating,
  technician,
} from './factories';

function buildSchedule(shifts, requests = [], timeZone = 'Europe/Tallinn') {
  return getUserSchedule(
    groupSchedulesByUser(shifts, requests, timeZone),
    technician.id,
  );
}

function buildFormatter(locale = 'en-GB', uses24HourClock = true) {
  return createFormatter({
    locale,
    uses24HourClock,
    now: new Date(),
    t: i18n.t,
  });
}

it("shows a shift in the company's time zone, not the phone's", () => {
  const { shifts } = buildSchedule(
    [buildShift('07T02:00', '07T10:00')],
    [],
    'America/New_York',
  );

  expect(shifts[0]).toMatchObject({
    date: '2027-07-06',
    startTime: '19:00',
    endTime: '03:00',
  });
});

it.each([
  ['08T08:00', 1],
  ['08T00:00', 0],
])(
  'counts a shift that ends at %s %i times on its second date',
  (end, expectedCount) => {
    const schedule = buildSchedule([buildShift('07T17:00', end)]);

    expect(
      filterShiftsByDates(schedule, '2027-07-08', '2027-07-08'),
    ).toHaveLength(expectedCount);
  },
);

it.each([
  ['07:59', false],
  ['08:00', true],
  ['17:00', false],
])('finds a day shift at %s: %s', (time, expected) => {
  const shift = findShiftAt(
    buildSchedule([buildShift()]),
    new Date(`2027-07-07T${time}`),
  );

  expect(shift !== undefined).toBe(expected);
});

it.each([
  ['2027-07-07', '16:00', '20:00', 'overlap'],
  ['2027-07-06', '22:00', '09:00', 'overlap'],
  ['2027-07-06', '22:00', '08:00', null],
  ['2027-07-07', '17:00', '00:00', null],
  ['2027-07-07', '17:00', '08:00', 'holiday'],
  ['2027-07-09', '08:00', '17:00', 'holiday'],
])(
  'finds the collision of %s %s to %s: %s',
  (date, startTime, endTime, expected) => {
    const schedule = buildSchedule([buildShift()], [buildHoliday()]);

    expect(findCollision(schedule, { date, startTime, endTime })).toBe(
      expected,
    );
  },
);

it.each([
  ['holiday', '2027-07-09', '2027-07-12', expect.stringContaining('8–9 July')],
  ['holiday', '2027-07-10', '2027-07-12', null],
  [
    'holiday',
    '2027-07-12',
    '2027-07-11',
    "The last day can't be before the first.",
  ],
  ['shift', '2027-08-01', '2027-08-31', null],
  ['shift', '2027-08-01', '2027-09-01', 'Ask for at most 31 days at a time.'],
])('validates a %s request from %s to %s', (kind, from, to, expected) => {
  const schedule = buildSchedule(
    [],
    [buildHoliday(), buildRequest({ to: '2027-07-20' })],
  );

  expect(
    getDateRangeError({ kind, from, to }, schedule, buildFormatter()),
  ).toEqual(expected);
});

it("lists the viewer's department first and users without one last", () => {
  const boilers = { id: 'boilers', name: 'Boilers' };
  const fitter = buildUser({ departmentId: boilers.id });
  const departments = new Map(
    [boilers, heating, { id: 'empty', name: 'Empty' }].map(item => [
      item.id,
      item,
    ]),
  );

  const rows = buildGridRows(
    [colleague, fitter, technician],
    departments,
    technician,
  );

  expect(rows.map(row => row.id)).toEqual([
    heating.id,
    technician.id,
    boilers.id,
    fitter.id,
    'none',
    colleague.id,
  ]);
});

it.each([
  ['Marta Liis Kask', 'Marta K.'],
  ['Marta', 'Marta'],
])('abbreviates %s to %s', (fullName, expected) => {
  expect(abbreviateName(fullName)).toBe(expected);
});

it.each([
  ['en-GB', '2020-03-02', '2020-03-08', '2–8 March 2020'],
  ['en-US', '2020-03-02', '2020-03-08', 'March 2–8, 2020'],
  ['en-GB', '2020-03-02', '2020-03-02', '2 March 2020'],
  ['en-GB', '2020-03-30', '2020-04-05', '30 Mar 2020 – 5 Apr 2020'],
])('formats a date range in %s from %s to %s', (locale, from, to, expected) => {
  expect(formatDateRange(buildFormatter(locale), from, to)).toBe(expected);
});

it.each([
  [['00', '08:30'], [buildShift('07T00:00', '07T08:30')]],
  [
    ['08', '×2'],
    [buildShift(), buildShift('07T18:00', '07T20:00')],
  ],
  [['–08'], [buildShift('06T17:00', '07T08:00')]],
])('summarises a day as %j', (expected, shifts) => {
  const schedule = buildSchedule(shifts);

  expect(
    formatCellLines(buildFormatter(), schedule.shifts, '2027-07-07'),
  ).toEqual(expected);
});

it("counts an assignee's jobs of one local day, except cancelled ones", () => {
  const jobs = [
    { agreedTime: '2027-07-06T21:30:00Z' },
    { agreedTime: '2027-07-07T21:30:00Z' },
    { agreedTime: '2027-07-07T09:00:00Z', status: 'cancelled' },
  ].map(fields => buildJob({ assigneeId: technician.id, ...fields }));

  expect(
    countJobsByAssignee(jobs, new Date(2027, 6, 7)).get(technician.id),
  ).toBe(1);
});
