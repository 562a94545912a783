import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildBuilding, buildJob, buildUser } from '../../support/factories';
import { createErrorResponse } from '../../support/fakeApi';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const user = buildUser();

const DRAFT = {
  id: 'visit',
  job: buildJob(),
  building: buildBuilding(),
  startedAt: '2027-01-04T08:34:00Z',
  answers: [],
  materials: [],
  photos: [],
  workSummary: '',
  clientRemarks: '',
  signerName: '',
  signature: null,
  pdfRemoteKey: null,
};

function buildItem(overrides = {}) {
  return {
    id: 'item',
    sequence: 1,
    recordId: 'record',
    request: {
      method: 'post',
      path: '/jobs',
      body: {
        title: 'Leak',
        description: 'Under the sink',
        buildingId: 'building-id',
      },
    },
    label: { action: 'createJob', subject: 'Leak' },
    mediaKeys: [],
    uploadedMediaKeys: [],
    isDiscardable: false,
    isRetained: false,
    createdAt: '2027-01-04T09:20:00Z',
    state: 'failed',
    attemptCount: 0,
    errorCode: 'building_archived',
    delivery: null,
    ...overrides,
  };
}

function buildVisitItem(overrides = {}) {
  return buildItem({
    id: DRAFT.id,
    request: { method: 'post', path: '/visits', body: { id: DRAFT.id } },
    label: { action: 'closeVisit', subject: DRAFT.job.title },
    mediaKeys: ['photo.jpg', 'act.pdf'],
    isRetained: true,
    errorCode: 'validation_failed',
    ...overrides,
  });
}

async function openUploads({ item = null, draft = null } = {}) {
  Linking.getInitialURL.mockResolvedValueOnce('plantroom://uploads');
  const app = await renderApp({
    user,
    prepare: ({ api, device }) => {
      api.setHandler('POST /visits', () =>
        createErrorResponse(503, 'service_unavailable'),
      );
      return device.storage.setMany({
        ...(item && {
          [`users/${user.id}/outbox/${item.id}`]: JSON.stringify(item),
        }),
        ...(draft && {
          [`users/${user.id}/drafts/${draft.id}`]: JSON.stringify(draft),
        }),
      });
    },
  });
  await screen.findByRole('button', { name: 'Send now' });
  return app;
}

it('shows the last sync when there is nothing to send', async () => {
  await openUploads();

  expect(await screen.findByText('Nothing to send')).toBeTruthy();
  expect(screen.getByText(/Last sync: Today/)).toBeTruthy();
});

it('leaves out a write that marks notices as read', async () => {
  await openUploads({
    item: buildItem({ label: { action: 'markNoticesRead', subject: '' } }),
  });

  expect(await screen.findByText('Nothing to send')).toBeTruthy();
});

it("counts a waiting visit's sent files", async () => {
  await openUploads({
    item: buildVisitItem({ state: 'queued', uploadedMediaKeys: ['photo.jpg'] }),
  });

  expect(await screen.findByText('1 of 2 files sent')).toBeTruthy();
});

it('sends a waiting visit on Send now', async () => {
  const { api } = await openUploads({
    item: buildVisitItem({ state: 'queued' }),
  });
  await screen.findByText('The server is busy. Try again shortly.');
  api.setHandler('POST /visits', () => ({ visitId: DRAFT.id }));

  await pressButton('Send now');

  expect(await screen.findByText('Everything is sent')).toBeTruthy();
  expect(screen.getByText('Recently sent')).toBeTruthy();
});

it('explains a visit whose job a restore removed, and offers its PDF', async () => {
  await openUploads({ item: buildVisitItem({ errorCode: 'not_found' }) });

  expect(await screen.findByText(/The server has lost this job/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeTruthy();
});

it('shows why a write was refused, and its text without its IDs', async () => {
  await openUploads({ item: buildItem() });

  expect(await screen.findByText('This object is archived.')).toBeTruthy();
  expect(screen.getByText('Under the sink')).toBeTruthy();
  expect(screen.queryByText('building-id')).toBeNull();
});

it('retries a refused write', async () => {
  const { api } = await openUploads({ item: buildItem() });
  api.setHandler('POST /jobs', () => buildJob());

  await pressButton('Retry');

  expect(await screen.findByText('Nothing to send')).toBeTruthy();
  expect(api.getRequests('POST /jobs')).toHaveLength(1);
});

it('discards a refused write after a confirmation', async () => {
  await openUploads({ item: buildItem() });

  await pressButton('Discard');
  await screen.findByText('Discard this upload?');
  await pressButton('Discard');

  expect(await screen.findByText('Nothing to send')).toBeTruthy();
});

it('shares the PDF of a refused visit, and offers no Discard', async () => {
  const { device } = await openUploads({
    item: buildVisitItem(),
    draft: DRAFT,
  });

  await pressButton('Share PDF');

  await waitFor(() =>
    expect(device.share.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ path: expect.stringMatching(/act\.pdf$/) }),
    ),
  );
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
});

it('reopens a refused visit for correction', async () => {
  await openUploads({ item: buildVisitItem(), draft: DRAFT });

  await pressButton('Correct visit');

  expect(
    await screen.findByRole('heading', { name: 'Checklist' }),
  ).toBeTruthy();
});

it('opens a draft whose job has left the cache', async () => {
  await openUploads({ draft: DRAFT });

  await pressButton(/Heating unit inspection/);

  expect(
    await screen.findByRole('heading', { name: 'Checklist' }),
  ).toBeTruthy();
});

describe('a visit whose job a restore removed', () => {
  const item = buildVisitItem({ errorCode: 'not_found' });

  it.each(['Correct visit', 'Discard'])('offers no %s at first', async name => {
    await openUploads({ item, draft: DRAFT });

    await screen.findByRole('button', { name: 'Share PDF' });

    expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
  });

  it('is discarded with its draft after Share PDF and a confirmation', async () => {
    await openUploads({ item, draft: DRAFT });
    await pressButton('Share PDF');

    await pressButton('Discard');
    await screen.findByText(/check that your manager has the PDF/);
    await pressButton('Discard');

    expect(await screen.findByText('Nothing to send')).toBeTruthy();
  });
});
