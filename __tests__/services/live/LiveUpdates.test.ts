import { getReconnectDelayMs } from '@/services/live/LiveUpdates';
import { createPhone } from '../../support/createPhone';
import { buildJob, buildTokens } from '../../support/factories';
import { createErrorResponse } from '../../support/fakeApi';
import { FakeWebSocket } from '../../support/FakeWebSocket';
import { flushTasks } from '../../support/manualClock';

/** Returns a phone whose socket is open, with no request recorded. */
async function createConnectedPhone() {
  FakeWebSocket.instances = [];
  const phone = await createPhone();
  const socket = FakeWebSocket.latest;
  socket.emitOpen();
  socket.emitMessage('changed');
  await phone.clock.advance(500);
  phone.api.requests.length = 0;
  return { phone, socket };
}

it('sends the token in the first message and not in the URL', async () => {
  const { phone, socket } = await createConnectedPhone();
  const { accessToken } = JSON.parse(await phone.device.tokenStore.read());

  expect(socket.url).toBe('wss://api.plantroom.test/live');
  expect(socket.sentMessages).toEqual([{ accessToken }]);
});

it('downloads a change when the server signals it', async () => {
  const { phone, socket } = await createConnectedPhone();
  const job = buildJob();
  phone.api.records.jobs = [job];

  socket.emitMessage('changed');
  await flushTasks();

  expect(phone.workspace.cache.getRecords('jobs').has(job.id)).toBe(true);
});

it('does not sync on a heartbeat', async () => {
  const { phone, socket } = await createConnectedPhone();

  socket.emitMessage('heartbeat');
  await phone.clock.advance(500);

  expect(phone.api.requests).toEqual([]);
});

it('syncs at the start and at the end of a burst of signals', async () => {
  const { phone, socket } = await createConnectedPhone();

  for (let index = 0; index < 5; index += 1) {
    socket.emitMessage('changed');
    await phone.clock.advance(50);
  }
  await phone.clock.advance(500);
  await phone.clock.advance(500);

  expect(phone.api.getRequests('GET /sync')).toHaveLength(2);
});

it('reconnects after the socket closes', async () => {
  const { phone, socket } = await createConnectedPhone();

  socket.emitClose();
  await phone.clock.advance(1000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('waits longer after repeated failures', async () => {
  const { phone } = await createConnectedPhone();
  for (const delayMs of [1000, 2000]) {
    FakeWebSocket.latest.emitClose();
    await phone.clock.advance(delayMs);
  }

  FakeWebSocket.latest.emitClose();
  await phone.clock.advance(1999);

  expect(FakeWebSocket.instances).toHaveLength(3);
});

it('waits at most a minute between attempts', () => {
  expect(getReconnectDelayMs(5000)).toBeLessThanOrEqual(60_000);
});

it('replaces a socket that has gone silent', async () => {
  const { phone, socket } = await createConnectedPhone();

  await phone.clock.advance(75_000);
  await phone.clock.advance(1000);

  expect(socket.isClosed).toBe(true);
  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('keeps a socket that receives heartbeats', async () => {
  const { phone, socket } = await createConnectedPhone();

  await phone.clock.advance(60_000);
  socket.emitMessage('heartbeat');
  await phone.clock.advance(60_000);

  expect(socket.isClosed).toBe(false);
});

it('refreshes an expired token and connects with the new one', async () => {
  const { phone, socket } = await createConnectedPhone();
  phone.api.setHandler('POST /auth/refresh', () => ({
    ...buildTokens(phone.user),
    accessToken: 'renewed',
  }));

  socket.emitClose(4401);
  await flushTasks();
  FakeWebSocket.latest.emitOpen();

  expect(FakeWebSocket.latest.sentMessages).toEqual([
    { accessToken: 'renewed' },
  ]);
});

it('signs out a user who was disabled', async () => {
  const { phone, socket } = await createConnectedPhone();
  phone.api.setHandler('POST /auth/refresh', () =>
    createErrorResponse(403, 'disabled'),
  );

  socket.emitClose(4401);
  await phone.clock.advance(60_000);

  expect(phone.state).toEqual({ status: 'signedOut', reason: 'disabled' });
  expect(FakeWebSocket.instances).toHaveLength(1);
});

it('keeps one socket when it reconnects during a token refresh', async () => {
  const { phone, socket } = await createConnectedPhone();

  socket.emitClose(4401);
  phone.workspace.live.connect();
  await phone.clock.advance(1000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('closes the socket for good at sign-out', async () => {
  const { phone, socket } = await createConnectedPhone();

  await phone.manager.signOut();
  await phone.clock.advance(60_000);

  expect(socket.isClosed).toBe(true);
  expect(FakeWebSocket.instances).toHaveLength(1);
});

it('stays online when only the socket fails', async () => {
  const { phone, socket } = await createConnectedPhone();

  socket.emitClose();
  await flushTasks();

  expect(phone.workspace.sync.status.getValue().isOffline).toBe(false);
});
