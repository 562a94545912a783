import { useTranslation } from 'react-i18next';

import {
  Button,
  InlineMessage,
  ListRow,
  RowGroup,
  SectionHeader,
  Text,
} from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';

import { type ApprovalProps, useApproval } from '../hooks/useApproval';
import { useCollidingJobs } from '../hooks/useCollidingJobs';
import { getShiftAppearance } from '../utils/appearance';
import { formatDateRange, formatHours } from '../utils/scheduleFormat';
import { filterShiftsByDates, findHoliday } from '../utils/userSchedule';

export function HolidayApproval(props: ApprovalProps) {
  const { request, schedule } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { approveRequest, error } = useApproval(props);
  const jobs = useCollidingJobs(request);
  const shifts = filterShiftsByDates(schedule, request.from, request.to);
  const holiday = findHoliday(schedule, request.from, request.to);

  if (holiday && holiday.id !== request.id) {
    const dates = formatDateRange(format, holiday.from, holiday.to);
    return (
      <InlineMessage
        message={t('schedule.approval.overlapsHoliday', { dates })}
      />
    );
  }
  return (
    <>
      {shifts.length === 0 && jobs.length === 0 && (
        <InlineMessage
          tone="success"
          message={t('schedule.approval.noCollisions')}
        />
      )}
      {shifts.length > 0 && (
        <>
          <SectionHeader
            title={t('schedule.approval.shiftsRemoved', {
              count: shifts.length,
            })}
          />
          <RowGroup>
            {shifts.map(shift => (
              <ListRow
                key={shift.id}
                {...getShiftAppearance(shift)}
                title={format.formatDateHeading(shift.date)}
                subtitle={formatHours(format, shift)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {jobs.length > 0 && (
        <>
          <SectionHeader
            title={t('schedule.approval.jobsKept', { count: jobs.length })}
          />
          <RowGroup>
            {jobs.map(({ job, building, date }) => (
              <ListRow
                key={job.id}
                icon="clipboard-text-outline"
                tone="info"
                title={job.title}
                subtitle={joinDetails(
                  building?.name,
                  job.agreedTime
                    ? format.formatDateTime(job.agreedTime)
                    : t('schedule.approval.jobDeadline', {
                        date: format.formatShortDate(date),
                      }),
                )}
              />
            ))}
          </RowGroup>
          <Text variant="secondary">
            {t('schedule.approval.jobsHint', { count: jobs.length })}
          </Text>
        </>
      )}
      <InlineMessage message={error} />
      <Button
        label={t('schedule.approval.approveHoliday')}
        onPress={() => approveRequest()}
      />
    </>
  );
}
