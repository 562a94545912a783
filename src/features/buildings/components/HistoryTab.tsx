import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActStatusPill } from '@/features/acts';
import { PagedList } from '@/features/workspace';
import { fetchHistoryPage } from '@/services/api/endpoints/buildings.api';
import type { Act } from '@/services/api/types';
import { usePagedList, useRecord } from '@/services/workspace/hooks';
import {
  EmptyState,
  ListRow,
  Pill,
  PillRow,
  RowGroup,
} from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';

import type { BuildingTabProps } from './buildingTab';

function VisitRow({ act }: { act: Act }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const navigation = useNavigation();
  const technician = useRecord('users', act.technicianId);
  return (
    <RowGroup>
      <ListRow
        title={act.jobTitle}
        subtitle={joinDetails(
          formatShortDate(act.closedAt),
          technician?.fullName,
        )}
        onPress={() =>
          navigation.navigate('ActReview', { visitId: act.visitId })
        }
      >
        <PillRow>
          <ActStatusPill status={act.status} />
          {act.faultCount > 0 && (
            <Pill
              label={t('acts.faults', { count: act.faultCount })}
              tone="danger"
              icon="alert-outline"
            />
          )}
        </PillRow>
      </ListRow>
    </RowGroup>
  );
}

export function HistoryTab({ building, header }: BuildingTabProps) {
  const { t } = useTranslation();
  const query = usePagedList(['buildingHistory', building.id], (api, cursor) =>
    fetchHistoryPage(api, building.id, cursor),
  );
  return (
    <PagedList
      header={header}
      query={query}
      keyExtractor={act => act.id}
      renderItem={({ item }) => <VisitRow act={item} />}
      empty={
        <EmptyState
          icon="history"
          title={t('buildings.history.emptyTitle')}
          message={t('buildings.history.emptyMessage')}
        />
      }
    />
  );
}
