import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  MissingRecordScreen,
  PagedList,
  StackScreen,
} from '@/features/workspace';
import { fetchEquipmentHistoryPage } from '@/services/api/endpoints/equipment.api';
import type { Building, Equipment } from '@/services/api/types';
import { usePagedList, useRecord } from '@/services/workspace/hooks';
import { EmptyState, InlineMessage } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useTheme } from '@/theme';

import { EquipmentCheckCard } from '../components/EquipmentCheckCard';
import { EquipmentSummary } from '../components/EquipmentSummary';
import { listReplacementTimes } from '../utils/equipment';

interface EquipmentDetailProps {
  building: Building;
  unit: Equipment;
}

function EquipmentDetail({ building, unit }: EquipmentDetailProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate } = useFormat();
  const query = usePagedList(['equipmentHistory', unit.id], (api, cursor) =>
    fetchEquipmentHistoryPage(api, unit.id, cursor),
  );
  const checks = query.data ?? [];
  return (
    <StackScreen
      title={t('buildings.equipment.detailTitle')}
      isScrollable={false}
    >
      <PagedList
        header={
          <EquipmentSummary building={building} unit={unit} checks={checks} />
        }
        query={query}
        keyExtractor={check => check.visitId}
        renderItem={({ item, index }) => (
          <View style={tw`gap-2.5`}>
            {listReplacementTimes(
              unit,
              item.closedAt,
              checks[index - 1]?.closedAt,
            ).map(time => (
              <InlineMessage
                key={time}
                tone="info"
                icon="swap-horizontal"
                message={t('meters.replacedOn', { date: formatDate(time) })}
              />
            ))}
            <EquipmentCheckCard check={item} />
          </View>
        )}
        empty={
          <EmptyState
            icon="history"
            title={t('buildings.equipment.noHistoryTitle')}
            message={t('buildings.equipment.noHistoryMessage')}
          />
        }
      />
    </StackScreen>
  );
}

export function EquipmentDetailScreen({
  route,
}: ScreenProps<'EquipmentDetail'>) {
  const { t } = useTranslation();
  const { buildingId, equipmentId } = route.params;
  const building = useRecord('buildings', buildingId);
  const unit = building?.equipment.find(({ id }) => id === equipmentId);
  return building && unit ? (
    <EquipmentDetail building={building} unit={unit} />
  ) : (
    <MissingRecordScreen title={t('buildings.equipment.detailTitle')} />
  );
}
