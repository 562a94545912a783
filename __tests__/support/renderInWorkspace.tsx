import { act, fireEvent, screen } from '@testing-library/react-native';

import { TAB_SCREENS } from '@/app/navigation/tabScreens';

import { renderApp } from './renderApp';

// The tab view updates its state on a timer after a switch.
const TAB_TRANSITION_MS = 50;

export async function openTab(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
  await act(
    () => new Promise(resolve => setTimeout(resolve, TAB_TRANSITION_MS)),
  );
}

export function openMoreTab() {
  return openTab('More');
}

/** Renders `Component` as the More tab, for the rest of the test file. */
export async function renderInWorkspace(Component, options = {}) {
  TAB_SCREENS.MoreTab = () => Component;
  const app = await renderApp(options);
  await openMoreTab();
  return app;
}
