import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useTheme } from '@/theme';

import { Text } from '../ui';

export interface FieldLabelProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

/** The props that bind a field to react-hook-form. */
export interface FieldProps<
  Values extends FieldValues,
> extends FieldLabelProps {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}

interface FieldFrameProps extends FieldLabelProps {
  error?: string;
  children: ReactNode;
}

export function FieldError({
  label,
  message,
}: {
  /** Names the field in the announcement. */
  label?: string;
  message: string | null | undefined;
}) {
  const { t } = useTranslation();
  useAnnouncement(
    label && message
      ? t('common.labelWithValue', { label, value: message })
      : message,
  );
  return message ? (
    <Text role="alert" variant="secondaryStrong" color="danger">
      {message}
    </Text>
  ) : null;
}

/** Lays out a label, a control, and its error or hint. */
export function FieldFrame({
  label,
  hint,
  isOptional = false,
  error,
  children,
}: FieldFrameProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw`mb-1 gap-1.5`}>
      <View style={tw`flex-row items-center justify-between gap-2`}>
        <Text variant="label" style={tw`shrink`}>
          {label}
        </Text>
        {isOptional && <Text variant="secondary">{t('common.optional')}</Text>}
      </View>
      {children}
      <FieldError label={label} message={error} />
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}
