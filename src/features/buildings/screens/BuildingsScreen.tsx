import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TabScreen, useIsManager, useUnsentItems } from '@/features/workspace';
import { EmptyState, SearchField, Segments } from '@/shared/components';

import { BuildingList } from '../components/BuildingList';
import { useCompanyBuildings } from '../hooks/useBuildingList';

export function BuildingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useIsManager();
  const { search, isArchived, setIsArchived } = useCompanyBuildings();
  const unsentItems = useUnsentItems('createBuilding');
  const createAction = isManager
    ? {
        label: t('buildings.form.createTitle'),
        onPress: () => navigation.navigate('BuildingForm'),
      }
    : undefined;
  const importAction = isManager
    ? {
        icon: 'table-arrow-down' as const,
        label: t('imports.open'),
        onPress: () => navigation.navigate('Import'),
      }
    : undefined;

  return (
    <TabScreen
      title={t('buildings.title')}
      action={importAction}
      isScrollable={false}
      fab={
        !isArchived && search.totalCount + unsentItems.length > 0
          ? createAction
          : undefined
      }
      toolbar={
        <>
          <SearchField
            label={t('buildings.search')}
            value={search.query}
            onChangeText={search.setQuery}
          />
          <Segments
            label={t('buildings.filter')}
            options={[
              { value: 'active', label: t('buildings.active') },
              { value: 'archived', label: t('buildings.archived') },
            ]}
            value={isArchived ? 'archived' : 'active'}
            onChange={value => setIsArchived(value === 'archived')}
          />
        </>
      }
    >
      <BuildingList
        unsentItems={isArchived ? [] : unsentItems}
        search={search}
        empty={
          isArchived ? (
            <EmptyState
              icon="archive-outline"
              tone="neutral"
              title={t('buildings.emptyArchive.title')}
              message={t('buildings.emptyArchive.message')}
            />
          ) : (
            unsentItems.length === 0 && (
              <EmptyState
                icon="office-building-outline"
                title={t('buildings.empty.title')}
                message={t(
                  isManager
                    ? 'buildings.empty.managerMessage'
                    : 'buildings.empty.message',
                )}
                action={createAction}
                secondaryAction={importAction}
              />
            )
          )
        }
      />
    </TabScreen>
  );
}
