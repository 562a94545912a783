import { createPhone } from '../../support/createPhone';
import { buildJob } from '../../support/factories';
import { createErrorResponse } from '../../support/fakeApi';
import { flushTasks } from '../../support/manualClock';

let phone;

function submitEdit(body) {
  return phone.workspace.outbox.submit({
    request: { method: 'patch', path: '/jobs/job-1', body },
    recordId: 'job-1',
    label: { action: 'updateJob', subject: 'Inspection' },
  });
}

beforeEach(async () => {
  phone = await createPhone();
});

it('resolves after the cache holds the change', async () => {
  const job = buildJob();
  phone.api.setHandler('PATCH /jobs/*', () => {
    phone.api.records.jobs = [job];
    return job;
  });

  const result = await submitEdit({ version: 1 });

  expect(result).toEqual({ status: 'sent', data: job });
  expect(phone.workspace.cache.getRecords('jobs').get(job.id)).toEqual(job);
});

it('throws a prompt refusal and keeps nothing in the outbox', async () => {
  phone.api.setHandler('PATCH /jobs/*', () =>
    createErrorResponse(409, 'version_conflict'),
  );

  await expect(submitEdit({ version: 1 })).rejects.toMatchObject({
    code: 'version_conflict',
  });
  await flushTasks();
  expect(phone.outboxItems).toEqual([]);
});

it.each([408, 429, 500, 503])('queues a write that gets %i', async status => {
  phone.api.setHandler('PATCH /jobs/*', () =>
    createErrorResponse(status, 'internal_error'),
  );

  expect(await submitEdit({ version: 1 })).toEqual({ status: 'queued' });
});

it('keeps a refusal that arrives after the form stopped waiting', async () => {
  let respond;
  phone.api.setHandler(
    'PATCH /jobs/*',
    () => new Promise(resolve => (respond = resolve)),
  );
  const result = submitEdit({ version: 1 });
  await phone.clock.advance(8_000);

  respond(createErrorResponse(409, 'version_conflict'));
  await flushTasks();

  expect(await result).toEqual({ status: 'queued' });
  expect(phone.outboxItems).toMatchObject([{ state: 'failed' }]);
});

it('sends a second queued edit with the version that the first returned', async () => {
  phone.api.setHandler('PATCH /jobs/*', ({ body }) => ({
    version: body.version + 1,
  }));
  phone.api.isOffline = true;
  await submitEdit({ version: 4, title: 'First' });
  await submitEdit({ version: 4, title: 'Second' });

  phone.api.isOffline = false;
  await phone.workspace.refresh();

  expect(
    phone.api.getRequests('PATCH /jobs/*').map(({ body }) => body),
  ).toEqual([
    { version: 4, title: 'First' },
    { version: 5, title: 'Second' },
  ]);
});

it('does not discard a write that is still queued', async () => {
  phone.api.isOffline = true;
  await submitEdit({ version: 1 });

  await phone.workspace.outbox.discardFailedItem(phone.outboxItems[0].id);

  expect(phone.outboxItems).toHaveLength(1);
});
