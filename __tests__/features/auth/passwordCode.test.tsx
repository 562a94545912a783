import { fireEvent, screen } from '@testing-library/react-native';

import { buildTokens } from '../../support/factories';
import { createErrorResponse } from '../../support/fakeApi';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const EMAIL = 'marta@example.com';

/** Types the email on Sign-in, and presses the button `name`. */
async function openFromSignIn(name: string) {
  const { api, user } = await renderApp({ isSignedIn: false });
  api.setHandler('POST /auth/reset-code', () => ({ ok: true }));
  api.setHandler('POST /auth/reset-password', () => buildTokens(user));
  fireEvent.changeText(await screen.findByLabelText('Work email'), EMAIL);
  await pressButton(name);
  return api;
}

async function submitCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('Code'), code);
  fireEvent.changeText(screen.getByLabelText('New password'), 'new password');
  await pressButton('Save and sign in');
}

it('asks for the code after requesting one for the typed email', async () => {
  const api = await openFromSignIn('Forgot your password?');

  await pressButton('Send code');

  expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/reset-code')[0].body).toEqual({
    email: EMAIL,
  });
});

it('shows why no code was sent', async () => {
  const api = await openFromSignIn('Forgot your password?');
  api.setHandler('POST /auth/reset-code', () =>
    createErrorResponse(429, 'too_many_attempts'),
  );

  await pressButton('Send code');

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
});

it('signs in with an invitation code and a new password', async () => {
  const api = await openFromSignIn('I have an invitation');

  await submitCode('bcdf-3467');

  expect(await screen.findByLabelText('More')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/reset-password')[0].body).toEqual({
    email: EMAIL,
    code: 'bcdf-3467',
    password: 'new password',
  });
});

it('shows a refused code at its field and keeps the input', async () => {
  const api = await openFromSignIn('I have an invitation');
  api.setHandler('POST /auth/reset-password', () =>
    createErrorResponse(422, 'validation_failed', { code: 'invalid_code' }),
  );

  await submitCode('BCDF-3467');

  expect(await screen.findByText(/wrong, used or expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(
    'new password',
  );
});

it('spends no attempt on an incomplete code', async () => {
  const api = await openFromSignIn('I have an invitation');

  await submitCode('BCDF-346');

  expect(await screen.findByText(/has 8 letters and digits/)).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

it('requests a new code from the code screen', async () => {
  const api = await openFromSignIn('I have an invitation');

  await pressButton('Send a new code');

  expect(await screen.findByText('New code requested')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/reset-code')).toHaveLength(1);
});
