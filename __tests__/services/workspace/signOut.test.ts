import { createPhone } from '../../support/createPhone';
import { buildJob, buildSyncPage } from '../../support/factories';
import { flushTasks } from '../../support/manualClock';

let phone;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone = await createPhone();
  await phone.workspace.drafts.add({ id: 'visit-1', photos: [] });
});

afterEach(() => jest.restoreAllMocks());

it('keeps a new photo that no draft names yet', async () => {
  const { media } = phone.workspace;
  const remoteKey = await media.addFile({ uri: 'photo' }, 'jpg');

  await phone.manager.signOut();

  expect(await media.hasFile(remoteKey)).toBe(true);
});

it('removes a downloaded photo', async () => {
  const { media } = phone.workspace;
  await media.ensureLocal('leak.jpg');

  await phone.manager.signOut();

  expect(await media.hasFile('leak.jpg')).toBe(false);
});

it('stores a draft edit whose first write failed', async () => {
  phone.device.storage.setMany.mockRejectedValueOnce(new Error('disk full'));
  phone.workspace.drafts.update('visit-1', draft => ({
    ...draft,
    workSummary: 'Flushed',
  }));
  await flushTasks();

  await phone.manager.signOut();
  await phone.signIn();

  expect(phone.workspace.drafts.getDraft('visit-1').workSummary).toBe(
    'Flushed',
  );
});

it('discards a sync page whose body was still being parsed', async () => {
  const page = buildSyncPage({ changes: { jobs: [buildJob()] } });
  jest.spyOn(phone.workspace.api, 'GET').mockImplementation(async () => {
    await phone.manager.signOut();
    return { data: page };
  });

  await phone.workspace.sync.run();

  const keys = [...phone.device.storage.values.keys()];
  expect(keys.filter(key => key.includes('/cache/'))).toEqual([]);
});
