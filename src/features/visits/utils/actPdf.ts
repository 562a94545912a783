import { ApiError } from '@/services/api/ApiError';
import { limits } from '@/services/api/generated/limits';
import type { DeviceServices } from '@/services/device/types';
import type { VisitDraft } from '@/services/drafts/types';
import type { Workspace } from '@/services/workspace/Workspace';

import { buildActHtml } from './buildActHtml';

const THUMBNAIL_EDGE_PX = 480;

export type PdfServices = Pick<Workspace, 'drafts' | 'media'> &
  Pick<DeviceServices, 'files' | 'images' | 'pdf'>;

/** A rework's photo may not have been downloaded, which must not block the act offline. */
async function createThumbnail(
  { media, files, images }: PdfServices,
  remoteKey: string,
): Promise<string | null> {
  if (!(await media.hasFile(remoteKey))) {
    return null;
  }
  const uri = await files.getUri(await media.ensureLocal(remoteKey));
  return images.createThumbnailDataUri(uri, THUMBNAIL_EDGE_PX);
}

/**
 * Returns the `remoteKey` of the PDF of `draft`, rendering it if needed. Only a
 * signed PDF is recorded in the draft: an unsigned one is a preview.
 */
export async function ensureActPdf(
  services: PdfServices,
  draft: VisitDraft,
): Promise<string> {
  const { drafts, media, files, pdf } = services;
  if (draft.pdfRemoteKey && (await media.hasFile(draft.pdfRemoteKey))) {
    return draft.pdfRemoteKey;
  }
  const thumbnails: (string | null)[] = [];
  // One at a time, to hold one decoded photo in memory.
  for (const { remoteKey } of draft.photos) {
    thumbnails.push(await createThumbnail(services, remoteKey));
  }
  const html = buildActHtml({ draft, thumbnails, now: new Date() });
  const pdfRemoteKey = await media.addFile(await pdf.renderPdf(html), 'pdf');
  const path = await media.ensureLocal(pdfRemoteKey);
  const byteCount = await files.getByteCount(path);
  if (byteCount > limits.maxUploadBytes) {
    await files.remove(path);
    throw new ApiError({
      code: 'payload_too_large',
      message: `PDF has ${byteCount} bytes, above ${limits.maxUploadBytes}`,
    });
  }
  // An edit during the rendering replaces or removes the signature.
  drafts.update(draft.id, latestDraft =>
    draft.signature && latestDraft.signature === draft.signature
      ? { ...latestDraft, pdfRemoteKey }
      : latestDraft,
  );
  return pdfRemoteKey;
}
