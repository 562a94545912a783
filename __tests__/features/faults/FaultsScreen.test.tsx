import { screen, waitFor } from '@testing-library/react-native';

import { buildFault, buildJob } from '../../support/factories';
import { createErrorResponse } from '../../support/fakeApi';
import {
  captureRequestBody,
  fillField,
  pressButton,
} from '../../support/userActions';
import { building, openBuilding } from '../buildings/support';

async function openFaults(fault = buildFault(), jobs = []) {
  const app = await openBuilding({
    buildings: [{ ...building, openFaults: [fault] }],
    jobs,
  });
  await pressButton('1 open fault');
  await screen.findByText(fault.comment);
  return app;
}

it('closes a fault after a confirmation', async () => {
  const { api } = await openFaults();
  api.setHandler('POST /faults/*/close', () => building);

  await pressButton('Close fault');
  await screen.findByText('Close this fault?');
  await pressButton('Close fault');

  await waitFor(() =>
    expect(api.getRequests('POST /faults/*/close')).toHaveLength(1),
  );
});

it('shows why a follow-up was refused', async () => {
  const { api } = await openFaults();
  api.setHandler('POST /faults/*/follow-up', () =>
    createErrorResponse(409, 'fault_has_follow_up'),
  );

  await pressButton('Create job');

  expect(
    await screen.findByText('This fault already has a follow-up job.'),
  ).toBeOnTheScreen();
});

it("sends a quote with the fault's comment", async () => {
  const { api } = await openFaults();
  api.setHandler('POST /faults/*/follow-up', () => buildJob());
  await pressButton('Create quote');
  await fillField('Amount', '120,5');

  const body = await captureRequestBody(
    api,
    'POST /faults/*/follow-up',
    /^Send/,
  );

  expect(body).toEqual({
    quote: { amount: '120.5', text: 'The seal wire is cut' },
  });
});

it('shows an open follow-up in place of the buttons', async () => {
  const job = buildJob({ buildingId: building.id, number: 7 });

  await openFaults(
    buildFault({ followUpJobId: job.id, followUpJobNumber: 7 }),
    [job],
  );

  expect(screen.getByText('Follow-up: job 7')).toBeOnTheScreen();
  expect(screen.queryByText('Create job')).not.toBeOnTheScreen();
});
