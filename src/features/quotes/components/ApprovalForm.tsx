import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { calculateSeasonDeadline } from '@/features/jobs';
import { DateTimeField } from '@/features/workspace';
import { useCompany } from '@/services/workspace/hooks';
import {
  Button,
  FieldError,
  InlineMessage,
  Segments,
} from '@/shared/components';
import { useFormat, useNow } from '@/shared/hooks';

import {
  type DecisionFormProps,
  useSubmitDecision,
} from '../hooks/useSubmitDecision';
import {
  getWorkTime,
  WORK_TIME_MODES,
  workTimeSchema,
  type WorkTimeValues,
} from '../utils/workTime';
import { SeasonPicker } from './SeasonPicker';

export function ApprovalForm(props: DecisionFormProps) {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useFormat();
  const now = useNow();
  const timeZone = useCompany()?.timeZone;
  const { submitDecision, error } = useSubmitDecision(props);
  const { control, handleSubmit } = useForm<WorkTimeValues>({
    resolver: yupResolver(workTimeSchema),
    defaultValues: { mode: 'season', season: '', agreedTime: '' },
  });
  const { field: mode } = useController({ control, name: 'mode' });
  const { field: season, fieldState } = useController({
    control,
    name: 'season',
  });
  const agreedTime = useWatch({ control, name: 'agreedTime' });
  const approve = handleSubmit(values =>
    submitDecision(getWorkTime(values, now, timeZone)),
  );

  function getButtonLabel(): string {
    if (mode.value === 'season' && season.value) {
      return t(`quotes.approval.approveFor.${season.value}`);
    }
    if (mode.value === 'slot' && agreedTime) {
      return t('quotes.approval.approveForSlot', {
        date: formatShortDate(agreedTime),
        time: formatTime(agreedTime),
      });
    }
    return t('quotes.approval.confirm');
  }

  return (
    <>
      <Segments
        label={t('quotes.approval.modeLabel')}
        options={WORK_TIME_MODES.map(value => ({
          value,
          label: t(`quotes.approval.modes.${value}`),
        }))}
        value={mode.value}
        onChange={mode.onChange}
      />
      {mode.value === 'season' ? (
        <>
          <SeasonPicker
            value={season.value}
            getDeadline={value => calculateSeasonDeadline(value, now, timeZone)}
            onChange={season.onChange}
          />
          <FieldError message={fieldState.error?.message} />
        </>
      ) : (
        <DateTimeField
          control={control}
          name="agreedTime"
          mode="datetime"
          label={t('quotes.approval.slotLabel')}
          placeholder={t('quotes.approval.slotPlaceholder')}
          hint={t('quotes.approval.slotHint')}
          minimumDate={now}
        />
      )}
      <InlineMessage message={error} />
      <Button label={getButtonLabel()} onPress={() => approve()} />
    </>
  );
}
