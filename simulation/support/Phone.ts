import { once } from 'node:events';
import { SessionManager } from '@/services/session/SessionManager';
import { createManualClock } from '../../__tests__/support/manualClock';
import {
  createMemoryFileStore,
  createMemoryStorage,
  createMemoryTokenStore,
} from '../../__tests__/support/memoryStores';
import { incrementCounter } from './counters';
import { type Fault, FaultInjector } from './FaultInjector';
import { failConnection, NETWORK_FAULTS } from './networkFaults';

const openSilentSocket = () => ({ send() {}, close() {} });

/** The app's data layer on stores that outlive its processes. Files hold base64. */
export class Phone {
  readonly faults: Fault[] = [];
  readonly storage = createMemoryStorage();
  readonly tokenStore = createMemoryTokenStore();
  readonly files = createMemoryFileStore();
  isOffline = false;
  injector = new FaultInjector(this.faults);
  manager: SessionManager;
  private clock = createManualClock();
  private isTokenExpired = false;

  private constructor(
    private readonly apiUrl: string,
    public user,
    private readonly syncPageSize: number,
  ) {
    this.clock.startMs = Date.now();
  }

  /** Returns a phone that is signed in and synced. */
  static async create(apiUrl: string, user, syncPageSize = 1000) {
    const phone = new Phone(apiUrl, user, syncPageSize);
    await phone.restart();
    await phone.ensureSignedIn();
    return phone;
  }

  /** Undefined while signed out. */
  get workspace() {
    return this.manager.state.getValue().workspace;
  }

  get outboxItems() {
    return this.workspace.outbox.items.getValue();
  }

  /** Kills the current process and starts a new one. */
  async restart() {
    this.injector.isKilled = true;
    await this.waitUntilIdle();
    const startMs = this.clock.getNow().getTime();
    this.clock = Object.assign(createManualClock(), { startMs });
    const injector = new FaultInjector(this.faults);
    this.injector = injector;
    this.manager = new SessionManager({
      apiUrl: this.apiUrl,
      device: this.createDevice(injector),
      fetch: (request, init) => this.fetch(injector, request, init.signal),
      openSocket: openSilentSocket,
      clock: this.clock,
    });
    await this.runUntilIdle(this.manager.restore());
  }

  /** Opens the app and signs in, as far as the armed faults allow. */
  async ensureSignedIn() {
    if (this.injector.isKilled) {
      await this.restart();
    }
    // A sign-out that was interrupted leaves the previous user signed in.
    if (this.workspace && this.workspace.userId !== this.user.id) {
      await this.runUntilIdle(this.manager.signOut());
    }
    if (!this.workspace) {
      const { email, password } = this.user;
      await this.runUntilIdle(this.manager.signIn({ email, password }));
    }
    return !this.injector.isKilled && this.workspace?.userId === this.user.id;
  }

  refresh() {
    return this.runUntilIdle(this.workspace.refresh());
  }

  advanceClock(durationMs: number) {
    return this.clock.advance(durationMs).then(() => this.waitUntilIdle());
  }

  waitUntilIdle() {
    return this.injector.waitUntilIdle();
  }

  /** `action` may fail or never settle, depending on the armed faults. */
  runUntilIdle(action: Promise<unknown>) {
    action.catch(() => {});
    return this.waitUntilIdle();
  }

  private createDevice(injector: FaultInjector) {
    return {
      storage: injector.wrapStore(this.storage, {
        getAllKeys: 'read',
        getMany: 'read',
        setMany: 'write',
        removeMany: 'write',
      }),
      tokenStore: injector.wrapStore(this.tokenStore, {
        read: 'read',
        write: 'write',
        clear: 'write',
      }),
      files: {
        ...injector.wrapStore(this.files, {
          exists: 'read',
          list: 'read',
          moveIn: 'write',
          remove: 'write',
        }),
        appendToFormData: async (formData, fieldName, { path, name }) => {
          const bytes = Buffer.from(this.files.contents.get(path), 'base64');
          formData.append(fieldName, new Blob([bytes]), name);
        },
        download: async ({ url, headers }) => {
          const request = new Request(url, { headers });
          const response = await this.fetch(injector, request);
          const bytes = Buffer.from(await response.arrayBuffer());
          return {
            status: response.status,
            contentType: response.headers.get('Content-Type'),
            file: { uri: bytes.toString('base64') },
          };
        },
      },
    };
  }

  private async fetch(injector: FaultInjector, request: Request, signal?) {
    const response = await injector.runOperation('request', async faultKind => {
      if (this.isOffline) {
        failConnection();
      }
      this.isTokenExpired ||= faultKind === 'expireToken';
      const body = request.body && (await request.arrayBuffer());
      const send = () => this.sendToServer(request, body);
      return faultKind in NETWORK_FAULTS
        ? NETWORK_FAULTS[faultKind](send)
        : send();
    });
    if (!response && signal && !signal.aborted) {
      await once(signal, 'abort');
    }
    return response ?? failConnection();
  }

  /** Reads the whole response, so that no I/O outlasts the operation. */
  private async sendToServer({ url, method, headers }: Request, body) {
    incrementCounter('requests from phones');
    headers.set('Sync-Page-Size', String(this.syncPageSize));
    if (url.includes('/auth/')) {
      this.isTokenExpired = false;
    } else if (this.isTokenExpired) {
      headers.set('Authorization', 'Bearer expired');
    }
    const response = await fetch(url, { method, headers, body });
    if (response.status >= 500) {
      incrementCounter('server errors');
    }
    return new Response(await response.arrayBuffer(), response);
  }
}
