import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  buildActSummary,
  buildBuilding,
  buildJob,
  buildUser,
} from '../../support/factories';
import { createErrorResponse } from '../../support/fakeApi';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const DECISION_ROUTE = 'POST /acts/*/decision';
const manager = buildUser({ role: 'manager', fullName: 'Nora Pärn' });
const building = buildBuilding();

function buildVisit(act) {
  return {
    id: act.visitId,
    startedAt: act.startedAt,
    closedAt: act.closedAt,
    answers: [],
    materials: [{ name: 'Gasket DN32', quantity: '2', unit: 'pcs' }],
    photos: [],
    act: {
      ...act,
      jobId: 'job-outside-cache',
      jobTitle: 'Old inspection',
      buildingName: building.name,
      workSummary: 'Replaced the gasket',
      clientRemarks: '',
    },
  };
}

async function openApprovals(acts) {
  const job = buildJob({ buildingId: building.id, status: 'submitted', acts });
  const app = await renderApp({
    user: manager,
    records: { jobs: [job], buildings: [building] },
  });
  app.api.setHandler('GET /visits/*', () => buildVisit(acts[0]));
  app.api.setHandler(DECISION_ROUTE, () => {
    app.api.records.jobs = [];
    return job;
  });
  fireEvent.press(await screen.findByLabelText(/^Approvals/));
  return app;
}

async function openReview(actOverrides = {}) {
  const app = await openApprovals([buildActSummary(actOverrides)]);
  await pressButton(/Heating unit inspection/);
  await screen.findByText('Review act');
  return app;
}

function openLinkedAct(user, act) {
  Linking.getInitialURL.mockResolvedValueOnce(
    `plantroom://visits/${act.visitId}`,
  );
  return renderApp({
    user,
    records: { users: [manager] },
    prepare: ({ api }) =>
      api.setHandler('GET /visits/*', () => buildVisit(act)),
  });
}

it('counts only waiting acts on the tab', async () => {
  await openApprovals([
    buildActSummary({ status: 'rejected' }),
    buildActSummary(),
  ]);

  expect(await screen.findByLabelText('Approvals, 1 waiting')).toBeTruthy();
});

it('lists decided acts from the server', async () => {
  const { api } = await openApprovals([]);
  const { act } = buildVisit(buildActSummary({ status: 'approved' }));
  api.setHandler('GET /acts', () => ({ items: [act], nextCursor: null }));

  fireEvent.press(await screen.findByRole('button', { name: 'Decided' }));

  expect(await screen.findByText('Old inspection')).toBeTruthy();
  expect(api.getRequests('GET /acts')[0].query).toEqual({ decided: 'true' });
});

it('approves an act and returns to the list', async () => {
  const { api } = await openReview();

  await pressButton('Approve');

  expect(await screen.findByText('Nothing to review')).toBeTruthy();
  expect(api.getRequests(DECISION_ROUTE)[0].body.decision).toBe('approve');
});

it('refuses a rejection reason of spaces', async () => {
  const { api } = await openReview();
  await pressButton('Reject');

  fireEvent.changeText(await screen.findByLabelText('Reason'), '   ');
  await pressButton('Reject act');

  expect(await screen.findByText('Fill this in.')).toBeTruthy();
  expect(api.getRequests(DECISION_ROUTE)).toEqual([]);
});

it('keeps the reason when the server refuses the rejection', async () => {
  const { api } = await openReview();
  api.setHandler(DECISION_ROUTE, () =>
    createErrorResponse(409, 'act_already_decided'),
  );
  await pressButton('Reject');

  fireEvent.changeText(await screen.findByLabelText('Reason'), 'No photo');
  await pressButton('Reject act');

  expect(
    await screen.findByText('Someone has already decided on this act.'),
  ).toBeTruthy();
  expect(screen.getByDisplayValue('No photo')).toBeTruthy();
});

it('explains a conflict and offers Dismiss in place of Reject', async () => {
  await openReview({ conflictReason: 'reassigned' });

  expect(screen.getByText(/The job was reassigned/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Dismiss' })).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Reject' })).toBeNull();
});

it('offers no second decision while the first is queued', async () => {
  const { api } = await openReview();
  api.isOffline = true;

  await pressButton('Approve');
  await waitFor(() =>
    expect(screen.queryByText('Review act')).not.toBeOnTheScreen(),
  );
  await pressButton(/Queued/);

  expect(await screen.findByText(/Your approval is saved/)).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

it('shows the work summary and the materials', async () => {
  await openReview();

  fireEvent.press(screen.getByRole('button', { name: 'Results' }));

  expect(await screen.findByText('Replaced the gasket')).toBeTruthy();
  expect(screen.getByText('Gasket DN32')).toBeTruthy();
});

it("shares the PDF under the act's number", async () => {
  const { device } = await openReview();

  await pressButton('Share PDF');

  await waitFor(() =>
    expect(device.share.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Act 1042-7F3A.pdf' }),
    ),
  );
});

it('shows who rejected an act outside the cache, and why', async () => {
  await openLinkedAct(
    buildUser(),
    buildActSummary({
      status: 'rejected',
      approverId: manager.id,
      rejectReason: 'No photo',
    }),
  );

  expect(await screen.findByText(/Rejected by Nora Pärn/)).toBeTruthy();
  expect(screen.getByText('No photo')).toBeTruthy();
});

it('offers a technician no decision', async () => {
  await openLinkedAct(buildUser(), buildActSummary());

  expect(await screen.findByText('Waiting for approval')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

it('opens the PDF on a screen of its own', async () => {
  await openReview();

  await pressButton('Full screen');

  expect(
    await screen.findByRole('heading', { name: 'Act 1042-7F3A' }),
  ).toBeTruthy();
});
