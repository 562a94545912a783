import { useTranslation } from 'react-i18next';

import { MissingRecordScreen, StackScreen } from '@/features/workspace';
import type { Job, Quote } from '@/services/api/types';
import { useRecord } from '@/services/workspace/hooks';
import { Button, ListRow, RowGroup } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';

import { NoClientWarning } from '../components/NoClientWarning';
import { QuoteFields } from '../components/QuoteFields';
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
      <NoClientWarning buildingId={job.buildingId} />
      <QuoteFields control={form.control} currency={currency} />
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
