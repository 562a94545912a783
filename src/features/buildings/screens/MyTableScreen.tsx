import { useTranslation } from 'react-i18next';

import { RequestsShortcut } from '@/features/clientRequests';
import { TabScreen, useIsClient, useIsManager } from '@/features/workspace';
import { EmptyState, SearchField } from '@/shared/components';

import { BuildingList } from '../components/BuildingList';
import { useMyBuildings } from '../hooks/useBuildingList';

export function MyTableScreen() {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const isClient = useIsClient();
  const search = useMyBuildings();
  return (
    <TabScreen
      title={t('buildings.myTable.title')}
      isScrollable={false}
      toolbar={
        search.totalCount > 0 && (
          <SearchField
            label={t('buildings.myTable.search')}
            value={search.query}
            onChangeText={search.setQuery}
          />
        )
      }
    >
      <BuildingList
        search={search}
        header={isClient && search.totalCount > 0 ? <RequestsShortcut /> : null}
        empty={
          <EmptyState
            icon="office-building-outline"
            title={t('buildings.myTable.emptyTitle')}
            message={t(
              isManager
                ? 'buildings.myTable.emptyManagerMessage'
                : 'buildings.myTable.emptyMessage',
            )}
          />
        }
      />
    </TabScreen>
  );
}
