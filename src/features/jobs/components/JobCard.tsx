import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { QueuedPill } from '@/features/workspace';
import type { Job } from '@/services/api/types';
import { useRecord } from '@/services/workspace/hooks';
import { Card, PillRow, Text } from '@/shared/components';
import { joinDetails } from '@/shared/utils';
import { useTheme } from '@/theme';

import { isJobUnassigned } from '../utils/jobState';
import { AssignButton, AssigneeName } from './JobCardAssignee';
import { JobFlagPills, JobStatusPill, OverduePill } from './JobPills';
import { JobTimeColumn } from './JobTimeColumn';

interface JobCardProps {
  job: Job;
  /** Set it to false where the list already names the day. */
  hasDate?: boolean;
  hasBuilding?: boolean;
  hasAssignee?: boolean;
  /** Shows "Assign" on an unassigned job. */
  onAssign?(job: Job): void;
}

/** A list row that opens Job Detail. */
export const JobCard = memo(function JobCardContent({
  job,
  hasDate = true,
  hasBuilding = true,
  hasAssignee = true,
  onAssign,
}: JobCardProps) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const building = useRecord('buildings', job.buildingId);
  return (
    <Card
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
      style={tw`flex-row gap-3`}
    >
      <JobTimeColumn job={job} hasDate={hasDate} />
      <View style={tw`flex-1`}>
        <Text variant="rowTitle">{job.title}</Text>
        {hasBuilding && building && (
          <Text variant="secondary">
            {joinDetails(building.name, building.address)}
          </Text>
        )}
        <View
          style={tw`mt-2 flex-row flex-wrap items-center justify-between gap-1.5`}
        >
          {hasAssignee && <AssigneeName userId={job.assigneeId} />}
          {onAssign && isJobUnassigned(job) && (
            <AssignButton jobTitle={job.title} onPress={() => onAssign(job)} />
          )}
          <View style={tw`max-w-full`}>
            <PillRow>
              <OverduePill job={job} />
              <JobStatusPill job={job} />
              <QueuedPill recordId={job.id} />
              <JobFlagPills job={job} />
            </PillRow>
          </View>
        </View>
      </View>
    </Card>
  );
});
