import type { Schemas } from './types';

type ErrorBody = Schemas['ErrorBody'];

export type ClientErrorCode =
  'network' | 'timeout' | 'unexpected_response' | 'file_missing' | 'signed_out';

export type ApiErrorCode = ErrorBody['code'] | ClientErrorCode;

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

interface ApiErrorOptions {
  code: ApiErrorCode;
  message: string;
  status?: number;
  fields?: ErrorBody['fields'];
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Set only when the API itself answered, never for a proxy or a portal. */
  readonly status: number | null;
  readonly fields: NonNullable<ErrorBody['fields']>;

  constructor({ code, message, status, fields }: ApiErrorOptions) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status ?? null;
    this.fields = fields ?? {};
  }

  /** True when repeating the same request cannot succeed. */
  get isRefusal(): boolean {
    if (this.status === null) {
      return this.code === 'file_missing';
    }
    return (
      this.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(this.status)
    );
  }

  get isConnectionFailure(): boolean {
    return this.status === null && this.code !== 'file_missing';
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return (
    error instanceof ApiError &&
    error.status !== null &&
    statuses.includes(error.status)
  );
}
