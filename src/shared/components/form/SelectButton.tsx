import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useTheme } from '@/theme';

import { Icon, IconButton, type IconName, Text, Touchable } from '../ui';
import { ControlBox } from './ControlBox';

interface SelectButtonProps {
  label: string;
  /** The current choice in words, or `''`. */
  valueText: string;
  placeholder?: string;
  icon?: IconName;
  hasError?: boolean;
  isDisabled?: boolean;
  onPress(): void;
  /** Adds a clear button while there is a choice. */
  onClear?(): void;
}

/** Looks like an input, and opens a sheet or a picker. */
export function SelectButton({
  label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  hasError,
  isDisabled,
  onPress,
  onClear,
}: SelectButtonProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const text = valueText || (placeholder ?? t('common.choose'));
  const isClearable = onClear !== undefined && valueText !== '' && !isDisabled;
  return (
    <ControlBox hasError={hasError} isDisabled={isDisabled}>
      <Touchable
        aria-label={t('common.labelWithValue', { label, value: text })}
        disabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={tw`flex-1 flex-row items-center gap-2 p-3`}
      >
        <Text color={valueText ? 'foreground' : 'muted'} style={tw`flex-1`}>
          {text}
        </Text>
        {!isClearable && <Icon name={isDisabled ? 'lock-outline' : icon} />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon="close"
          color="muted"
          label={t('common.clearField', { label })}
          onPress={onClear}
        />
      )}
    </ControlBox>
  );
}
