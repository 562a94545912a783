import { readData, type ApiClient } from '../client';

export async function uploadMedia(
  api: ApiClient,
  formData: FormData,
): Promise<void> {
  await readData(
    // The generated body type describes the parts, which `formData` holds.
    api.POST('/media', { body: { file: '' }, bodySerializer: () => formData }),
  );
}
