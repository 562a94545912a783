import {
  listOfflineMediaKeys,
  MAX_OFFLINE_ACT_COUNT,
} from '@/services/media/offlineMedia';
import { buildActSummary, buildJob, buildUser } from '../../support/factories';

function listKeys(role, acts) {
  const user = buildUser({ role });
  const records = { users: [user], buildings: [], jobs: [buildJob({ acts })] };
  const cache = {
    getRecords: name =>
      new Map(records[name].map(record => [record.id, record])),
  };
  return listOfflineMediaKeys(cache, user.id);
}

it.each([
  ['manager', ['waiting.pdf']],
  ['admin', ['waiting.pdf']],
  ['technician', []],
])('for a %s, lists the PDFs %j', (role, expected) => {
  const acts = [
    buildActSummary({ status: 'submitted', pdfRemoteKey: 'waiting.pdf' }),
    buildActSummary({ status: 'approved', pdfRemoteKey: 'approved.pdf' }),
  ];

  expect(listKeys(role, acts)).toEqual(expected);
});

it('omits the newest waiting act past the limit', () => {
  const acts = Array.from({ length: MAX_OFFLINE_ACT_COUNT + 1 }, (_, index) =>
    buildActSummary({
      status: 'submitted',
      pdfRemoteKey: `${index}.pdf`,
      closedAt: new Date(2027, 2, 1, -index).toISOString(),
    }),
  );

  const keys = listKeys('manager', acts);

  expect(keys).toHaveLength(MAX_OFFLINE_ACT_COUNT);
  expect(keys).not.toContain('0.pdf');
});
