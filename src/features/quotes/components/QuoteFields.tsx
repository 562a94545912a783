import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';

import { AMOUNT_RULES } from '@/features/workspace';
import { DecimalField, TextField } from '@/shared/components';

import type { quoteFormSchema } from '../utils/quoteForm';

interface QuoteFieldsProps {
  control: Control<InferType<typeof quoteFormSchema>>;
  currency: string | undefined;
}

export function QuoteFields({ control, currency }: QuoteFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <DecimalField
        control={control}
        name="amount"
        label={t('quotes.form.amount')}
        rules={AMOUNT_RULES}
        unit={currency}
      />
      <TextField
        control={control}
        name="text"
        label={t('quotes.form.text')}
        placeholder={t('quotes.form.textPlaceholder')}
        multiline
      />
    </>
  );
}
