import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportProblemButton } from '@/features/clientRequests';
import {
  MissingRecordScreen,
  StackScreen,
  useIsClient,
  useIsManager,
} from '@/features/workspace';
import type { Building } from '@/services/api/types';
import { useRecord } from '@/services/workspace/hooks';
import { Button, ButtonRow, Segments } from '@/shared/components';
import { useDisclosure } from '@/shared/hooks';
import type { ScreenProps } from '@/shared/navigation/routes';

import { BookTab } from '../components/BookTab';
import { BuildingInfoSheet } from '../components/BuildingInfoSheet';
import { BuildingSummary } from '../components/BuildingSummary';
import { EquipmentTab } from '../components/EquipmentTab';
import { HistoryTab } from '../components/HistoryTab';
import { useArchiveToggle } from '../hooks/useArchiveToggle';

const TAB_NAMES = ['equipment', 'history', 'book'] as const;
const TABS = { equipment: EquipmentTab, history: HistoryTab, book: BookTab };

function BuildingDetail({ building }: { building: Building }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useIsManager();
  const canReport = useIsClient() && !building.archived;
  const infoSheet = useDisclosure();
  const { toggleArchived, isBusy, error } = useArchiveToggle(building);
  const [tabName, setTabName] = useState<keyof typeof TABS>('equipment');
  const Tab = TABS[tabName];
  const params = { buildingId: building.id };

  const managerActions = (
    <ButtonRow>
      <Button
        label={t('common.edit')}
        icon="pencil-outline"
        variant="secondary"
        onPress={() => navigation.navigate('BuildingForm', params)}
      />
      {building.archived ? (
        <Button
          label={t('buildings.restore.confirm')}
          icon="restore"
          isBusy={isBusy}
          onPress={toggleArchived}
        />
      ) : (
        <Button
          label={t('jobs.newJob')}
          icon="plus"
          onPress={() => navigation.navigate('JobForm', params)}
        />
      )}
    </ButtonRow>
  );

  return (
    <StackScreen
      title={t('buildings.detailTitle')}
      action={{
        icon: 'information-outline',
        label: t('buildings.info'),
        onPress: infoSheet.open,
      }}
      isScrollable={false}
      error={error}
      footer={
        isManager
          ? managerActions
          : canReport && <ReportProblemButton {...params} />
      }
    >
      <Tab
        building={building}
        header={
          <>
            <BuildingSummary building={building} />
            <Segments
              label={t('buildings.sections')}
              options={TAB_NAMES.map(value => ({
                value,
                label: t(`buildings.tabs.${value}`),
              }))}
              value={tabName}
              onChange={name => setTabName(name)}
            />
          </>
        }
      />
      <BuildingInfoSheet building={building} sheet={infoSheet} />
    </StackScreen>
  );
}

export function BuildingDetailScreen({ route }: ScreenProps<'BuildingDetail'>) {
  const { t } = useTranslation();
  const building = useRecord('buildings', route.params.buildingId);
  return building ? (
    <BuildingDetail building={building} />
  ) : (
    <MissingRecordScreen title={t('buildings.detailTitle')} />
  );
}
