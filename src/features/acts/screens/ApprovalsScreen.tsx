import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/features/workspace';
import { Segments } from '@/shared/components';

import { DecidedActList, WaitingActList } from '../components/ActLists';

const FILTERS = ['waiting', 'decided'] as const;

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('waiting');
  return (
    <TabScreen
      title={t('acts.approvals.title')}
      isScrollable={false}
      toolbar={
        <Segments<typeof filter>
          label={t('acts.approvals.filterLabel')}
          options={FILTERS.map(value => ({
            value,
            label: t(`acts.approvals.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      {filter === 'waiting' ? <WaitingActList /> : <DecidedActList />}
    </TabScreen>
  );
}
