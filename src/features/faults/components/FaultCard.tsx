import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoGrid } from '@/features/media';
import { QueuedPill, useIsManager } from '@/features/workspace';
import type { Building, Fault } from '@/services/api/types';
import { useIsQueued, useRecord } from '@/services/workspace/hooks';
import {
  Button,
  ButtonRow,
  Card,
  Divider,
  InlineMessage,
  ListRow,
  Text,
  TextButton,
} from '@/shared/components';
import { EQUIPMENT_KIND_APPEARANCE } from '@/shared/constants';
import { useFormat } from '@/shared/hooks';
import { getEquipmentName } from '@/shared/utils/equipmentName';
import { useTheme } from '@/theme';

import { useFaultActions } from '../hooks/useFaultActions';
import { isJobUnfinished } from '../utils/faults';

interface FaultCardProps {
  building: Building;
  fault: Fault;
}

export function FaultCard({ building, fault }: FaultCardProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatShortDate } = useFormat();
  const navigation = useNavigation();
  const followUpJob = useRecord('jobs', fault.followUpJobId);
  const { createJob, closeFault, error } = useFaultActions(fault);
  const isQueued = useIsQueued(fault.id);
  const canManage = useIsManager() && !isQueued;
  const canFollowUp =
    canManage && !building.archived && !isJobUnfinished(followUpJob);
  return (
    <Card style={tw`gap-2.5 pt-0.5`}>
      <View>
        <ListRow
          {...EQUIPMENT_KIND_APPEARANCE[fault.equipmentKind]}
          title={getEquipmentName(fault, t)}
          subtitle={t('faults.since', {
            date: formatShortDate(fault.openedAt),
          })}
          trailing={<QueuedPill recordId={fault.id} />}
        />
        <Text variant="secondaryStrong" color="danger">
          {t('faults.failedCheck', { item: fault.text })}
        </Text>
        {fault.comment !== '' && <Text selectable>{fault.comment}</Text>}
      </View>
      {fault.photoKeys.length > 0 && <PhotoGrid remoteKeys={fault.photoKeys} />}
      {fault.followUpJobNumber !== null && (
        <View>
          <Divider />
          <ListRow
            icon="wrench-outline"
            tone="info"
            title={t('faults.followUp', { number: fault.followUpJobNumber })}
            subtitle={followUpJob && t(`jobs.statuses.${followUpJob.status}`)}
            onPress={
              followUpJob &&
              (() =>
                navigation.navigate('JobDetail', { jobId: followUpJob.id }))
            }
          />
          <Divider />
        </View>
      )}
      <InlineMessage message={error} />
      {canFollowUp && (
        <ButtonRow>
          <Button
            label={t('faults.createQuote')}
            variant="secondary"
            style={tw`px-2`}
            onPress={() =>
              navigation.navigate('FaultQuoteForm', {
                buildingId: building.id,
                faultId: fault.id,
              })
            }
          />
          <Button label={t('jobs.form.create')} onPress={createJob} />
        </ButtonRow>
      )}
      <View style={tw`flex-row justify-between gap-3`}>
        <TextButton
          icon="file-document-outline"
          label={t('faults.viewAct')}
          onPress={() =>
            navigation.navigate('ActReview', { visitId: fault.visitId })
          }
        />
        {canManage && (
          <TextButton
            icon="check-circle-outline"
            label={t('faults.close.action')}
            onPress={closeFault}
          />
        )}
      </View>
    </Card>
  );
}
