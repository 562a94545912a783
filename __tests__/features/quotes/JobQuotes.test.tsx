import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../support/fakeApi';
import { pressButton } from '../../support/userActions';
import { manager } from '../jobs/support';
import { buildQuotedJob, openJobDetail } from './support';

const draftJob = buildQuotedJob({}, { status: 'draft', quotes: [] });

async function sendNewQuote(amount: string) {
  await pressButton(/Attach a quote/);
  fireEvent.changeText(await screen.findByLabelText('Amount'), amount);
  fireEvent.changeText(
    screen.getByLabelText('What the price covers'),
    'Labour',
  );
  await pressButton('Send quote');
}

it('attaches a quote with the parsed amount', async () => {
  const { api } = await openJobDetail(manager, draftJob);
  api.setHandler('POST /quotes', () => ({}));

  await sendNewQuote('1 234,50');

  await screen.findByText('Quote sent to the client');
  expect(api.getRequests('POST /quotes')[0].body).toEqual({
    jobId: draftJob.id,
    amount: '1234.5',
    text: 'Labour',
  });
});

it('keeps the input when the server refuses the quote', async () => {
  const { api } = await openJobDetail(manager, draftJob);
  api.setHandler('POST /quotes', () =>
    createErrorResponse(409, 'quote_pending'),
  );

  await sendNewQuote('120');

  expect(
    await screen.findByText(/still waiting for the client/),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('120')).toBeOnTheScreen();
});

it('revises only the changed field', async () => {
  const { api } = await openJobDetail(manager, buildQuotedJob({ version: 2 }));
  api.setHandler('PATCH /quotes/*', () => ({}));

  await pressButton('Revise');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '2600');
  await pressButton('Send revised quote');

  await screen.findByText('Quote sent to the client');
  expect(api.getRequests('PATCH /quotes/*')[0].body).toEqual({
    amount: '2600',
    version: 2,
  });
});

it('withdraws a quote after a confirmation', async () => {
  const { api } = await openJobDetail(manager, buildQuotedJob());
  api.setHandler('POST /quotes/*/withdraw', () => ({}));

  await pressButton('Withdraw');
  await pressButton('Withdraw quote');

  expect(await screen.findByText('Quote withdrawn')).toBeOnTheScreen();
});

it('warns a manager when nobody can approve the quote', async () => {
  await openJobDetail(manager, buildQuotedJob());

  expect(screen.getByText(/nobody can approve the quote/)).toBeOnTheScreen();
});

it("leaves a quoted job's time to the client", async () => {
  await openJobDetail(manager, buildQuotedJob());

  await pressButton('More actions');
  await pressButton('Edit job');

  expect(
    await screen.findByText(/The client chooses the time/),
  ).toBeOnTheScreen();
});
