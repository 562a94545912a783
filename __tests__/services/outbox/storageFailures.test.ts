import { createPhone } from '../../support/createPhone';

let phone;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone = await createPhone();
  phone.api.isOffline = true;
});

it('delivers a queued visit while storage is full', async () => {
  await phone.closeVisit({ photoCount: 1 });
  phone.device.storage.setMany.mockRejectedValue(new Error('disk full'));

  phone.api.isOffline = false;
  await phone.workspace.refresh();

  expect(phone.api.getRequests('POST /visits')).toHaveLength(1);
});

it('drops a refused Start whose first removal failed', async () => {
  await phone.workspace.outbox.enqueue({
    request: { method: 'post', path: '/jobs/job-1/start' },
    label: { action: 'startVisit', subject: 'Inspection' },
    isDiscardable: true,
  });
  await phone.workspace.refresh();
  phone.device.storage.removeMany.mockRejectedValueOnce(new Error('disk full'));
  phone.api.isOffline = false;
  await phone.workspace.outbox.sendAll();

  await phone.restart();

  expect(phone.outboxItems).toEqual([]);
});
