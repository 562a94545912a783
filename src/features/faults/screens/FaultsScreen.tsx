import { useTranslation } from 'react-i18next';

import {
  CachedList,
  MissingRecordScreen,
  StackScreen,
} from '@/features/workspace';
import { useRecord } from '@/services/workspace/hooks';
import { EmptyState, Text } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';

import { FaultCard } from '../components/FaultCard';

export function FaultsScreen({ route }: ScreenProps<'Faults'>) {
  const { t } = useTranslation();
  const { buildingId, firstFaultId } = route.params;
  const building = useRecord('buildings', buildingId);
  if (!building) {
    return <MissingRecordScreen title={t('faults.title')} />;
  }
  const faults = [
    ...building.openFaults.filter(({ id }) => id === firstFaultId),
    ...building.openFaults.filter(({ id }) => id !== firstFaultId),
  ];
  return (
    <StackScreen title={t('faults.title')} isScrollable={false}>
      <CachedList
        header={
          <Text role="heading" variant="title">
            {building.name}
          </Text>
        }
        data={faults}
        extraData={building}
        keyExtractor={fault => fault.id}
        // The key keeps a recycled card from showing another fault's error.
        renderItem={({ item }) => (
          <FaultCard key={item.id} building={building} fault={item} />
        )}
        empty={
          <EmptyState
            icon="check-circle-outline"
            tone="success"
            title={t('faults.emptyTitle')}
            message={t('faults.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
