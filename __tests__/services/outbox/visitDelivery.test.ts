import { createPhone } from '../../support/createPhone';
import { createErrorResponse, createHtmlResponse } from '../../support/fakeApi';
import { flushTasks } from '../../support/manualClock';

const DAY_MS = 86_400_000;
let phone;

const listStates = () => phone.outboxItems.map(item => item.state);
const listUploadedKeys = () =>
  phone.api.getRequests('POST /media').map(({ body }) => body.key);
const acceptVisits = () => phone.api.setHandler('POST /visits', () => ({}));

function refuseOnce(route, response, shouldRefuse = _call => true) {
  let hasRefused = false;
  phone.api.setHandler(route, call => {
    if (hasRefused || !shouldRefuse(call)) {
      return {};
    }
    hasRefused = true;
    return response;
  });
}

beforeEach(async () => {
  phone = await createPhone();
});

it('sends photos, then the PDF, then the visit', async () => {
  const mediaKeys = await phone.closeVisit({ photoCount: 2 });

  const writes = phone.api.getRequests('POST /(media|visits)');
  expect(writes.map(({ body }) => body.key ?? body.id)).toEqual([
    ...mediaKeys,
    'visit-1',
  ]);
});

it('sends a visit that was closed offline after a restart', async () => {
  phone.api.isOffline = true;
  await phone.closeVisit();

  phone.api.isOffline = false;
  await phone.restart();

  expect(listStates()).toEqual(['sent']);
});

it('does not upload photo 1 again when photo 2 of 3 fails', async () => {
  refuseOnce(
    'POST /media',
    createErrorResponse(503, 'service_unavailable'),
    ({ body }) => body.file === 'photo 1',
  );
  const [first, second, third, pdf] = await phone.closeVisit({ photoCount: 3 });

  await phone.clock.advance(30_000);

  expect(listUploadedKeys()).toEqual([first, second, second, third, pdf]);
});

it('repeats the Idempotency-Key when a response is lost', async () => {
  phone.api.setHandler('POST /visits', () => Promise.reject(new TypeError()));
  await phone.closeVisit();

  await phone.clock.advance(30_000);

  const keys = phone.api
    .getRequests('POST /visits')
    .map(({ headers }) => headers['idempotency-key']);
  expect(keys).toEqual(['visit-1', 'visit-1']);
});

it('waits two minutes after the second failure', async () => {
  phone.api.setHandler('POST /visits', () => createHtmlResponse(502));
  await phone.closeVisit();
  await phone.clock.advance(30_000);

  await phone.clock.advance(119_999);
  expect(phone.api.getRequests('POST /visits')).toHaveLength(2);
  await phone.clock.advance(1);
  expect(phone.api.getRequests('POST /visits')).toHaveLength(3);
});

it.each([-2, 2])(
  'retries on time when the wall clock jumps by %i days',
  async dayCount => {
    refuseOnce('POST /visits', createHtmlResponse(502));
    await phone.closeVisit();

    phone.clock.startMs += dayCount * DAY_MS;
    await phone.clock.advance(30_000);

    expect(listStates()).toEqual(['sent']);
  },
);

it('keeps a refused visit with its reason and sends the other two', async () => {
  refuseOnce('POST /visits', createErrorResponse(422, 'validation_failed'));

  for (const id of ['first', 'second', 'third']) {
    await phone.closeVisit({ id, jobId: id });
  }

  expect(phone.outboxItems).toMatchObject([
    { state: 'failed', errorCode: 'validation_failed' },
    { state: 'sent' },
    { state: 'sent' },
  ]);
});

it('does not retry a refused visit', async () => {
  refuseOnce('POST /visits', createErrorResponse(422, 'validation_failed'));
  await phone.closeVisit();

  await phone.workspace.refresh();

  expect(phone.api.getRequests('POST /visits')).toHaveLength(1);
});

it.each([200, 401, 403])(
  'keeps a visit queued when a Wi-Fi portal answers %i',
  async status => {
    phone.api.setHandler('POST /visits', () => createHtmlResponse(status));

    await phone.closeVisit();

    expect(listStates()).toEqual(['queued']);
  },
);

it('times out a request that never answers and retries it', async () => {
  phone.api.setHandler(
    'POST /visits',
    ({ signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
  );
  await phone.closeVisit();
  acceptVisits();

  await phone.clock.advance(30_000);
  expect(phone.outboxItems).toMatchObject([{ errorCode: 'timeout' }]);
  await phone.clock.advance(30_000);
  expect(listStates()).toEqual(['sent']);
});

it.each(['job-1', 'job-2'])(
  'sends a visit for %s that is queued while one for job-1 uploads',
  async jobId => {
    let finishUpload;
    refuseOnce('POST /media', new Promise(resolve => (finishUpload = resolve)));
    await phone.closeVisit({ id: 'first' });
    await phone.closeVisit({ id: 'second', jobId });

    finishUpload({});
    await flushTasks();

    expect(listStates()).toEqual(['sent', 'sent']);
  },
);

it('uploads again the file that the server reports missing', async () => {
  phone.api.isOffline = true;
  const [photo, pdf] = await phone.closeVisit({ photoCount: 1 });
  refuseOnce(
    'POST /visits',
    createErrorResponse(422, 'media_missing', { [photo]: 'media_missing' }),
  );

  phone.api.isOffline = false;
  await phone.workspace.refresh();

  expect(listUploadedKeys()).toEqual([photo, pdf, photo]);
  expect(listStates()).toEqual(['sent']);
});

it('fails visibly when neither the phone nor the server has a file', async () => {
  phone.api.isOffline = true;
  const [pdf] = await phone.closeVisit();
  phone.device.files.contents.clear();
  refuseOnce(
    'POST /visits',
    createErrorResponse(422, 'media_missing', { [pdf]: 'media_missing' }),
  );

  phone.api.isOffline = false;
  await phone.workspace.refresh();

  expect(phone.outboxItems).toMatchObject([
    { state: 'failed', errorCode: 'file_missing' },
  ]);
});

it('drops a refused start and still sends the visit', async () => {
  phone.api.isOffline = true;
  await phone.workspace.outbox.enqueue({
    request: { method: 'post', path: '/jobs/job-1/start' },
    recordId: 'job-1',
    label: { action: 'startVisit', subject: 'Inspection' },
    isDiscardable: true,
  });
  await phone.closeVisit();

  phone.api.isOffline = false;
  await phone.workspace.refresh();

  expect(phone.outboxItems).toMatchObject([{ id: 'visit-1', state: 'sent' }]);
});

it('sends a delivered visit again, with its files, when the epoch changes', async () => {
  const [pdf] = await phone.closeVisit();

  phone.api.epoch = 'restored-epoch';
  await phone.workspace.refresh();
  await flushTasks();

  expect(listUploadedKeys()).toEqual([pdf, pdf]);
  expect(phone.api.getRequests('POST /visits')).toHaveLength(2);
});

it.each([
  [6, ['sent']],
  [7, []],
])(
  'after %i days a delivered visit leaves the outbox as %j',
  async (dayCount, expectedStates) => {
    await phone.closeVisit();

    await phone.clock.advance(dayCount * DAY_MS);
    await phone.workspace.refresh();

    expect(listStates()).toEqual(expectedStates);
  },
);

it('rejects a close when storage is full', async () => {
  phone.device.storage.setMany.mockRejectedValueOnce(new Error('disk full'));

  await expect(phone.closeVisit()).rejects.toThrow('disk full');
  expect(phone.outboxItems).toEqual([]);
});
