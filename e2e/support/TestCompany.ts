import { randomUUID } from 'node:crypto';
import type { Role, Schemas } from '@/services/api/types';
import { readData, signInToApi, type ApiClient, type Credentials } from './api';
import type { CompanyCli } from './CompanyCli';

const PASSWORD = 'end-to-end-password';

const DEFAULT_FULL_NAMES: Record<Role, string> = {
  admin: 'Alice Admin',
  manager: 'Mark Manager',
  propertyManager: 'Paula Client',
  technician: 'Tom Technician',
};

export interface TestUser extends Credentials {
  id: string;
  fullName: string;
  api: ApiClient;
}

/** Emails are unique across companies, and a run's tests share one database. */
export function createUniqueEmail(prefix: string): string {
  return `${prefix.toLowerCase()}-${randomUUID().slice(0, 8)}@example.com`;
}

async function signInUser(
  email: string,
  fullName: string,
  password = PASSWORD,
): Promise<TestUser> {
  const { userId, api } = await signInToApi({ email, password });
  return { id: userId, email, password, fullName, api };
}

/** A company of one test. It starts with an admin and the starter templates. */
export class TestCompany {
  private constructor(
    readonly name: string,
    readonly admin: TestUser,
  ) {}

  static async create(
    cli: CompanyCli,
    name = 'Test Maintenance',
  ): Promise<TestCompany> {
    const admin = {
      email: createUniqueEmail('admin'),
      fullName: DEFAULT_FULL_NAMES.admin,
      password: PASSWORD,
    };
    await cli.createCompany(name, admin);
    return new TestCompany(name, await signInUser(admin.email, admin.fullName));
  }

  async addUser(
    role: Role,
    fields: Partial<Schemas['UserCreate'] & Credentials> = {},
  ): Promise<TestUser> {
    const body = {
      role,
      email: createUniqueEmail(role),
      fullName: DEFAULT_FULL_NAMES[role],
      password: PASSWORD,
      ...fields,
    };
    await readData(this.admin.api.POST('/users', { body }));
    return signInUser(body.email, body.fullName, body.password);
  }

  addBuilding(fields: Partial<Schemas['BuildingCreate']> = {}) {
    const body = {
      name: 'Harbour House',
      address: '12 Quay Street',
      ...fields,
    };
    return readData(this.admin.api.POST('/buildings', { body }));
  }

  addJob(fields: Partial<Schemas['JobCreate']> & { buildingId: string }) {
    const body = { title: 'Heating inspection', ...fields };
    return readData(this.admin.api.POST('/jobs', { body }));
  }
}
