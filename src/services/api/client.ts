import createClient, { type Client } from 'openapi-fetch';
import { ApiError } from './ApiError';
import type { paths } from './generated/schema';
import type { Transport } from './transport';

export type ApiClient = Client<paths>;

export function createApiClient(
  apiUrl: string,
  transport: Transport,
): ApiClient {
  return createClient<paths>({ baseUrl: apiUrl, fetch: transport });
}

/** Returns the body of a client call. The transport has thrown any refusal. */
export async function readData<Data>(
  call: Promise<{ data?: Data }>,
): Promise<Data> {
  try {
    return (await call).data as Data;
  } catch (error) {
    if (error instanceof ApiError) {
      throw error;
    }
    throw new ApiError({
      code: 'unexpected_response',
      message: `response body is not valid JSON: ${error}`,
    });
  }
}
