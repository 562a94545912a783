import { readData } from './api';
import type { TestCompany } from './TestCompany';

export async function addClientBuilding(company: TestCompany) {
  const client = await company.addUser('propertyManager');
  const building = await company.addBuilding({ managerUserIds: [client.id] });
  return { client, building };
}

/** Creates an assigned job with a pending quote for 2,480. */
export async function addQuotedJob(company: TestCompany) {
  const { client, building } = await addClientBuilding(company);
  const technician = await company.addUser('technician');
  const job = await company.addJob({
    buildingId: building.id,
    assigneeId: technician.id,
    title: 'Replace the heat exchanger',
  });
  const body = {
    jobId: job.id,
    amount: '2480',
    text: 'New plate exchanger, gaskets and labour.',
  };
  const quote = await readData(company.admin.api.POST('/quotes', { body }));
  return { client, technician, job, quote };
}
