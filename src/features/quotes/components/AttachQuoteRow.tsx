import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnsentItems } from '@/features/workspace';
import type { Job } from '@/services/api/types';
import { ListRow, RowGroup } from '@/shared/components';

import { QueuedMessage } from './QueuedMessage';

export function AttachQuoteRow({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isQueued = useUnsentItems('attachQuote').some(
    ({ recordId, state }) => recordId === job.id && state === 'queued',
  );
  if (isQueued) {
    return <QueuedMessage message={t('quotes.attachQueued')} />;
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
