import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { typography, useTheme } from '@/theme';

import { ControlBox } from './ControlBox';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** The accessibility label. `FieldFrame` draws the visible one. */
  label: string;
  hasError?: boolean;
  /** A multiline input that starts at the height of one line. */
  isCompact?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

const styles = StyleSheet.create({
  // The box's border shows the focus.
  input: {
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

export function Input({
  label,
  hasError,
  isCompact = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const { tw, colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <ControlBox
      hasError={hasError}
      isFocused={isFocused}
      isDisabled={props.editable === false}
    >
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          tw.style(
            'min-h-12 min-w-0 flex-1 p-3 text-foreground',
            props.multiline && !isCompact && 'min-h-24',
          ),
        ]}
        {...props}
      />
      {trailing}
    </ControlBox>
  );
}
