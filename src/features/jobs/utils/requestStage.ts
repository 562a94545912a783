import type { Job } from '@/services/api/types';

const STAGES_BY_STATUS = {
  draft: 'received',
  quoted: 'quoted',
  scheduled: 'planned',
  inProgress: 'inProgress',
  submitted: 'inProgress',
  rejected: 'inProgress',
  approved: 'done',
  cancelled: 'cancelled',
} as const;

export type RequestStage = (typeof STAGES_BY_STATUS)[Job['status']];

/** A request's status as a client follows it, without the internal review. */
export function getRequestStage(status: Job['status']): RequestStage {
  return STAGES_BY_STATUS[status];
}
