import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp } from '../support/renderApp';
import { openMoreTab } from '../support/renderInWorkspace';
import { fillField, pressButton } from '../support/userActions';

function pressNotification(device, link) {
  return act(async () =>
    device.push.emitMessage({
      id: 'notification',
      event: 'pressed',
      payload: { title: '', body: '', link },
    }),
  );
}

it('opens the link that started the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('plantroom://uploads');

  await renderApp();

  expect(await screen.findByRole('button', { name: 'Send now' })).toBeTruthy();
});

it('opens a notification that was pressed before the sign-in', async () => {
  const { device, user } = await renderApp({ isSignedIn: false });
  await pressNotification(device, 'plantroom://uploads');

  fireEvent.changeText(screen.getByLabelText('Work email'), user.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'any password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByRole('button', { name: 'Send now' })).toBeTruthy();
});

it('says so when a link names no screen', async () => {
  const { device } = await renderApp();

  await pressNotification(device, 'plantroom://unknown/screen');

  expect(await screen.findByText('This is no longer available.')).toBeTruthy();
});

it('does not open the starting link again after another sign-in', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('plantroom://uploads');
  const { user } = await renderApp();
  await screen.findByRole('button', { name: 'Send now' });
  await pressButton('Back');
  await openMoreTab();
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');

  await fillField('Work email', user.email);
  await fillField('Password', 'any password');
  await pressButton('Sign in');

  expect(await screen.findByLabelText('More')).toBeOnTheScreen();
  expect(screen.queryByText('Send now')).not.toBeOnTheScreen();
});
