import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Quote } from '@/services/api/types';
import { useRecord } from '@/services/workspace/hooks';
import { Card, Text } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';
import { useTheme } from '@/theme';

import { QuoteStatusPill } from './QuoteStatusPill';

interface QuoteDetailsProps {
  quote: Quote;
  /** The actions under the text. */
  children?: ReactNode;
}

export function QuoteDetails({ quote, children }: QuoteDetailsProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDateTime, formatMoney } = useFormat();
  const decider = useRecord('users', quote.decidedBy);
  return (
    <Card style={tw`gap-2`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
        <Text variant="heading">
          {formatMoney(quote.amount, quote.currency)}
        </Text>
        <QuoteStatusPill quote={quote} />
      </View>
      <Text selectable>{quote.text}</Text>
      {quote.decidedAt ? (
        <Text variant="secondary">
          {joinDetails(
            decider?.fullName,
            formatDateTime(quote.decidedAt),
            quote.rejectReason &&
              t('notices.reason', { reason: quote.rejectReason }),
          )}
        </Text>
      ) : (
        quote.version > 1 && (
          <Text variant="secondary">{t('quotes.revised')}</Text>
        )
      )}
      {children}
    </Card>
  );
}
