import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OpenFaultsLink } from '@/features/faults';
import { useOpenJobCounts } from '@/features/jobs';
import { BuildingPlansLink } from '@/features/plans';
import { QueuedPill, useIsClient } from '@/features/workspace';
import type { Building } from '@/services/api/types';
import {
  ListRow,
  Pill,
  PillRow,
  RowGroup,
  Text,
  Touchable,
} from '@/shared/components';
import { useTheme } from '@/theme';

export function BuildingSummary({ building }: { building: Building }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const openJobCount = useOpenJobCounts().get(building.id) ?? 0;
  const openJobsLabel = t('buildings.openJobs', { count: openJobCount });
  const isClient = useIsClient();
  const openJobList = (): void =>
    navigation.navigate('JobList', { buildingId: building.id });
  return (
    <View style={tw`gap-2 pb-0.5`}>
      <View>
        <Text role="heading" variant="title">
          {building.name}
        </Text>
        <Text color="muted" selectable>
          {building.address}
        </Text>
      </View>
      {isClient && openJobCount > 0 ? (
        <>
          <OpenFaultsLink building={building} />
          <RowGroup>
            <ListRow
              icon="calendar-clock-outline"
              tone="info"
              title={t('buildings.jobsAndDeadlines')}
              subtitle={openJobsLabel}
              onPress={openJobList}
            />
          </RowGroup>
        </>
      ) : (
        <PillRow>
          {openJobCount > 0 ? (
            <Touchable
              aria-label={openJobsLabel}
              onPress={openJobList}
              style={tw`-my-3 justify-center py-3`}
            >
              <Pill
                label={openJobsLabel}
                tone="info"
                icon="clipboard-text-outline"
              />
            </Touchable>
          ) : (
            <Pill
              label={
                building.archived ? t('buildings.archived') : openJobsLabel
              }
            />
          )}
          <OpenFaultsLink building={building} />
          <BuildingPlansLink building={building} />
          <QueuedPill recordId={building.id} />
        </PillRow>
      )}
    </View>
  );
}
