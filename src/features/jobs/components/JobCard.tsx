import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { JobVisit } from '@/features/visits';
import type { Job } from '@/services/api/types';
import { useRecord } from '@/services/workspace/hooks';
import { Card, Icon, Text, Touchable } from '@/shared/components';
import { joinDetails } from '@/shared/utils';
import { useHasLargeText, useTheme } from '@/theme';

import { isJobAwaitingWork, isJobUnassigned } from '../utils/jobState';
import { AssignButton, AssigneeName } from './JobCardAssignee';
import { JobPillRow } from './JobPillRow';
import { JobTimeColumn } from './JobTimeColumn';
import { SeparateDeadline } from './SeparateDeadline';

interface JobCardProps {
  job: Job;
  visit?: JobVisit;
  /** Set it to false where the list already names the day. */
  hasDate?: boolean;
  hasBuilding?: boolean;
  hasAssignee?: boolean;
  hasNumber?: boolean;
  /** Unless it is undefined, the card is a checkbox that calls `onToggle`. */
  isSelected?: boolean;
  onToggle?(jobId: string): void;
  /** Shows "Assign" on an unassigned job. */
  onAssign?(job: Job): void;
}

/** A list row that opens Job Detail. */
export const JobCard = memo(function JobCardContent({
  job,
  visit,
  hasDate = true,
  hasBuilding = true,
  hasAssignee = true,
  hasNumber = false,
  isSelected,
  onToggle,
  onAssign,
}: JobCardProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  const navigation = useNavigation();
  const building = useRecord('buildings', job.buildingId) ?? visit?.building;
  const isCheckbox = isSelected !== undefined;
  const isDisabled = isCheckbox && !isJobAwaitingWork(job);
  const isAssignable =
    !isCheckbox && onAssign !== undefined && isJobUnassigned(job);
  const footerStyle = tw`flex-row flex-wrap items-center justify-between gap-1.5`;
  const pills = (
    <View style={tw`max-w-full`}>
      <JobPillRow job={job} visit={visit} />
    </View>
  );
  return (
    <Card
      style={tw.style(
        'p-0',
        isSelected && 'border-primary',
        isDisabled && 'opacity-50',
      )}
    >
      <Touchable
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() =>
          isCheckbox
            ? onToggle?.(job.id)
            : navigation.navigate('JobDetail', { jobId: job.id })
        }
        style={tw.style(
          'flex-row gap-3 p-3.5',
          hasLargeText && 'flex-wrap gap-y-1',
          isAssignable && 'pb-2',
        )}
      >
        <JobTimeColumn job={job} hasDate={hasDate} />
        <View style={tw`flex-1`}>
          <Text variant="rowTitle">{job.title}</Text>
          {hasBuilding && building && (
            <Text variant="secondary">
              {joinDetails(
                hasNumber && t('jobs.jobWithNumber', { number: job.number }),
                building.name,
                !hasNumber && building.address,
              )}
            </Text>
          )}
          <SeparateDeadline job={job} />
          {!isAssignable && (
            <View style={[footerStyle, tw`mt-2`]}>
              {hasAssignee && <AssigneeName userId={job.assigneeId} />}
              {pills}
            </View>
          )}
        </View>
        {isCheckbox && !isDisabled && (
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isSelected ? 'primary' : 'muted'}
            size={24}
          />
        )}
      </Touchable>
      {/* A screen reader cannot reach a button inside another button. */}
      {isAssignable && (
        <View
          style={[
            footerStyle,
            tw.style('px-3.5 pb-3.5', !hasLargeText && 'pl-[84px]'),
          ]}
        >
          <AssignButton jobTitle={job.title} onPress={() => onAssign(job)} />
          {pills}
        </View>
      )}
    </Card>
  );
});
