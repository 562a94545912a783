import { type ApiClient, readData } from '../client';
import type { Answer, Page, Schemas } from '../types';
import { createWriteRequest } from '../writeRequest';

export type EquipmentCheck = Omit<Schemas['EquipmentCheckRead'], 'answers'> & {
  answers: Answer[];
};

export function fetchEquipmentHistoryPage(
  api: ApiClient,
  id: string,
  cursor: string | undefined,
): Promise<Page<EquipmentCheck>> {
  return readData(
    api.GET('/equipment/{id}/history', {
      params: { path: { id }, query: { cursor } },
    }),
  );
}

export function buildMeterReplacementRequest(
  id: string,
  body: Schemas['MeterReplacementCreate'],
) {
  return createWriteRequest('post', '/equipment/{id}/meter-replacements', {
    path: { id },
    body,
  });
}
