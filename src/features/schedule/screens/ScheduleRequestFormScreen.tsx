import { useTranslation } from 'react-i18next';

import { DateTimeField, StackScreen } from '@/features/workspace';
import { Button, Segments, TextField } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';
import { parseDate } from '@/shared/utils';

import { useRequestForm } from '../hooks/useRequestForm';
import { ENTRY_APPEARANCE } from '../utils/appearance';

const KINDS = ['holiday', 'shift'] as const;

export function ScheduleRequestFormScreen({
  route,
}: ScreenProps<'ScheduleRequestForm'>) {
  const { t } = useTranslation();
  const { control, kind, from, setKind, save, isBusy, error } = useRequestForm(
    route.params?.date ?? '',
  );
  return (
    <StackScreen
      title={t('schedule.requests.new')}
      error={error}
      footer={
        <Button
          label={t('schedule.requests.send')}
          isBusy={isBusy}
          onPress={save}
        />
      }
    >
      <Segments
        label={t('schedule.requests.kind')}
        options={KINDS.map(value => ({
          value,
          label: t(`schedule.kinds.${value}`),
          icon: ENTRY_APPEARANCE[value].icon,
        }))}
        value={kind}
        onChange={setKind}
      />
      <DateTimeField
        control={control}
        name="from"
        mode="date"
        label={t('schedule.requests.from')}
      />
      <DateTimeField
        control={control}
        name="to"
        mode="date"
        label={t('schedule.requests.to')}
        minimumDate={from ? parseDate(from) : undefined}
      />
      <TextField
        control={control}
        name="note"
        label={t('schedule.requests.note')}
        hint={t('schedule.requests.noteHint')}
        multiline
        isOptional
      />
    </StackScreen>
  );
}
