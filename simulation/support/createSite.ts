import { API_URLS } from './api';
import { Company } from './Company';
import { Phone } from './Phone';
import { Technician } from './Technician';

/** A new company, and its first technician with a synced phone. */
export async function createSite() {
  const company = await Company.create(API_URLS[0]);
  const phone = await Phone.create(company.apiUrl, company.technicians[0]);
  const [jobId] = company.jobIds;
  return { company, phone, jobId, technician: new Technician(phone) };
}
