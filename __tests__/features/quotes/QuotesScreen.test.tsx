import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../support/fakeApi';
import { pressButton, reconnect } from '../../support/userActions';
import { building, chooseOption, renderJobs } from '../jobs/support';
import { buildQuotedJob, client } from './support';

const DECISION_ROUTE = 'POST /quotes/*/decision';

async function approveForSummer() {
  await chooseOption(/Summer/);
  await pressButton('Approve for summer');
}

it('counts the waiting quotes in the header and on the tab', async () => {
  await renderJobs(client, [buildQuotedJob(), buildQuotedJob()]);

  expect(await screen.findByText('2 waiting for you')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Quotes.*2/)).toBeOnTheScreen();
});

it('hides the pending quote of an archived building', async () => {
  await renderJobs(client, [buildQuotedJob()], {
    buildings: [{ ...building, archived: true }],
  });

  expect(await screen.findByText('Nothing to decide')).toBeOnTheScreen();
});

it('approves with the version and the deadline that were shown', async () => {
  const { api } = await renderJobs(client, [buildQuotedJob({ version: 3 })]);
  api.setHandler(DECISION_ROUTE, () => ({}));

  await pressButton('Approve');
  await approveForSummer();

  await screen.findByText('Quote approved');
  expect(api.getRequests(DECISION_ROUTE)[0].body).toEqual({
    decision: 'approve',
    version: 3,
    season: 'summer',
    deadline: expect.stringMatching(/^\d{4}-08-31$/),
  });
});

it('does not approve a price that arrives while the sheet is open', async () => {
  const job = buildQuotedJob();
  const { api, device } = await renderJobs(client, [job]);
  api.setHandler(DECISION_ROUTE, () =>
    createErrorResponse(409, 'quote_revised'),
  );
  await pressButton('Approve');
  api.records.jobs = [
    { ...job, quotes: [{ ...job.quotes[0], amount: '9000', version: 2 }] },
  ];
  await reconnect(device);
  await screen.findByText('€9,000.00', { includeHiddenElements: true });

  await approveForSummer();

  expect(
    await screen.findByText(/The quote has been revised/),
  ).toBeOnTheScreen();
  expect(api.getRequests(DECISION_ROUTE)[0].body.version).toBe(1);
});

it('offers no second decision while the first is queued', async () => {
  const { api } = await renderJobs(client, [buildQuotedJob()]);
  await pressButton('Approve');
  api.isOffline = true;

  await approveForSummer();

  expect(await screen.findByText(/Your decision is saved/)).toBeOnTheScreen();
  expect(screen.queryByText('Reject')).not.toBeOnTheScreen();
});

it('rejects with a reason', async () => {
  const { api } = await renderJobs(client, [buildQuotedJob()]);
  api.setHandler(DECISION_ROUTE, () => ({}));

  await pressButton('Reject');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Too expensive');
  await pressButton('Reject quote');

  await screen.findByText('Quote rejected');
  expect(api.getRequests(DECISION_ROUTE)[0].body).toEqual({
    decision: 'reject',
    version: 1,
    reason: 'Too expensive',
  });
});
