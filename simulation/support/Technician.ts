import { randomBytes, randomUUID } from 'node:crypto';
import { getStartBlocker } from '@/features/visits/utils/createDraft';
import { addPhotos, signDraft } from '@/features/visits/utils/draftChanges';
import { queueVisit } from '@/features/visits/utils/queueVisit';
import { startVisit } from '@/features/visits/utils/startVisit';
import { selectItem } from './managerActions';
import type { Phone } from './Phone';

/** A 2 × 1 PNG with one black and one white pixel, so that it counts as signed. */
const SIGNATURE_PNG =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAIAAAABCAAAAADRSSBWAAAAC0lEQVR4nGNg+A8AAQIBAEK+vGgAAAAASUVORK5CYII=';
/** A 1 × 1 JPEG without metadata, which the server stores unchanged. */
const JPEG = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAA//EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AN//Z',
  'base64',
);

function createUniqueFile(header: Buffer, trailer = '') {
  const bytes = Buffer.concat([header, randomBytes(256), Buffer.from(trailer)]);
  return { uri: bytes.toString('base64') };
}

/** What the app has shown as saved for one visit. */
export interface SavedVisit {
  userId: string;
  photoKeys: string[];
  /** Set once the app has reported the visit closed. */
  closedDraft?;
}

/**
 * Works through visits with the functions that the screens call, and records
 * what the app confirmed. Each method rejects if a fault interrupts it.
 */
export class Technician {
  readonly savedVisits = new Map<string, SavedVisit>();
  /** The base64 content of each photo and PDF at its creation, by `remoteKey`. */
  readonly originalFiles = new Map<string, string>();

  constructor(readonly phone: Phone) {}

  listOpenDrafts() {
    const closedIds = new Set(this.phone.outboxItems.map(({ id }) => id));
    return [...this.phone.workspace.drafts.drafts.getValue().values()].filter(
      ({ id }) => !closedIds.has(id),
    );
  }

  /** Returns an open or new visit's ID, or undefined if no job can be started. */
  async openVisit(index: number) {
    const draft = selectItem(this.listOpenDrafts(), index);
    if (draft) {
      return draft.id;
    }
    const job = selectItem(this.listStartableJobs(), index);
    return job && this.startVisit(job.id);
  }

  async startVisit(jobId: string) {
    const { workspace } = this.phone;
    const job = workspace.cache.getRecords('jobs').get(jobId);
    const visitId = await startVisit(workspace, this.getSources(job));
    this.recordSavedVisit(workspace, visitId);
    return visitId;
  }

  async addPhoto(visitId: string) {
    const { workspace } = this.phone;
    const remoteKey = await this.addFile(
      workspace,
      createUniqueFile(JPEG),
      'jpg',
    );
    workspace.drafts.update(visitId, addPhotos([remoteKey]));
    await workspace.drafts.flush();
    this.recordSavedVisit(workspace, visitId);
  }

  async closeVisit(visitId: string) {
    const { workspace, files } = this.phone;
    const { drafts, outbox, media } = workspace;
    drafts.update(visitId, draft => ({
      ...draft,
      answers: draft.answers.map(answer => ({
        ...answer,
        result: 'ok',
        readingText: '12,5',
      })),
      workSummary: randomUUID(),
      signerName: 'Anna Berg',
    }));
    drafts.update(visitId, signDraft(SIGNATURE_PNG, new Date()));
    const services = {
      drafts,
      outbox,
      files,
      media: Object.assign(Object.create(media), {
        addFile: (file, extension) => this.addFile(workspace, file, extension),
      }),
      images: { createThumbnailDataUri: async () => 'data:,' },
      pdf: {
        renderPdf: async () => createUniqueFile(Buffer.from('%PDF-'), '%%EOF'),
      },
    };
    if (await queueVisit(services, drafts.getDraft(visitId))) {
      this.recordSavedVisit(workspace, visitId, drafts.getDraft(visitId));
    }
  }

  /** Starts a visit, adds a photo, closes it and waits for the upload attempt. */
  async completeVisit(jobId: string) {
    const visitId = await this.startVisit(jobId);
    await this.addPhoto(visitId);
    await this.closeVisit(visitId);
    await this.phone.waitUntilIdle();
    return visitId;
  }

  private async addFile({ media }, file, extension: string) {
    const remoteKey = await media.addFile(file, extension);
    this.originalFiles.set(remoteKey, file.uri);
    return remoteKey;
  }

  private recordSavedVisit({ userId, drafts }, visitId: string, closedDraft?) {
    const { photos } = drafts.getDraft(visitId);
    const photoKeys = photos.map(photo => photo.remoteKey);
    this.savedVisits.set(visitId, { userId, photoKeys, closedDraft });
  }

  private listStartableJobs() {
    const jobs = [...this.phone.workspace.cache.getRecords('jobs').values()];
    return jobs
      .filter(job => !getStartBlocker(job, this.getSources(job)))
      .sort((first, second) => first.number - second.number);
  }

  /** Returns null while a record that the visit needs is not cached. */
  private getSources(job) {
    const { cache } = this.phone.workspace;
    const building = cache.getRecords('buildings').get(job.buildingId);
    const template = cache.getRecords('templates').get(job.checklistTemplateId);
    const [company] = cache.getRecords('companies').values();
    return building && template && company
      ? { job, building, template, company, technicianName: 'Tom Technician' }
      : null;
  }
}
