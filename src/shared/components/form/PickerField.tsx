import { Picker } from '@react-native-picker/picker';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useDisclosure } from '@/shared/hooks/useDisclosure';
import { typography, useTheme } from '@/theme';

import { SheetFrame } from '../sheets/SheetFrame';
import { Button } from '../ui';
import { ControlBox } from './ControlBox';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { SelectButton } from './SelectButton';

interface PickerFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  /** For "no choice", include an option whose value is `''`. */
  options: readonly { value: string; label: string }[];
  isDisabled?: boolean;
}

export function PickerField<Values extends FieldValues>({
  control,
  name,
  options,
  isDisabled = false,
  ...frameProps
}: PickerFieldProps<Values>) {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const sheet = useDisclosure();
  const selectedOption = options.find(option => option.value === field.value);
  // Without a matching item, the picker would display the first one as chosen.
  const items = selectedOption
    ? options
    : [{ value: '', label: t('common.choose') }, ...options];
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker<string>
      // The native pickers do not read aria-label.
      accessibilityLabel={frameProps.label}
      mode="dropdown"
      enabled={!isDisabled}
      selectedValue={selectedOption?.value ?? ''}
      onValueChange={value => field.onChange(value)}
      dropdownIconColor={colors.muted}
      itemStyle={tw`text-foreground`}
      style={
        !isWheel && [
          tw.style(
            'mx-2 min-h-12 min-w-0 flex-1 border-0 text-foreground',
            isDisabled ? 'bg-neutralTint' : 'bg-surface',
          ),
          { fontSize: typography.body.fontSize },
        ]
      }
    >
      {items.map(item => (
        <Picker.Item key={item.value} value={item.value} label={item.label} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame {...frameProps} error={fieldState.error?.message}>
      {isWheel ? (
        <>
          <SelectButton
            label={frameProps.label}
            valueText={selectedOption?.label ?? ''}
            hasError={fieldState.invalid}
            isDisabled={isDisabled}
            onPress={sheet.open}
          />
          <SheetFrame
            isOpen={sheet.isOpen}
            onClose={sheet.close}
            title={frameProps.label}
            isScrollable={false}
            footer={<Button label={t('common.done')} onPress={sheet.close} />}
          >
            {picker}
          </SheetFrame>
        </>
      ) : (
        <ControlBox hasError={fieldState.invalid} isDisabled={isDisabled}>
          {picker}
        </ControlBox>
      )}
    </FieldFrame>
  );
}
