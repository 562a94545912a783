import { useTranslation } from 'react-i18next';

import {
  AMOUNT_RULES,
  MissingRecordScreen,
  StackScreen,
} from '@/features/workspace';
import type { Job, Quote } from '@/services/api/types';
import { useRecord } from '@/services/workspace/hooks';
import {
  Button,
  DecimalField,
  ListRow,
  RowGroup,
  TextField,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';

import { NoClientWarning } from '../components/NoClientWarning';
import { useQuoteForm } from '../hooks/useQuoteForm';

interface QuoteFormProps {
  title: string;
  job: Job;
  quote: Quote | undefined;
}

function QuoteForm({ title, job, quote }: QuoteFormProps) {
  const { t } = useTranslation();
  const building = useRecord('buildings', job.buildingId);
  const { form, save, isBusy, error, currency } = useQuoteForm(job, quote);
  return (
    <StackScreen
      title={title}
      error={error}
      footer={
        <Button
          label={t(quote ? 'quotes.form.sendRevision' : 'quotes.form.send')}
          isBusy={isBusy}
          onPress={save}
        />
      }
    >
      <RowGroup>
        <ListRow
          icon="clipboard-text-outline"
          title={job.title}
          subtitle={building?.name}
        />
      </RowGroup>
      <NoClientWarning job={job} />
      <DecimalField
        control={form.control}
        name="amount"
        label={t('quotes.form.amount')}
        rules={AMOUNT_RULES}
        unit={currency}
      />
      <TextField
        control={form.control}
        name="text"
        label={t('quotes.form.text')}
        placeholder={t('quotes.form.textPlaceholder')}
        multiline
      />
    </StackScreen>
  );
}

export function QuoteFormScreen({ route }: ScreenProps<'QuoteForm'>) {
  const { t } = useTranslation();
  const { jobId, quoteId } = route.params;
  const job = useRecord('jobs', jobId);
  const quote = job?.quotes.find(({ id }) => id === quoteId);
  const title = t(quoteId ? 'quotes.form.editTitle' : 'quotes.form.newTitle');
  return job && (quote || !quoteId) ? (
    <QuoteForm title={title} job={job} quote={quote} />
  ) : (
    <MissingRecordScreen title={title} />
  );
}
