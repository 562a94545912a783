import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOutboxItems, useRecord } from '@/services/workspace/hooks';
import { Avatar, Card, Pill, PillRow, Text } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';
import { useTheme } from '@/theme';

import type { ActListing } from '../utils/actListings';
import { findQueuedDecision } from '../utils/decisions';
import { ActCountPills } from './ActCountPills';
import { ActStatusPill } from './ActStatusPill';

function ActStatePill({ act }: { act: ActListing }) {
  const { t } = useTranslation();
  const queuedDecision = findQueuedDecision(useOutboxItems(), act.id);
  if (act.status !== 'submitted') {
    return <ActStatusPill status={act.status} />;
  }
  if (queuedDecision) {
    return (
      <Pill
        label={t('workspace.queued')}
        tone="warning"
        icon="cloud-upload-outline"
      />
    );
  }
  return act.conflictReason ? (
    <Pill label={t('jobs.conflict')} tone="danger" icon="alert-outline" />
  ) : null;
}

function ActCard({ act }: { act: ActListing }) {
  const { tw } = useTheme();
  const format = useFormat();
  const navigation = useNavigation();
  const technician = useRecord('users', act.technicianId);
  return (
    <Card
      onPress={() => navigation.navigate('ActReview', { visitId: act.visitId })}
      style={tw`gap-2`}
    >
      <View>
        <Text variant="rowTitle">{act.jobTitle}</Text>
        <Text variant="secondary">
          {joinDetails(act.buildingName, format.formatDateTime(act.closedAt))}
        </Text>
      </View>
      <PillRow>
        <ActCountPills act={act} />
      </PillRow>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
        {technician && (
          <View style={tw`shrink flex-row items-center gap-2`}>
            <Avatar name={technician.fullName} size={24} />
            <Text
              variant="secondaryStrong"
              color="foreground"
              style={tw`shrink`}
            >
              {technician.fullName}
            </Text>
          </View>
        )}
        <ActStatePill act={act} />
      </View>
    </Card>
  );
}

export const ActRow = memo(ActCard);
