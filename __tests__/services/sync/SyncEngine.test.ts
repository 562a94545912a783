import { createPhone } from '../../support/createPhone';
import { buildJob, buildSyncPage } from '../../support/factories';
import { flushTasks } from '../../support/manualClock';

const oldJob = buildJob({ title: 'Old' });
const newJob = buildJob({ title: 'New' });
let phone;

const listTitles = () =>
  [...phone.workspace.cache.getRecords('jobs').values()]
    .map(job => job.title)
    .sort();

/** Serves `pages` in order, then fails like a lost signal. */
async function syncPages(...pages) {
  phone.api.setHandler('GET /sync', () =>
    pages.length > 0
      ? buildSyncPage(pages.shift())
      : Promise.reject(new TypeError()),
  );
  await phone.workspace.sync.run();
}

beforeEach(async () => {
  phone = await createPhone({ jobs: [oldJob] });
});

it('starts from the stored cache without a network', async () => {
  await syncPages({ changes: { jobs: [newJob] } });

  phone.api.isOffline = true;
  await phone.restart();

  expect(listTitles()).toEqual(['New', 'Old']);
});

it('reports offline when the server cannot be reached', async () => {
  await syncPages();

  expect(phone.workspace.sync.status.getValue()).toMatchObject({
    isOffline: true,
    hasData: true,
  });
});

it('stays offline when a sync succeeds after the network was lost', async () => {
  const { sync } = phone.workspace;
  phone.api.setHandler('GET /sync', () => {
    sync.reportNetworkLoss();
    return buildSyncPage({});
  });

  await sync.run();

  expect(sync.status.getValue()).toMatchObject({
    isOffline: true,
    error: null,
  });
});

it('clears offline after a sync that began after the network loss', async () => {
  const { sync } = phone.workspace;
  sync.reportNetworkLoss();

  await syncPages({});

  expect(sync.status.getValue().isOffline).toBe(false);
});

it('removes the records that a page names', async () => {
  await syncPages({ changes: { jobs: [] }, removedIds: { jobs: [oldJob.id] } });

  expect(listTitles()).toEqual([]);
});

it('prunes a cached record when the window passes it', async () => {
  await syncPages({
    changes: { jobs: [{ ...newJob, windowTime: '2027-01-01T00:00:00Z' }] },
  });

  await syncPages({
    changes: { jobs: [] },
    windowStart: '2027-01-02T00:00:00Z',
  });

  expect(listTitles()).toEqual(['Old']);
});

it('keeps the old cache when the signal drops after page 1 of a reset', async () => {
  await syncPages({ reset: true, hasMore: true, changes: { jobs: [newJob] } });
  await phone.restart();

  expect(listTitles()).toEqual(['Old']);
});

it('resumes an interrupted reset and swaps it in after the last page', async () => {
  await syncPages({
    reset: true,
    hasMore: true,
    cursor: 'page-1',
    changes: { jobs: [newJob] },
  });

  await syncPages({ changes: { jobs: [] } });

  expect(phone.api.requests.at(-1).query.since).toBe('page-1');
  expect(listTitles()).toEqual(['New']);
});

it('does not advance the cursor when the page cannot be stored', async () => {
  await syncPages({ cursor: 'stored' });
  phone.device.storage.setMany.mockRejectedValueOnce(new Error('disk full'));
  await syncPages({ cursor: 'not-stored', changes: { jobs: [newJob] } });

  await syncPages({});

  expect(phone.api.requests.at(-1).query.since).toBe('stored');
});

it('retries a failed sync after 30 seconds', async () => {
  phone.api.isOffline = true;
  await phone.workspace.sync.run();
  phone.api.isOffline = false;
  phone.api.records.jobs = [newJob];

  await phone.clock.advance(30_000);

  expect(listTitles()).toEqual(['New']);
});

it('writes at most two chunks when one of 5,000 jobs changes', async () => {
  const jobs = Array.from({ length: 5000 }, () => buildJob());
  await syncPages({ reset: true, changes: { jobs } });

  await syncPages({ changes: { jobs: [{ ...jobs[2500], title: 'Changed' }] } });

  const [entries] = phone.device.storage.setMany.mock.lastCall;
  expect(Object.values(entries).join('').length).toBeLessThan(
    2 * 64_000 + 1000,
  );
});

it('downloads the photos of a job that is assigned to the user', async () => {
  const photos = [{ remoteKey: 'leak.jpg' }];

  await syncPages({
    changes: { jobs: [buildJob({ assigneeId: phone.user.id, photos })] },
  });
  await flushTasks();

  expect(await phone.workspace.media.hasFile('leak.jpg')).toBe(true);
});
