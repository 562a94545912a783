import { createSite } from './support/createSite';
import {
  expectVisitsStoredOnce,
  listCachedRecords,
} from './support/invariants';
import { MANAGER_ACTIONS } from './support/managerActions';
import { Phone } from './support/Phone';
import { recoverPhone } from './support/recovery';

let company, phone, jobId, technician;

async function completeVisitOffline() {
  phone.isOffline = true;
  return technician.completeVisit(jobId);
}

beforeEach(async () => {
  ({ company, phone, jobId, technician } = await createSite());
});

it.each(['loseResponse', 'duplicateRequest'])(
  'stores one visit, act and notice after the fault %s',
  async kind => {
    await completeVisitOffline();
    // The Start, the photo and the PDF precede the visit.
    phone.faults.push({ kind, skipCount: 3 });
    phone.workspace.sync.stop();
    phone.isOffline = false;
    await phone.runUntilIdle(phone.workspace.outbox.sendAll());

    await phone.restart();
    await recoverPhone(phone);

    await expectVisitsStoredOnce(company, technician);
  },
);

it('flags a conflict when a job is reassigned while its Start and visit are queued', async () => {
  await completeVisitOffline();
  await MANAGER_ACTIONS.reassignJob(company, 0);

  await recoverPhone(phone);

  expect(await company.api.call('GET', `/jobs/${jobId}`)).toMatchObject({
    conflict: true,
    acts: [{ conflictReason: 'reassigned' }],
  });
});

it('accepts a visit as signed after its template was edited and its pump removed', async () => {
  await completeVisitOffline();
  await MANAGER_ACTIONS.editTemplate(company);
  await MANAGER_ACTIONS.replacePump(company, 0);

  await recoverPhone(phone);

  await expectVisitsStoredOnce(company, technician);
});

describe('a client who is linked to an old building', () => {
  let clientPhone, pdfRemoteKey;

  const listJobIds = () =>
    listCachedRecords(clientPhone, 'jobs').map(job => job.id);

  async function toggleLink() {
    await MANAGER_ACTIONS.toggleClientLink(company, 1);
    await clientPhone.refresh();
  }

  beforeEach(async () => {
    jobId = company.jobIds[1];
    const visitId = await technician.completeVisit(jobId);
    ({ pdfRemoteKey } = technician.savedVisits.get(visitId).closedDraft);
    await MANAGER_ACTIONS.approveAct(company, 0);
    clientPhone = await Phone.create(company.apiUrl, company.client, 3);
    await toggleLink();
  });

  it('receives its jobs', () => {
    expect(listJobIds()).toContain(jobId);
  });

  it('loses its jobs when unlinked', async () => {
    await toggleLink();

    expect(listJobIds()).not.toContain(jobId);
  });

  it('is refused its media when unlinked', async () => {
    const api = await company.signInToApi(company.client);
    const getStatus = async () =>
      (await api.send('GET', `/media/${pdfRemoteKey}`)).status;
    expect(await getStatus()).toBe(200);

    await toggleLink();

    expect(await getStatus()).toBe(404);
  });
});
