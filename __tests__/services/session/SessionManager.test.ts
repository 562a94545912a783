import { fetchSyncPage } from '@/services/api/endpoints/sync.api';
import { createPhone } from '../../support/createPhone';
import {
  buildJob,
  buildSyncPage,
  buildTokens,
  buildUser,
} from '../../support/factories';
import { createErrorResponse, createHtmlResponse } from '../../support/fakeApi';
import { flushTasks } from '../../support/manualClock';

let phone;

const readStoredTokens = async () =>
  JSON.parse(await phone.device.tokenStore.read());
const listCacheKeys = () =>
  [...phone.device.storage.values.keys()].filter(key =>
    key.includes('/cache/'),
  );

async function expireAccessToken() {
  const { accessToken } = await readStoredTokens();
  phone.api.setHandler('GET /sync', ({ headers }) =>
    headers.authorization === `Bearer ${accessToken}`
      ? createErrorResponse(401, 'unauthenticated')
      : buildSyncPage(),
  );
}

async function syncWithRefreshHandler(handler) {
  await expireAccessToken();
  phone.api.setHandler('POST /auth/refresh', handler);
  await phone.workspace.sync.run();
  await flushTasks();
}

beforeEach(async () => {
  phone = await createPhone({ jobs: [buildJob()] });
});

it('refreshes once when five requests get 401 together', async () => {
  await expireAccessToken();

  await Promise.all(
    Array.from({ length: 5 }, () =>
      fetchSyncPage(phone.workspace.api, undefined),
    ),
  );

  expect(phone.api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it('stays signed in when a refresh response is lost and retried 30 minutes later', async () => {
  await syncWithRefreshHandler(() => Promise.reject(new TypeError()));
  phone.api.setHandler('POST /auth/refresh', () => buildTokens(phone.user));

  await phone.clock.advance(30 * 60_000);

  expect(phone.workspace.sync.status.getValue().error).toBeNull();
});

it.each([200, 401, 403])(
  'stays signed in when a Wi-Fi portal answers the refresh with %i',
  async status => {
    await syncWithRefreshHandler(() => createHtmlResponse(status));

    expect(phone.state.status).toBe('signedIn');
  },
);

it('does not use a new token that could not be stored', async () => {
  phone.device.tokenStore.write.mockRejectedValueOnce(
    new Error('keychain locked'),
  );

  await syncWithRefreshHandler(() => buildTokens(phone.user));

  expect(phone.workspace.session.refreshToken).toBe(
    (await readStoredTokens()).refreshToken,
  );
});

it('takes a changed role from the refresh', async () => {
  await syncWithRefreshHandler(() =>
    buildTokens(phone.user, { role: 'manager' }),
  );

  expect(phone.state.claims.role).toBe('manager');
});

it.each([
  [403, 'disabled', 'disabled'],
  [401, 'session_expired', 'expired'],
])('signs out when the refresh answers %i %s', async (status, code, reason) => {
  await syncWithRefreshHandler(() => createErrorResponse(status, code));

  expect(phone.state).toEqual({ status: 'signedOut', reason });
});

it('sends 15 visits of three days after both tokens expired and the user signed in again', async () => {
  phone.api.isOffline = true;
  for (let index = 0; index < 15; index += 1) {
    await phone.closeVisit({
      id: `visit-${index}`,
      jobId: `job-${index}`,
      photoCount: 1,
    });
  }
  await phone.clock.advance(3 * 86_400_000);
  phone.api.isOffline = false;
  await syncWithRefreshHandler(() =>
    createErrorResponse(401, 'session_expired'),
  );

  await phone.signIn();
  await phone.workspace.refresh();

  expect(phone.api.getRequests('POST /media')).toHaveLength(30);
  expect(phone.api.getRequests('POST /visits')).toHaveLength(15);
});

it('removes the tokens and the cache on sign-out', async () => {
  await phone.manager.signOut();

  expect(await readStoredTokens()).toBeNull();
  expect(listCacheKeys()).toEqual([]);
});

it('discards a sync response that arrives after sign-out', async () => {
  let respond;
  phone.api.setHandler(
    'GET /sync',
    () => new Promise(resolve => (respond = resolve)),
  );
  phone.workspace.sync.run();
  await flushTasks();

  await phone.manager.signOut();
  respond(buildSyncPage({ changes: { jobs: [buildJob()] } }));
  await flushTasks();

  expect(listCacheKeys()).toEqual([]);
});

describe('when a user queues a visit and signs out offline', () => {
  beforeEach(async () => {
    phone.api.isOffline = true;
    await phone.closeVisit();
    await phone.manager.signOut();
    phone.api.isOffline = false;
  });

  it('neither shows nor sends it for the next user', async () => {
    phone.api.setHandler('POST /auth/login', () => buildTokens(buildUser()));

    await phone.signIn();

    expect(phone.outboxItems).toEqual([]);
    expect(phone.api.getRequests('POST /(media|visits)')).toEqual([]);
  });

  it('sends it when the user returns', async () => {
    await phone.signIn();

    expect(phone.api.getRequests('POST /(media|visits)')).toHaveLength(2);
  });
});

it('does not treat a locked keychain as a sign-out', async () => {
  phone.device.tokenStore.read.mockRejectedValueOnce(
    new Error('keychain locked'),
  );
  await phone.restart();
  expect(phone.state.status).toBe('failed');

  await phone.manager.restore();

  expect(phone.state.status).toBe('signedIn');
});

it('refuses to open data of a later format version', async () => {
  phone.device.storage.values.set(`users/${phone.user.id}/formatVersion`, '2');

  await phone.restart();

  expect(phone.state.status).toBe('failed');
});
