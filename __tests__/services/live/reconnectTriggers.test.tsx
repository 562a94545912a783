import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { FakeWebSocket } from '../../support/FakeWebSocket';
import { renderApp } from '../../support/renderApp';

function changeAppState(state: string) {
  return act(async () => {
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === 'change') {
        listener(state);
      }
    }
  });
}

function countOpenSockets() {
  return FakeWebSocket.instances.filter(socket => !socket.isClosed).length;
}

it('closes the socket in the background and reopens it in the foreground', async () => {
  await renderApp();

  await changeAppState('background');
  const backgroundSocketCount = countOpenSockets();
  await changeAppState('active');

  expect([backgroundSocketCount, countOpenSockets()]).toEqual([0, 1]);
});

it('opens a new socket as soon as the network returns', async () => {
  const { device } = await renderApp();
  const firstSocket = FakeWebSocket.latest;

  await act(async () => device.connectivity.setConnected(false));
  await act(async () => device.connectivity.setConnected(true));

  expect(firstSocket.isClosed).toBe(true);
  expect(countOpenSockets()).toBe(1);
});
