import { DirectClient } from './api';
import type { Company } from './Company';
import { incrementCounter } from './counters';
import type { Phone } from './Phone';
import type { Technician } from './Technician';

const SUBMISSION_NOTICE_KINDS = ['actSubmitted', 'conflict'];

const listSortedIds = records => records.map(({ id }) => id).sort();

export function listCachedRecords(phone: Phone, collectionName: string) {
  return [...phone.workspace.cache.getRecords(collectionName).values()];
}

function expectCachedRecords(phone: Phone, expectedRecords) {
  for (const [name, records] of Object.entries(expectedRecords)) {
    expect({ [name]: phone.workspace.cache.getRecords(name) }).toEqual({
      [name]: new Map(records.map(record => [record.id, record])),
    });
  }
}

/** Checks the cache in memory, then in storage by a restart without a network. */
export async function expectCacheEqualsDownload(
  company: Company,
  phone: Phone,
) {
  const { accessToken } = JSON.parse(await phone.tokenStore.read());
  const api = new DirectClient(company.apiUrl, accessToken);
  const freshRecords = await api.downloadRecords();
  expectCachedRecords(phone, freshRecords);

  phone.isOffline = true;
  await phone.restart();
  phone.isOffline = false;
  expectCachedRecords(phone, freshRecords);
  incrementCounter(`caches compared: ${phone.user.role}`);
}

/** A fresh download shares the server's visibility rules, so they are restated here. */
export function expectVisibleJobsOnly(phone: Phone, adminRecords) {
  const { id: userId, role } = phone.user;
  const isLinked = ({ buildingId }) =>
    adminRecords.buildings.some(
      ({ id, managerUserIds }) =>
        id === buildingId && managerUserIds.includes(userId),
    );
  const expectedJobs = adminRecords.jobs.filter(
    {
      manager: () => true,
      technician: job => job.assigneeId === userId,
      propertyManager: isLinked,
    }[role],
  );
  const expectedActs = expectedJobs
    .flatMap(job => job.acts)
    .filter(act => role !== 'propertyManager' || act.status === 'approved');
  const cachedJobs = listCachedRecords(phone, 'jobs');

  expect({
    role,
    jobIds: listSortedIds(cachedJobs),
    actIds: listSortedIds(cachedJobs.flatMap(job => job.acts)),
  }).toEqual({
    role,
    jobIds: listSortedIds(expectedJobs),
    actIds: listSortedIds(expectedActs),
  });
}

async function expectVisitContent(
  { api }: Company,
  { savedVisits, originalFiles }: Technician,
  visitId: string,
) {
  const { act, photos, answers } = await api.call('GET', `/visits/${visitId}`);
  const photoKeys = photos.map(photo => photo.remoteKey);
  const savedVisit = savedVisits.get(visitId);
  if (savedVisit) {
    expect(act.technicianId).toBe(savedVisit.userId);
    expect(photoKeys).toEqual(expect.arrayContaining(savedVisit.photoKeys));
  }
  if (savedVisit?.closedDraft) {
    const { workSummary, pdfRemoteKey } = savedVisit.closedDraft;
    expect(act).toMatchObject({ workSummary, pdfRemoteKey });
    expect(answers).toMatchObject(
      savedVisit.closedDraft.answers.map(({ text, equipmentId }) => ({
        text,
        equipmentId,
      })),
    );
  }
  for (const remoteKey of [...photoKeys, act.pdfRemoteKey]) {
    expect(await api.downloadMedia(remoteKey)).toBe(
      originalFiles.get(remoteKey),
    );
    incrementCounter('files compared');
  }
  incrementCounter('visits delivered');
  incrementCounter('visits with a conflict', act.conflictReason ? 1 : 0);
}

/** Each saved visit has one act, one notice for each manager, and its original files. */
export async function expectVisitsStoredOnce(
  company: Company,
  technician: Technician,
) {
  const adminRecords = await company.api.downloadRecords();
  const visitIds = adminRecords.jobs
    .flatMap(job => job.acts)
    .map(act => act.visitId)
    .sort();
  // A visit can also have been stored just before a kill, and never confirmed.
  const expectedIds = new Set([...visitIds, ...technician.savedVisits.keys()]);
  expect(visitIds).toEqual([...expectedIds].sort());

  const managerApi = await company.signInToApi(company.manager);
  for (const { notices } of [
    adminRecords,
    await managerApi.downloadRecords(),
  ]) {
    const noticeVisitIds = notices
      .filter(({ kind }) => SUBMISSION_NOTICE_KINDS.includes(kind))
      .map(notice => notice.visitId);
    expect(noticeVisitIds.sort()).toEqual(visitIds);
  }
  for (const visitId of visitIds) {
    await expectVisitContent(company, technician, visitId);
  }
}

/** The manager's queued job creations have only their `Idempotency-Key` to identify them. */
export function expectJobsCreatedOnce(savedTitles: string[], adminRecords) {
  for (const title of savedTitles) {
    const jobs = adminRecords.jobs.filter(job => job.title === title);
    expect({ title, jobCount: jobs.length }).toEqual({ title, jobCount: 1 });
    incrementCounter('queued job creations delivered');
  }
}
