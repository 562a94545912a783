import { createSite } from './support/createSite';
import { rethrowUnlessInjected } from './support/FaultInjector';
import {
  expectCacheEqualsDownload,
  expectVisitsStoredOnce,
} from './support/invariants';
import { deliverAllVisits } from './support/recovery';

// Start, photo, PDF, close, two uploads, the visit, a token refresh and two syncs.
const MIN_OPERATION_COUNT = 20;

/** Returns false when the visit takes no more than `skipCount` operations. */
async function runVisitWithKill(skipCount: number) {
  const { company, phone, jobId, technician } = await createSite();
  phone.faults.push(
    { kind: 'kill', skipCount },
    { kind: 'expireToken', skipCount: 0 },
  );
  await technician.completeVisit(jobId).catch(rethrowUnlessInjected);
  const wasKilled = phone.injector.isKilled;

  await deliverAllVisits(technician);

  await expectVisitsStoredOnce(company, technician);
  await expectCacheEqualsDownload(company, phone);
  return wasKilled;
}

it('delivers a visit once after a kill that follows any one write or request', async () => {
  let skipCount = 0;
  while (await runVisitWithKill(skipCount)) {
    skipCount += 1;
  }

  expect(skipCount).toBeGreaterThanOrEqual(MIN_OPERATION_COUNT);
});
