import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../support/fakeApi';
import { fillField, pressButton } from '../../support/userActions';
import { buildRejectedVisit } from './fixtures';
import { getStoredDrafts, openJob } from './support';

it('creates one draft and one Start for two taps', async () => {
  const { api, device } = await openJob();
  const button = await screen.findByRole('button', { name: 'Start visit' });

  fireEvent.press(button);
  fireEvent.press(button);

  await waitFor(() =>
    expect(api.getRequests('POST /jobs/*/start')).toHaveLength(1),
  );
  expect(getStoredDrafts(device)).toHaveLength(1);
});

it('says what a job without a time is waiting for', async () => {
  await openJob({ jobOverrides: { status: 'draft' } });

  expect(await screen.findByText(/Waiting for a time/)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Start visit' }),
  ).not.toBeOnTheScreen();
});

it('shows the rejection reason in a rework', async () => {
  const reworkVisit = buildRejectedVisit();
  await openJob({ jobOverrides: { status: 'inProgress', reworkVisit } });

  await pressButton('Start rework');

  expect(await screen.findByDisplayValue('12.5')).toBeOnTheScreen();
  expect(screen.getByText('Check it again')).toBeOnTheScreen();
});

it('shows a job photo while it is queued', async () => {
  const { api } = await openJob();
  api.isOffline = true;

  await pressButton('Add photo');
  await pressButton('Take a photo');

  expect(await screen.findByText(/Saved on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});

it('removes a refused job photo and shows the reason', async () => {
  const { api } = await openJob();
  api.setHandler('POST /jobs/*/photos', () =>
    createErrorResponse(422, 'too_many_photos'),
  );

  await pressButton('Add photo');
  await pressButton('Take a photo');

  expect(await screen.findByText(/any more photos/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.queryByLabelText('Photo 1 of 1')).not.toBeOnTheScreen(),
  );
});

describe('Add material on a scheduled job', () => {
  async function submitMaterial(quantity: string) {
    const app = await openJob();
    await pressButton('Add material');
    await screen.findByText('Start the visit?');
    fireEvent.press(
      screen.getAllByRole('button', { name: 'Start visit' }).pop(),
    );
    await fillField('Material', 'Glycol');
    await fillField('Quantity', quantity);
    await pressButton('Save');
    return app;
  }

  it('starts the visit and records the material in it', async () => {
    const { device } = await submitMaterial('1,5');

    await waitFor(() =>
      expect(getStoredDrafts(device)[0].materials).toMatchObject([
        { name: 'Glycol', quantity: '1.5', unit: 'pcs' },
      ]),
    );
  });

  it('refuses a quantity of 0', async () => {
    await submitMaterial('0');

    expect(
      await screen.findByText('Enter a number above 0.'),
    ).toBeOnTheScreen();
  });
});
