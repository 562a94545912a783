import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { useTheme } from '@/theme';

import { Text, Touchable } from '../ui';
import type { FieldProps } from './FieldFrame';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, because a native switch is smaller than 48 points. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  const { tw } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={tw`flex-row items-center gap-3 py-1`}
    >
      <View style={tw`flex-1`}>
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="secondary">{hint}</Text> : null}
      </View>
      <View
        style={tw.style(
          'w-12 rounded-full p-[3px]',
          value ? 'items-end bg-primary' : 'bg-muted/60',
        )}
      >
        <View style={tw`h-[22px] w-[22px] rounded-full bg-surface`} />
      </View>
    </Touchable>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values>) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      label={label}
      hint={hint}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
