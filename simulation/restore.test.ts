import { dumpDatabase, restoreDatabase } from './support/backup';
import { createSite } from './support/createSite';
import {
  expectCacheEqualsDownload,
  expectVisitsStoredOnce,
} from './support/invariants';
import { MANAGER_ACTIONS } from './support/managerActions';

/** What happens at each site between the backup and the restore. */
const AFTER_BACKUP = {
  async newJob({ company, phone }) {
    await company.addJob();
    await phone.refresh();
  },
  deliveredVisit: ({ technician, jobId }) => technician.completeVisit(jobId),
  async unsentVisit({ phone, technician, jobId }) {
    phone.isOffline = true;
    await technician.completeVisit(jobId);
  },
  openDraft: ({ technician, jobId }) => technician.startVisit(jobId),
  async newSession({ phone, technician, jobId }) {
    await phone.runUntilIdle(phone.manager.signOut());
    await phone.ensureSignedIn();
    await technician.completeVisit(jobId);
  },
  async visitOfNewJob({ company, phone, technician }) {
    const jobId = await company.addJob();
    await phone.refresh();
    await technician.completeVisit(jobId);
  },
  async visitOfNewAssignment({ company, phone, technician, jobId }) {
    await MANAGER_ACTIONS.reassignJob(company, 0);
    phone.user = company.technicians[1];
    await phone.ensureSignedIn();
    await technician.completeVisit(jobId);
  },
  async rework({ company, phone, technician, jobId }) {
    await technician.completeVisit(jobId);
    await MANAGER_ACTIONS.rejectAct(company, 0);
    await phone.refresh();
    await technician.completeVisit(jobId);
  },
  async noChange() {},
};
const sites = {};

async function reconnectPhone({ phone }) {
  phone.isOffline = false;
  await phone.refresh();
  await phone.ensureSignedIn();
}

beforeAll(async () => {
  for (const name of Object.keys(AFTER_BACKUP)) {
    sites[name] = await createSite();
  }
  await sites.noChange.technician.completeVisit(sites.noChange.jobId);
  const dump = dumpDatabase();
  for (const [name, continueWork] of Object.entries(AFTER_BACKUP)) {
    await continueWork(sites[name]);
  }
  await restoreDatabase(dump);
});

it('downloads afresh, without the job that the backup lacks', async () => {
  await reconnectPhone(sites.newJob);

  await expectCacheEqualsDownload(sites.newJob.company, sites.newJob.phone);
});

it.each([
  ['a visit that the backup lacks', 'deliveredVisit'],
  ['a visit that was still queued', 'unsentVisit'],
  ['a visit that the backup already has', 'noChange'],
  ['a rejected visit and its rework', 'rework'],
  ['the visit of a device session that the backup lacks', 'newSession'],
])('stores %s once', async (_description, name) => {
  const { company, technician } = sites[name];

  await reconnectPhone(sites[name]);

  await expectVisitsStoredOnce(company, technician);
});

it('keeps an open draft', async () => {
  await reconnectPhone(sites.openDraft);

  expect(sites.openDraft.technician.listOpenDrafts()).toHaveLength(1);
});

it('keeps the visit of a job that the backup lacks, with its reason and PDF', async () => {
  const { phone, technician } = sites.visitOfNewJob;
  const [{ closedDraft }] = technician.savedVisits.values();

  await reconnectPhone(sites.visitOfNewJob);
  await phone.advanceClock(30 * 86_400_000);
  await phone.runUntilIdle(phone.manager.signOut());
  await phone.ensureSignedIn();

  expect(phone.outboxItems).toMatchObject([
    { id: closedDraft.id, state: 'failed', errorCode: 'not_found' },
  ]);
  const pdfPath = await phone.workspace.media.ensureLocal(
    closedDraft.pdfRemoteKey,
  );
  expect(phone.files.contents.get(pdfPath)).toBe(
    technician.originalFiles.get(closedDraft.pdfRemoteKey),
  );
});

it('sends the visit of an assignment that the backup lacks once the manager repeats it', async () => {
  const { company, phone, technician } = sites.visitOfNewAssignment;
  await reconnectPhone(sites.visitOfNewAssignment);
  expect(phone.outboxItems).toMatchObject([{ state: 'failed' }]);

  await MANAGER_ACTIONS.reassignJob(company, 0);
  await phone.workspace.outbox.retryFailedItem(phone.outboxItems[0].id);

  await expectVisitsStoredOnce(company, technician);
});
