import { createContext } from 'react';
import type { TextInput } from 'react-native';

export interface FocusedInputTracker {
  /** Scrolls to `input`, and again whenever the scroll view shrinks. */
  track(input: TextInput | null): void;
  release(input: TextInput | null): void;
}

/** The tracker of the nearest `FormScrollView`. */
export const FocusedInputContext = createContext<FocusedInputTracker | null>(
  null,
);
