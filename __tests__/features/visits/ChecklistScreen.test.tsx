import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as resultButtons from '@/features/visits/components/ResultButtons';

import { fillField, pressButton } from '../../support/userActions';
import { buildSignedDraft } from './fixtures';
import { getResult, getStoredDrafts, openChecklist } from './support';

it('stores a comment and a reading typed just before Back', async () => {
  const { device } = await openChecklist();

  fireEvent.press(getResult('Meter reading', 'Fault'));
  await fillField('Comment: Meter reading', 'Stuck');
  await fillField('Reading: Meter reading', '12,');
  await pressButton('Back');

  await waitFor(() =>
    expect(getStoredDrafts(device)[0].answers[1]).toMatchObject({
      result: 'fault',
      comment: 'Stuck',
      readingText: '12,',
    }),
  );
});

it('re-renders one card for a tap', async () => {
  const renderSpy = jest.spyOn(resultButtons, 'ResultButtons');
  await openChecklist();
  renderSpy.mockClear();

  fireEvent.press(getResult('Seals intact', 'OK'));

  await screen.findByText('1 of 2 checked');
  expect(renderSpy.mock.calls.map(([props]) => props.label)).toEqual([
    'Seals intact',
  ]);
});

it('shows the last reading', async () => {
  await openChecklist();

  expect(screen.getByText(/^Last: 4182.6 on 9 Feb/)).toBeOnTheScreen();
});

it('refuses a negative reading at its field', async () => {
  await openChecklist();

  await fillField('Reading: Meter reading', '-1');

  expect(await screen.findByText(/can't be negative/)).toBeOnTheScreen();
});

it('shows a storage failure, and saves on Retry', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { device } = await openChecklist(buildSignedDraft({ signature: null }));
  device.storage.setMany.mockRejectedValueOnce(new Error('disk is full'));
  fireEvent.press(getResult('Seals intact', 'N/A'));
  await screen.findByText('Not saved');

  await pressButton('Retry');

  expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();
  expect(getStoredDrafts(device)[0].answers[0].result).toBe('na');
});

it('removes the signature and the PDF for a confirmed change', async () => {
  const { device } = await openChecklist(
    buildSignedDraft({ pdfRemoteKey: 'act.pdf' }),
  );

  fireEvent.press(getResult('Seals intact', 'Fault'));
  await pressButton('Change and sign again');

  await waitFor(() =>
    expect(getStoredDrafts(device)[0]).toMatchObject({
      answers: [{ result: 'fault' }, {}],
      signature: null,
      pdfRemoteKey: null,
    }),
  );
});

it('leaves a signed visit unchanged when the warning is declined', async () => {
  const draft = buildSignedDraft();
  const { device } = await openChecklist(draft);

  fireEvent.press(getResult('Seals intact', 'Fault'));
  await pressButton('Keep the signature');

  await waitFor(() =>
    expect(screen.queryByText('Change the signed act?')).not.toBeOnTheScreen(),
  );
  expect(getStoredDrafts(device)).toEqual([draft]);
});

it('discards a visit after a confirmation', async () => {
  const { device } = await openChecklist();

  await pressButton('More actions');
  await pressButton('Discard visit');
  await screen.findByText('Discard this visit?');
  await pressButton('Discard visit');

  expect(
    await screen.findByRole('button', { name: 'Start visit' }),
  ).toBeOnTheScreen();
  expect(getStoredDrafts(device)).toEqual([]);
});

it('withdraws the warning of a lower reading for a new meter', async () => {
  await openChecklist();
  await fillField('Reading: Meter reading', '3');
  await screen.findByText('Lower than the last reading, 4182.6 m³.');

  fireEvent.press(screen.getByRole('switch', { name: 'This is a new meter' }));

  await waitFor(() =>
    expect(screen.queryByText('Check this reading')).not.toBeOnTheScreen(),
  );
});
