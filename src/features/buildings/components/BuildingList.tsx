import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenJobCounts } from '@/features/jobs';
import { CachedList, QueuedPill } from '@/features/workspace';
import type { Building } from '@/services/api/types';
import type { OutboxItem } from '@/services/outbox/types';
import {
  ListRow,
  NoResultsState,
  Pill,
  PillRow,
  RowGroup,
} from '@/shared/components';

import type { BuildingSearch } from '../hooks/useBuildingList';

interface BuildingRowProps {
  building: Building;
  openJobCount: number;
}

const BuildingRow = memo(function BuildingRowContent({
  building,
  openJobCount,
}: BuildingRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon={building.archived ? 'archive-outline' : 'office-building-outline'}
        tone={building.archived ? 'neutral' : 'primary'}
        title={building.name}
        subtitle={building.address}
        onPress={() =>
          navigation.navigate('BuildingDetail', { buildingId: building.id })
        }
      >
        <PillRow>
          {building.archived ? (
            <Pill label={t('buildings.archived')} />
          ) : (
            <Pill
              label={t('buildings.openJobs', { count: openJobCount })}
              tone={openJobCount > 0 ? 'info' : 'neutral'}
            />
          )}
          <QueuedPill recordId={building.id} />
        </PillRow>
      </ListRow>
    </RowGroup>
  );
});

interface BuildingListProps {
  search: BuildingSearch;
  /** Appears when there is no building to search. */
  empty: ReactElement | false;
  header?: ReactElement | null;
  unsentItems?: readonly OutboxItem[];
}

export function BuildingList({
  search,
  empty,
  ...listProps
}: BuildingListProps) {
  const openJobCounts = useOpenJobCounts();
  return (
    <CachedList
      {...listProps}
      data={search.matches}
      extraData={openJobCounts}
      keyExtractor={building => building.id}
      renderItem={({ item }) => (
        <BuildingRow
          building={item}
          openJobCount={openJobCounts.get(item.id) ?? 0}
        />
      )}
      empty={
        search.query.trim() ? (
          <NoResultsState
            query={search.query}
            onClear={() => search.setQuery('')}
          />
        ) : (
          empty
        )
      }
    />
  );
}
