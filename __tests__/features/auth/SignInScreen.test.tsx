import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../support/fakeApi';
import { renderApp } from '../../support/renderApp';

async function submitCredentials(email = 'marta@example.com') {
  fireEvent.changeText(await screen.findByLabelText('Work email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), ' secret ');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('opens the tabs after a sign-in', async () => {
  await renderApp({ isSignedIn: false });

  await submitCredentials();

  expect(await screen.findByLabelText('More')).toBeOnTheScreen();
});

it('trims the email and sends the password as typed', async () => {
  const { api } = await renderApp({ isSignedIn: false });

  await submitCredentials(' marta@example.com ');
  await screen.findByLabelText('More');

  expect(api.getRequests('POST /auth/login')[0].body).toEqual({
    email: 'marta@example.com',
    password: ' secret ',
  });
});

it('sends one request for a double tap', async () => {
  const { api } = await renderApp({ isSignedIn: false });

  await submitCredentials();
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByLabelText('More');

  expect(api.getRequests('POST /auth/login')).toHaveLength(1);
});

it('refuses a malformed email at the field', async () => {
  const { api } = await renderApp({ isSignedIn: false });

  await submitCredentials('marta');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

it.each([
  [401, 'bad_credentials', /email or password/],
  [403, 'disabled', /disabled this account/],
  [429, 'too_many_attempts', /Too many attempts/],
])('explains %i %s and keeps the input', async (status, code, expected) => {
  const { api } = await renderApp({ isSignedIn: false });
  api.setHandler('POST /auth/login', () => createErrorResponse(status, code));

  await submitCredentials();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue(
    'marta@example.com',
  );
});

it('asks to try again when the server is unreachable', async () => {
  const { api } = await renderApp({ isSignedIn: false });
  api.isOffline = true;

  await submitCredentials();

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
});

it('says why a disabled user was signed out', async () => {
  await renderApp({
    prepare: ({ api }) => {
      api.setHandler('GET /sync', () =>
        createErrorResponse(401, 'unauthenticated'),
      );
      api.setHandler('POST /auth/refresh', () =>
        createErrorResponse(403, 'disabled'),
      );
    },
  });

  expect(await screen.findByText(/unsent work is kept/)).toBeOnTheScreen();
});
