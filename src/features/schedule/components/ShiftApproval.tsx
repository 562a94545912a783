import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  InlineMessage,
  ListRow,
  RowGroup,
  SectionHeader,
} from '@/shared/components';
import { useFormat } from '@/shared/hooks';

import { type ApprovalProps, useApproval } from '../hooks/useApproval';
import { fromHourValues, toHourValues } from '../utils/forms';
import { listDates } from '../utils/localTime';
import { findCollision, suggestHours } from '../utils/userSchedule';
import { HoursFields } from './HoursFields';

export function ShiftApproval(props: ApprovalProps) {
  const { request, schedule } = props;
  const { t } = useTranslation();
  const { formatDateHeading } = useFormat();
  const { approveRequest, error } = useApproval(props);
  const form = useForm({
    defaultValues: toHourValues(suggestHours(schedule, request.from)),
  });
  const hours = fromHourValues(form.watch());
  const dates = listDates(request.from, request.to);
  const skippedDays = dates.flatMap(date => {
    const reason = findCollision(schedule, { date, ...hours });
    return reason ? [{ date, reason }] : [];
  });
  const shiftCount = dates.length - skippedDays.length;
  return (
    <>
      <HoursFields control={form.control} hours={hours} />
      {skippedDays.length > 0 && (
        <>
          <SectionHeader title={t('schedule.approval.skippedDays')} />
          <RowGroup>
            {skippedDays.map(({ date, reason }) => (
              <ListRow
                key={date}
                title={formatDateHeading(date)}
                subtitle={t(`schedule.skipReasons.${reason}`)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <InlineMessage message={error} />
      <Button
        label={t('schedule.approval.addShifts', { count: shiftCount })}
        isDisabled={shiftCount === 0}
        onPress={() => approveRequest(hours)}
      />
    </>
  );
}
