import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecord } from '@/services/workspace/hooks';
import { Card, Icon, PillRow, Text } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';
import { useTheme } from '@/theme';

import type { ActListing } from '../utils/actListings';
import { ActCountPills } from './ActCountPills';

/** Opens the job while the cache has it. */
export function ActSummaryCard({ act }: { act: ActListing }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const format = useFormat();
  const navigation = useNavigation();
  const technician = useRecord('users', act.technicianId);
  const job = useRecord('jobs', act.jobId);
  // No-break spaces keep each number on the same line as its unit.
  const duration = format
    .formatDuration(act.startedAt, act.closedAt)
    .replace(/ /g, '\u00a0');
  return (
    <Card
      accessibilityHint={job && t('acts.openJob')}
      onPress={
        job && (() => navigation.navigate('JobDetail', { jobId: job.id }))
      }
      style={tw`flex-row items-center gap-1`}
    >
      <View style={tw`flex-1`}>
        <Text variant="rowTitle">{act.jobTitle}</Text>
        <Text variant="secondary" style={tw`mb-2`}>
          {joinDetails(act.buildingName, technician?.fullName, duration)}
        </Text>
        <PillRow>
          <ActCountPills act={act} />
        </PillRow>
      </View>
      {job && <Icon name="chevron-right" size={20} />}
    </Card>
  );
}
