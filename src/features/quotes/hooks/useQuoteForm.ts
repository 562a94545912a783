import { yupResolver } from '@hookform/resolvers/yup';
import { useTranslation } from 'react-i18next';

import { useRecordForm } from '@/features/workspace';
import type { Job, Quote } from '@/services/api/types';
import { useCompany } from '@/services/workspace/hooks';

import { buildQuoteWrite, quoteFormSchema } from '../utils/quoteForm';

/** A new quote starts with the text of the job's previous one, which it usually amends. */
export function useQuoteForm(job: Job, quote: Quote | undefined) {
  const { t } = useTranslation();
  const company = useCompany();
  const source = quote ?? job.quotes.at(-1);
  const recordForm = useRecordForm({
    resolver: yupResolver(quoteFormSchema),
    values: { amount: quote?.amount ?? '', text: source?.text ?? '' },
    version: quote?.version,
    buildWrite: edit => buildQuoteWrite(job, quote, edit),
    successMessage: t('quotes.form.sent'),
  });
  return { ...recordForm, currency: quote?.currency ?? company?.currency };
}
