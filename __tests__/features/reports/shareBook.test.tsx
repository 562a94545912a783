import { screen, waitFor } from '@testing-library/react-native';

import { getErrorCodeMessage } from '@/features/workspace';

import { pressButton } from '../../support/userActions';
import {
  building,
  manager,
  openBuilding,
  selectSegment,
} from '../buildings/support';

const UNICODE_TEXT = 'Łódź, Тепловой узел №2, m³ °C';

function buildEntry(date: string, text: string) {
  return { id: date, date, text, authorId: manager.id, visitId: null };
}

async function openBook() {
  const app = await openBuilding();
  app.api.setHandler('GET /buildings/*/book', ({ query }) =>
    query.cursor
      ? { items: [buildEntry('2020-01-31', UNICODE_TEXT)], nextCursor: null }
      : { items: [buildEntry('2020-03-01', '<b> & co')], nextCursor: 'next' },
  );
  await selectSegment('Maintenance book');
  await screen.findByText('Share as PDF');
  return app;
}

async function shareBook(): Promise<string> {
  const { device } = await openBook();
  await pressButton('Share as PDF');
  await waitFor(() => expect(device.share.shareFile).toHaveBeenCalled());
  return device.pdf.renderPdf.mock.lastCall[0];
}

it('has the entries of every page, oldest first and as literal text', async () => {
  expect(await shareBook()).toMatch(
    new RegExp(`${UNICODE_TEXT}.*&lt;b&gt; &amp; co`, 's'),
  );
});

it("omits the building's internal notes", async () => {
  expect(await shareBook()).not.toContain(building.notes);
});

it('shares nothing without a connection', async () => {
  const { api, device } = await openBook();
  api.isOffline = true;

  await pressButton('Share as PDF');

  expect(
    await screen.findByText(getErrorCodeMessage('network')),
  ).toBeOnTheScreen();
  expect(device.share.shareFile).not.toHaveBeenCalled();
});
