import { i18n } from '@/i18n';
import { buildCreateCommentRequest } from '@/services/api/endpoints/jobs.api';
import type { Job, JobEvent, Schemas } from '@/services/api/types';
import type { OutboxItem, Write } from '@/services/outbox/types';
import type { Formatter } from '@/shared/utils';

import type { Season } from './seasons';

type JobFieldChange = Schemas['JobFieldChange'];

function formatFieldValue(
  field: JobFieldChange['field'],
  value: string,
  format: Formatter,
): string {
  switch (field) {
    case 'agreedTime':
      return format.formatDateTime(value);
    case 'deadline':
      return format.formatDate(value);
    case 'season':
      return i18n.t(`jobs.seasons.${value as Season}`);
    case 'type':
      return i18n.t(`jobs.types.${value as Job['type']}`);
    default:
      return value;
  }
}

export function describeChange(
  { field, previousValue, newValue }: JobFieldChange,
  format: Formatter,
): string {
  const values = {
    field: i18n.t(`jobs.fields.${field}`),
    previous: previousValue && formatFieldValue(field, previousValue, format),
    next: newValue && formatFieldValue(field, newValue, format),
  };
  if (previousValue === null) {
    return i18n.t('jobs.history.fieldSet', values);
  }
  return newValue === null
    ? i18n.t('jobs.history.fieldRemoved', values)
    : i18n.t('jobs.history.fieldChanged', values);
}

/** Says who did what. `actorName` is undefined until the user's record arrives. */
export function describeEvent(
  event: JobEvent,
  actorName: string | undefined,
): string {
  if (event.actorId === null) {
    return i18n.t('jobs.history.createdByPlan');
  }
  return i18n.t(
    [`jobs.history.kinds.${event.kind}`, 'jobs.history.kinds.edited'],
    {
      name: actorName ?? i18n.t('notices.unknownActor'),
      count: event.photoCount,
    },
  );
}

export function listEventDetails(event: JobEvent, format: Formatter): string[] {
  const { changes, amount, currency, conflictReason, text } = event;
  return [
    ...changes.map(change => describeChange(change, format)),
    amount && currency && format.formatMoney(amount, currency),
    conflictReason && i18n.t(`jobs.detail.conflictReasons.${conflictReason}`),
    text && i18n.t('notices.reason', { reason: text }),
  ].filter(detail => detail !== null);
}

// Apart from the job's own ID, so that a refused comment delays no other write.
function getCommentsRecordId(jobId: string): string {
  return `comments/${jobId}`;
}

export function buildCommentWrite(
  jobId: string,
  jobTitle: string,
  text: string,
): Write {
  return {
    request: buildCreateCommentRequest(jobId, text),
    recordId: getCommentsRecordId(jobId),
    label: { action: 'createJobComment', subject: jobTitle },
  };
}

export interface UnsentComment extends Pick<
  OutboxItem,
  'id' | 'createdAt' | 'state'
> {
  text: string;
}

/** Newest first, like the history. */
export function listUnsentComments(
  items: readonly OutboxItem[],
  jobId: string,
): UnsentComment[] {
  return items
    .filter(item => item.recordId === getCommentsRecordId(jobId))
    .map(({ id, createdAt, state, request }) => ({
      id,
      createdAt,
      state,
      text: (request.body as Schemas['JobCommentCreate']).text,
    }))
    .reverse();
}
