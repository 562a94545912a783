import { i18n } from '@/i18n';
import { ApiError, type ApiErrorCode } from '@/services/api/ApiError';
import type { OutboxItem } from '@/services/outbox/types';

export function getErrorCodeMessage(code: ApiErrorCode): string {
  switch (code) {
    case 'network':
    case 'timeout':
    case 'unexpected_response':
    case 'file_missing':
    case 'signed_out':
      return i18n.t(`workspace.clientErrors.${code}`);
    default:
      // A newer server may send a code that this build does not know.
      return i18n.t([`errors.codes.${code}`, 'errors.codes.internal_error']);
  }
}

/** Returns why the server refused an outbox item, or null if it has not. */
export function getRefusalMessage({
  state,
  label,
  errorCode,
}: OutboxItem): string | null {
  if (state !== 'failed' || !errorCode) {
    return null;
  }
  // Jobs, assignments and equipment are never deleted, so only a restore loses one.
  return label.action === 'closeVisit' && errorCode === 'not_found'
    ? i18n.t('workspace.visitJobMissing')
    : getErrorCodeMessage(errorCode);
}

/** Returns the user's text for anything that a service throws. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError
    ? getErrorCodeMessage(error.code)
    : i18n.t('workspace.clientErrors.unknown');
}

export function getFieldErrorMessage(code: ApiError['fields'][string]): string {
  return i18n.t([`errors.fields.${code}`, 'errors.fields.invalid']);
}
