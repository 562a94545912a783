import type { VisitDraft } from '@/services/drafts/types';
import type { Workspace } from '@/services/workspace/Workspace';

import { ensureActPdf, type PdfServices } from './actPdf';
import { buildCloseWrite } from './closing';

/** Closes a signed visit. Resolves to false when an edit during the rendering removed the signature. */
export async function queueVisit(
  services: PdfServices & Pick<Workspace, 'outbox'>,
  draft: VisitDraft,
): Promise<boolean> {
  const { drafts, outbox } = services;
  await ensureActPdf(services, draft);
  await drafts.flush();
  const signedDraft = drafts.getDraft(draft.id);
  if (!signedDraft?.pdfRemoteKey) {
    return false;
  }
  await outbox.enqueue(buildCloseWrite(signedDraft), draft.id);
  return true;
}
