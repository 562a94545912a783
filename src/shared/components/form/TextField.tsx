import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDismissGuard } from '../sheets/useDismissGuard';
import { IconButton } from '../ui';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Input, type InputProps } from './Input';

export type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<InputProps, 'ref' | 'value' | 'onChangeText' | 'onBlur' | 'hasError'>;

export function TextField<Values extends FieldValues>({
  control,
  name,
  hint,
  isOptional,
  ...inputProps
}: TextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  useDismissGuard(fieldState.isDirty);
  return (
    <FieldFrame
      label={inputProps.label}
      hint={hint}
      isOptional={isOptional}
      error={fieldState.error?.message}
    >
      <Input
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

export function EmailField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
) {
  return (
    <TextField
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="new-password"
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
