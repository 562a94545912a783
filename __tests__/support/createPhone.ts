import { openWebSocket } from '@/services/live/socket';
import { SessionManager } from '@/services/session/SessionManager';
import { buildUser } from './factories';
import { API_URL, createFakeApi } from './fakeApi';
import { createManualClock, flushTasks } from './manualClock';
import {
  createMemoryFileStore,
  createMemoryStorage,
  createMemoryTokenStore,
} from './memoryStores';

/** The app's data layer without React, signed in against a fake API. */
export async function createPhone(records = {}) {
  const user = buildUser();
  const api = createFakeApi(user, records);
  const clock = createManualClock();
  const device = {
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    files: createMemoryFileStore(api.fetch),
  };
  const createManager = () =>
    new SessionManager({
      apiUrl: API_URL,
      device,
      fetch: api.fetch,
      openSocket: openWebSocket,
      clock,
    });

  const phone = {
    user,
    api,
    clock,
    device,
    manager: createManager(),
    get state() {
      return phone.manager.state.getValue();
    },
    get workspace() {
      return phone.state.workspace;
    },
    get outboxItems() {
      return phone.workspace.outbox.items.getValue();
    },
    async signIn() {
      await phone.manager.signIn({ email: user.email, password: 'password' });
      await flushTasks();
    },
    async restart() {
      phone.manager.suspend();
      phone.manager = createManager();
      await phone.manager.restore();
      await flushTasks();
    },
    /** Queues a visit with `photoCount` photos and a PDF, and attempts it. */
    async closeVisit({ id = 'visit-1', jobId = 'job-1', photoCount = 0 } = {}) {
      const { media, outbox } = phone.workspace;
      const mediaKeys = [];
      for (let index = 0; index < photoCount; index += 1) {
        mediaKeys.push(await media.addFile({ uri: `photo ${index}` }, 'jpg'));
      }
      mediaKeys.push(await media.addFile({ uri: 'act' }, 'pdf'));
      await outbox.enqueue(
        {
          request: { method: 'post', path: '/visits', body: { id, jobId } },
          recordId: jobId,
          label: { action: 'closeVisit', subject: 'Inspection' },
          mediaKeys,
          isRetained: true,
        },
        id,
      );
      await flushTasks();
      return mediaKeys;
    },
  };
  api.setHandler('POST /visits', ({ body }) => ({ visitId: body.id }));
  await phone.signIn();
  return phone;
}
