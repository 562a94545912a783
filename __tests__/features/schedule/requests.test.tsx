import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildJob, buildNotice } from '../../support/factories';
import { createErrorResponse } from '../../support/fakeApi';
import {
  buildHoliday,
  buildRequest,
  buildShift,
  manager,
  technician,
} from './factories';
import {
  openSchedule,
  pickValue,
  pressButton,
  renderSchedule,
} from './support';

const DECISION_ROUTE = 'POST /schedule-requests/*/decision';

async function openDecisionNotice(user, refId, scheduleRequests) {
  const notices = [buildNotice({ kind: 'scheduleRequestDecided', refId })];
  const app = await renderSchedule(user, { notices, scheduleRequests });
  app.api.setHandler('POST /notices/read', () => ({ ok: true }));
  await pressButton(/^Notifications/);
  fireEvent.press(await screen.findByText(/answered your schedule request/));
  return app;
}

it('files a request for the day of an empty cell', async () => {
  const { api } = await openSchedule(technician);
  api.setHandler('POST /schedule-requests', () => buildRequest());

  await pressButton(/^Marta Kask, Friday/);
  await pressButton('Shift');
  fireEvent.changeText(screen.getByLabelText('Note'), ' Mornings ');
  await pressButton('Send request');

  await screen.findByText('Request sent');
  expect(api.getRequests('POST /schedule-requests')[0].body).toEqual({
    kind: 'shift',
    from: '2027-07-09',
    to: '2027-07-09',
    note: 'Mornings',
  });
});

it('starts a holiday request from a day with a shift', async () => {
  await openSchedule(technician, { shifts: [buildShift()] });

  await pressButton(/^Marta Kask, Wednesday/);
  await pressButton('Request a holiday');

  expect(await screen.findByLabelText(/^First day: 7 Jul/)).toBeOnTheScreen();
});

it('shows an overlap with an approved holiday while offline', async () => {
  const { api, device } = await openSchedule(technician, {
    scheduleRequests: [buildHoliday()],
  });
  api.isOffline = true;

  await pressButton('New request');
  await pickValue(device, 'First day', '2027-07-09T12:00');

  expect(
    await screen.findByText(/You already have an approved holiday on 8–9 July/),
  ).toBeOnTheScreen();
});

it('withdraws a request after a confirmation', async () => {
  const request = buildRequest();
  const { api } = await openSchedule(technician, {
    scheduleRequests: [request],
  });

  await pressButton('Withdraw');
  await pressButton('Withdraw request');

  await waitFor(() =>
    expect(
      api.getRequests(`DELETE /schedule-requests/${request.id}`),
    ).toHaveLength(1),
  );
});

it("counts pending requests on a manager's tab", async () => {
  await renderSchedule(manager, {
    scheduleRequests: [buildRequest(), buildHoliday()],
  });

  expect(await screen.findByLabelText('Schedule, 1 waiting')).toBeOnTheScreen();
});

it('shows the shifts and jobs that collide with a holiday before it is approved', async () => {
  const { api } = await openSchedule(manager, {
    scheduleRequests: [buildRequest()],
    shifts: [buildShift(), buildShift('07T17:00', '08T08:00')],
    jobs: ['2027-07-09T20:00:00Z', '2027-07-09T21:00:00Z'].map(agreedTime =>
      buildJob({ assigneeId: technician.id, agreedTime }),
    ),
  });

  await pressButton('Approve');

  expect(
    await screen.findByText('This shift will be removed'),
  ).toBeOnTheScreen();
  expect(screen.getByText('This job stays assigned')).toBeOnTheScreen();
  expect(api.getRequests(DECISION_ROUTE)).toEqual([]);
});

it('shows a refused approval in the sheet', async () => {
  const { api } = await openSchedule(manager, {
    scheduleRequests: [buildRequest()],
  });
  api.setHandler(DECISION_ROUTE, () =>
    createErrorResponse(409, 'schedule_request_decided'),
  );

  await pressButton('Approve');
  await pressButton('Approve holiday');

  expect(
    await screen.findByText('This request has already been answered.'),
  ).toBeOnTheScreen();
});

it('approves a shift request with the chosen hours, for its free days', async () => {
  const { api, device } = await openSchedule(manager, {
    scheduleRequests: [buildRequest({ kind: 'shift', from: '2027-07-07' })],
    shifts: [buildShift()],
  });
  api.setHandler(DECISION_ROUTE, () => buildHoliday());

  await pressButton('Approve');
  await pickValue(device, 'Starts', '2027-07-07T10:00');
  await pressButton('Approve and add 2 shifts');

  await screen.findByText('Request approved');
  expect(api.getRequests(DECISION_ROUTE)[0].body).toEqual({
    decision: 'approve',
    hours: { startTime: '10:00', endTime: '17:00' },
  });
});

it('hides the buttons of a request whose decision is queued', async () => {
  const { api } = await openSchedule(manager, {
    scheduleRequests: [buildRequest()],
  });
  api.isOffline = true;

  await pressButton('Decline');
  await pressButton('Decline request');

  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Approve')).not.toBeOnTheScreen();
});

it('lets a manager cancel an approved holiday', async () => {
  const { api } = await openSchedule(manager, {
    scheduleRequests: [buildHoliday()],
  });
  api.setHandler('POST /schedule-requests/*/cancel', () => buildRequest());

  fireEvent.press(screen.getByText('All requests'));
  await pressButton('Cancel holiday');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Holiday cancelled')).toBeOnTheScreen();
});

it('opens a request from its notice', async () => {
  const holiday = buildHoliday();

  await openDecisionNotice(technician, holiday.id, [holiday]);

  expect(await screen.findByText('Approved by Nora Pärn')).toBeOnTheScreen();
});

it('says that the request of a notice is gone', async () => {
  await openDecisionNotice(technician, buildRequest().id, []);

  expect(
    await screen.findByText(/This request was withdrawn/),
  ).toBeOnTheScreen();
});
