import { Mutex } from 'async-mutex';
import { createApiClient, type ApiClient } from '../api/client';
import { logIn, logOut, type Credentials } from '../api/endpoints/auth.api';
import { createTransport, type Fetch, type Transport } from '../api/transport';
import type { AuthTokens } from '../api/types';
import type { DeviceServices } from '../device/types';
import type { OpenSocket } from '../live/socket';
import type { Clock } from '../runtime/clock';
import { logFailure } from '../runtime/logFailure';
import { Observable } from '../runtime/Observable';
import { Workspace } from '../workspace/Workspace';
import { DeviceSession, type SignOutReason } from './DeviceSession';

export type Claims = Pick<AuthTokens, 'userId' | 'companyId' | 'role'>;

export type SessionState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'signedOut'; reason: SignOutReason | null }
  | { status: 'signedIn'; workspace: Workspace; claims: Claims };

export interface SessionManagerOptions {
  apiUrl: string;
  device: Pick<DeviceServices, 'storage' | 'tokenStore' | 'files'>;
  fetch: Fetch;
  openSocket: OpenSocket;
  clock: Clock;
}

/** Opens and closes the signed-in user's workspace. */
export class SessionManager {
  readonly state = new Observable<SessionState>({ status: 'loading' });
  readonly publicApi: ApiClient;
  private readonly transport: Transport;
  // Orders changes to the token store, so that the last intent stands.
  private readonly mutex = new Mutex();

  constructor(private readonly options: SessionManagerOptions) {
    this.transport = createTransport(options.fetch, options.clock);
    this.publicApi = createApiClient(options.apiUrl, this.transport);
  }

  /** Resumes the stored session without the network. */
  restore(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.getWorkspace()) {
        return;
      }
      try {
        const storedTokens = await this.options.device.tokenStore.read();
        if (storedTokens === null) {
          this.state.setValue({ status: 'signedOut', reason: null });
        } else {
          await this.openWorkspace(JSON.parse(storedTokens));
        }
      } catch (error) {
        this.state.setValue({ status: 'failed', error });
      }
    });
  }

  /** Stops all background work. `restore` resumes the same session. */
  suspend(): void {
    this.getWorkspace()?.stop();
    this.state.setValue({ status: 'loading' });
  }

  async signIn(credentials: Credentials): Promise<void> {
    await this.startSession(await logIn(this.publicApi, credentials));
  }

  /** Starts a session from tokens that the API has just issued. */
  startSession(tokens: AuthTokens): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.options.device.tokenStore.write(JSON.stringify(tokens));
      await this.openWorkspace(tokens);
    });
  }

  async signOut(): Promise<void> {
    const workspace = this.getWorkspace();
    if (workspace) {
      logOut(this.publicApi, workspace.session.refreshToken).catch(
        logFailure('session revocation'),
      );
      await this.closeWorkspace(workspace, null);
    }
  }

  private getWorkspace(): Workspace | null {
    const state = this.state.getValue();
    return state.status === 'signedIn' ? state.workspace : null;
  }

  private async openWorkspace(tokens: AuthTokens): Promise<void> {
    const session = new DeviceSession({
      tokens,
      publicApi: this.publicApi,
      storeTokens: newTokens => this.storeTokens(workspace, newTokens),
      onRefreshRefused: reason => {
        this.closeWorkspace(workspace, reason).catch(logFailure('sign-out'));
      },
    });
    const workspace: Workspace = new Workspace({
      ...this.options,
      userId: tokens.userId,
      transport: session.authorizeTransport(this.transport),
      session,
    });
    await workspace.load();
    this.publishSignedIn(workspace, tokens);
    workspace.start();
  }

  private storeTokens(workspace: Workspace, tokens: AuthTokens): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.getWorkspace() === workspace) {
        await this.options.device.tokenStore.write(JSON.stringify(tokens));
        this.publishSignedIn(workspace, tokens);
      }
    });
  }

  private publishSignedIn(
    workspace: Workspace,
    { userId, companyId, role }: AuthTokens,
  ): void {
    const claims = { userId, companyId, role };
    this.state.setValue({ status: 'signedIn', workspace, claims });
  }

  private closeWorkspace(
    workspace: Workspace,
    reason: SignOutReason | null,
  ): Promise<void> {
    workspace.stop();
    return this.mutex.runExclusive(async () => {
      if (this.getWorkspace() !== workspace) {
        return;
      }
      try {
        await this.options.device.tokenStore.clear();
      } finally {
        this.state.setValue({ status: 'signedOut', reason });
      }
      await workspace.removeDownloadedData();
    });
  }
}
