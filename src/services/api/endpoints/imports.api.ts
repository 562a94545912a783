import type { ApiFileRequest } from '../../media/downloadFile';
import { readData, type ApiClient } from '../client';
import type { Schemas } from '../types';

export type ImportResult = Schemas['ImportResult'];
export type TextEncoding = Schemas['TextEncoding'];

export interface ImportOptions {
  dryRun: boolean;
  encoding?: TextEncoding;
}

export function importBuildings(
  api: ApiClient,
  formData: FormData,
  options: ImportOptions,
): Promise<ImportResult> {
  return readData(
    // The generated body type describes the parts, which `formData` holds.
    api.POST('/imports/buildings', {
      params: { query: options },
      body: { file: '' },
      bodySerializer: () => formData,
    }),
  );
}

export function createTemplateRequest(
  language: Schemas['Language'],
): ApiFileRequest {
  return {
    path: `/imports/buildings/template?language=${language}`,
    mimeType:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  };
}
