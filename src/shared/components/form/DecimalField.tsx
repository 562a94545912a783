import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/hooks/useFormat';
import { type DecimalRules, parseDecimal } from '@/shared/utils/decimal';
import { useTheme } from '@/theme';

import { useDismissGuard } from '../sheets/useDismissGuard';
import { Text } from '../ui';
import { FieldFrame } from './FieldFrame';
import { Input, type InputProps } from './Input';
import type { TextFieldProps } from './TextField';

// Matches text whose separator could be either a decimal or a grouping one.
const AMBIGUOUS_DECIMAL_PATTERN = /\d[\s.,]\d{3}/;

interface DecimalProps {
  rules: DecimalRules;
  unit?: string | null;
}

/** Holds the text as typed, and shows how an ambiguous number was read. */
export function DecimalInput({
  rules,
  unit,
  ...inputProps
}: InputProps & DecimalProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDecimal } = useFormat();
  const text = inputProps.value ?? '';
  const { value } = parseDecimal(text, rules);
  const isAmbiguous =
    value !== null &&
    AMBIGUOUS_DECIMAL_PATTERN.test(text) &&
    formatDecimal(value) !== text.trim();
  return (
    <>
      <Input
        inputMode="decimal"
        // The iOS number pad has no return key, and gets a toolbar for this one.
        returnKeyType="done"
        autoCorrect={false}
        trailing={
          unit ? (
            <Text variant="label" style={tw`pr-3`}>
              {unit}
            </Text>
          ) : null
        }
        {...inputProps}
      />
      {isAmbiguous && (
        <Text variant="secondary">
          {t('common.readAs', { value: formatDecimal(value, unit) })}
        </Text>
      )}
    </>
  );
}

export function DecimalField<Values extends FieldValues>({
  control,
  name,
  hint,
  isOptional,
  ...inputProps
}: TextFieldProps<Values> & DecimalProps) {
  const { field, fieldState } = useController({ control, name });
  useDismissGuard(fieldState.isDirty);
  return (
    <FieldFrame
      label={inputProps.label}
      hint={hint}
      isOptional={isOptional}
      error={fieldState.error?.message}
    >
      <DecimalInput
        {...inputProps}
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
      />
    </FieldFrame>
  );
}
