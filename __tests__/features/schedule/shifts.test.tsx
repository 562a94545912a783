import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildBuilding, buildJob, buildUser } from '../../support/factories';
import { createErrorResponse } from '../../support/fakeApi';
import {
  buildHoliday,
  buildShift,
  colleague,
  manager,
  technician,
} from './factories';
import {
  openSchedule,
  pickValue,
  pressButton,
  renderSchedule,
} from './support';

async function openShiftForm(shift) {
  const app = await openSchedule(manager, { shifts: [shift] });
  await pressButton(/^Marta Kask, Wednesday/);
  fireEvent.press(await screen.findByText('08:00–17:00'));
  await screen.findByText('Edit shift');
  return app;
}

it('names who is on duty now', async () => {
  await openSchedule(technician, {
    shifts: [
      buildShift(),
      buildShift('07T17:00', '08T08:00', { userId: colleague.id }),
    ],
  });

  expect(screen.getByText('On duty now: Marta')).toBeOnTheScreen();
});

it('gives a property manager no Schedule tab', async () => {
  await renderSchedule(buildUser({ role: 'propertyManager' }));

  await screen.findByLabelText('More');
  expect(screen.queryByLabelText(/^Schedule/)).not.toBeOnTheScreen();
});

it('renders only a part of 250 staff, and finds the others by search', async () => {
  const users = Array.from({ length: 250 }, (_, index) =>
    buildUser({ fullName: `Fitter${1000 + index}` }),
  );
  await openSchedule(technician, { users });
  expect(screen.queryByText('Fitter1249')).not.toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Search people'), '1249');

  expect(await screen.findByText('Fitter1249')).toBeOnTheScreen();
});

it('fetches only a week that starts before the sync window', async () => {
  const { api } = await openSchedule(technician);
  const shift = buildShift(undefined, undefined, {
    start: '2027-05-31T05:00:00Z',
    end: '2027-05-31T14:00:00Z',
  });
  api.setHandler('GET /schedule', () => ({ shifts: [shift], holidays: [] }));

  for (let weekCount = 0; weekCount < 5; weekCount++) {
    await pressButton('Previous week');
  }

  expect(
    await screen.findByLabelText(/^Marta Kask, Monday.*08:00–17:00$/),
  ).toBeOnTheScreen();
  expect(api.getRequests('GET /schedule').map(({ query }) => query)).toEqual([
    { weekStart: '2027-05-31' },
  ]);
});

it("creates a shift from an empty cell, with the person's latest hours", async () => {
  const { api } = await openSchedule(manager, {
    shifts: [buildShift('05T07:30', '05T16:00')],
  });
  api.setHandler('POST /shifts', () => buildShift());

  await pressButton(/^Marta Kask, Friday/);
  await pressButton('Save');

  await screen.findByText('Shift saved');
  expect(api.getRequests('POST /shifts')[0].body).toEqual({
    userId: technician.id,
    date: '2027-07-09',
    startTime: '07:30',
    endTime: '16:00',
  });
});

it('refuses a night shift that runs into a holiday without asking the server', async () => {
  const { api, device } = await openSchedule(manager, {
    scheduleRequests: [buildHoliday()],
  });
  await pressButton(/^Marta Kask, Wednesday/);

  await pickValue(device, 'Ends', '2027-07-07T06:00');
  await pressButton('Save');

  expect(
    await screen.findByText('This overlaps an approved holiday.'),
  ).toBeOnTheScreen();
  expect(api.getRequests('POST /shifts')).toEqual([]);
});

it("shows the server's refusal of a shift at the date", async () => {
  const { api } = await openSchedule(manager);
  api.setHandler('POST /shifts', () =>
    createErrorResponse(409, 'shift_overlap', { date: 'shift_overlap' }),
  );

  await pressButton(/^Marta Kask, Friday/);
  await pressButton('Save');

  expect(await screen.findByText(/overlaps another shift/)).toBeOnTheScreen();
});

it('sends only the changed field of a shift', async () => {
  const { api, device } = await openShiftForm(buildShift());
  api.setHandler('PATCH /shifts/*', () => buildShift());

  await pickValue(device, 'Ends', '2027-07-07T12:00');
  await pressButton('Save');

  await screen.findByText('Shift saved');
  expect(api.getRequests('PATCH /shifts/*')[0].body).toEqual({
    endTime: '12:00',
    version: 1,
  });
});

it("starts a shift's second offline edit from the first", async () => {
  const { api, device } = await openShiftForm(buildShift());
  api.isOffline = true;
  await pickValue(device, 'Ends', '2027-07-07T12:00');
  await pressButton('Save');
  await screen.findByText('Shift changes');

  await pressButton(/^Marta Kask, Wednesday/);
  fireEvent.press(await screen.findByText('08:00–17:00'));

  expect(await screen.findByLabelText('Ends: 12:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Starts: 08:00')).toBeOnTheScreen();
});

it('deletes a shift after a confirmation', async () => {
  const shift = buildShift();
  const { api } = await openShiftForm(shift);

  await pressButton('Delete shift');
  await pressButton('Delete');

  await waitFor(() =>
    expect(api.getRequests(`DELETE /shifts/${shift.id}`)).toHaveLength(1),
  );
});

it('says which shifts a copy skipped', async () => {
  const { api } = await openSchedule(manager);
  const skipped = ['2027-07-08', '2027-07-09'].map(date => ({
    userId: technician.id,
    date,
    reason: 'holiday',
  }));
  api.setHandler('POST /schedule/copy', () => ({ createdCount: 3, skipped }));

  fireEvent.press(screen.getByText('Copy last week'));
  await pressButton('Copy shifts');

  expect(await screen.findByText('3 shifts copied')).toBeOnTheScreen();
  expect(screen.getByText(/^On holiday · 8 Jul.*, 9 Jul/)).toBeOnTheScreen();
});

it('shows shifts, holidays and workload in the assignee picker', async () => {
  const building = buildBuilding();
  const { device } = await renderSchedule(manager, {
    buildings: [building],
    jobs: [
      buildJob({
        buildingId: building.id,
        assigneeId: technician.id,
        agreedTime: '2027-07-08T06:00:00Z',
      }),
    ],
    shifts: [buildShift('08T08:00', '08T17:00')],
    scheduleRequests: [buildHoliday({ userId: colleague.id })],
  });
  await pressButton('New job');

  await pickValue(device, 'Agreed time', '2027-07-08T13:00');
  await pressButton(/^Assignee:/);

  expect(await screen.findByRole('radio', { name: /Marta/ })).toHaveTextContent(
    /On shift 08:00–17:00.*1 job that day/,
  );
  expect(screen.getByRole('radio', { name: /Jonas/ })).toHaveTextContent(
    /On holiday.*No jobs that day/,
  );
});
