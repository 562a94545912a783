import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from './renderApp';
import { openMoreTab } from './renderInWorkspace';

/** Presses the last match, which is the one in the topmost sheet. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  fireEvent.press(buttons.at(-1));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openFromMoreTab(linkName: RegExp, options) {
  const app = await renderApp(options);
  await openMoreTab();
  await pressButton(linkName);
  return app;
}

/** Presses `name`, and returns the body of the next request to `route`. */
export async function captureRequestBody(api, route: string, name: string) {
  const previousCount = api.getRequests(route).length;
  await pressButton(name);
  await waitFor(() =>
    expect(api.getRequests(route)).toHaveLength(previousCount + 1),
  );
  return api.getRequests(route).at(-1).body;
}

/** Drops and restores the connection, which starts a sync and the outbox. */
export function reconnect(device) {
  return act(async () => {
    device.connectivity.setConnected(false);
    device.connectivity.setConnected(true);
  });
}
