import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns/subMinutes';
import { jsPDF } from 'jspdf';
import type { Schemas } from '@/services/api/types';
import { readData } from './api';
import type { TestUser } from './TestCompany';

/** A 2 × 1 PNG with one black and one white pixel, so that it counts as signed. */
const SIGNATURE_PNG =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAIAAAABCAAAAADRSSBWAAAAC0lEQVR4nGNg+A8AAQIBAEK+vGgAAAAASUVORK5CYII=';

async function uploadPdf({ api }: TestUser): Promise<string> {
  const document = new jsPDF().text('Maintenance act', 20, 20);
  const formData = new FormData();
  formData.append(
    'file',
    new Blob([document.output('arraybuffer')]),
    'act.pdf',
  );
  const { remoteKey } = await readData(
    api.POST('/media', { body: { file: '' }, bodySerializer: () => formData }),
  );
  return remoteKey;
}

/** Closes a visit through the API, as the technician's phone would. */
export async function submitVisit(
  technician: TestUser,
  jobId: string,
  fields: Partial<Schemas['VisitCreate']> = {},
) {
  const closedAt = new Date();
  const body = {
    id: randomUUID(),
    jobId,
    startedAt: subMinutes(closedAt, 46).toISOString(),
    closedAt: closedAt.toISOString(),
    answers: [],
    materials: [],
    photos: [],
    act: {
      signerName: 'Anna Berg',
      signaturePng: SIGNATURE_PNG,
      pdfRemoteKey: await uploadPdf(technician),
      workSummary: 'Replaced the lower flange gasket.',
    },
    ...fields,
  };
  return readData(technician.api.POST('/visits', { body }));
}
