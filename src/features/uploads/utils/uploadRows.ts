import type { VisitDraft } from '@/services/drafts/types';
import type { OutboxItem } from '@/services/outbox/types';

type Section = OutboxItem['state'] | 'drafts';

export type UploadRow = { key: string } & (
  | { type: 'header'; section: Section }
  | { type: 'item'; item: OutboxItem }
  | { type: 'draft'; draft: VisitDraft }
);

/** Marking a notice as read is bookkeeping, not the user's work. */
export function isListedItem(item: OutboxItem): boolean {
  return item.label.action !== 'markNoticesRead';
}

function addHeader(section: Section, rows: UploadRow[]): UploadRow[] {
  return rows.length > 0
    ? [{ type: 'header', key: section, section }, ...rows]
    : [];
}

/** Orders the sections by urgency. Sent items come newest first. */
export function createUploadRows(
  items: readonly OutboxItem[],
  drafts: ReadonlyMap<string, VisitDraft>,
): UploadRow[] {
  const createItemRows = (state: OutboxItem['state']): UploadRow[] =>
    items
      .filter(item => item.state === state && isListedItem(item))
      .map(item => ({ type: 'item', key: item.id, item }));
  const itemIds = new Set(items.map(item => item.id));
  const draftRows = [...drafts.values()]
    .filter(draft => !itemIds.has(draft.id))
    .map((draft): UploadRow => ({ type: 'draft', key: draft.id, draft }));

  return [
    ...addHeader('failed', createItemRows('failed')),
    ...addHeader('queued', createItemRows('queued')),
    ...addHeader('drafts', draftRows),
    ...addHeader('sent', createItemRows('sent').reverse()),
  ];
}

export function countUploadedFiles(item: OutboxItem): number {
  return item.mediaKeys.filter(key => item.uploadedMediaKeys.includes(key))
    .length;
}
