import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

// The library's JavaScript runs unmocked above its native module.
const getCurrentState = jest.fn();
NativeModules.RNCNetInfo = {
  getCurrentState,
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const { createConnectivity } = require('@/services/device/native/connectivity');

const ONLINE = { type: 'wifi', isConnected: true, details: {} };
const OFFLINE = { type: 'none', isConnected: false, details: null };

jest.useFakeTimers();

function emitNativeState(state: object) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

async function subscribe(initialState: object) {
  const states: boolean[] = [];
  getCurrentState.mockResolvedValue(initialState);
  const unsubscribe = createConnectivity().subscribe((isConnected: boolean) =>
    states.push(isConnected),
  );
  await jest.advanceTimersByTimeAsync(0);
  return { states, unsubscribe };
}

test('reports the current state, then each change', async () => {
  const { states } = await subscribe(ONLINE);

  emitNativeState(OFFLINE);

  expect(states).toEqual([true, false]);
});

test('does not repeat an unchanged state', async () => {
  const { states } = await subscribe(ONLINE);

  emitNativeState({ ...ONLINE, type: 'cellular' });

  expect(states).toEqual([true]);
});

test('an unknown state counts as connected', async () => {
  const { states } = await subscribe({ type: 'unknown', isConnected: null });

  expect(states).toEqual([true]);
});

test('refreshes the state when the app returns to the foreground', async () => {
  const { states } = await subscribe(OFFLINE);
  getCurrentState.mockResolvedValue(ONLINE);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(states).toEqual([false, true]);
});

test('reports nothing after unsubscribe', async () => {
  const { states, unsubscribe } = await subscribe(ONLINE);

  unsubscribe();
  emitNativeState(OFFLINE);

  expect(states).toEqual([true]);
});

test('sends no reachability request', async () => {
  const fetch = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response());

  await subscribe(ONLINE);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetch).not.toHaveBeenCalled();
});
