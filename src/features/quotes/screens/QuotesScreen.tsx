import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedList, TabScreen, useUnsentItems } from '@/features/workspace';
import { EmptyState, Segments } from '@/shared/components';

import { DecisionSheet } from '../components/DecisionSheet';
import { QuoteCard } from '../components/QuoteCard';
import { useDecisionSheet } from '../hooks/useDecisionSheet';
import { useQuoteLists } from '../hooks/useQuoteLists';

const FILTERS = ['waiting', 'decided'] as const;

const EMPTY_APPEARANCE = {
  waiting: { icon: 'check-all', tone: 'success' },
  decided: { icon: 'cash-check', tone: 'primary' },
} as const;

export function QuotesScreen() {
  const { t } = useTranslation();
  const lists = useQuoteLists();
  const sheet = useDecisionSheet();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('waiting');
  const count = lists.waiting.length;
  // A waiting quote's card shows its own decision. These have lost their card.
  const unsentItems = useUnsentItems('approveQuote', 'rejectQuote').filter(
    ({ state, recordId }) =>
      state === 'failed' &&
      !lists.waiting.some(({ quote }) => quote.id === recordId),
  );
  return (
    <TabScreen
      title={t('quotes.title')}
      subtitle={count > 0 ? t('quotes.waitingCount', { count }) : undefined}
      isScrollable={false}
      toolbar={
        <Segments<typeof filter>
          label={t('quotes.filterLabel')}
          options={FILTERS.map(value => ({
            value,
            label: t(`quotes.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <CachedList
        key={filter}
        unsentItems={unsentItems}
        data={lists[filter]}
        keyExtractor={({ quote }) => quote.id}
        renderItem={({ item }) => (
          <QuoteCard {...item} onDecide={sheet.openSheet} />
        )}
        empty={
          <EmptyState
            {...EMPTY_APPEARANCE[filter]}
            title={t(`quotes.empty.${filter}.title`)}
            message={t(`quotes.empty.${filter}.message`)}
          />
        }
      />
      <DecisionSheet sheet={sheet} />
    </TabScreen>
  );
}
