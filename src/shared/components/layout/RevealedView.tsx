import { createContext, useContext, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

export type MeasurableView = Pick<View, 'measureInWindow'>;

/** Scrolls the enclosing `FormScrollView` until `view` is fully visible. */
export const RevealViewContext = createContext<
  ((view: MeasurableView | null) => void) | null
>(null);

/** Scrolls into view when it mounts. It does not scroll outside a `FormScrollView`. */
export function RevealedView(props: ViewProps) {
  const revealView = useContext(RevealViewContext);
  const viewRef = useRef<View>(null);
  const hasLayoutRef = useRef(false);

  function handleLayout(): void {
    if (!hasLayoutRef.current) {
      hasLayoutRef.current = true;
      revealView?.(viewRef.current);
    }
  }

  return <View {...props} ref={viewRef} onLayout={handleLayout} />;
}
