import { createActDecisionRequest } from '@/services/api/endpoints/acts.api';
import type { Schemas } from '@/services/api/types';
import type { OutboxItem, Write } from '@/services/outbox/types';

import type { ActListing } from './actListings';

export type ActDecision = Schemas['ActDecision'];

const DECISIONS: ActDecision[] = ['approve', 'reject', 'dismiss'];

export function createDecisionWrite(
  act: ActListing,
  decision: ActDecision,
  reason = '',
): Write {
  return {
    request: createActDecisionRequest(act.id, { decision, reason }),
    recordId: act.jobId,
    label: { action: `${decision}Act`, subject: act.jobTitle },
  };
}

export function findQueuedDecision(
  items: readonly OutboxItem[],
  actId: string,
): ActDecision | undefined {
  const queuedItem = items.find(
    ({ state, request }) => state === 'queued' && request.path.includes(actId),
  );
  return DECISIONS.find(
    decision => queuedItem?.label.action === `${decision}Act`,
  );
}
