import { act, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../support/factories';
import { createErrorResponse } from '../../support/fakeApi';
import { openFromMoreTab, pressButton } from '../../support/userActions';

const ROUTE = 'POST /imports/buildings';
const NO_COUNTS = { created: 0, updated: 0, unchanged: 0 };
const ROW_ERRORS = {
  errorCount: 1,
  errors: [
    {
      sheet: 'North',
      row: 7,
      column: 'kind',
      cause: 'unknown_kind',
      value: 'Lift',
    },
  ],
};

function buildResult(query, fields = {}) {
  return {
    dryRun: query.dryRun === 'true',
    encoding: query.encoding ?? 'utf-8',
    encodingOptions: [],
    rowCount: 1,
    duplicateRowCount: 0,
    ignoredColumns: [],
    ignoredSheets: [],
    buildingCounts: { ...NO_COUNTS, created: 1 },
    equipmentCounts: NO_COUNTS,
    buildings: [
      {
        action: 'create',
        name: 'Oak Court',
        address: '1 High St',
        archived: false,
        notes: null,
        replacedNotes: null,
        equipment: [],
        equipmentCount: 0,
      },
    ],
    errorCount: 0,
    errors: [],
    ...fields,
  };
}

function buildLegacyResult({ query }) {
  return buildResult(query, {
    encoding: query.encoding ?? 'cp1250',
    encodingOptions: [
      { encoding: 'cp1250', sample: 'Ţalgirio' },
      { encoding: 'cp1257', sample: 'Žalgirio' },
    ],
  });
}

function openImport() {
  return openFromMoreTab(/Import objects/, {
    user: buildUser({ role: 'manager' }),
  });
}

async function chooseFile(handler, byteCount = 100) {
  const app = await openImport();
  app.api.setHandler(ROUTE, handler);
  app.device.documents.pickSpreadsheet.mockResolvedValue({
    uri: 'file content',
    name: 'objects.csv',
    byteCount,
  });
  await pressButton('Choose a file');
  return app;
}

async function submitImport() {
  await pressButton('Import 1 object');
  await screen.findByText('Import finished');
}

it('previews a file, then imports it', async () => {
  const { api } = await chooseFile(({ query }) => buildResult(query));
  await screen.findByText('Oak Court');
  await submitImport();

  expect(
    api.getRequests(ROUTE).map(({ query, body }) => [query, body]),
  ).toEqual([
    [{ dryRun: 'true' }, { file: 'file content' }],
    [{ dryRun: 'false' }, { file: 'file content' }],
  ]);
});

it('removes its copy of the file when it closes', async () => {
  const { device } = await chooseFile(({ query }) => buildResult(query));
  await submitImport();
  expect(device.files.contents.size).toBe(1);

  await pressButton('Done');

  await waitFor(() => expect(device.files.contents.size).toBe(0));
});

it('shows each error by row and cause, and offers no import', async () => {
  await chooseFile(({ query }) => buildResult(query, ROW_ERRORS));

  await screen.findByText('North · Row 7 · Equipment kind');
  expect(screen.getByText(/“Lift” isn't a kind/)).toBeOnTheScreen();
  expect(screen.queryByText('Import 1 object')).not.toBeOnTheScreen();
});

it('shows the errors that appeared after the preview', async () => {
  const { api } = await chooseFile(({ query }) => buildResult(query));
  await screen.findByText('Oak Court');
  api.setHandler(ROUTE, ({ query }) =>
    query.dryRun === 'true'
      ? buildResult(query, ROW_ERRORS)
      : createErrorResponse(422, 'import_rows_invalid'),
  );

  await pressButton('Import 1 object');

  expect(await screen.findByText(/Row 7/)).toBeOnTheScreen();
});

it('imports a legacy file in the guessed encoding that it showed', async () => {
  const { api } = await chooseFile(buildLegacyResult);
  await submitImport();

  expect(api.getRequests(ROUTE).at(-1).query.encoding).toBe('cp1250');
});

it('explains a refused file without offering a retry', async () => {
  await chooseFile(() => createErrorResponse(422, 'import_old_format'));

  await screen.findByText(/old Excel file/);
  expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
});

it('refuses an oversized file without uploading it', async () => {
  const { api } = await chooseFile(jest.fn(), 1e9);

  await screen.findByText(/This file is too large/);
  expect(api.getRequests(ROUTE)).toEqual([]);
});

it('retries a failed preview with the same file', async () => {
  const { api } = await chooseFile(() =>
    createErrorResponse(503, 'service_unavailable'),
  );
  await screen.findByText('Retry');
  api.setHandler(ROUTE, ({ query }) => buildResult(query));

  await pressButton('Retry');

  expect(await screen.findByText('Oak Court')).toBeOnTheScreen();
});

it('needs a connection', async () => {
  const { api, device } = await openImport();
  api.isOffline = true;
  act(() => device.connectivity.setConnected(false));

  await screen.findByText('Importing needs a connection.');
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
});

it('shares the template and removes the download', async () => {
  const { api, device } = await openImport();
  const mimeType =
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
  api.setHandler(
    'GET /imports/buildings/template',
    () => new Response('workbook', { headers: { 'Content-Type': mimeType } }),
  );

  await pressButton(/Share the template/);

  await waitFor(() =>
    expect(device.share.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Plantroom objects.xlsx', mimeType }),
    ),
  );
  await waitFor(() => expect(device.files.contents.size).toBe(0));
});

it('shows a failed download of the template', async () => {
  const { device } = await openImport();

  await pressButton(/Share the template/);

  await screen.findByText('This is no longer available.');
  expect(device.share.shareFile).not.toHaveBeenCalled();
});
