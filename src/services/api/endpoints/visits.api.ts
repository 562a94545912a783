import { type ApiClient, readData } from '../client';
import type { Schemas, Visit } from '../types';
import { createWriteRequest } from '../writeRequest';

export function fetchVisit(api: ApiClient, visitId: string): Promise<Visit> {
  return readData(
    api.GET('/visits/{id}', { params: { path: { id: visitId } } }),
  );
}

export function buildStartVisitRequest(jobId: string) {
  return createWriteRequest('post', '/jobs/{id}/start', {
    path: { id: jobId },
  });
}

export function buildCloseVisitRequest(body: Schemas['VisitCreate']) {
  return createWriteRequest('post', '/visits', { body });
}

export function buildAddJobPhotosRequest(
  jobId: string,
  photos: Schemas['PhotoInput'][],
) {
  return createWriteRequest('post', '/jobs/{id}/photos', {
    path: { id: jobId },
    body: { photos },
  });
}
