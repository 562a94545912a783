import { readData, type ApiClient } from '../client';
import type { Job, JobEvent, Page, Schemas } from '../types';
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

export function fetchJobSearchPage(
  api: ApiClient,
  query: { text: string; assigneeId?: string; cursor?: string },
): Promise<Page<Job>> {
  return readData(api.GET('/jobs', { params: { query } }));
}

export function buildReassignJobsRequest(body: Schemas['JobReassignment']) {
  return createWriteRequest('post', '/job-reassignments', { body });
}

export function fetchJobEventPage(
  api: ApiClient,
  id: string,
  cursor: string | undefined,
): Promise<Page<JobEvent>> {
  return readData(
    api.GET('/jobs/{id}/events', {
      params: { path: { id }, query: { cursor } },
    }),
  );
}

export function buildCreateCommentRequest(id: string, text: string) {
  return createWriteRequest('post', '/jobs/{id}/comments', {
    path: { id },
    body: { text },
  });
}
