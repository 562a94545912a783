import type { Building, Company, Job, ReadingWarning } from '../api/types';

export interface DraftPhoto {
  remoteKey: string;
  takenAt: string;
}

export interface DraftMaterial {
  id: string;
  name: string;
  quantity: string;
  unit: string;
}

/** One checklist row, with its own copy of the item and the equipment. */
export interface DraftAnswer {
  itemId: string;
  equipmentId: string | null;
  equipmentKind: Building['equipment'][number]['kind'];
  equipmentLabel: string | null;
  equipmentSerial: string | null;
  text: string;
  needsReading: boolean;
  unit: string | null;
  cumulative: boolean;
  expectedMin: string | null;
  expectedMax: string | null;
  result: 'ok' | 'fault' | 'na' | null;
  /** As typed, so that an unfinished number stays editable. */
  readingText: string;
  meterReplaced: boolean;
  /** What the technician was shown for `readingText`. */
  warnings: ReadingWarning[];
  comment: string;
  /** Keys of the visit's photos. */
  photoKeys: string[];
}

/** A visit on the phone. It is closed once the outbox has an item with its ID. */
export interface VisitDraft {
  id: string;
  job: Job;
  building: Building;
  company: Company;
  technicianName: string;
  startedAt: string;
  answers: DraftAnswer[];
  materials: DraftMaterial[];
  photos: DraftPhoto[];
  workSummary: string;
  clientRemarks: string;
  signerName: string;
  /** `signedAt` is the visit's closing time, in the act and on the server. */
  signature: { png: string; signedAt: string } | null;
  /** The PDF that carries `signature`. */
  pdfRemoteKey: string | null;
  /** Set while the camera or the gallery is open. A null index means the whole visit. */
  pendingPhoto?: { answerIndex: number | null };
}

export function getDraftMediaKeys(draft: VisitDraft): string[] {
  const photoKeys = draft.photos.map(photo => photo.remoteKey);
  return draft.pdfRemoteKey ? [...photoKeys, draft.pdfRemoteKey] : photoKeys;
}
