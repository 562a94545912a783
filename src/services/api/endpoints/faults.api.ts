import type { Schemas } from '../types';
import { createWriteRequest } from '../writeRequest';

export function buildCloseFaultRequest(id: string) {
  return createWriteRequest('post', '/faults/{id}/close', { path: { id } });
}

export function buildFollowUpRequest(
  id: string,
  body: Schemas['FollowUpCreate'],
) {
  return createWriteRequest('post', '/faults/{id}/follow-up', {
    path: { id },
    body,
  });
}
