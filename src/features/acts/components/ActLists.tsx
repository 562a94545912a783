import { useTranslation } from 'react-i18next';

import { CachedList, PagedList } from '@/features/workspace';
import { fetchDecidedActs } from '@/services/api/endpoints/acts.api';
import { usePagedList } from '@/services/workspace/hooks';
import { EmptyState } from '@/shared/components';

import { useWaitingActs } from '../hooks/useWaitingActs';
import type { ActListing } from '../utils/actListings';
import { ActRow } from './ActRow';

const rowProps = {
  keyExtractor: (act: ActListing) => act.id,
  renderItem: ({ item }: { item: ActListing }) => <ActRow act={item} />,
};

export function WaitingActList() {
  const { t } = useTranslation();
  return (
    <CachedList
      {...rowProps}
      data={useWaitingActs()}
      empty={
        <EmptyState
          icon="check-all"
          tone="success"
          title={t('acts.approvals.noneWaiting.title')}
          message={t('acts.approvals.noneWaiting.message')}
        />
      }
    />
  );
}

export function DecidedActList() {
  const { t } = useTranslation();
  return (
    <PagedList
      {...rowProps}
      query={usePagedList<ActListing>(['decidedActs'], fetchDecidedActs)}
      empty={
        <EmptyState
          icon="file-check-outline"
          title={t('acts.approvals.noneDecided.title')}
          message={t('acts.approvals.noneDecided.message')}
        />
      }
    />
  );
}
