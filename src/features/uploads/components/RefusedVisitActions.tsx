import { useTranslation } from 'react-i18next';

import { useSharePdf } from '@/features/media';
import { useCorrectVisit } from '@/features/visits';
import type { OutboxItem } from '@/services/outbox/types';
import { useVisitDrafts } from '@/services/workspace/hooks';
import { Button, ButtonRow } from '@/shared/components';

import { useRefusedItemActions } from '../hooks/useRefusedItemActions';

/** Offers no Discard, because the phone has the only copy of a signed visit. */
export function RefusedVisitActions({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const sharePdf = useSharePdf();
  const correctVisit = useCorrectVisit();
  const hasDraft = useVisitDrafts().has(item.id);
  const { retryItem } = useRefusedItemActions(item.id);
  const pdfKey = item.mediaKeys[item.mediaKeys.length - 1];
  return (
    <>
      {hasDraft && (
        <Button
          label={t('visits.correct')}
          icon="pencil-outline"
          onPress={() => correctVisit(item.id)}
        />
      )}
      <ButtonRow>
        {pdfKey && (
          <Button
            label={t('media.sharePdf')}
            variant="secondary"
            onPress={() => sharePdf(pdfKey, item.label.subject)}
          />
        )}
        <Button
          label={t('common.retry')}
          variant="secondary"
          onPress={retryItem}
        />
      </ButtonRow>
    </>
  );
}
