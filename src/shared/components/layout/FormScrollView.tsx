import {
  type Ref,
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
} from 'react';
import { ScrollView, type ScrollViewProps, type TextInput } from 'react-native';

import { getRevealDistance } from '@/shared/utils/scroll';

import {
  FocusedInputContext,
  type FocusedInputTracker,
} from './FocusedInputContext';

interface FormScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** A sheet passes its own, which shares gestures with the sheet. */
  ScrollComponent?: typeof ScrollView;
}

/**
 * Keeps the focused `Input` in view when the keyboard shrinks the scroll view.
 * iOS does not scroll to a multiline input, nor clear of a bar above the keyboard.
 */
export function FormScrollView({
  ref,
  ScrollComponent = ScrollView,
  onScroll,
  onLayout,
  ...props
}: FormScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const focusedInputRef = useRef<TextInput>(null);
  const offsetRef = useRef(0);
  const heightRef = useRef(0);
  useImperativeHandle(ref, () => scrollRef.current!, []);

  const revealFocusedInput = useCallback(() => {
    focusedInputRef.current?.measureInWindow(
      (_x, inputTop, _width, inputHeight) =>
        scrollRef.current
          ?.getNativeScrollRef()
          ?.measureInWindow((_viewX, top, _viewWidth, height) => {
            const distance = getRevealDistance(
              { top: inputTop, height: inputHeight },
              { top, height },
            );
            if (distance !== 0) {
              scrollRef.current?.scrollTo({
                y: Math.max(0, offsetRef.current + distance),
              });
            }
          }),
    );
  }, []);

  const tracker = useMemo<FocusedInputTracker>(
    () => ({
      track(input) {
        focusedInputRef.current = input;
        revealFocusedInput();
      },
      release(input) {
        if (focusedInputRef.current === input) {
          focusedInputRef.current = null;
        }
      },
    }),
    [revealFocusedInput],
  );

  return (
    <FocusedInputContext value={tracker}>
      <ScrollComponent
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        {...props}
        ref={scrollRef}
        onScroll={event => {
          offsetRef.current = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
        onLayout={event => {
          const { height } = event.nativeEvent.layout;
          if (height < heightRef.current) {
            revealFocusedInput();
          }
          heightRef.current = height;
          onLayout?.(event);
        }}
      />
    </FocusedInputContext>
  );
}
