import { readData, type ApiClient } from '../client';
import type { Job, Schemas } from '../types';
import { createWriteRequest } from '../writeRequest';

export function fetchJob(api: ApiClient, id: string): Promise<Job> {
  return readData(api.GET('/jobs/{id}', { params: { path: { id } } }));
}

export function buildCreateJobRequest(body: Schemas['JobCreate']) {
  return createWriteRequest('post', '/jobs', { body });
}

export function buildUpdateJobRequest(id: string, body: Schemas['JobUpdate']) {
  return createWriteRequest('patch', '/jobs/{id}', { path: { id }, body });
}

export function buildCancelJobRequest(id: string) {
  return createWriteRequest('post', '/jobs/{id}/cancel', { path: { id } });
}
