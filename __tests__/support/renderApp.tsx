import { act, render, waitFor } from '@testing-library/react-native';
import { setTimeout as sleep } from 'timers/promises';
import App from '../../App';
import { createFakeDevice } from './createFakeDevice';
import { buildTokens, buildUser } from './factories';
import { API_URL, createFakeApi } from './fakeApi';

const SHEET_CLOSE_DURATION_MS = 300;

// A closing sheet's timer survives unmounting. After this file's modules are
// torn down, it would throw in the worker's next test file.
afterAll(() => sleep(SHEET_CLOSE_DURATION_MS));

/**
 * Renders the whole app against a fake API that syncs `records`. `prepare`
 * receives `{api, device}` before the first render.
 */
export async function renderApp({
  user = buildUser(),
  records = {},
  isSignedIn = true,
  device = createFakeDevice(),
  prepare = undefined,
} = {}) {
  const api = createFakeApi(user, records);
  jest.spyOn(globalThis, 'fetch').mockImplementation(api.fetch);
  if (isSignedIn) {
    await device.tokenStore.write(JSON.stringify(buildTokens(user)));
  }
  await prepare?.({ api, device });

  render(<App device={device} apiUrl={API_URL} />);
  await waitFor(() => expect(device.tokenStore.read).toHaveBeenCalled());
  await act(() => new Promise(resolve => setTimeout(resolve, 0)));
  return { api, device, user };
}
