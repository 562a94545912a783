import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns';
import { DirectClient } from './api';

const PASSWORD = 'simulation-password';

function createCredentials() {
  return { email: `${randomUUID()}@example.com`, password: PASSWORD };
}

/**
 * A new company with five users, two buildings and three jobs of the first
 * technician. The client is linked to the first building.
 */
export class Company {
  api: DirectClient;
  admin;
  manager;
  client;
  technicians;
  templateId: string;
  buildingIds: string[] = [];
  jobIds: string[] = [];

  private constructor(readonly apiUrl: string) {}

  static async create(apiUrl: string): Promise<Company> {
    const company = new Company(apiUrl);
    await company.addUsers();
    const { templates } = await company.api.downloadRecords();
    company.templateId = templates.find(({ name }) => /pump/i.test(name)).id;
    await company.addBuilding([company.client.id]);
    await company.addBuilding([]);
    for (const buildingIndex of [0, 1, 0]) {
      await company.addJob({ buildingId: company.buildingIds[buildingIndex] });
    }
    return company;
  }

  async signInToApi({ email, password }): Promise<DirectClient> {
    const { accessToken } = await new DirectClient(this.apiUrl).call(
      'POST',
      '/auth/login',
      { email, password },
    );
    return new DirectClient(this.apiUrl, accessToken);
  }

  buildJobBody(fields = {}) {
    return {
      title: 'Pump inspection',
      buildingId: this.buildingIds[0],
      assigneeId: this.technicians[0].id,
      checklistTemplateId: this.templateId,
      agreedTime: addDays(new Date(), 1).toISOString(),
      ...fields,
    };
  }

  async addJob(fields = {}): Promise<string> {
    const job = await this.api.call('POST', '/jobs', this.buildJobBody(fields));
    this.jobIds.push(job.id);
    return job.id;
  }

  /** `getChanges` receives the current record. */
  async editRecord(collectionName: string, id: string, getChanges) {
    const records = (await this.api.downloadRecords())[collectionName];
    const record = records.find(candidate => candidate.id === id);
    await this.api.call('PATCH', `/${collectionName}/${id}`, {
      version: record.version,
      ...getChanges(record),
    });
  }

  private async addUsers() {
    this.admin = createCredentials();
    await new DirectClient(this.apiUrl).call('POST', '/simulation/companies', {
      name: 'Test Maintenance',
      timeZone: 'Europe/Tallinn',
      currency: 'EUR',
      language: 'en',
      adminName: 'Alice Admin',
      adminEmail: this.admin.email,
      adminPassword: this.admin.password,
    });
    this.api = await this.signInToApi(this.admin);
    this.manager = await this.addUser('manager');
    this.client = await this.addUser('propertyManager');
    this.technicians = [
      await this.addUser('technician'),
      await this.addUser('technician'),
    ];
  }

  private async addUser(role: string) {
    const body = { ...createCredentials(), role, fullName: `Test ${role}` };
    const { id } = await this.api.call('POST', '/users', body);
    return { ...body, id };
  }

  private async addBuilding(managerUserIds: string[]) {
    const { id } = await this.api.call('POST', '/buildings', {
      name: 'Harbour House',
      address: '12 Quay Street',
      equipment: [{ kind: 'pump', label: 'Circulation pump' }],
      managerUserIds,
    });
    this.buildingIds.push(id);
  }
}
