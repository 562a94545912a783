import type writeActions from '@/i18n/locales/en/writeActions.json';
import type { ApiErrorCode } from '../api/ApiError';
import type { WriteRequest } from '../api/writeRequest';

/** How the Uploads screen names a write: "Visit", "Heating unit inspection". */
export interface WriteLabel {
  action: keyof typeof writeActions;
  subject: string;
}

export interface Write<Result = unknown> {
  request: WriteRequest<Result>;
  /** Writes with the same `recordId` are sent in order. A create has none. */
  recordId?: string;
  label: WriteLabel;
  /** Files of the media store that `request` names, in upload order. */
  mediaKeys?: string[];
  /** Those of `mediaKeys` that the server already holds. */
  uploadedMediaKeys?: string[];
  /** A refusal removes the write instead of showing it. */
  isDiscardable?: boolean;
  /** The write is kept after delivery, and sent again after a server restore. */
  isRetained?: boolean;
}

export interface OutboxItem extends Required<Write> {
  /** Also the Idempotency-Key. A visit's item has the visit's ID. */
  id: string;
  sequence: number;
  createdAt: string;
  state: 'queued' | 'failed' | 'sent';
  attemptCount: number;
  /** Why the last attempt failed. */
  errorCode: ApiErrorCode | null;
  /** When, and to which database epoch, a retained write was delivered. */
  delivery: { sentAt: string; epoch: string | null } | null;
}

export type SubmitResult<Result> =
  { status: 'sent'; data: Result } | { status: 'queued' };
