import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSharePdf } from '@/features/media';
import { useCorrectVisit } from '@/features/visits';
import type { OutboxItem } from '@/services/outbox/types';
import { Button, ButtonRow } from '@/shared/components';

import { useRefusedItemActions } from '../hooks/useRefusedItemActions';

/**
 * The phone has the only copy of a signed visit, so Discard appears only for
 * one that cannot be corrected, and only after Share PDF.
 */
export function RefusedVisitActions({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const sharePdf = useSharePdf();
  const correctVisit = useCorrectVisit(item.id);
  const { retryItem, confirmDiscard } = useRefusedItemActions(item);
  const [hasShared, setHasShared] = useState(false);
  const pdfKey = item.mediaKeys[item.mediaKeys.length - 1];

  async function shareAct(remoteKey: string): Promise<void> {
    await sharePdf(remoteKey, item.label.subject);
    setHasShared(true);
  }

  return (
    <>
      {correctVisit && (
        <Button
          label={t('visits.correct')}
          icon="pencil-outline"
          onPress={correctVisit}
        />
      )}
      <ButtonRow>
        {pdfKey && (
          <Button
            label={t('media.sharePdf')}
            variant="secondary"
            onPress={() => shareAct(pdfKey)}
          />
        )}
        <Button
          label={t('common.retry')}
          variant="secondary"
          onPress={retryItem}
        />
      </ButtonRow>
      {!correctVisit && hasShared && (
        <Button
          label={t('uploads.discard')}
          variant="danger"
          onPress={confirmDiscard}
        />
      )}
    </>
  );
}
