import { useTranslation } from 'react-i18next';

import type { Quote } from '@/services/api/types';
import { Pill } from '@/shared/components';
import type { Tone } from '@/theme';

const STATUS_TONES: Record<Quote['status'], Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
};

export function QuoteStatusPill({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`quotes.statuses.${quote.status}`)}
      tone={STATUS_TONES[quote.status]}
    />
  );
}
