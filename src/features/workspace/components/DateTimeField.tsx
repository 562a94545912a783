import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { useDevice } from '@/services/device/DeviceContext';
import { FieldFrame, type FieldProps, SelectButton } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { parseDate, toDateString } from '@/shared/utils';

interface DateTimeFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  /** The value is a date-only string for `date`, else an ISO instant, or `''`. */
  mode: 'date' | 'time' | 'datetime';
  placeholder?: string;
  minimumDate?: Date;
  isDisabled?: boolean;
}

export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  mode,
  placeholder,
  minimumDate,
  isDisabled,
  ...frameProps
}: DateTimeFieldProps<Values>) {
  const { DateTimePicker } = useDevice();
  const { formatDate, formatTime, formatDateTime } = useFormat();
  const { field, fieldState } = useController({ control, name });
  const [pickerValue, setPickerValue] = useState<Date | null>(null);
  const formatValue = {
    date: formatDate,
    time: formatTime,
    datetime: formatDateTime,
  }[mode];

  function openPicker(): void {
    const defaultValue =
      mode === 'date' ? new Date() : startOfHour(addHours(new Date(), 1));
    setPickerValue(field.value ? parseDate(field.value) : defaultValue);
  }

  function confirmValue(date: Date): void {
    setPickerValue(null);
    field.onChange(mode === 'date' ? toDateString(date) : date.toISOString());
  }

  return (
    <FieldFrame {...frameProps} error={fieldState.error?.message}>
      <SelectButton
        label={frameProps.label}
        valueText={field.value ? formatValue(field.value) : ''}
        placeholder={placeholder}
        icon={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
        hasError={fieldState.invalid}
        isDisabled={isDisabled}
        onPress={openPicker}
        onClear={frameProps.isOptional ? () => field.onChange('') : undefined}
      />
      {pickerValue && (
        <DateTimePicker
          mode={mode}
          title={frameProps.label}
          value={pickerValue}
          minimumDate={minimumDate}
          onConfirm={confirmValue}
          onDismiss={() => setPickerValue(null)}
        />
      )}
    </FieldFrame>
  );
}
