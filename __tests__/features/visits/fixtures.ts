import { createDraft } from '@/features/visits/utils/createDraft';

import {
  buildActSummary,
  buildBuilding,
  buildEquipment,
  buildJob,
  buildLastReading,
  buildTemplate,
  buildTemplateItem,
  buildUser,
  COMPANY,
} from '../../support/factories';
import { SIGNATURE_PNG } from '../../support/fakeComponents';

export const technician = buildUser();
export const sealItem = buildTemplateItem({ text: 'Seals intact' });
export const readingItem = buildTemplateItem({
  text: 'Meter reading',
  needsReading: true,
  unit: 'm³',
  cumulative: true,
});
export const meter = buildEquipment({
  lastReadings: {
    [readingItem.id]: buildLastReading({ text: 'Meter reading' }),
  },
});
export const building = buildBuilding({ equipment: [meter] });
export const template = buildTemplate({ items: [sealItem, readingItem] });
export const job = buildJob({
  buildingId: building.id,
  assigneeId: technician.id,
  checklistTemplateId: template.id,
  agreedTime: new Date().toISOString(),
});
export const sources = {
  job,
  building,
  template,
  company: COMPANY,
  technicianName: technician.fullName,
};

/** A complete, signed draft of `job`, on site 10:34–11:20 in Tallinn. */
export function buildSignedDraft(overrides = {}, readingOverrides = {}) {
  const draft = createDraft(sources, new Date('2027-03-10T08:34:00Z'));
  const [seal, reading] = draft.answers;
  return {
    ...draft,
    answers: [
      { ...seal, result: 'ok' },
      { ...reading, result: 'ok', readingText: '4266,9', ...readingOverrides },
    ],
    signerName: 'Anna Berg',
    signature: { png: SIGNATURE_PNG, signedAt: '2027-03-10T09:20:00.000Z' },
    ...overrides,
  };
}

export function buildRejectedVisit() {
  const snapshot = { equipmentId: meter.id, equipmentKind: 'waterMeter' };
  return {
    answers: [
      {
        ...snapshot,
        itemId: readingItem.id,
        unit: 'm³',
        result: 'fault',
        reading: '12.5',
        comment: 'Stuck',
        photoKeys: ['rework.jpg'],
        meterReplaced: false,
      },
    ],
    materials: [{ name: 'Gasket', quantity: '2', unit: 'pcs' }],
    photos: [{ remoteKey: 'rework.jpg', takenAt: '2027-03-09T08:00:00Z' }],
    act: buildActSummary({
      status: 'rejected',
      rejectReason: 'Check it again',
      workSummary: 'Read the meter',
      clientRemarks: '',
    }),
  };
}
