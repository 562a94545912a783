import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSubmit } from '@/features/workspace';
import { buildWithdrawQuoteRequest } from '@/services/api/endpoints/quotes.api';
import { useIsQueued } from '@/services/workspace/hooks';
import {
  Button,
  ButtonRow,
  InlineMessage,
  useConfirm,
} from '@/shared/components';

import type { JobQuote } from '../utils/quoteLists';
import { NoClientWarning } from './NoClientWarning';
import { QueuedMessage } from './QueuedMessage';

export function ManagerButtons({ job, quote }: JobQuote) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { submit, isBusy, error } = useSubmit();
  const isQueued = useIsQueued(quote.id);

  async function withdrawQuote(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('quotes.withdrawal.title'),
      message: t('quotes.withdrawal.message'),
      confirmLabel: t('quotes.withdrawal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await submit(
        {
          request: buildWithdrawQuoteRequest(quote.id),
          recordId: quote.id,
          label: { action: 'withdrawQuote', subject: job.title },
        },
        t('quotes.withdrawal.done'),
      );
    }
  }

  if (isQueued && !isBusy) {
    return <QueuedMessage message={t('quotes.changeQueued')} />;
  }
  return (
    <>
      <NoClientWarning buildingId={job.buildingId} />
      <InlineMessage message={error} />
      <ButtonRow>
        <Button
          label={t('quotes.withdrawal.action')}
          variant="danger"
          onPress={withdrawQuote}
        />
        <Button
          label={t('quotes.revise')}
          variant="secondary"
          onPress={() =>
            navigation.navigate('QuoteForm', {
              jobId: job.id,
              quoteId: quote.id,
            })
          }
        />
      </ButtonRow>
    </>
  );
}
