import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Job } from '@/services/api/types';
import { useOutboxItems } from '@/services/workspace/hooks';
import { InlineMessage, ListRow, RowGroup } from '@/shared/components';

export function AttachQuoteRow({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isQueued = useOutboxItems().some(
    ({ recordId, label, state }) =>
      recordId === job.id &&
      label.action === 'attachQuote' &&
      state === 'queued',
  );
  if (isQueued) {
    return (
      <InlineMessage
        tone="warning"
        icon="cloud-upload-outline"
        message={t('quotes.attachQueued')}
      />
    );
  }
  return (
    <RowGroup>
      <ListRow
        icon="cash-plus"
        title={t(
          job.quotes.length > 0 ? 'quotes.attachAgain' : 'quotes.attach',
        )}
        subtitle={t('quotes.attachHint')}
        onPress={() => navigation.navigate('QuoteForm', { jobId: job.id })}
      />
    </RowGroup>
  );
}
