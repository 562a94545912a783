import { ApiError, hasStatus } from '../api/ApiError';
import type { ApiClient } from '../api/client';
import { refreshTokens } from '../api/endpoints/auth.api';
import type { Transport } from '../api/transport';
import type { AuthTokens } from '../api/types';

export type SignOutReason = 'disabled' | 'expired';

interface DeviceSessionOptions {
  tokens: AuthTokens;
  publicApi: ApiClient;
  storeTokens(tokens: AuthTokens): Promise<void>;
  onRefreshRefused(reason: SignOutReason): void;
}

/** The tokens of one sign-in. Once closed, it discards every response. */
export class DeviceSession {
  private tokens: AuthTokens;
  private pendingRefresh: Promise<void> | null = null;
  private isClosed = false;

  constructor(private readonly options: DeviceSessionOptions) {
    this.tokens = options.tokens;
  }

  get refreshToken(): string {
    return this.tokens.refreshToken;
  }

  close(): void {
    this.isClosed = true;
  }

  /** Calls `send`, and once more with a new token if it throws a 401. */
  async callWithToken<Result>(
    send: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const { accessToken } = this.tokens;
    try {
      return await this.callWhileOpen(() => send(accessToken));
    } catch (error) {
      if (!hasStatus(error, 401)) {
        throw error;
      }
    }
    if (this.tokens.accessToken === accessToken) {
      this.pendingRefresh ??= this.refresh().finally(() => {
        this.pendingRefresh = null;
      });
      await this.pendingRefresh;
    }
    return this.callWhileOpen(() => send(this.tokens.accessToken));
  }

  authorizeTransport(transport: Transport): Transport {
    return request =>
      this.callWithToken(accessToken => {
        const attempt = request.clone();
        attempt.headers.set('Authorization', `Bearer ${accessToken}`);
        return transport(attempt);
      });
  }

  private async refresh(): Promise<void> {
    const { publicApi, storeTokens, onRefreshRefused } = this.options;
    try {
      const tokens = await this.callWhileOpen(() =>
        refreshTokens(publicApi, this.tokens.refreshToken),
      );
      // Using a token before it is stored would revoke the session on restart.
      await storeTokens(tokens);
      this.tokens = tokens;
    } catch (error) {
      if (hasStatus(error, 401, 403)) {
        onRefreshRefused(hasStatus(error, 403) ? 'disabled' : 'expired');
        this.assertOpen();
      }
      // A refusal of the refresh must not read as a refusal of the caller's write.
      if (error instanceof ApiError && error.isRefusal) {
        throw new ApiError({
          code: 'unexpected_response',
          message: `token refresh answered ${error.status} ${error.code}`,
        });
      }
      throw error;
    }
  }

  private callWhileOpen<Result>(send: () => Promise<Result>): Promise<Result> {
    this.assertOpen();
    return send().finally(() => this.assertOpen());
  }

  private assertOpen(): void {
    if (this.isClosed) {
      throw new ApiError({
        code: 'signed_out',
        message: `session of user ${this.tokens.userId} is closed`,
      });
    }
  }
}
