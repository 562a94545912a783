import { readData, type ApiClient } from '../client';
import type { Act, Page, Schemas, Visit } from '../types';
import { createWriteRequest } from '../writeRequest';

export function fetchDecidedActs(
  api: ApiClient,
  cursor: string | undefined,
): Promise<Page<Act>> {
  return readData(
    api.GET('/acts', { params: { query: { decided: true, cursor } } }),
  );
}

export function createActDecisionRequest(
  actId: string,
  body: Schemas['ActDecisionCreate'],
) {
  return createWriteRequest('post', '/acts/{act_id}/decision', {
    path: { act_id: actId },
    body,
  });
}

export function fetchActVisit(api: ApiClient, visitId: string): Promise<Visit> {
  return readData(
    api.GET('/visits/{visit_id}', { params: { path: { visit_id: visitId } } }),
  );
}
