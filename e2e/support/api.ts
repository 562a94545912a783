import createClient, { type Client } from 'openapi-fetch';
import type { paths } from '@/services/api/generated/schema';

export interface Credentials {
  email: string;
  password: string;
}

export type ApiClient = Client<paths>;

/** Returns the body of a successful response, and throws on any other. */
export async function readData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(
      `${response.url} answered ${response.status}: ${JSON.stringify(error)}`,
    );
  }
  return data as Data;
}

/** Starts a new session and returns its typed API client. */
export async function signInToApi(
  { email, password }: Credentials,
  baseUrl = process.env.E2E_API_URL,
) {
  const { accessToken, userId } = await readData(
    createClient<paths>({ baseUrl }).POST('/auth/login', {
      body: { email, password },
    }),
  );
  const headers = { Authorization: `Bearer ${accessToken}` };
  return { userId, api: createClient<paths>({ baseUrl, headers }) };
}
