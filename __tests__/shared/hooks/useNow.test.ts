import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useNow } from '@/shared/hooks';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 23, 59, 30) });
});

afterEach(() => {
  jest.useRealTimers();
});

it('moves on at midnight', () => {
  const { result } = renderHook(useNow);

  act(() => jest.advanceTimersByTime(30_000));

  expect(result.current).toEqual(new Date(2027, 2, 11));
});

it('catches up when the app returns to the foreground', () => {
  const { result } = renderHook(useNow);
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;

  jest.setSystemTime(new Date(2027, 2, 12, 8, 0));
  act(() => listener('active'));

  expect(result.current).toEqual(new Date(2027, 2, 12, 8, 0));
});
