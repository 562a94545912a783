import { type FieldValues, useController } from 'react-hook-form';

import { useDisclosure } from '@/shared/hooks/useDisclosure';

import { type SelectOption, SelectSheet } from '../sheets/SelectSheet';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { SelectButton } from './SelectButton';

interface SelectFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  options: readonly SelectOption[];
  placeholder?: string;
  emptyMessage?: string;
  isDisabled?: boolean;
}

function toggleValue(values: string[], value: string): string[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}

/** A string value (`''` for none) gives one choice, and an array gives several. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  options,
  placeholder,
  emptyMessage,
  isDisabled,
  ...frameProps
}: SelectFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const sheet = useDisclosure();
  const isMultiple = Array.isArray(field.value);
  const selectedValues: string[] = isMultiple ? field.value : [field.value];
  const valueText = options
    .filter(option => selectedValues.includes(option.value))
    .map(option => option.label)
    .join(', ');
  return (
    <FieldFrame {...frameProps} error={fieldState.error?.message}>
      <SelectButton
        label={frameProps.label}
        valueText={valueText}
        placeholder={placeholder}
        hasError={fieldState.invalid}
        isDisabled={isDisabled}
        onPress={sheet.open}
        onClear={
          frameProps.isOptional && !isMultiple
            ? () => field.onChange('')
            : undefined
        }
      />
      <SelectSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={frameProps.label}
        options={options}
        selectedValues={selectedValues}
        isMultiple={isMultiple}
        emptyMessage={emptyMessage}
        onSelect={value =>
          field.onChange(
            isMultiple ? toggleValue(selectedValues, value) : value,
          )
        }
      />
    </FieldFrame>
  );
}
