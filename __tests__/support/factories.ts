import { randomUUID } from 'crypto';

const CREATED_AT = '2027-01-04T08:00:00Z';

export const COMPANY = {
  id: 'c0000000-0000-4000-8000-000000000001',
  name: 'Northside Property Care',
  timeZone: 'Europe/Tallinn',
  currency: 'EUR',
  language: 'en',
  createdAt: CREATED_AT,
  version: 1,
};

export function buildUser(overrides = {}) {
  return {
    id: randomUUID(),
    fullName: 'Marta Kask',
    email: 'marta@example.com',
    role: 'technician',
    departmentId: null,
    active: true,
    hasPassword: true,
    version: 1,
    ...overrides,
  };
}

export function buildEquipment(overrides = {}) {
  return {
    id: randomUUID(),
    kind: 'waterMeter',
    label: 'Cold water meter',
    serial: '30551962',
    lastCheck: null,
    lastReadings: {},
    ...overrides,
  };
}

export function buildLastReading(overrides = {}) {
  return {
    text: 'Reading',
    reading: '4182.6',
    unit: 'm³',
    readAt: '2026-02-09T10:00:00Z',
    cumulative: true,
    replaced: false,
    replacementTimes: [],
    usualDailyUse: null,
    monthlyUse: [],
    ...overrides,
  };
}

export function buildFault(overrides = {}) {
  return {
    id: randomUUID(),
    equipmentId: null,
    equipmentKind: 'waterMeter',
    equipmentLabel: 'Cold water meter',
    itemId: randomUUID(),
    text: 'Seals intact',
    comment: 'The seal wire is cut',
    photoKeys: [],
    visitId: randomUUID(),
    openedAt: '2026-02-09T10:00:00Z',
    followUpJobId: null,
    followUpJobNumber: null,
    ...overrides,
  };
}

export function buildBuilding(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Birch Residences',
    address: '31 Mill Road',
    notes: '',
    archived: false,
    equipment: [],
    openFaults: [],
    managerUserIds: [],
    technicianUserIds: [],
    version: 1,
    ...overrides,
  };
}

export function buildTemplateItem(overrides = {}) {
  return {
    id: randomUUID(),
    equipmentKind: 'waterMeter',
    text: 'Seals intact',
    needsReading: false,
    unit: null,
    cumulative: false,
    expectedMin: null,
    expectedMax: null,
    ...overrides,
  };
}

export function buildTemplate(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Water meter',
    items: [buildTemplateItem()],
    version: 1,
    ...overrides,
  };
}

export function buildJob(overrides = {}) {
  return {
    id: randomUUID(),
    number: 1042,
    buildingId: randomUUID(),
    type: 'job',
    title: 'Heating unit inspection',
    description: '',
    assigneeId: null,
    agreedTime: null,
    season: null,
    deadline: null,
    status: 'scheduled',
    reporterId: null,
    photos: [],
    quotes: [],
    acts: [],
    checklistTemplateId: null,
    buildingLocked: false,
    planId: null,
    intervalCount: null,
    intervalUnit: null,
    conflict: false,
    conflictReason: null,
    reworkVisit: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    windowTime: null,
    version: 1,
    ...overrides,
  };
}

export function buildQuote(overrides = {}) {
  return {
    id: randomUUID(),
    jobId: randomUUID(),
    amount: '2480',
    currency: 'EUR',
    text: 'New plate exchanger, gaskets and labour.',
    status: 'pending',
    decidedBy: null,
    decidedAt: null,
    rejectReason: null,
    createdAt: CREATED_AT,
    version: 1,
    ...overrides,
  };
}

export function buildActSummary(overrides = {}) {
  return {
    id: randomUUID(),
    number: '1042-7F3A',
    visitId: randomUUID(),
    status: 'submitted',
    technicianId: randomUUID(),
    signerName: 'Anna Berg',
    startedAt: '2027-01-04T08:34:00Z',
    closedAt: '2027-01-04T09:20:00Z',
    receivedAt: '2027-01-04T09:21:00Z',
    pdfRemoteKey: `${randomUUID()}.pdf`,
    faultCount: 0,
    materialCount: 0,
    photoCount: 0,
    decidedAt: null,
    approverId: null,
    rejectReason: null,
    conflictReason: null,
    ...overrides,
  };
}

export function buildNotice(overrides = {}) {
  return {
    id: randomUUID(),
    kind: 'newJob',
    refId: randomUUID(),
    jobId: null,
    jobNumber: 1042,
    jobCount: 1,
    jobTitle: 'Heating unit inspection',
    buildingName: 'Birch Residences',
    visitId: null,
    actorName: 'Nora Pärn',
    reason: null,
    read: false,
    createdAt: CREATED_AT,
    windowTime: null,
    ...overrides,
  };
}

export function buildTokens(user, overrides = {}) {
  return {
    accessToken: `access-${randomUUID()}`,
    refreshToken: `refresh-${randomUUID()}`,
    userId: user.id,
    companyId: COMPANY.id,
    role: user.role,
    departmentId: user.departmentId,
    ...overrides,
  };
}

export function buildSyncPage(overrides = {}) {
  return {
    cursor: randomUUID(),
    hasMore: false,
    reset: false,
    epoch: 'first-epoch',
    windowStart: '2000-01-01T00:00:00Z',
    changes: {},
    removedIds: {},
    ...overrides,
  };
}
