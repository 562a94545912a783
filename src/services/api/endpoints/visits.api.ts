import { type ApiClient, readData } from '../client';
import type { Schemas, Visit } from '../types';
import { createWriteRequest } from '../writeRequest';

export function fetchVisit(api: ApiClient, visitId: string): Promise<Visit> {
  return readData(
    api.GET('/visits/{visit_id}', { params: { path: { visit_id: visitId } } }),
  );
}

export function buildStartVisitRequest(jobId: string) {
  return createWriteRequest('post', '/jobs/{job_id}/start', {
    path: { job_id: jobId },
  });
}

export function buildCloseVisitRequest(body: Schemas['VisitCreate']) {
  return createWriteRequest('post', '/visits', { body });
}

export function buildAddJobPhotosRequest(
  jobId: string,
  photos: Schemas['PhotoInput'][],
) {
  return createWriteRequest('post', '/jobs/{job_id}/photos', {
    path: { job_id: jobId },
    body: { photos },
  });
}
