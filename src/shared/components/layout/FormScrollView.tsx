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
import { type MeasurableView, RevealViewContext } from './RevealedView';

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

  const revealView = useCallback((view: MeasurableView | null) => {
    view?.measureInWindow((_x, targetTop, _width, targetHeight) =>
      scrollRef.current
        ?.getNativeScrollRef()
        ?.measureInWindow((_viewX, top, _viewWidth, height) => {
          const distance = getRevealDistance(
            { top: targetTop, height: targetHeight },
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
        revealView(input);
      },
      release(input) {
        if (focusedInputRef.current === input) {
          focusedInputRef.current = null;
        }
      },
    }),
    [revealView],
  );

  return (
    <FocusedInputContext value={tracker}>
      <RevealViewContext value={revealView}>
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
              revealView(focusedInputRef.current);
            }
            heightRef.current = height;
            onLayout?.(event);
          }}
        />
      </RevealViewContext>
    </FocusedInputContext>
  );
}
