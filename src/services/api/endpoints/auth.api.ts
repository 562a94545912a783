import { readData, type ApiClient } from '../client';
import type { AuthTokens, Schemas } from '../types';

export interface Credentials {
  email: string;
  password: string;
}

export function logIn(api: ApiClient, body: Credentials): Promise<AuthTokens> {
  return readData(api.POST('/auth/login', { body }));
}

export function refreshTokens(
  api: ApiClient,
  refreshToken: string,
): Promise<AuthTokens> {
  return readData(api.POST('/auth/refresh', { body: { refreshToken } }));
}

export async function logOut(
  api: ApiClient,
  refreshToken: string,
): Promise<void> {
  await readData(api.POST('/auth/logout', { body: { refreshToken } }));
}

export async function requestResetCode(
  api: ApiClient,
  email: string,
): Promise<void> {
  await readData(api.POST('/auth/reset-code', { body: { email } }));
}

export function resetPassword(
  api: ApiClient,
  body: Schemas['PasswordReset'],
): Promise<AuthTokens> {
  return readData(api.POST('/auth/reset-password', { body }));
}
