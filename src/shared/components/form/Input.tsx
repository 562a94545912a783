import {
  type ReactNode,
  type Ref,
  useContext,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { typography, useTheme } from '@/theme';

import { FocusedInputContext } from '../layout/FocusedInputContext';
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
  ref,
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
  const inputRef = useRef<TextInput>(null);
  const tracker = useContext(FocusedInputContext);
  useImperativeHandle(ref, () => inputRef.current!, []);
  return (
    <ControlBox
      hasError={hasError}
      isFocused={isFocused}
      isDisabled={props.editable === false}
    >
      {leading}
      <TextInput
        ref={inputRef}
        aria-label={label}
        // Most fields hold other people's data, which autofill would get wrong.
        autoComplete="off"
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onFocus={event => {
          setIsFocused(true);
          tracker?.track(inputRef.current);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          tracker?.release(inputRef.current);
          onBlur?.(event);
        }}
        // A multiline input grows as it fills.
        onLayout={() => isFocused && tracker?.track(inputRef.current)}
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
