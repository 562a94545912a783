import { act, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../support/factories';
import { createErrorResponse } from '../../support/fakeApi';
import { renderApp } from '../../support/renderApp';
import { openMoreTab } from '../../support/renderInWorkspace';
import { openFromMoreTab, pressButton } from '../../support/userActions';

const TOTALS = {
  doneJobCount: 8,
  onTimeJobCount: 6,
  visitCount: 9,
  onSiteSeconds: 45_000,
};

function buildReport({ query: { month } }) {
  return {
    ...TOTALS,
    month,
    openFaultCount: 3,
    approvedQuotes: [
      { currency: 'EUR', amount: '2480.5', quoteCount: 2 },
      { currency: 'GBP', amount: '50', quoteCount: 1 },
    ],
    waitingActCount: 1,
    approvedActCount: 8,
    approvedActBytes: 4_000_000,
    technicians: [{ ...TOTALS, technicianId: 'liis', fullName: 'Liis Mets' }],
    trend: [{ month, doneJobCount: 8 }],
  };
}

function openReports(handleRequest = buildReport) {
  return openFromMoreTab(/^Reports/, {
    user: buildUser({ role: 'manager' }),
    prepare: ({ api }) => api.setHandler('GET /reports/summary', handleRequest),
  });
}

it("shows the month's figures", async () => {
  await openReports();

  expect(await screen.findByLabelText('Jobs done: 8')).toBeOnTheScreen();
  expect(screen.getByLabelText('Open faults: 3')).toBeOnTheScreen();
  expect(screen.getByText('12.5 h on site · 75% on time')).toBeOnTheScreen();
  expect(screen.getByText(/^1 act of this month is waiting/)).toBeOnTheScreen();
});

it('shows a separate total for each currency', async () => {
  await openReports();

  expect(await screen.findByText('€2,480.50')).toBeOnTheScreen();
  expect(screen.getByText('£50.00')).toBeOnTheScreen();
});

it('offers no month after the current one', async () => {
  await openReports();

  expect(await screen.findByLabelText('Next month')).toBeDisabled();
});

it('loads the report again on Retry', async () => {
  const { api } = await openReports(() =>
    createErrorResponse(503, 'service_unavailable'),
  );
  await screen.findByText('Retry');
  api.setHandler('GET /reports/summary', buildReport);

  await pressButton('Retry');

  expect(await screen.findByLabelText('Jobs done: 8')).toBeOnTheScreen();
});

it('shows the progress of a download', async () => {
  const { device } = await openReports();
  device.files.download.mockImplementation(() => new Promise(() => {}));
  await pressButton(/^Approved acts/);
  await waitFor(() => expect(device.files.download).toHaveBeenCalled());

  act(() => device.files.download.mock.lastCall[0].onProgress(1_000_000));

  expect(screen.getByText('Downloading, 1 MB of 4 MB')).toBeOnTheScreen();
});

it('shares nothing when the export is refused', async () => {
  const { api, device } = await openReports();
  api.setHandler('GET /reports/workbook', () =>
    createErrorResponse(403, 'forbidden'),
  );

  await pressButton(/^Spreadsheet/);

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(device.share.shareFile).not.toHaveBeenCalled();
});

it('is not offered to a technician', async () => {
  await renderApp({ user: buildUser({ role: 'technician' }) });

  await openMoreTab();

  expect(screen.queryByText('Reports')).not.toBeOnTheScreen();
});

it('opens Approvals from the warning about waiting acts', async () => {
  await openReports();

  await pressButton('Open Approvals');

  expect(
    await screen.findByRole('heading', { name: 'Approvals' }),
  ).toBeOnTheScreen();
});

it('says that a report needs a connection', async () => {
  await openReports(() =>
    Promise.reject(new TypeError('Network request failed')),
  );

  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
});
