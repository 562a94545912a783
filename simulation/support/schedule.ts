import fc from 'fast-check';
import { MANAGER_ACTIONS } from './managerActions';
import { NETWORK_FAULTS } from './networkFaults';

const MINUTE_MS = 60_000;

function selectByWeight(weights: Record<string, number>) {
  return fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  );
}

function createRecord(fields) {
  return fc.record(fields, { noNullPrototype: true });
}

const index = fc.nat(5);
const target = selectByWeight({ fieldPhone: 3, officePhone: 1 });

const managerAction = createRecord({
  name: fc.constantFrom(
    ...Object.keys(MANAGER_ACTIONS),
    'reassignJob',
    'rejectAct',
  ),
  index,
});

const fault = fc.oneof(
  {
    weight: 5,
    arbitrary: createRecord({
      kind: fc.constantFrom(...Object.keys(NETWORK_FAULTS), 'expireToken'),
      skipCount: fc.nat(4),
    }),
  },
  {
    weight: 4,
    arbitrary: createRecord({
      kind: selectByWeight({ kill: 3, failWrite: 3, signOut: 1 }),
      skipCount: fc.nat(12),
    }),
  },
  {
    weight: 2,
    arbitrary: createRecord({
      kind: fc.constant('managerActsBetweenRequests'),
      skipCount: fc.nat(4),
      managerAction,
    }),
  },
);

/** A step arms `faults` on one phone, lets the manager act, then uses that phone. */
const step = target.chain(phoneName =>
  createRecord({
    phoneName: fc.constant(phoneName),
    faults: fc.array(fault, { maxLength: 2 }),
    managerAction: fc.option(managerAction, { freq: 2 }),
    action: selectByWeight({
      ...(phoneName === 'fieldPhone'
        ? { addPhoto: 4, closeVisit: 7, switchUser: 1 }
        : { createJob: 6 }),
      refresh: 3,
      wait: 2,
      toggleNetwork: 2,
      restart: 1,
      revokeSession: 1,
    }),
    index,
    waitMs: fc.constantFrom(MINUTE_MS, 30 * MINUTE_MS, 8 * 24 * 60 * MINUTE_MS),
  }),
);

export const scheduleArbitrary = createRecord({
  officeUser: fc.constantFrom('manager', 'client'),
  syncPageSize: fc.constantFrom(3, 8, 1000),
  steps: fc.array(step, { minLength: 1, maxLength: 20, size: 'max' }),
});
