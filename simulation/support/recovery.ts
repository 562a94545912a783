import type { Phone } from './Phone';
import type { Technician } from './Technician';

const MAX_RETRY_DELAY_MS = 30 * 60_000;
// A timeout, a retry, and a sign-in after a revoked session take one round each.
const MAX_RECOVERY_ROUNDS = 5;

function isFullySynced(phone: Phone): boolean {
  const status = phone.workspace?.sync.status.getValue();
  return (
    status?.error === null &&
    !status.isSyncing &&
    phone.outboxItems.every(item => item.state === 'sent')
  );
}

/** Ends the faults. Queued writes must then arrive through the app's own timers. */
export async function recoverPhone(phone: Phone) {
  phone.faults.length = 0;
  phone.isOffline = false;
  for (let round = 0; round < MAX_RECOVERY_ROUNDS; round += 1) {
    await phone.advanceClock(MAX_RETRY_DELAY_MS);
    if (await phone.ensureSignedIn()) {
      await phone.runUntilIdle(phone.workspace.sync.run());
    }
    if (isFullySynced(phone)) {
      return;
    }
  }
  expect(phone.outboxItems.filter(item => item.state !== 'sent')).toEqual([]);
  throw new Error(`sync did not succeed in ${MAX_RECOVERY_ROUNDS} rounds`);
}

/** Closing the open drafts proves that they, too, survived with their photos. */
export async function deliverAllVisits(technician: Technician) {
  await recoverPhone(technician.phone);
  for (const { id } of technician.listOpenDrafts()) {
    expect(technician.savedVisits.get(id)?.closedDraft).toBeUndefined();
    await technician.closeVisit(id);
    await recoverPhone(technician.phone);
  }
}
