import { randomUUID } from 'crypto';

import { buildUser } from '../../support/factories';

export const heating = { id: randomUUID(), name: 'Heating', version: 1 };
export const technician = buildUser({ departmentId: heating.id });
export const colleague = buildUser({ fullName: 'Jonas Ojala' });
export const manager = buildUser({ role: 'manager', fullName: 'Nora Pärn' });

/** `start` and `end` are local times in July 2027: `'07T08:00'`. */
export function buildShift(
  start = '07T08:00',
  end = '07T17:00',
  overrides = {},
) {
  return {
    id: randomUUID(),
    userId: technician.id,
    departmentId: heating.id,
    start: new Date(`2027-07-${start}`).toISOString(),
    end: new Date(`2027-07-${end}`).toISOString(),
    windowTime: null,
    version: 1,
    ...overrides,
  };
}

export function buildRequest(overrides = {}) {
  return {
    id: randomUUID(),
    userId: technician.id,
    kind: 'holiday',
    from: '2027-07-08',
    to: '2027-07-09',
    note: '',
    status: 'pending',
    decidedBy: null,
    windowTime: null,
    ...overrides,
  };
}

export function buildHoliday(overrides = {}) {
  return buildRequest({
    status: 'approved',
    decidedBy: manager.id,
    ...overrides,
  });
}
