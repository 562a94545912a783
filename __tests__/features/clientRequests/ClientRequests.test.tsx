import { fireEvent, screen } from '@testing-library/react-native';

import { buildJob } from '../../support/factories';
import { createErrorResponse } from '../../support/fakeApi';
import { pressButton } from '../../support/userActions';
import { building, manager, renderJobs } from '../jobs/support';
import { client, openJobDetail } from '../quotes/support';

const ROUTE = 'POST /client-requests';
const request = buildJob({
  buildingId: building.id,
  type: 'request',
  status: 'draft',
  reporterId: client.id,
});

async function fillReport() {
  const app = await renderJobs(client, [], {
    buildings: [{ ...building, managerUserIds: [client.id] }],
  });
  fireEvent.press(await screen.findByLabelText('My Table'));
  await pressButton(/^Requests/);
  await pressButton('Report a problem');
  fireEvent.changeText(
    await screen.findByLabelText('What is wrong?'),
    'No hot water',
  );
  return app;
}

it("reports a problem in the client's only building, and opens its progress", async () => {
  const { api } = await fillReport();
  api.setHandler(ROUTE, () => {
    api.records.jobs = [request];
    return request;
  });

  await pressButton('Send request');

  expect(await screen.findByLabelText(/^Now: Received/)).toBeOnTheScreen();
  expect(api.getRequests(ROUTE)[0].body).toEqual({
    buildingId: building.id,
    title: 'No hot water',
    description: '',
    photos: [],
  });
});

it('lists a request as queued while offline', async () => {
  const { api } = await fillReport();
  api.isOffline = true;

  await pressButton('Send request');

  expect(
    await screen.findByRole('button', { name: /No hot water/ }),
  ).toHaveTextContent(/Queued/);
});

it('keeps the input when the server refuses the request', async () => {
  const { api } = await fillReport();
  api.setHandler(ROUTE, () => createErrorResponse(409, 'building_archived'));

  await pressButton('Send request');

  expect(await screen.findByText('This object is archived.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('No hot water')).toBeOnTheScreen();
});

it('tells a manager who reported the request', async () => {
  await openJobDetail(manager, request, { users: [client] });

  expect(screen.getByText('Reported by Anna Berg')).toBeOnTheScreen();
});
