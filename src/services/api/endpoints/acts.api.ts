import { readData, type ApiClient } from '../client';
import type { Act, Page, Schemas } from '../types';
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
  return createWriteRequest('post', '/acts/{id}/decision', {
    path: { id: actId },
    body,
  });
}
