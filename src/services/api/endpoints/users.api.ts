import { readData, type ApiClient } from '../client';
import type { Schemas, User } from '../types';
import { createWriteRequest } from '../writeRequest';

export function updateUserRequest(id: string, body: Schemas['UserUpdate']) {
  return createWriteRequest('patch', '/users/{id}', { path: { id }, body });
}

export async function resendInvitation(
  api: ApiClient,
  id: string,
): Promise<void> {
  await readData(
    api.POST('/users/{id}/invitation', { params: { path: { id } } }),
  );
}

// The calls below carry a password, which the outbox must never store.

export function createUser(
  api: ApiClient,
  body: Schemas['UserCreate'],
): Promise<User> {
  return readData(api.POST('/users', { body }));
}

export async function setUserPassword(
  api: ApiClient,
  id: string,
  body: Schemas['PasswordSet'],
): Promise<void> {
  await readData(
    api.POST('/users/{id}/password', { params: { path: { id } }, body }),
  );
}

export async function changeOwnPassword(
  api: ApiClient,
  body: Schemas['PasswordChange'],
): Promise<void> {
  await readData(api.POST('/auth/password', { body }));
}
