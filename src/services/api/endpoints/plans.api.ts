import type { Schemas } from '../types';
import { createWriteRequest } from '../writeRequest';

export function buildCreatePlansRequest(body: Schemas['PlansCreate']) {
  return createWriteRequest('post', '/plans', { body });
}

export function buildUpdatePlanRequest(
  id: string,
  body: Schemas['PlanUpdate'],
) {
  return createWriteRequest('patch', '/plans/{id}', { path: { id }, body });
}

export function buildPausePlanRequest(id: string) {
  return createWriteRequest('post', '/plans/{id}/pause', { path: { id } });
}

export function buildResumePlanRequest(id: string) {
  return createWriteRequest('post', '/plans/{id}/resume', { path: { id } });
}

export function buildDeletePlanRequest(id: string) {
  return createWriteRequest('delete', '/plans/{id}', { path: { id } });
}
