import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useJobVisits } from '@/features/visits';
import { CachedList, useIsManager } from '@/features/workspace';
import type { OutboxItem } from '@/services/outbox/types';
import { InlineMessage, SectionHeader } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { parseDate } from '@/shared/utils';
import { useTheme } from '@/theme';

import { useJobAssignment } from '../hooks/useJobAssignment';
import type { JobSelection } from '../hooks/useJobSelection';
import { useToday } from '../hooks/useToday';
import type { JobListItem, JobSection } from '../utils/jobSections';
import { AssigneeSheet } from './AssigneeSheet';
import { JobCard } from './JobCard';

function JobSectionHeader({ section }: { section: JobSection }) {
  const { t } = useTranslation();
  const { formatDay, formatLongDate } = useFormat();
  const today = useToday();
  if (section.kind !== 'day') {
    return (
      <SectionHeader
        title={t(`jobs.sections.${section.kind}`)}
        color={section.kind === 'overdue' ? 'danger' : undefined}
      />
    );
  }
  const date = parseDate(section.date);
  const hasDayName =
    isSameDay(date, today) || isSameDay(date, addDays(today, 1));
  return (
    <SectionHeader
      title={hasDayName ? formatDay(date) : formatLongDate(date)}
    />
  );
}

interface JobListProps {
  items: readonly JobListItem[];
  header?: ReactElement | null;
  unsentItems?: readonly OutboxItem[];
  empty: ReactElement;
  hasAssignees?: boolean;
  selection?: JobSelection;
}

export function JobList({
  items,
  hasAssignees = true,
  selection,
  ...props
}: JobListProps) {
  const { tw } = useTheme();
  const isManager = useIsManager();
  const visits = useJobVisits();
  const assignment = useJobAssignment();
  return (
    <>
      {assignment.error && (
        <View style={tw`px-4 pt-3`}>
          <InlineMessage message={assignment.error} />
        </View>
      )}
      <CachedList
        {...props}
        data={items}
        extraData={visits}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={({ item }) =>
          item.type === 'section' ? (
            <JobSectionHeader section={item.section} />
          ) : (
            <JobCard
              job={item.job}
              visit={visits.get(item.job.id)}
              hasDate={item.hasDate}
              hasAssignee={hasAssignees}
              isSelected={selection?.selectedIds?.has(item.job.id)}
              onToggle={selection?.toggleJob}
              onAssign={isManager ? assignment.openSheet : undefined}
            />
          )
        }
      />
      {isManager && <AssigneeSheet assignment={assignment} />}
    </>
  );
}
