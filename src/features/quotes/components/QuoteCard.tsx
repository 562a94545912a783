import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecord } from '@/services/workspace/hooks';
import { Card, Pill, PillRow, Text, Touchable } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { useHasLargeText, useTheme } from '@/theme';

import { DecisionButtons, type DecisionButtonsProps } from './DecisionButtons';
import { QuoteStatusPill } from './QuoteStatusPill';

/** A list row that opens Job Detail. */
export const QuoteCard = memo(function QuoteCardContent({
  job,
  quote,
  onDecide,
}: DecisionButtonsProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  const { formatDate, formatDateTime, formatMoney } = useFormat();
  const navigation = useNavigation();
  const building = useRecord('buildings', job.buildingId);
  const isPending = quote.status === 'pending';
  const isCancelled = job.status === 'cancelled';
  const isPlanned = quote.status === 'approved' && !isCancelled;
  return (
    <Card style={tw`p-0`}>
      <Touchable
        onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        style={tw`gap-2 p-3.5`}
      >
        <View style={tw`flex-row flex-wrap items-start gap-x-3`}>
          <View
            style={tw.style(hasLargeText ? 'w-full' : 'min-w-[45%] flex-1')}
          >
            <Text variant="rowTitle">{job.title}</Text>
            {building && <Text variant="secondary">{building.name}</Text>}
          </View>
          <Text variant="heading">
            {formatMoney(quote.amount, quote.currency)}
          </Text>
        </View>
        {/* A pending quote is shown whole, because it can be approved from here. */}
        <Text variant="secondary" numberOfLines={isPending ? undefined : 2}>
          {quote.text}
        </Text>
        {!isPending && (
          <PillRow>
            <QuoteStatusPill quote={quote} />
            {isCancelled && <Pill label={t('quotes.jobCancelled')} />}
            {isPlanned && job.agreedTime && (
              <Pill
                label={formatDateTime(job.agreedTime)}
                icon="clock-outline"
              />
            )}
            {isPlanned && job.deadline && (
              <Pill
                label={t('jobs.deadlineWithDate', {
                  date: formatDate(job.deadline),
                })}
                icon="calendar-outline"
              />
            )}
          </PillRow>
        )}
      </Touchable>
      {isPending && (
        <View style={tw`gap-2 px-3.5 pb-3.5`}>
          <DecisionButtons job={job} quote={quote} onDecide={onDecide} />
        </View>
      )}
    </Card>
  );
});
