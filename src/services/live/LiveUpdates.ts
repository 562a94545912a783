import { ApiError } from '../api/ApiError';
import { limits } from '../api/generated/limits';
import type { CancelTimer, Clock } from '../runtime/clock';
import type { DeviceSession } from '../session/DeviceSession';
import type { OpenSocket } from './socket';

const CLOSE_UNAUTHENTICATED = 4401;
const CONNECT_TIMEOUT_MS = 20_000;
// A socket that has lost its route reports nothing, so silence counts as a close.
const SILENCE_TIMEOUT_MS = 2.5 * limits.liveHeartbeatSeconds * 1000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;
const MIN_SYNC_INTERVAL_MS = 500;

/** Doubles with each failure. The jitter spreads phones out after a server restart. */
export function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    MIN_RECONNECT_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RECONNECT_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}

interface LiveUpdatesOptions {
  apiUrl: string;
  session: Pick<DeviceSession, 'callWithToken'>;
  openSocket: OpenSocket;
  clock: Clock;
  /** Must not reject. */
  syncCache(): Promise<void>;
}

/** Syncs when the server signals a change, which it also does on each connection. */
export class LiveUpdates {
  /** Identifies the current attempt, so that an abandoned one has no effect. */
  private attemptId = 0;
  private closeSocket: (() => void) | null = null;
  private cancelReconnect: CancelTimer | null = null;
  private cancelSyncInterval: CancelTimer | null = null;
  private failureCount = 0;
  private isSyncBlocked = false;
  private hasPendingSignal = false;
  private isStopped = false;

  constructor(private readonly options: LiveUpdatesOptions) {}

  /** Connects at once, in place of any current socket. */
  connect(): void {
    this.disconnect();
    this.failureCount = 0;
    if (!this.isStopped) {
      this.runAttempt();
    }
  }

  disconnect(): void {
    this.attemptId += 1;
    this.cancelReconnect?.();
    this.closeSocket?.();
  }

  stop(): void {
    this.isStopped = true;
    this.cancelSyncInterval?.();
    this.disconnect();
  }

  private async runAttempt(): Promise<void> {
    const { session, clock } = this.options;
    const { attemptId } = this;
    try {
      await session.callWithToken(async accessToken => {
        if (attemptId === this.attemptId) {
          await this.listenUntilClosed(accessToken);
        }
      });
    } catch {
      // Every failure has the same remedy, and sync reports connection problems.
    }
    if (attemptId === this.attemptId) {
      this.failureCount += 1;
      this.cancelReconnect = clock.startTimer(
        () => this.runAttempt(),
        getReconnectDelayMs(this.failureCount),
      );
    }
  }

  /** Rejects with a 401 when the server refuses the token, so that it is refreshed. */
  private listenUntilClosed(accessToken: string): Promise<void> {
    const { apiUrl, openSocket, clock } = this.options;
    return new Promise((resolve, reject) => {
      const socket = openSocket(`${apiUrl.replace(/^http/, 'ws')}/live`, {
        onOpen: () => socket.send(JSON.stringify({ accessToken })),
        onMessage: message => {
          this.failureCount = 0;
          cancelTimeout();
          cancelTimeout = clock.startTimer(close, SILENCE_TIMEOUT_MS);
          if (message === 'changed') {
            this.handleSignal();
          }
        },
        onClose: code => {
          if (code === CLOSE_UNAUTHENTICATED) {
            const message = 'live socket refused the access token';
            reject(
              new ApiError({ code: 'unauthenticated', status: 401, message }),
            );
          }
          close();
        },
      });
      const close = (): void => {
        this.closeSocket = null;
        cancelTimeout();
        socket.close();
        resolve();
      };
      let cancelTimeout = clock.startTimer(close, CONNECT_TIMEOUT_MS);
      this.closeSocket = close;
    });
  }

  /** Syncs at once. Signals during that sync, or just after it, share one more. */
  private async handleSignal(): Promise<void> {
    this.hasPendingSignal = this.isSyncBlocked;
    if (this.isSyncBlocked) {
      return;
    }
    this.isSyncBlocked = true;
    await this.options.syncCache();
    if (!this.isStopped) {
      this.cancelSyncInterval = this.options.clock.startTimer(() => {
        this.isSyncBlocked = false;
        if (this.hasPendingSignal) {
          this.handleSignal();
        }
      }, MIN_SYNC_INTERVAL_MS);
    }
  }
}
